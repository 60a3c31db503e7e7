import { join } from 'node:path';
import { runInHermes } from '../../support/hermes';
import applyRules from './rules';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-file-system', () => ({}));

// Letters that every Unicode version on a supported phone knows.
const ALPHABETS = [
  [0x20, 0x17f],
  [0x1c4, 0x233],
  [0x300, 0x36f],
  [0x384, 0x3ce],
  [0x400, 0x45f],
  [0x5b0, 0x5ea],
  [0x621, 0x669],
  [0x1e00, 0x1ef9],
  [0x2000, 0x2057],
  [0x3041, 0x3094],
  [0xfb00, 0xfb06],
  [0xff01, 0xff9f],
  [0x1f600, 0x1f64f],
];

const INPUT = {
  characters: ALPHABETS.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  ),
  searches: [
    ['Große Straße in Łódź', 'strasse lodz'],
    ['cafe\u0301 İzmir ﬁle', 'CAFÉ izmir'],
    ['Form W-2, total 12,50', 'w2 12.50'],
    ['O’Brien war-\nranty', "o'brien warranty"],
    ['東京の写真 Привет 😀', '東京 привет 😀'],
    ['anything', '" % _ * AND (1.2 - x'],
  ],
  links: [
    ...['example.org', 'example.org:8080/a?b=c#d', ' <HTTP://Example.org/a> ', 'localhost:3000'],
    ...['münchen.de/straße', 'пример.рф', 'http://[::1]:80', '192.168.0.1', '//example.org', ''],
    ...['word', 'a b.org', 'javascript:alert(1)', 'me@example.org', 'https://mailto:a@b.c'],
    ...['https://', 'example.org:99999', 'exa%mple.org', 'a..b', 'ex<ample.org', '1.2.3.4.5'],
  ],
  failures: 40,
  absences: [-1, 0, 59_999, 60_000],
  pictures: [
    ['Fresh bread every morning', 'Total 12,50', 'Café Müller, Straße 5'],
    ['ПЕКАРНЯ ОТКРЫТА'],
    ['NEKAPHA OTKPbITA', 'CBEXNN XNEB'],
    ['Thank you for your visit', 'Спасибо за покупку', '東京 2027'],
  ],
};

let onPhone, inNode;

beforeAll(() => {
  onPhone = runInHermes(join(__dirname, 'rules-on-phone.js'), INPUT);
  inNode = applyRules(INPUT);
});

test('Hermes folds every letter as Node does', () => {
  expect(onPhone.folded).toEqual(inNode.folded);
  expect(onPhone.folded[INPUT.characters.indexOf('ß')]).toBe('ss');
});

test('Hermes parses queries, indexes and highlights as Node does', () => {
  expect(onPhone.tokens).toEqual(inNode.tokens);
  expect(onPhone.found).toEqual(inNode.found);
  expect(onPhone.found[0].copies.text).toContain('grosse strasse in lodz');
});

test("Hermes with Expo's URL takes and refuses the links that Node does", () => {
  expect(onPhone.links).toEqual(inNode.links);
  expect(onPhone.links[0]).toEqual({ link: 'https://example.org' });
  expect(onPhone.links[INPUT.links.indexOf('me@example.org')]).toHaveProperty('refusal');
});

test('Hermes blocks and locks for as long as Node does', () => {
  expect(onPhone.lockouts).toEqual(inNode.lockouts);
  expect(onPhone.closed).toEqual(inNode.closed);
  expect(onPhone.lockouts[4].seconds).toBe(30);
});

test('Hermes keeps the Latin lines that Node keeps', () => {
  expect(onPhone.latin).toEqual(inNode.latin);
  expect(onPhone.latin[0]).toContainEqual({ text: 'Fresh bread every morning' });
  expect(onPhone.latin[1]).toEqual([]);
});
