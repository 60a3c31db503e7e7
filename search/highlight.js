import { fold, unfoldRanges } from './fold';
import { JOINER, LETTER, SEPARATOR } from './words';

const GAP_HERE = new RegExp(`${SEPARATOR}+`, 'y');
const JOINER_HERE = new RegExp(JOINER, 'y');

function skip(pattern, folded, index) {
  pattern.lastIndex = index;
  return pattern.test(folded) ? pattern.lastIndex : -1;
}

/** Where a phrase that begins at `start` ends, or -1 if it is not there. */
function phraseEnd(folded, start, phrase) {
  let index = start;
  for (let at = 1; at < phrase.length && index >= 0; at++) {
    if (phrase[at] === ' ') {
      index = skip(GAP_HERE, folded, index);
    } else {
      if (folded[index] !== phrase[at]) index = skip(JOINER_HERE, folded, index);
      index = folded[index] === phrase[at] ? index + 1 : -1;
    }
  }
  return index;
}

/**
 * Returns a function that gives the `[start, end]` ranges of a text's first match and of those
 * within `reach` of it. It looks only at words with a token's initial, since splitting sixty pages
 * into words would be slow on a phone.
 */
export function highlighter(tokens, reach) {
  const byInitial = {};
  for (const phrase of new Set(tokens.flatMap((token) => [token.spaced, token.joined]))) {
    (byInitial[phrase[1]] ??= []).push(phrase);
  }
  // Folded words hold no character that a pattern treats as syntax.
  const initials = new RegExp(`[${Object.keys(byInitial).join('')}](?<!${LETTER}.)`, 'g');

  return (text) => {
    const folded = fold(text);
    const ranges = [];
    initials.lastIndex = 0;
    while (initials.test(folded)) {
      const start = initials.lastIndex - 1;
      // Folding makes a character of an unspaced script three long.
      if (ranges.length > 0 && start > ranges[0][0] + 3 * reach) break;
      let end = -1;
      for (const phrase of byInitial[folded[start]]) {
        end = Math.max(end, phraseEnd(folded, start, phrase));
      }
      if (end < 0) continue;
      ranges.push([start, end]);
      initials.lastIndex = end;
    }
    return unfoldRanges(text, ranges);
  };
}
