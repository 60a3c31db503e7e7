import { spell } from '../../../device/workers/text/spell';

const alphabet = ['', ...'abcdefghijklmnopqrstuvwxyzO012', ' '];
const knownWords = new Set(['special', 'way', 'out', 'cat']);

/** Each step is a sure symbol, `_` for none, or an object of chances. */
function spelt(...steps) {
  const output = steps.flatMap((step) => {
    const chances = typeof step === 'string' ? { [step]: 1 } : step;
    return alphabet.map((symbol) => chances[symbol || '_'] ?? 0);
  });
  return spell(Float32Array.from(output), { alphabet, knownWords });
}

test('a lasting symbol is written once, and a doubled one twice', () => {
  expect(spelt(...'_hhe_l_lo_')).toEqual({ text: 'hello', confidence: 1 });
});

test('a known word settles a doubt, without raising the confidence', () => {
  const { text, confidence } = spelt(...'spec', { l: 0.65, i: 0.35 }, ...'al');
  expect(text).toBe('special');
  expect(confidence).toBeCloseTo(0.95);
});

test('a known word does not overrule a clear reading', () => {
  expect(spelt({ k: 0.97, c: 0.03 }, ...'at').text).toBe('kat');
});

test('a doubtful O among digits is a zero', () => {
  expect(spelt('1', { O: 0.6, 0: 0.4 }, '2').text).toBe('102');
});

test('a faint space counts in a wide gap, and not in an even one', () => {
  const faint = { _: 0.8, ' ': 0.2 };
  expect(spelt(...'d_e_r__', faint, ...'_z_u_g').text).toBe('der zug');
  expect(spelt(...'d_e_r', faint, ...'z_u_g').text).toBe('derzug');
});

test('a blank line has no text and no confidence', () => {
  expect(spelt(...'___')).toEqual({ text: '', confidence: 0 });
});
