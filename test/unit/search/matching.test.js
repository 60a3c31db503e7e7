import { join } from 'node:path';
import { runInHermes } from '../../support/hermes';
import copyAndHighlight from './hermes-entry';
import { findAll, libraryOf, marked, seqsFound } from './library';

async function snippets(photo, query) {
  const items = await findAll(await libraryOf([photo]), { query });
  return items.map((item) => marked(item.match.parts));
}

const FOUND = [
  ['Straße', 'strasse', '[Straße]'],
  ['Straße', 'stras', '[Straß]e'],
  ['STRASSE', 'straße', '[STRASSE]'],
  ['HauptstraBe 5', 'hauptstraße', '[HauptstraBe] 5'],
  ['TAX INV0ICE', 'invoice', 'TAX [INV0ICE]'],
  ['TAX INV0ICE', 'inv0', 'TAX [INV0]ICE'],
  ['G00DS', 'goods', '[G00DS]'],
  ['Łódź', 'lodz', '[Łódź]'],
  ['Søren', 'soren', '[Søren]'],
  ['Œuvre', 'oeuvre', '[Œuvre]'],
  ['İzmir', 'izmir', '[İzmir]'],
  ['ılık', 'ILIK', '[ılık]'],
  ['ﬁle ﬁve', 'five', 'ﬁle [ﬁve]'],
  ['café', 'CAFE', '[café]'],
  ['café', 'cafe\u0301', '[café]'],
  ['café', 'caf', '[caf]é'],
  ['cafe\u0301s', 'café', '[cafe\u0301]s'],
  ['Form W-2', 'w-2', 'Form [W-2]'],
  ['Form W-2', 'W2', 'Form [W-2]'],
  ['Form W2', 'w\u20112', 'Form [W2]'],
  ['Form W-2', 'form w', '[Form] [W]-2'],
  ['AB-1234', 'ab', '[AB]-1234'],
  ['AB-1234', '1234', 'AB-[1234]'],
  ['AB-1234', 'ab1234', '[AB-1234]'],
  ['AB-1234', 'AB 1234', '[AB]-[1234]'],
  ['(555) 010 77', '555-010-77', '([555) 010 77]'],
  ['Total 12,50', '12,50', 'Total [12,50]'],
  ['Total 12,50', '12.50', 'Total [12,50]'],
  ['Total 12,50', 'total 12', '[Total] [12],50'],
  ['Total 1,250.00', '1250', 'Total [1,250].00'],
  ['O’Brien', "o'brien", '[O’Brien]'],
  ['O’Brien', 'obrien', '[O’Brien]'],
  ['O’Brien', 'brien', 'O’[Brien]'],
  ['O´Brien', 'oʼbrien', '[O´Brien]'],
  ['war-\nranty', 'warranty', '[war- ranty]'],
  ['war\u00adranty', 'warranty', '[war\u00adranty]'],
  ['bakery open', '\ufeff“bak\u200bery”\u00a0open\0', '[bakery] [open]'],
  ['ＢＡＫＥＲＹ １２', 'bak 12', '[ＢＡＫ]ＥＲＹ [１２]'],
  ['Пекарня Ёлка', 'елка', 'Пекарня [Ёлка]'],
  ['ΟΔΌΣ', 'οδος', '[ΟΔΌΣ]'],
  ['مَخْبَز', 'مخبز', '[مَخْبَز]'],
  ['नई किताब', 'किता', 'नई [किता]ब'],
  ['서울 영수증', '영수', '서울 [영수]증'],
  ['明日は東京駅で', '東京', '明日は[東京]駅で'],
  ['新しいiPhoneケース', 'iphone ｹｰｽ', '新しい[iPhone][ケース]'],
  ['ใบเสร็จร้านอาหาร', 'ร้าน', 'ใบเสร็จ[ร้าน]อาหาร'],
  ['party🎂👍🏽', '👍', 'party🎂[👍🏽]'],
  ['I ❤️ it', '❤', 'I [❤️] it'],
  ['this AND that', 'AND', 'this [AND] that'],
];

test.each(FOUND)('%j is found by %j', async (ocrText, query, snippet) => {
  expect(await snippets({ ocrText }, query)).toEqual([snippet]);
});

test("the phone's engine folds and highlights as Node does", () => {
  expect(runInHermes(join(__dirname, 'hermes-entry.js'), FOUND)).toEqual(copyAndHighlight(FOUND));
});

test.each([
  ['café', 'afe'],
  ['Form W-2', 'w4'],
  ['12 rolls for 50', '12.50'],
  ['Total 12,50', '1250'],
  ['Total 12 x', '1.2 - x'],
  ['war - ranty', 'warranty'],
  ['international', 'internationale'],
  ['shop.example.org', 'shop.org'],
  ['eBay', 'essay'],
  ['京都と関東', '東京'],
  ['कताब', 'किताब'],
  ['bakery', 'b_kery'],
  ['bakery', 'b%y'],
  ['bakery', 'b*y'],
  ['bakery', 'bakery OR cake'],
  ['bakery', "x' OR 1=1 --"],
  ...['"', '%', '_', '*', '\\', '\ud83c', '', '  '].map((query) => ['50% "off" _*\\', query]),
])('%j is not found by %j', async (ocrText, query) => {
  expect(await snippets({ ocrText }, query)).toEqual([]);
});

test.each(['example.org', 'shop', 'https://shop.example.org/a?id=7'])(
  'a link is found by %j',
  async (query) => {
    const database = await libraryOf([{ link: 'https://shop.example.org/a?id=7' }]);
    expect(await seqsFound(database, { query })).toEqual([1]);
  },
);

test('each token must match, in any field', async () => {
  const photo = { tagIds: ['Receipts', 'Work'], ocrText: 'bakery' };
  expect(await snippets(photo, 'rec bak')).toEqual(['[Rec]eipts']);
  expect(await snippets(photo, 'rec xyz')).toEqual([]);
});

describe('a snippet', () => {
  const filler = 'lorem ipsum\n\n   dolor '.repeat(20);

  test('is one line that starts just before the match', async () => {
    const [snippet] = await snippets({ ocrText: `${filler}Bäckerei ${filler}` }, 'back');
    expect(snippet).toMatch(/^…[a-z ]{10,24}\[Bäck\]erei( [a-z]+)+ ?…$/);
    expect(snippet.length).toBeLessThan(95);
  });

  test('never cuts a character in half', async () => {
    for (const odd of ['', '.']) {
      const note = `${'🎂'.repeat(60)}${odd}cake${'🎂'.repeat(60)}`;
      const [snippet] = await snippets({ note }, 'cake');
      expect(snippet).toMatch(/^…🎂+\.?\[cake\]🎂+…$/u);
    }
  });
});
