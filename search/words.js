import { fold, WORD_BREAK } from './fold';

// Sources of patterns for folded text.
export const LETTER = '[a-z0-9\\x80-\\uffff]';
export const SEPARATOR = '[^a-z0-9\\x80-\\uffff]';
const PUNCTUATION = `[^a-z0-9\\x80-\\uffff\\s${WORD_BREAK}]`;
const DECIMAL_POINT = '(?<=\\d)[.,]\\d\\d?(?!\\d)';
/** What may be left out when typing a compound: the marks in W-2, O'Brien or "war- ranty". */
export const JOINER = `(?:-\\s+|(?!${DECIMAL_POINT})${PUNCTUATION}+)`;

const WORDS = new RegExp(`${LETTER}+`, 'g');
const COMPOUNDS = new RegExp(`${LETTER}+(?:${JOINER}${LETTER}+)*`, 'g');
// A joined form stops growing here, or a long link would take room by the square of its length.
const JOINED_LENGTH = 32;
// The text engines know no ß and read it as a capital B.
const MISREAD_ESZETT = /([A-Za-zÄÖÜäöü][aeiouäöü])B(?![A-Z])/g;
// A zero between letters, as in INV0ICE, is likely an O.
const MISREAD_O = /(?<=[a-z]0?)0(?=0?[a-z])/gi;

export const wordsIn = (folded) => folded.match(WORDS) ?? [];
export const compoundsIn = (folded) => folded.match(COMPOUNDS) ?? [];

/** Recognised text as it may have been printed. Its length stays the same. */
export const restoreMisread = (text) => text.replace(MISREAD_ESZETT, '$1ß').replace(MISREAD_O, 'O');

/** Every word follows a space, so finding a phrase in a copy finds the start of a word. */
export const toPhrase = (words) => words.map((word) => ` ${word}`).join('');

/** For a-b-c: abc and bc. */
function joinedForms(compound) {
  const words = wordsIn(compound);
  return words.slice(0, -1).map((first, index) => {
    let joined = first;
    for (let next = index + 1; next < words.length && joined.length < JOINED_LENGTH; next++) {
      joined += words[next];
    }
    return joined;
  });
}

/**
 * The normalised copy that queries are matched against: the words in order, then the joined forms,
 * each after a double space, which no phrase can cross.
 */
export function searchCopy(text) {
  const folded = fold(text);
  const words = wordsIn(folded);
  const plain = new Set(words);
  const compounds = compoundsIn(folded).filter((compound) => !plain.has(compound));
  return [toPhrase(words), ...new Set(compounds.flatMap(joinedForms))].join('  ');
}
