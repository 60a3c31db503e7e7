import { FIELDS } from '../storage/search-tables';

// A plan only chooses which photos are looked at. Each is then checked against the whole query,
// so every plan gives the same results.
//
// A source is a set of candidates: the photos that carry one of `tagIds`, or hold one of `keys`
// in one of `fields`. The source `null` is every photo that the chips allow.

const [, ...TEXT_FIELDS] = FIELDS;
const MOST_SOURCES = 8;

const keysOf = (words) =>
  words
    .map((word, index) => ({ word, isPrefix: index === words.length - 1 }))
    .sort((a, b) => b.word.length - a.word.length);

/** One source for each word of the token, longest first. Each holds all of the token's matches. */
function sourcesOf({ words, joinedWords, tagIds }) {
  const joinedKeys = joinedWords.length < words.length ? keysOf(joinedWords).slice(0, 1) : [];
  return keysOf(words).map((key) => ({ fields: TEXT_FIELDS, keys: [key, ...joinedKeys], tagIds }));
}

/** The sources worth counting: one for each token, then those of the tokens' other words. */
export function sourcesToCount(tokens) {
  const byToken = tokens.slice(0, MOST_SOURCES).map(sourcesOf);
  const sources = [...byToken.map(([first]) => first), ...byToken.flatMap((all) => all.slice(1))];
  return [null, ...sources.slice(0, MOST_SOURCES)];
}

/** Candidates for the photos whose best match is in `field`. */
function sourceForField(field, tokens) {
  if (field === 'tag') {
    return { fields: [], keys: [], tagIds: tokens.flatMap((token) => token.tagIds) };
  }
  // A photo ranks last only when every token is in its text, so any one token finds them all.
  const needed = field === 'text' ? tokens.slice(0, 1) : tokens;
  return { fields: [field], keys: needed.flatMap((token) => sourcesOf(token)[0].keys), tagIds: [] };
}

/**
 * Returns passes, best first. With few candidates, one pass ranks them all. With many, there is a
 * pass for each rank, which goes from the newest photo back and stops when the page is full.
 */
export function planPasses(tokens, sources, counts, many) {
  const fewest = Math.min(...counts);
  const smallest = sources[counts.indexOf(fewest)];
  if (fewest < many) return [{ source: smallest, rank: null }];
  const [, longest] = sources;
  if (tokens.length > MOST_SOURCES) return [{ source: longest, rank: null }];
  const passes = FIELDS.map((field, rank) => ({ source: sourceForField(field, tokens), rank }));
  return passes.filter(({ source }) => source.keys.length + source.tagIds.length > 0);
}
