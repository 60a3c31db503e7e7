import { BEFORE_FIRST, countSources, selectMatches, selectUnranked } from '../storage/search-pages';
import { FIELDS } from '../storage/search-tables';
import { selectTags } from '../storage/tags';
import { planPasses, sourcesToCount } from './plan';
import { parseQuery, withTagIds } from './query';
import { snippetMaker } from './snippet';

// Sources are counted up to `manyCandidates`, beyond which ranking them all at once is too slow.
const SIZES = { page: 60, manyCandidates: 1000 };

async function selectRanked(sql, search, manyCandidates) {
  const tokens = withTagIds(search.tokens, await selectTags(sql));
  const sources = sourcesToCount(tokens);
  const counts = await countSources(sql, search.scope, sources, manyCandidates);
  if (counts.includes(0)) return [];
  const passes = planPasses(tokens, sources, counts, manyCandidates);
  return selectMatches(sql, { ...search, tokens }, passes);
}

function toItems(rows, tokens) {
  const snippetOf = rows.length > 0 && tokens.length > 0 ? snippetMaker(tokens) : null;
  return rows.map(({ rank, matchedText, ...photo }) => ({
    ...photo,
    match: snippetOf && { field: FIELDS[rank], parts: snippetOf(matchedText) },
  }));
}

/**
 * One page of results, best first. Pass `next` back as the cursor for the page after it.
 * With a blank query the chips (`tagId`, `favourites`, `scans`) list their photos unranked.
 */
export async function findPhotos(database, { query = '', ...scope }, cursor, sizes = SIZES) {
  const tokens = parseQuery(query);
  const listsChips = query.trim() === '' && (scope.tagId || scope.favourites || scope.scans);
  if (tokens.length === 0 && !listsChips) return { items: [], next: null };

  const search = { scope, tokens, after: cursor ?? BEFORE_FIRST, limit: sizes.page + 1 };
  const rows = await database.read((sql) =>
    listsChips ? selectUnranked(sql, search) : selectRanked(sql, search, sizes.manyCandidates),
  );
  const last = rows.length > sizes.page && rows[sizes.page - 1];
  return {
    items: toItems(rows.slice(0, sizes.page), tokens),
    next: last ? { rank: last.rank, seq: last.seq } : null,
  };
}
