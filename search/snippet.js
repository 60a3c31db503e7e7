import { fold, unfoldRanges } from './fold';
import { JOINER, LETTER, restoreEszett, SEPARATOR } from './words';

const LENGTH = 90;
const LEAD_IN = 24;

// Folded words hold no character that a pattern treats as syntax.
const wordPattern = (word) => word.split('').join(`${JOINER}?`);
const compoundPattern = (words) => words.map(wordPattern).join(`${SEPARATOR}*`);
const tokenPattern = ({ compounds }) => compounds.map(compoundPattern).join(`${SEPARATOR}+`);

/** The first match and those close after it. */
function findRanges(text, pattern) {
  const folded = fold(text);
  const ranges = [];
  pattern.lastIndex = 0;
  for (let found = pattern.exec(folded); found; found = pattern.exec(folded)) {
    ranges.push([found.index, pattern.lastIndex]);
  }
  return unfoldRanges(text, ranges);
}

const wholeCharacter = (text, index) => (/[\udc00-\udfff]/.test(text[index]) ? index + 1 : index);

/** Starts a little before the match, at a word if one starts there. */
function excerptStart(text, matchStart) {
  if (matchStart <= LEAD_IN) return 0;
  const earliest = matchStart - LEAD_IN;
  const space = text.slice(earliest, matchStart).search(/\s/);
  return wholeCharacter(text, earliest + space + 1);
}

function toParts(text, ranges) {
  const start = excerptStart(text, ranges[0][0]);
  const end = Math.min(wholeCharacter(text, start + LENGTH), text.length);
  const parts = [];
  let position = start;

  function addUpTo(index, highlighted) {
    const stop = Math.min(index, end);
    if (stop <= position) return;
    parts.push({ text: text.slice(position, stop).replace(/\s+/g, ' '), highlighted });
    position = stop;
  }
  for (const [from, to] of ranges) {
    addUpTo(from, false);
    addUpTo(to, true);
  }
  addUpTo(end, false);

  const ellipsis = (isCut) => (isCut ? [{ text: '…', highlighted: false }] : []);
  return [...ellipsis(start > 0), ...parts, ...ellipsis(end < text.length)];
}

/** Returns a function that cuts one line out of a matching text, as highlighted and plain parts. */
export function snippetMaker(tokens) {
  const pattern = new RegExp(`(?<!${LETTER})(?:${tokens.map(tokenPattern).join('|')})`, 'g');
  return (text) => {
    const ranges = findRanges(text, pattern);
    return toParts(text, ranges.length ? ranges : findRanges(restoreEszett(text), pattern));
  };
}
