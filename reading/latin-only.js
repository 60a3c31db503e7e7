// Engines made for Latin text read other scripts as look-alikes: ПЕКАРНЯ arrives as "NEKAPHA".
// So each word is weighed by its letters, and doubtful words go the way of their neighbours.
// All evidence is in logarithms of odds, positive for Latin.
import { latinOdds } from './latin-odds';

const LATIN_LETTER =
  'A-Za-zªºµ\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u1e00-\\u1eff\\ufb00-\\ufb06';
const OTHER_ALPHABETS = '\\u0370-\\u1dff\\u1f00-\\u1fff';
const UNSPACED_SCRIPTS = '\\u2e80-\\ud7ff\\uf900-\\ufaff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const FOREIGN = new RegExp(`[${OTHER_ALPHABETS}${UNSPACED_SCRIPTS}]`, 'g');
const WORD = new RegExp(`[${UNSPACED_SCRIPTS}]+|[^\\s${UNSPACED_SCRIPTS}]+`, 'g');
const LETTERS_AND_DIGITS = new RegExp(`[${LATIN_LETTER}\\u0300-\\u036f\\d]+`, 'g');

const NOISE = 0.5;
const USUAL_CONFIDENCE = 0.93;
const CONFIDENCE_WEIGHT = 5;
const FOREIGN_LETTER = -4;
const MOST_FOR_A_WORD = 8;
const SWITCH_IN_LINE = 4;
const SWITCH_BETWEEN_LINES = 1;
const LEAST_ALONE = -1;
const LEAST_AMONG_FOREIGN = 5;
const FOREIGN_SHARE = 0.1;
const LEAST_FOREIGN = 2;

const sum = (values) => values.reduce((total, value) => total + value, 0);

function weigh(written, confidence = USUAL_CONFIDENCE) {
  const text = written.replace(FOREIGN, '');
  const parts = text.match(LETTERS_AND_DIGITS) ?? [];
  const size = parts.join('').length;
  const evidence =
    sum(
      parts
        .filter((part) => /\D/.test(part))
        .map((part) => latinOdds(part) * Math.min(1, part.length / 4)),
    ) +
    FOREIGN_LETTER * (written.length - text.length) +
    CONFIDENCE_WEIGHT * (confidence - USUAL_CONFIDENCE) * size;
  return {
    text: size === 0 && text !== written ? '' : text,
    longestPart: Math.max(0, ...parts.map((part) => part.length)),
    size,
    evidence: Math.max(-MOST_FOR_A_WORD, Math.min(MOST_FOR_A_WORD, evidence)),
  };
}

/** Whether each word is Latin, in the split that best fits the evidence with few switches. */
function splitByScript(words) {
  // `leads[i]` is how much better the words up to i are explained by ending in Latin.
  const leads = [];
  const switchBefore = (index) =>
    words[index].line === words[index - 1].line ? SWITCH_IN_LINE : SWITCH_BETWEEN_LINES;
  words.forEach(({ evidence }, index) => {
    const cost = index && switchBefore(index);
    leads.push(evidence + Math.max(-cost, Math.min(cost, leads[index - 1] ?? 0)));
  });
  const isLatin = [];
  for (let index = words.length - 1; index >= 0; index--) {
    const isOnItsOwn =
      index === words.length - 1 || Math.abs(leads[index]) > switchBefore(index + 1);
    isLatin[index] = isOnItsOwn ? leads[index] >= 0 : isLatin[index + 1];
  }
  return isLatin;
}

function latinWords(words) {
  const isLatin = splitByScript(words);
  const latin = words.filter((_, index) => isLatin[index]);
  const evidenceIn = (some) => sum(some.map((word) => word.evidence));
  const forLatin = evidenceIn(latin);
  const forForeign = forLatin - evidenceIn(words);

  if (forForeign < Math.max(LEAST_FOREIGN, FOREIGN_SHARE * forLatin)) {
    return forLatin - forForeign > LEAST_ALONE ? words : [];
  }
  if (forLatin < Math.min(LEAST_AMONG_FOREIGN, 2 * forForeign)) return [];
  // In a picture that has both scripts, numbers are worth finding whichever they stand beside.
  return words.filter(
    (word, index) => isLatin[index] || /^[^A-Za-z]*\d[^A-Za-z]*\d[^A-Za-z]*$/.test(word.text),
  );
}

/** The lines `{ text, confidence? }` of one picture, less everything that is not Latin script. */
export function latinOnly(lines) {
  const words = lines.flatMap(({ text, confidence }, line) =>
    confidence < NOISE
      ? []
      : (text.match(WORD) ?? []).map((written) => ({ ...weigh(written, confidence), line })),
  );
  const kept = latinWords(words).filter((word) => word.text);
  if (!kept.some((word) => word.longestPart >= 2)) return [];
  const byLine = lines.map(() => []);
  for (const word of kept) byLine[word.line].push(word);
  return lines.flatMap((line, index) =>
    byLine[index].some((word) => word.size > 0)
      ? [{ ...line, text: byLine[index].map((word) => word.text).join(' ') }]
      : [],
  );
}
