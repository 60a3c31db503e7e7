// What screens read. Each takes a scope, whose `locked` says which side of the lock is asking.
import { selectAlbum, selectFixedAlbums, selectTagAlbums } from '../storage/albums';
import { selectPhotos, selectTexts, selectTiles, sumPhotoBytes } from '../storage/photos';
import { countUnread } from '../storage/reading';
import { selectTagsOf } from '../storage/tags';

export const OPEN_PHOTOS = { locked: false };
export const LOCKED_PHOTOS = { locked: true };

/** The `seq` of every photo in the album, newest first. */
export const loadAlbum = ({ database }, scope) => database.read((sql) => selectAlbum(sql, scope));

export const loadAlbums = ({ database }, scope) =>
  database.read(async (sql) => ({
    ...(await selectFixedAlbums(sql, scope)),
    tags: await selectTagAlbums(sql, scope),
  }));

export async function loadTiles({ database }, { scope, seqs }) {
  const tiles = await database.read((sql) => selectTiles(sql, scope, seqs));
  return new Map(tiles.map((tile) => [tile.seq, tile]));
}

export const loadPhotos = ({ database }, { scope, seqs }) =>
  database.read((sql) => selectPhotos(sql, scope, seqs));

export const loadPhoto = ({ database }, { scope, seq }) =>
  database.read(async (sql) => {
    const [photo] = await selectPhotos(sql, scope, [seq]);
    return photo ? { ...photo, tags: await selectTagsOf(sql, photo) } : null;
  });

export async function loadTexts({ database }, { scope, seqs }) {
  const rows = await database.read((sql) => selectTexts(sql, scope, seqs));
  return rows.map((row) => row.ocrText).filter(Boolean);
}

export const loadUnreadCount = async ({ database }, scope) =>
  (await database.read((sql) => countUnread(sql, scope))).count;

export const loadStorageUsed = async ({ database }) => (await database.read(sumPhotoBytes)).bytes;
