import { BEST_RANK, EVERY_TOKEN_MATCHES, MATCHED_TEXT, tokensTable } from './search-match';
import { allowedBy, allowedSeqs, sourceSeqs, sourceSeqsInBlock } from './search-sources';
import { BLOCK_BITS } from './search-tables';

// A search is `{ scope, tokens, after, limit }`, where `after` is the last result already shown.

export const BEFORE_FIRST = { rank: 0, seq: 2 ** 31 - 1 };

const ITEM = 'photos.seq, id, fileName, thumbName, width, height, favourite, source, importedAt';
const COPIES = 'LEFT JOIN searchCopies AS copies ON copies.seq = photos.seq';

/** Runs the statement that `write` returns, with every value that it bound as a parameter. */
function run(sql, write) {
  const values = [];
  const statement = write((value) => `?${values.push(value)}`);
  return sql.all(statement, ...values);
}

/** How many photos each source holds, counting no further than `most`. */
export async function countSources(sql, scope, sources, most) {
  const [{ counts }] = await run(sql, (bind) => {
    const count = (source) =>
      `(SELECT count(*) FROM (${sourceSeqs(source, scope, bind)} LIMIT ${bind(most)}))`;
    return `SELECT json_array(${sources.map(count)}) AS counts`;
  });
  return JSON.parse(counts);
}

/** A page of the photos that the chips allow, newest first. */
export const selectUnranked = (sql, { scope, after, limit }) =>
  run(
    sql,
    (bind) => `SELECT ${ITEM}, 0 AS rank FROM photos WHERE seq IN (
      SELECT seq FROM (${allowedSeqs(scope, bind)}) WHERE seq < ${bind(after.seq)}
      ORDER BY seq DESC LIMIT ${bind(limit)}
    ) ORDER BY seq DESC`,
  );

// In both passes, NOT INDEXED leaves only the lookup by seq, so the candidates lead the loop.

/** Sorts all the candidates first, so that the long texts are read only until the page is full. */
const passOverAllRanks = ({ source }, { scope, after, limit }, bind) => `
  SELECT sorted.seq, rank FROM (
    SELECT photos.seq, ${BEST_RANK} AS rank FROM photos NOT INDEXED ${COPIES}
    WHERE photos.seq IN (${sourceSeqs(source, scope, bind)}) AND ${allowedBy(scope, bind)}
    ORDER BY rank, photos.seq DESC LIMIT -1
  ) AS sorted
  CROSS JOIN photos ON photos.seq = sorted.seq ${COPIES}
  WHERE (rank, -sorted.seq) > (${bind(after.rank)}, ${bind(-after.seq)}) AND ${EVERY_TOKEN_MATCHES}
  ORDER BY rank, sorted.seq DESC LIMIT ${bind(limit)}`;

/** Needs no sorting, so SQLite stops reading blocks as soon as the page is full. */
function passOverOneRank({ source, rank }, { scope, after, limit }, bind) {
  const before = bind((rank === after.rank ? after : BEFORE_FIRST).seq);
  return `
    SELECT photos.seq, ${rank} AS rank
    FROM searchBlocks AS blocks CROSS JOIN photos NOT INDEXED ${COPIES}
    WHERE blocks.block <= ${before} >> ${BLOCK_BITS} AND +photos.seq < ${before}
      AND photos.seq IN (${sourceSeqsInBlock(source, scope, bind)})
      AND ${allowedBy(scope, bind)} AND ${BEST_RANK} = ${rank} AND ${EVERY_TOKEN_MATCHES}
    ORDER BY blocks.block DESC, photos.seq DESC LIMIT ${bind(limit)}`;
}

/** A page of matching photos, each with its rank and the original text of that field. */
export function selectMatches(sql, search, passes) {
  return run(sql, (bind) => {
    const selects = passes
      .filter(({ rank }) => rank === null || rank >= search.after.rank)
      .map((pass) => (pass.rank === null ? passOverAllRanks : passOverOneRank)(pass, search, bind))
      .map((select) => `SELECT seq, rank FROM (${select})`);
    // The parts of a UNION ALL run in order, and none runs once the limit is reached.
    return `
      WITH ${tokensTable(search.tokens, bind)},
      page AS MATERIALIZED (${selects.join(' UNION ALL ')} LIMIT ${bind(search.limit)})
      SELECT ${ITEM}, rank, ${MATCHED_TEXT} AS matchedText
      FROM page CROSS JOIN photos ON photos.seq = page.seq
      CROSS JOIN photoTexts ON photoTexts.seq = page.seq
      ORDER BY rank, page.seq DESC`;
  });
}
