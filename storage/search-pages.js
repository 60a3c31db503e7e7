import { allowedBy, allowedSeqs, sourceSeqs, sourceSeqsInBlock } from './search-sources';
import { BLOCK_BITS, FIELDS } from './search-tables';

const ITEM = 'photos.seq, id, fileName, thumbName, width, height, favourite, source, importedAt';

/** Runs the statement that `write` returns, with every value that it bound as a parameter. */
function run(sql, write) {
  const values = [];
  const statement = write((value) => `?${values.push(value)}`);
  return sql.all(statement, ...values);
}

/** How many photos each source holds, counting no further than `most`. */
export async function countSources(sql, scope, sources, most) {
  const rows = await run(sql, (bind) => {
    const counts = sources.map(
      (source) =>
        `SELECT count(*) AS count FROM (${sourceSeqs(source, scope, bind)} LIMIT ${bind(most)})`,
    );
    return counts.join(' UNION ALL ');
  });
  return rows.map((row) => row.count);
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

const OWN_TAGS = 'photoTags AS own WHERE own.locked = photos.locked AND own.seq = photos.seq';
const TAG_MATCHES = 'instr(tokens.tagIds, json_quote(own.tagId))';

function tokenIsIn(field) {
  if (field === 'tag') {
    return `tokens.tagIds <> '[]' AND EXISTS (SELECT 1 FROM ${OWN_TAGS} AND ${TAG_MATCHES})`;
  }
  return `instr(copies.${field}, spaced) OR joined <> spaced AND instr(copies.${field}, joined)`;
}

const TOKEN_RANK = `CASE ${FIELDS.map((field, rank) => `WHEN ${tokenIsIn(field)} THEN ${rank}`).join(' ')} END`;
const EVERY_TOKEN_MATCHES = `NOT EXISTS (SELECT 1 FROM tokens WHERE ${TOKEN_RANK} IS NULL)`;
// Once every token is known to match, the last field need not be read again.
const BEST_RANK = `CASE
  ${FIELDS.slice(0, -1)
    .map(
      (field, rank) => `WHEN EXISTS (SELECT 1 FROM tokens WHERE ${tokenIsIn(field)}) THEN ${rank}`,
    )
    .join(' ')}
  ELSE ${FIELDS.length - 1} END`;

// NOT INDEXED leaves the lookup by seq, so that the candidates lead and not a chip's index.
const CHECKED = 'photos NOT INDEXED LEFT JOIN searchCopies AS copies ON copies.seq = photos.seq';

/** Checks and ranks all the candidates, then sorts them. */
const passOverAllRanks = ({ source }, { scope, after, limit }, bind) => `
  SELECT photos.seq, ${BEST_RANK} AS rank FROM ${CHECKED}
  WHERE photos.seq IN (${sourceSeqs(source, scope, bind)})
    AND ${allowedBy(scope, bind)} AND ${EVERY_TOKEN_MATCHES}
    ${after.rank > 0 || after.seq < Number.MAX_SAFE_INTEGER ? `AND (rank, -photos.seq) > (${bind(after.rank)}, ${bind(-after.seq)})` : ''}
  ORDER BY rank, photos.seq DESC LIMIT ${bind(limit)}`;

/** Needs no sorting, so SQLite stops reading blocks as soon as the page is full. */
function passOverOneRank({ source, rank }, { scope, after, limit }, bind) {
  const before = bind(rank === after.rank ? after.seq : Number.MAX_SAFE_INTEGER);
  return `
    SELECT photos.seq, ${rank} AS rank FROM searchBlocks AS blocks CROSS JOIN ${CHECKED}
    WHERE blocks.block <= ${before} >> ${BLOCK_BITS} AND +photos.seq < ${before}
      AND photos.seq IN (${sourceSeqsInBlock(source, scope, bind)})
      AND ${allowedBy(scope, bind)} AND ${BEST_RANK} = ${rank} AND ${EVERY_TOKEN_MATCHES}
    ORDER BY blocks.block DESC, photos.seq DESC LIMIT ${bind(limit)}`;
}

const MATCHED_TEXT = `CASE rank
  WHEN 0 THEN (
    SELECT group_concat(name, ', ' ORDER BY sortIndex) FROM tags WHERE id IN (
      SELECT own.tagId FROM tokens, ${OWN_TAGS} AND ${TAG_MATCHES}
    )
  )
  WHEN 1 THEN note WHEN 2 THEN link ELSE ocrText END`;

/** A page of matching photos, each with its rank and the original text of that field. */
export function selectMatches(sql, search, passes) {
  const tokens = search.tokens.map(({ spaced, joined, tagIds }) => [spaced, joined, tagIds]);
  const passesLeft = passes.filter(({ rank }) => rank === null || rank >= search.after.rank);
  return run(sql, (bind) => {
    const selects = passesLeft.map((pass) =>
      (pass.rank === null ? passOverAllRanks : passOverOneRank)(pass, search, bind),
    );
    return `
      WITH tokens (spaced, joined, tagIds) AS MATERIALIZED (
        SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${bind(tokens)})
      ),
      page AS MATERIALIZED (
        ${selects.map((select) => `SELECT seq, rank FROM (${select})`).join(' UNION ALL ')}
        LIMIT ${bind(search.limit)}
      )
      SELECT ${ITEM}, rank, ${MATCHED_TEXT} AS matchedText
      FROM page CROSS JOIN photos ON photos.seq = page.seq
      CROSS JOIN photoTexts ON photoTexts.seq = page.seq
      ORDER BY rank, page.seq DESC`;
  });
}
