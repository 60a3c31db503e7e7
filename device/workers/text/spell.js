// The recogniser gives, for each step along a line, a chance for every symbol and for "no symbol".
// This finds the likeliest text. Where the recogniser hesitates, a known word tips the balance.

const BLANK = 0;
const LEAST_CHANCE = 0.01;
const OPTIONS_KEPT = 4;
const SPELLINGS_KEPT = 24;
// The recogniser learnt mostly from Chinese, which has no spaces, so it underrates them.
const SPACE_BOOST = 8;
const GAP_POWER = 6;
// In natural logarithms of odds.
const KNOWN_LETTER = 0.9;
const KNOWN_WORD = -1;
const DIGIT_BESIDE_LETTER = -1;

const WORD_PART = /[\p{L}\d]/u;

function wordScore(word, knownWords) {
  if (knownWords.has(word.toLowerCase()))
    return Math.max(0, KNOWN_WORD + KNOWN_LETTER * word.length);
  return DIGIT_BESIDE_LETTER * (word.match(/\d(?=\D)|\D(?=\d)/g)?.length ?? 0);
}

const likeliestFirst = (options) => options.sort((a, b) => b.chance - a.chance);

/** The symbols worth trying at one step, likeliest first. */
function optionsAt(chances, alphabet) {
  const options = [];
  for (let index = 0; index < chances.length; index++) {
    if (chances[index] > LEAST_CHANCE || index === BLANK) {
      options.push({ symbol: alphabet[index], chance: chances[index] });
    }
  }
  return likeliestFirst(options).slice(0, OPTIONS_KEPT);
}

/** The letters that the recogniser itself prefers, each with its best step and its chance there. */
function plainLetters(steps) {
  const letters = [];
  steps.forEach(([{ symbol, chance }], step) => {
    if (symbol.trim() === '') return;
    const isSameLetter = symbol === steps[step - 1]?.[0].symbol;
    if (!isSameLetter) letters.push({ step, chance });
    else if (chance > letters.at(-1).chance) letters[letters.length - 1] = { step, chance };
  });
  return letters;
}

/** Raises the chance of a space in gaps wider than the line's usual one. */
function weighSpaces(steps, letters) {
  const gaps = letters.slice(1).map(({ step }, index) => step - letters[index].step);
  const usual = gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length;
  gaps.forEach((gap, index) => {
    const boost = Math.min(SPACE_BOOST, Math.max(1, (gap / usual) ** GAP_POWER));
    for (const options of steps.slice(letters[index].step + 1, letters[index + 1].step)) {
      const space = options.find(({ symbol }) => symbol === ' ');
      if (space) space.chance *= boost;
    }
  });
}

/** A spelling one step further on. A symbol that lasts for several steps is written once. */
function extend(spelling, { symbol, chance }, knownWords) {
  const next = { ...spelling, last: symbol, score: spelling.score + Math.log(chance) };
  if (symbol === '' || symbol === spelling.last) return next;
  next.text += symbol;
  if (WORD_PART.test(symbol)) return { ...next, word: spelling.word + symbol };
  return { ...next, word: '', score: next.score + wordScore(spelling.word, knownWords) };
}

function likeliestText(steps, knownWords) {
  let spellings = [{ text: '', word: '', last: '', score: 0 }];
  for (const options of [...steps, [{ symbol: ' ', chance: 1 }]]) {
    // What follows depends only on the open word and the last symbol, so the best of each will do.
    const best = new Map();
    for (const spelling of spellings) {
      for (const option of options) {
        const next = extend(spelling, option, knownWords);
        const key = `${next.word}\n${next.last}`;
        if (!(best.get(key)?.score >= next.score)) best.set(key, next);
      }
    }
    spellings = [...best.values()].sort((a, b) => b.score - a.score).slice(0, SPELLINGS_KEPT);
  }
  return spellings[0].text.replace(/ +/g, ' ').trim();
}

/** `alphabet` starts with '' for "no symbol" and ends with a space. `knownWords` is lower-case. */
export function spell(output, { alphabet, knownWords }) {
  const steps = [];
  for (let start = 0; start < output.length; start += alphabet.length) {
    steps.push(optionsAt(output.subarray(start, start + alphabet.length), alphabet));
  }
  const letters = plainLetters(steps);
  weighSpaces(steps, letters);
  return {
    text: likeliestText(steps, knownWords),
    confidence: letters.reduce((sum, { chance }) => sum + chance, 0) / (letters.length || 1),
  };
}
