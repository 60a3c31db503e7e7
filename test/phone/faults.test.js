import { cpSync, rmSync, statSync } from 'node:fs';
import { File } from 'expo-file-system';
import { sweepTemporary } from '../../device/files';
import { addPhoto } from '../../photos/add';
import { deletePhotos } from '../../photos/delete';
import { saveNote } from '../../photos/edit';
import { explainFailure } from '../../photos/failures';
import { openLibrary } from '../../photos/library';
import { addTags, saveTag } from '../../photos/tags';
import { rereadAll } from '../../reading/queue';
import { killApp, newCacheUri, phone } from '../doubles/phone';
import { indexAgrees } from '../support/search-check';
import { addPictures, filesIn, importPicks, pictureOf, readAll } from './pictures';

// Each is called for the chosen write and for every later one.
const FAULTS = {
  'a crash'() {
    killApp();
    throw new Error('The process is gone');
  },
  // As on iOS, the message is no help, and only the free space tells.
  'a full disk'({ kind }) {
    phone.freeBytes = 0;
    if (kind !== 'delete') throw new Error('Impossible d’enregistrer le fichier');
  },
};

const rowsOf = (library, statement) => library.database.read((sql) => sql.all(statement));
const photosOf = (library) => rowsOf(library, 'SELECT * FROM photos JOIN photoTexts USING (seq)');

/** Each job reports as the app would, and returns a check of what the next launch must show. */
const JOBS = {
  async importing(library, report) {
    const picks = [await pictureOf('Garage invoice'), await pictureOf()];
    const { added, failures } = await importPicks(library, picks);
    failures.forEach(({ cause }) => report(cause));
    return (photos) => expect(photos).toHaveLength(2 + added);
  },
  async 'saving a scan'(library, report) {
    const { bytes, width, height } = await pictureOf('Lease', (image) => image.png());
    const uri = newCacheUri('ImageManipulator', 'png');
    const save = async () => {
      await new File(uri).write(bytes);
      return addPhoto(
        library,
        { uri, width, height, size: bytes.length },
        { extension: 'png', source: 'scan' },
      );
    };
    const seq = await save().catch(report);
    return (photos) =>
      expect(photos.filter((photo) => photo.source === 'scan')).toHaveLength(seq ? 1 : 0);
  },
  async reading(library, report) {
    await rereadAll(library).catch(report);
    await readAll(library, report);
    return (photos) =>
      expect(photos.map((photo) => photo.ocrText)).toEqual(['Bakery open', 'Parking ticket']);
  },
  async tagging(library, report) {
    const tag = async () => {
      await addTags(library, [1, 2], [await saveTag(library, { name: 'Car', colour: '#000000' })]);
      return true;
    };
    const isTagged = await tag().catch(report);
    return async (_, reopened) =>
      expect(await rowsOf(reopened, 'SELECT * FROM photoTags')).toHaveLength(isTagged ? 2 : 0);
  },
  async 'writing a note'(library, report) {
    const isSaved = await saveNote(library, 1, 'warranty').then(() => true, report);
    return (photos) => expect(photos[0].note).toBe(isSaved ? 'warranty' : '');
  },
  async deleting(library, report) {
    const isDeleted = await deletePhotos(library, [1]).then(() => true, report);
    return (photos) => expect(photos.map((photo) => photo.seq)).toEqual(isDeleted ? [2] : [1, 2]);
  },
};

async function relaunchAndCheck() {
  killApp();
  Object.assign(phone, { beforeWrite() {}, freeBytes: 64e9 });
  const library = await openLibrary();
  await library.tidied;
  await sweepTemporary();
  await readAll(library);
  const photos = await photosOf(library);
  expect(filesIn('Documents', 'photos').sort()).toEqual(
    photos.flatMap((photo) => [photo.fileName, photo.thumbName]).sort(),
  );
  for (const { fileName, byteSize, ocrStatus } of photos) {
    expect(statSync(`${phone.root}/Documents/photos/${fileName}`).size).toBe(byteSize);
    expect(['done', 'none', 'failed']).toContain(ocrStatus);
  }
  expect(filesIn('Caches')).toEqual([]);
  expect(await indexAgrees(library.database)).toBe(true);
  expect(await rowsOf(library, 'PRAGMA foreign_key_check')).toEqual([]);
  return { library, photos };
}

/** Runs `trial` from the same stored state with the fault at its first write, second, and so on. */
async function atEveryWrite(fault, trial) {
  const [documents, saved] = [`${phone.root}/Documents`, `${phone.root}/Saved`];
  cpSync(documents, saved, { recursive: true });
  for (let failing = 1; ; failing++) {
    killApp();
    rmSync(documents, { recursive: true });
    cpSync(saved, documents, { recursive: true });
    let writes = 0;
    await trial(() => (phone.beforeWrite = (write) => ++writes >= failing && FAULTS[fault](write)));
    if (writes < failing) return expect(writes).toBeGreaterThan(1);
  }
}

describe.each(Object.keys(FAULTS))('%s at any write', (fault) => {
  test.each(Object.keys(JOBS))('of %s loses nothing and leaves nothing', async (job) => {
    await addPictures(await openLibrary(), 'Bakery open', 'Parking ticket');
    await atEveryWrite(fault, async (arm) => {
      const library = await openLibrary();
      const messages = new Set();
      async function report(problem) {
        messages.add(typeof problem === 'string' ? problem : await explainFailure(problem));
      }
      arm();
      const check = await JOBS[job](library, report);
      messages.delete('Not enough space');
      if (fault === 'a full disk') expect([...messages]).toEqual([]);
      const after = await relaunchAndCheck();
      await check(after.photos, after.library);
    });
  });

  test('of migrating leaves a library that opens', async () => {
    await atEveryWrite(fault, async (arm) => {
      arm();
      await openLibrary().catch(() => {});
      const { library } = await relaunchAndCheck();
      expect(await addPictures(library, 'First photo')).toEqual([1]);
    });
  });
});
