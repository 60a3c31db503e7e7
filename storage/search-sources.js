import { BLOCK_BITS, FIELDS, keyOf } from './search-tables';
import { visibleIn } from './visibility';

// SQL for the sources of candidates that search/plan.js describes. `bind` turns a value into a
// numbered parameter. CROSS JOIN fixes the order of SQLite's loops.

/** The condition that the scope and its chips put on a row of `photos`. */
export function allowedBy(scope, bind) {
  return [
    visibleIn(scope, 'photos'),
    scope.favourites && 'photos.favourite = 1',
    scope.scans && "photos.source = 'scan'",
    scope.tagId &&
      `EXISTS (SELECT 1 FROM photoTags AS chip
         WHERE chip.tagId = ${bind(scope.tagId)} AND ${visibleIn(scope, 'chip')}
           AND chip.seq = photos.seq)`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

/** Every photo that the scope and its chips allow, read from the narrowest index. */
export function allowedSeqs(scope, bind) {
  const { tagId, ...otherChips } = scope;
  if (!tagId) return `SELECT seq FROM photos WHERE ${allowedBy(scope, bind)}`;
  return `SELECT photoTags.seq FROM photoTags CROSS JOIN photos ON photos.seq = photoTags.seq
    WHERE tagId = ${bind(tagId)} AND ${visibleIn(scope, 'photoTags')}
      AND ${allowedBy(otherChips, bind)}`;
}

function holding({ word, isPrefix }, fields, bind) {
  const key = keyOf(bind(word));
  return `searchWords WHERE field IN (${fields.map((field) => FIELDS.indexOf(field))})
    AND searchWords.block = blocks.block
    AND word ${isPrefix ? `BETWEEN ${key} AND ${key} || char(0x10ffff)` : `= ${key}`}`;
}

const carrying = (tagIds, scope, bind) => `photoTags
  WHERE tagId IN (SELECT value FROM json_each(${bind(tagIds)})) AND ${visibleIn(scope, 'photoTags')}`;

const union = (tables) => tables.map((from) => `SELECT seq FROM ${from}`).join(' UNION ALL ');

/** A source's photos, some more than once. */
export function sourceSeqs(source, scope, bind) {
  if (!source) return allowedSeqs(scope, bind);
  const { keys, fields, tagIds } = source;
  return union([
    carrying(tagIds, scope, bind),
    ...keys.map((key) => `searchBlocks AS blocks CROSS JOIN ${holding(key, fields, bind)}`),
  ]);
}

/** A source's photos in the block of the outer query's `blocks` row. */
export function sourceSeqsInBlock({ keys, fields, tagIds }, scope, bind) {
  const inBlock = `seq >= blocks.block << ${BLOCK_BITS} AND seq < (blocks.block + 1) << ${BLOCK_BITS}`;
  return union([
    ...(tagIds.length > 0 ? [`${carrying(tagIds, scope, bind)} AND ${inBlock}`] : []),
    ...keys.map((key) => holding(key, fields, bind)),
  ]);
}
