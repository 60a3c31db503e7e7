import { visibleIn } from './visibility';

const LISTED = '(SELECT value FROM json_each(?))';

export async function insertPhoto(sql, photo) {
  const columns = Object.keys(photo);
  const { seq } = await sql.one(
    `INSERT INTO photos (${columns}) VALUES (${columns.map(() => '?')}) RETURNING seq`,
    ...Object.values(photo),
  );
  await sql.all('INSERT INTO photoTexts (seq) VALUES (?)', seq);
  return seq;
}

/** Returns the names of the files that the rows owned. */
export async function deletePhotoRows(sql, seqs) {
  const rows = await sql.all(
    `DELETE FROM photos WHERE seq IN ${LISTED} RETURNING fileName, thumbName`,
    seqs,
  );
  return rows.flatMap((row) => [row.fileName, row.thumbName]);
}

export const updateFlag = (sql, seq, flag, isOn) =>
  sql.all(`UPDATE photos SET ${flag} = ? WHERE seq = ?`, Number(isOn), seq);

export const updateTexts = (sql, seq, texts) =>
  sql.all(
    `UPDATE photoTexts SET ${Object.keys(texts).map((column) => `${column} = ?`)} WHERE seq = ?`,
    ...Object.values(texts),
    seq,
  );

export const unlockEveryPhoto = (sql) => sql.all('UPDATE photos SET locked = 0 WHERE locked = 1');

const SAME_ORIGINAL = '(originalAssetId = ? OR contentHash = ?)';

export const findCopyOf = (sql, { assetId, contentHash }) =>
  sql.one(
    `SELECT locked FROM photos WHERE ${SAME_ORIGINAL} ORDER BY locked DESC`,
    assetId,
    contentHash,
  );

export const findLockedWithoutAsset = (sql) =>
  sql.one(`SELECT seq FROM photos WHERE locked = 1 AND originalAssetId IS NULL LIMIT 1`);

/** The scope's photos among `seqs`, in the order asked for. */
const selectListed = (columns) => (sql, scope, seqs) =>
  sql.all(
    `SELECT ${columns} FROM json_each(?) AS asked
     CROSS JOIN photos ON photos.seq = asked.value
     CROSS JOIN photoTexts ON photoTexts.seq = photos.seq
     WHERE ${visibleIn(scope, 'photos')} ORDER BY asked.key`,
    seqs,
  );

export const selectPhotos = selectListed('photos.*, note, link, ocrLang, ocrText');
export const selectTexts = selectListed('ocrText');
export const selectTiles = selectListed('photos.seq, thumbName, favourite, source, importedAt');

export const sumPhotoBytes = (sql) =>
  sql.one(
    `SELECT total(byteSize) + (
       SELECT page_count * page_size FROM pragma_page_count, pragma_page_size
     ) AS bytes FROM photos`,
  );
