export const selectTags = (sql) => sql.all('SELECT id, name, colour FROM tags ORDER BY sortIndex');

export const findTagByKey = (sql, nameKey) =>
  sql.one('SELECT id FROM tags WHERE nameKey = ?', nameKey);

export const upsertTag = (sql, { id, name, nameKey, colour, createdAt }) =>
  sql.all(
    `INSERT INTO tags (id, name, nameKey, colour, createdAt, sortIndex)
     VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(sortIndex) + 1, 0) FROM tags))
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, nameKey = excluded.nameKey, colour = excluded.colour`,
    id,
    name,
    nameKey,
    colour,
    createdAt,
  );

export const deleteTagRow = (sql, id) => sql.all('DELETE FROM tags WHERE id = ?', id);

export const selectTagsOf = (sql, { locked, seq }) =>
  sql.all(
    `SELECT id, name, colour FROM photoTags JOIN tags ON tags.id = tagId
     WHERE locked = ? AND seq = ? ORDER BY sortIndex`,
    locked,
    seq,
  );

export const attachTags = (sql, seqs, tagIds) =>
  sql.all(
    `INSERT OR IGNORE INTO photoTags (tagId, locked, seq)
     SELECT tags.id, locked, seq FROM tags, photos
     WHERE tags.id IN (SELECT value FROM json_each(?)) AND seq IN (SELECT value FROM json_each(?))`,
    tagIds,
    seqs,
  );

export const detachTags = (sql, seq) =>
  sql.all('DELETE FROM photoTags WHERE locked IN (0, 1) AND seq = ?', seq);
