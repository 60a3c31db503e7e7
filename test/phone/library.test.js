import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { setLocked } from '../../lock/locked-photos';
import { setPasscode, turnLockOff } from '../../lock/passcode';
import { loadAlbum, loadPhoto, loadUnreadCount, OPEN_PHOTOS } from '../../photos/browse';
import { deletePhotos } from '../../photos/delete';
import { saveNote } from '../../photos/edit';
import { openLibrary } from '../../photos/library';
import { rememberSearch } from '../../photos/recent-searches';
import { loadTags, saveTag } from '../../photos/tags';
import { reread, rereadAll } from '../../reading/queue';
import { findPhotos } from '../../search/find';
import { killApp, phone } from '../doubles/phone';
import { addPictures, filesIn, importPicks, pictureOf, readAll } from './pictures';

let library;
beforeEach(async () => {
  library = await openLibrary();
});

const photoAt = (seq) => loadPhoto(library, { scope: OPEN_PHOTOS, seq });
const countFound = async (query) => (await findPhotos(library.database, { query })).items.length;

describe('importing', () => {
  test('keeps the original byte for byte, named by its content, with its date', async () => {
    const exif = {
      IFD2: { DateTimeOriginal: '2021:07:04 09:30:00', OffsetTimeOriginal: '+02:00' },
    };
    const pick = await pictureOf('', (image) => image.withExif(exif).png());
    await importPicks(library, [{ ...pick, name: '../Screenshot 1.jpeg' }]);
    const photo = await photoAt(1);
    expect(photo).toMatchObject({
      fileName: `${photo.id}.png`,
      takenAt: '2021-07-04T09:30:00+02:00',
      isScreenshot: 1,
      source: 'import',
      ocrStatus: 'pending',
      originalAssetId: Platform.OS === 'ios' ? pick.assetId : null,
    });
    expect(
      readFileSync(`${phone.root}/Documents/photos/${photo.fileName}`).equals(pick.bytes),
    ).toBe(true);
  });

  test('skips the same bytes, and on iOS the same asset, even if the first is locked', async () => {
    const [first, edited] = [await pictureOf(), await pictureOf()];
    await importPicks(library, [first]);
    await setPasscode(library, '1234');
    await setLocked(library, 1, true);
    const outcome = await importPicks(library, [
      { ...first, assetId: 'another' },
      { ...edited, assetId: first.assetId },
    ]);
    expect(outcome).toMatchObject(
      Platform.OS === 'ios' ? { duplicates: 2 } : { duplicates: 1, added: 1 },
    );
    await turnLockOff(library);
    expect(await loadAlbum(library, OPEN_PHOTOS)).toContain(1);
  });

  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
    'refuses a %s file cut off anywhere',
    async (format) => {
      const whole = await pictureOf('', (image) =>
        image.withExif({ IFD0: { Make: 'A' } }).toFormat(format),
      );
      const { length } = whole.bytes;
      const cuts = [34, length >> 1, length - 10].map((end) => ({
        ...whole,
        bytes: whole.bytes.subarray(0, end),
      }));
      const { added, failures } = await importPicks(library, [...cuts, whole]);
      expect(failures.map(({ cause }) => cause)).toEqual(
        Array(3).fill('The file is incomplete: its end is cut off'),
      );
      expect(added).toBe(1);
    },
  );

  test('takes a JPEG with a video or other data after its end', async () => {
    const pick = await pictureOf();
    const bytes = Buffer.concat([pick.bytes, Buffer.alloc(5000, 'ftypmp42')]);
    expect(await importPicks(library, [{ ...pick, bytes }])).toMatchObject({ added: 1 });
  });

  test('says "Not enough space" before writing anything', async () => {
    phone.freeBytes = 1e6;
    const { failures } = await importPicks(library, [await pictureOf()]);
    expect(failures[0].cause).toBe('Not enough space');
    expect([...filesIn('Documents', 'photos'), ...filesIn('Caches')]).toEqual([]);
  });
});

