import { fold } from './fold';
import { compoundsIn, searchCopy, toPhrase, wordsIn } from './words';

function toToken(typed) {
  const compounds = compoundsIn(typed).map(wordsIn);
  const words = compounds.flat();
  const joinedWords = compounds.map((compound) => compound.join(''));
  return { words, joinedWords, spaced: toPhrase(words), joined: toPhrase(joinedWords) };
}

/**
 * Splits a query at its spaces into tokens, longest first. A token matches where its words follow
 * each other (`spaced`: w-2 finds "W 2") or are written as one (`joined`: w-2 finds "W2").
 */
export function parseQuery(query) {
  return [...new Set(fold(query).split(/\s+/))]
    .map(toToken)
    .filter((token) => token.words.length > 0)
    .sort((a, b) => b.joined.length - a.joined.length);
}

/** Gives each token the ids of the tags that it matches. Tags are few, so they need no index. */
export function withTagIds(tokens, tags) {
  const copies = tags.map((tag) => ({ id: tag.id, copy: searchCopy(tag.name) }));
  return tokens.map((token) => ({
    ...token,
    tagIds: copies
      .filter(({ copy }) => copy.includes(token.spaced) || copy.includes(token.joined))
      .map(({ id }) => id),
  }));
}
