import { highlighter } from './highlight';
import { restoreMisread } from './words';

const LENGTH = 90;
const LEAD_IN = 24;

const wholeCharacter = (text, index) => (/[\udc00-\udfff]/.test(text[index]) ? index + 1 : index);

/** Starts a little before the match, at a word if one starts there. */
function excerptStart(text, matchStart) {
  if (matchStart <= LEAD_IN) return 0;
  const earliest = matchStart - LEAD_IN;
  const space = text.slice(earliest, matchStart).search(/\s/);
  return wholeCharacter(text, earliest + space + 1);
}

function toParts(text, ranges) {
  const start = excerptStart(text, ranges[0]?.[0] ?? 0);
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
  const rangesIn = highlighter(tokens, LENGTH);
  return (text) => {
    const ranges = rangesIn(text);
    return toParts(text, ranges.length > 0 ? ranges : rangesIn(restoreMisread(text)));
  };
}
