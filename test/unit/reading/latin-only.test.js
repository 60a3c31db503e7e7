import * as fc from 'fast-check';
import { boundingBox } from '../../../device/workers/text/frames';
import { storedText } from '../../../reading/stored-text';
import { runInHermes } from '../../support/hermes';

/** Lines down a page, without confidences, as the phone's engine gives them. */
const linesOf = (text) =>
  text
    .split('\n')
    .map((line, row) => ({ text: line, box: { x: 0, y: row * 20, width: 200, height: 16 } }));
const kept = (text) => storedText(linesOf(text));

const LATIN = [
  'BAKERY OPEN',
  'EXIT',
  'TAXI',
  'AB-1234',
  '12,50 €',
  'IBAN DE89 3704 0044 0532 0130 00',
  'Order #A7X93KQ\nTotal $1,299.00',
  'Wi-Fi password: xK3bTq9',
  'iPhone MacBook eBay PayPal',
  'https://shop.example.org/a?id=7',
  'Zażółć gęślą jaźń',
  'Příliš žluťoučký kůň',
  'Alışverişiniz için teşekkürler',
  'Cửa hàng mở cửa',
  'Hyvää päivää',
  'Cafe\u0301 cre\u0300me',
];
const FOREIGN = [
  'NEKAPHA OTKPbITA',
  'KHM>KHbIN Mara3NH',
  'CBeXne OBOWN\nN pyKTbl 24',
  'MOJIOKO',
  'ПЕКАРНЯ ОТКРЫТА',
  'Продукты 24 часа',
  '欢迎光临',
  'مطعم الشام',
  '출구',
];
const MIXED = [
  ['YBaXKaeMbIe KHJIbIbI!\nDear residents', 'Dear residents'],
  ['MOJIOKO cBeXKee 89.90\nFresh milk', '89.90\nFresh milk'],
  ['Выход Emergency exit', 'Emergency exit'],
  ['北京南站Beijing South Railway Station', 'Beijing South Railway Station'],
];

test.each(LATIN)('keeps %j as it is', (text) => expect(kept(text)).toBe(text));

test.each(FOREIGN)('keeps nothing of %j', (text) => expect(kept(text)).toBe(''));

test.each(MIXED)('keeps the Latin part of %j', (text, latin) => expect(kept(text)).toBe(latin));

test('stray marks are not text', () => expect(kept('|\n. -\nx')).toBe(''));

test('what the engine itself doubts is dropped', () => {
  const [line] = linesOf('mill');
  expect(storedText([{ ...line, confidence: 0.99 }])).toBe('mill');
  expect(storedText([{ ...line, confidence: 0.55 }])).toBe('');
});

test.each([
  ['SchloBstraBe', 'Schloßstraße'],
  ['Mit freundlichen GrüBen', 'Mit freundlichen Grüßen'],
  ['FuBball ist ein groBer SpaB', 'Fußball ist ein großer Spaß'],
  ['Total （１２）', 'Total (12)'],
])('repairs %j', (text, repaired) => expect(kept(text)).toBe(repaired));

test('a price joins its item, but columns of prose stay apart', () => {
  const row = (left, right) => [
    { text: left, box: { x: 0, y: 0, width: 200, height: 16 } },
    { text: right, box: { x: 300, y: 3, width: 200, height: 16 } },
  ];
  expect(storedText(row('Oat milk', '1.95'))).toBe('Oat milk 1.95');
  const prose = ['the first column runs on and', 'while the second says other things'];
  expect(storedText(row(...prose))).toBe(prose.join('\n'));
});

test("a receipt's rows stay whole at any turn", () => {
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), (degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const lines = ['Oat milk', '1.95', 'Olive oil', '7.80'].map((text, cell) => {
        const [along, down] = [(cell % 2) * 450, Math.floor(cell / 2) * 50];
        const middle = { x: along * cos - down * sin, y: along * sin + down * cos };
        const box = boundingBox({ ...middle, length: 14 * text.length, thickness: 30, angle });
        return { text, box, angle };
      });
      expect(storedText(lines)).toBe('Oat milk 1.95\nOlive oil 7.80');
    }),
    { seed: 1 },
  );
});

test('a code among Latin words always survives', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{4,12}$/), (code) => {
      expect(
        kept(`Thank you for your order\nBooking reference ${code}\nPlease keep this receipt`),
      ).toContain(code);
    }),
    { seed: 1 },
  );
});

test('no letter of another script is ever stored', () => {
  const word = fc.oneof(fc.constantFrom('window', 'Street', '42'), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const stored = kept(`Welcome to the garden ${words.join(' ')}`);
      expect(/(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u.test(stored)).toBe(false);
    }),
    { seed: 1 },
  );
});

test('Hermes stores the same text as Node', () => {
  const pictures = [...LATIN, ...FOREIGN, ...MIXED.map(([text]) => text), 'StraBe'].map(linesOf);
  expect(runInHermes('test/unit/reading/hermes-entry.js', pictures)).toEqual(
    pictures.map(storedText),
  );
});
