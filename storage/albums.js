import { visibleIn } from './visibility';

// An album is a scope's photos narrowed by `tagId`, `favourites` or `untagged`, newest first.
function members(scope, tagId = '?') {
  if (scope.tagId) {
    return `photoTags WHERE photoTags.tagId = ${tagId} AND ${visibleIn(scope, 'photoTags')}`;
  }
  const visible = `photos WHERE ${visibleIn(scope, 'photos')}`;
  if (scope.favourites) return `${visible} AND favourite = 1`;
  if (!scope.untagged) return visible;
  return `${visible} AND NOT EXISTS (
    SELECT 1 FROM photoTags WHERE photoTags.locked = photos.locked AND photoTags.seq = photos.seq
  )`;
}

const count = (from) => `(SELECT count(*) FROM ${from})`;
const cover = (from) => `(
  SELECT thumbName FROM photos AS newest
  WHERE newest.seq = (SELECT seq FROM ${from} ORDER BY seq DESC LIMIT 1)
)`;

/** One JSON array crosses to JavaScript far faster than a row for each photo. */
export async function selectAlbum(sql, scope) {
  const { seqs } = await sql.one(
    `SELECT json_group_array(seq) AS seqs FROM (SELECT seq FROM ${members(scope)} ORDER BY seq DESC)`,
    ...(scope.tagId ? [scope.tagId] : []),
  );
  return JSON.parse(seqs);
}

export function selectTagAlbums(sql, scope) {
  const tagged = members({ ...scope, tagId: true }, 'tags.id');
  return sql.all(
    `SELECT id, name, colour, ${count(tagged)} AS count, ${cover(tagged)} AS cover
     FROM tags ORDER BY sortIndex`,
  );
}

export async function selectFixedAlbums(sql, scope) {
  const favourites = members({ ...scope, favourites: true });
  const row = await sql.one(
    `SELECT ${count(members(scope))} AS total,
       (SELECT count(DISTINCT seq) FROM photoTags WHERE ${visibleIn(scope, 'photoTags')}) AS tagged,
       ${cover(members({ ...scope, untagged: true }))} AS untaggedCover,
       ${count(favourites)} AS favourites,
       ${cover(favourites)} AS favouritesCover`,
  );
  return {
    total: row.total,
    favourites: { count: row.favourites, cover: row.favouritesCover },
    untagged: { count: row.total - row.tagged, cover: row.untaggedCover },
  };
}
