import { findPhotos } from '../../../search/find';
import { openDatabase } from '../../../storage/database';
import { insertPhotos, insertTags } from '../../support/generated-library';
import { connectInNode } from '../../support/sqlite';

/** A whole photo from the few values that a test cares about. Its tags are named by their ids. */
export const photoWith = (values, seq) => ({
  seq,
  id: `photo-${seq}`,
  fileName: `${seq}.jpg`,
  thumbName: `${seq}-thumb.jpg`,
  width: 4,
  height: 3,
  byteSize: 1,
  source: 'import',
  importedAt: seq,
  favourite: 0,
  locked: 0,
  note: '',
  link: null,
  ocrText: '',
  tagIds: [],
  ...values,
});

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map((database) => database.close())));

export async function emptyLibrary(file) {
  opened.push(await openDatabase(connectInNode(file)));
  return opened.at(-1);
}

/** Photos are numbered from 1. Unless `tags` are given, each id in `tagIds` names a tag. */
export async function libraryOf(photos, tags) {
  const whole = photos.map((values, index) => photoWith(values, index + 1));
  const named = [...new Set(whole.flatMap((photo) => photo.tagIds))].map((id) => ({
    id,
    name: id,
  }));
  const database = await emptyLibrary();
  await database.write(async (sql) => {
    await insertTags(sql, tags ?? named);
    await insertPhotos(sql, whole);
  });
  return database;
}

/** The items of every page. */
export async function findAll(database, search, sizes) {
  const items = [];
  let cursor = null;
  do {
    const page = await findPhotos(database, search, cursor, sizes);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

export const seqsFound = async (database, search) =>
  (await findAll(database, search)).map((item) => item.seq);

/** A snippet with its highlights in brackets. */
export const marked = (parts) =>
  parts.map(({ text, highlighted }) => (highlighted ? `[${text}]` : text)).join('');
