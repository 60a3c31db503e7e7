// Each fixture was made by the app of its version, and is never made again.
import { cpSync, readFileSync } from 'node:fs';
import { checkPasscode } from '../../lock/passcode';
import { loadAlbum, loadAlbums, loadPhoto, LOCKED_PHOTOS, OPEN_PHOTOS } from '../../photos/browse';
import { openLibrary } from '../../photos/library';
import { findPhotos } from '../../search/find';
import { phone } from '../doubles/phone';
import { indexAgrees } from '../support/search-check';
import { addPictures, filesIn } from './pictures';

test('a version 1 library opens whole', async () => {
  cpSync('test/fixtures/library-v1/Documents', `${phone.root}/Documents`, { recursive: true });
  phone.keychain.set('passcode', readFileSync('test/fixtures/library-v1/secret.json', 'utf8'));
  const library = await openLibrary();
  await library.tidied;

  expect(library.settings).toMatchObject({
    theme: 'dark',
    lockEnabled: true,
    recentSearches: ['bakery'],
  });
  expect(await checkPasscode(library, '1234')).toBe(true);
  expect(await loadAlbum(library, OPEN_PHOTOS)).toEqual([2, 1]);
  expect((await loadAlbums(library, OPEN_PHOTOS)).tags).toMatchObject([{ name: 'Café', count: 1 }]);

  const photos = [
    await loadPhoto(library, { scope: OPEN_PHOTOS, seq: 1 }),
    await loadPhoto(library, { scope: OPEN_PHOTOS, seq: 2 }),
    await loadPhoto(library, { scope: LOCKED_PHOTOS, seq: 3 }),
  ];
  expect(photos).toMatchObject([
    { width: 320, ocrStatus: 'done', ocrText: 'BAKERY OPEN' },
    { favourite: 1, ocrStatus: 'none', note: 'Søren’s view', link: 'https://example.org/hills' },
    { locked: 1, tags: [{ name: 'Café' }] },
  ]);
  expect(filesIn('Documents', 'photos').sort()).toEqual(
    photos.flatMap((photo) => [photo.fileName, photo.thumbName]).sort(),
  );

  const found = async (query, scope) =>
    (await findPhotos(library.database, { query, ...scope })).items.map((item) => item.seq);
  expect([
    await found('cafe bak'),
    await found('soren hills'),
    await found('sourdough', LOCKED_PHOTOS),
  ]).toEqual([[1], [2], [3]]);
  expect(await addPictures(library, 'Newer photo')).toEqual([4]);
  expect(await indexAgrees(library.database)).toBe(true);
});
