import { FIELDS } from './search-tables';

// SQL that checks one photo against the query. It reads the `tokens` table below, a row of
// `photos`, and that photo's row of `searchCopies` as `copies`.

export const tokensTable = (tokens, bind) => `tokens (spaced, joined, tagIds) AS MATERIALIZED (
  SELECT value ->> 0, value ->> 1, value ->> 2
  FROM json_each(${bind(tokens.map(({ spaced, joined, tagIds }) => [spaced, joined, tagIds]))})
)`;

const MATCHING_TAGS = `photoTags AS own
  WHERE own.locked = photos.locked AND own.seq = photos.seq
    AND instr(tokens.tagIds, json_quote(own.tagId))`;

const tokenIsIn = (field) =>
  field === 'tag'
    ? `tokens.tagIds <> '[]' AND EXISTS (SELECT 1 FROM ${MATCHING_TAGS})`
    : `instr(copies.${field}, spaced) OR joined <> spaced AND instr(copies.${field}, joined)`;

const someTokenIsIn = (field) => `EXISTS (SELECT 1 FROM tokens WHERE ${tokenIsIn(field)})`;

const firstRankWhere = (fields, holds, otherwise) =>
  `CASE ${fields.map((field, rank) => `WHEN ${holds(field)} THEN ${rank}`).join(' ')}
   ELSE ${otherwise} END`;

export const EVERY_TOKEN_MATCHES = `NOT EXISTS (
  SELECT 1 FROM tokens WHERE ${firstRankWhere(FIELDS, tokenIsIn, 'NULL')} IS NULL
)`;

/** The rank of a photo, supposing that it matches. That spares reading the long last field. */
export const BEST_RANK = firstRankWhere(FIELDS.slice(0, -1), someTokenIsIn, FIELDS.length - 1);

/** The original text of the field that `rank` names, from a row of `photoTexts` or the tags. */
export const MATCHED_TEXT = `CASE rank
  WHEN 0 THEN (
    SELECT group_concat(name, ', ' ORDER BY sortIndex) FROM tags
    WHERE id IN (SELECT own.tagId FROM tokens, ${MATCHING_TAGS})
  )
  WHEN 1 THEN note WHEN 2 THEN link ELSE ocrText END`;