describe('reading', () => {
  const broken = () => Promise.reject(new Error('The engine failed'));

  test.each([
    ['Latin text', 'Bakery open', 'done', 'Bakery open'],
    ['no text', '', 'none', ''],
    ['Cyrillic text', 'ПЕКАРНЯ ОТКРЫТА', 'none', ''],
    ['Cyrillic read as look-alikes', 'NEKAPHA OTKPbITA', 'none', ''],
  ])('stores %s', async (_, seen, ocrStatus, ocrText) => {
    await addPictures(library, seen);
    expect(await photoAt(1)).toMatchObject({ ocrStatus, ocrText, ocrLang: null });
  });

  test('retries a failure once, and again when asked', async () => {
    const once = jest.fn(() => 'Second try').mockImplementationOnce(broken);
    const always = jest.fn(broken);
    await addPictures(library, once, always);
    expect(await photoAt(1)).toMatchObject({ ocrStatus: 'done', ocrText: 'Second try' });
    expect((await photoAt(2)).ocrStatus).toBe('failed');
    expect(always).toHaveBeenCalledTimes(2);

    always.mockImplementation(() => 'At last');
    await reread(library, 2);
    await readAll(library);
    expect((await photoAt(2)).ocrText).toBe('At last');
  });

  test('keeps the old text searchable until a re-read replaces it', async () => {
    const read = jest.fn(() => 'Winter timetable');
    await addPictures(library, read);
    read.mockImplementation(() => 'Summer timetable');
    await rereadAll(library);
    expect([await loadUnreadCount(library, OPEN_PHOTOS), await countFound('winter')]).toEqual([
      1, 1,
    ]);
    await readAll(library);
    expect([await countFound('winter'), await countFound('summer')]).toEqual([0, 1]);
  });

  test('does not bring back a photo deleted while it was read', async () => {
    await addPictures(library, () => deletePhotos(library, [1]).then(() => 'Ghost story'));
    expect([await loadAlbum(library, OPEN_PHOTOS), await countFound('ghost')]).toEqual([[], 0]);
  });

  test('gives up on a picture whose reading kills the app again and again', async () => {
    const fatal = jest.fn(() => killApp());
    await importPicks(library, [await pictureOf(fatal)]);
    const statuses = [];
    for (let launches = 0; launches < 6; launches++) {
      await readAll(library, () => {});
      killApp();
      library = await openLibrary();
      statuses.push((await photoAt(1)).ocrStatus);
    }
    expect(statuses).toEqual([...Array(5).fill('processing'), 'failed']);
  });
});

test('deleted words and files are gone from the device', async () => {
  const [seq] = await addPictures(library, 'Diagnosis enclosed', 'Bakery open');
  await saveNote(library, seq, 'confidential');
  await deletePhotos(library, [seq]);
  expect(filesIn('Documents', 'photos')).toHaveLength(2);
  const stored = filesIn('Documents', 'SQLite')
    .map((name) => readFileSync(`${phone.root}/Documents/SQLite/${name}`, 'latin1'))
    .join();
  expect(stored).toMatch(/bakery/i);
  expect(stored).not.toMatch(/diagnosi|confiden/i);
});

test('a note holds 2,000 characters, and a longer one is refused whole', async () => {
  await addPictures(library, '');
  await saveNote(library, 1, '🧾'.repeat(2000));
  await expect(saveNote(library, 1, 'a'.repeat(2001))).rejects.toThrow('2,000 characters');
  expect((await photoAt(1)).note).toBe('🧾'.repeat(2000));
});

describe('tags', () => {
  const save = (name, id) => saveTag(library, { id, name, colour: '#14a3a3' });

  test.each([
    ['Été', ' été '],
    ['Été', 'E\u0301te\u0301'],
    ['Straße', 'STRASSE'],
    ['Чеки', 'чеки'],
    ['Tax 2026', 'tax\u00a0 2026\u200b'],
  ])('%s clashes with %s', async (first, second) => {
    await save(first);
    await expect(save(second)).rejects.toThrow('Tag exists');
  });

  test('a name is plain text of 1 to 40 characters, and can change its own case', async () => {
    await expect(save('  ')).rejects.toThrow('Enter a name');
    await expect(save('x'.repeat(41))).rejects.toThrow('40 characters');
    await save("'); DROP TABLE tags; --");
    await save('ete');
    await save('ÉTÉ', await save('été'));
    expect((await loadTags(library)).map((tag) => tag.name)).toEqual([
      "'); DROP TABLE tags; --",
      'ete',
      'ÉTÉ',
    ]);
  });
});

test('the ten latest searches are kept, once each', async () => {
  for (const query of [...'abcdefghijk', ' C ', ' ']) await rememberSearch(library, query);
  expect(library.settings.recentSearches).toEqual([...'Ckjihgfedb']);
});
