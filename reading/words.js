// Splits a line into words, and weighs how Latin each one looks.
// Evidence is a logarithm of odds, positive for Latin.
import { latinOdds } from './latin-odds';

const FOREIGN_LETTERS =
  /[^\p{Script=Latin}\p{Script=Inherited}\P{L}]|[^\p{Script=Inherited}\P{M}]/gu;
// Chinese, Japanese and Korean run straight into Latin words, with no space.
const UNSPACED_RUNS = /[\u2e80-\ud7ff]+/g;
const LETTERS_AND_DIGITS = /[\p{L}\p{M}\d]+/gu;
// Not ë, ï or acute accents, which Cyrillic and Greek letters are also read as.
const LATIN_ONLY_ACCENTS = /[äåãâæçčćđêěęğłñôõöøőœřşšśßțüůžżźơư\u1ea0-\u1ef9]/gi;

const FOREIGN_LETTER = -4;
const LATIN_ACCENT = 2;
const USUAL_CONFIDENCE = 0.93;
const CONFIDENCE_WEIGHT = 4.5;
// A shorter word could be anything, whatever the model says.
const TELLING_LENGTH = 4;
const MOST_FOR_A_WORD = 8;

export const sum = (values) => values.reduce((total, value) => total + value, 0);

const spellingEvidence = (part) =>
  /\D/.test(part) ? latinOdds(part) * Math.min(1, part.length / TELLING_LENGTH) : 0;

function weigh(written, confidence) {
  const text = written.replace(FOREIGN_LETTERS, (letter) => (letter === 'µ' ? letter : ''));
  const parts = text.match(LETTERS_AND_DIGITS) ?? [];
  const evidence =
    sum(parts.map(spellingEvidence)) +
    FOREIGN_LETTER * (written.length - text.length) +
    LATIN_ACCENT * (text.match(LATIN_ONLY_ACCENTS)?.length ?? 0) +
    CONFIDENCE_WEIGHT * (confidence - USUAL_CONFIDENCE) * parts.join('').length;
  return {
    text: parts.length === 0 && text !== written ? '' : text,
    parts,
    evidence: Math.max(-MOST_FOR_A_WORD, Math.min(MOST_FOR_A_WORD, evidence)),
  };
}

/**
 * Each word as `{ text, parts, evidence }`. `text` has lost any letters of other scripts, and
 * `parts` are its runs of letters and digits.
 */
export const weighWords = ({ text, confidence = USUAL_CONFIDENCE }) =>
  (text.replace(UNSPACED_RUNS, ' $& ').match(/\S+/g) ?? []).map((word) => weigh(word, confidence));
