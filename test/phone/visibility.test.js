import * as fc from 'fast-check';
import { setLocked } from '../../lock/locked-photos';
import { setPasscode } from '../../lock/passcode';
import * as browse from '../../photos/browse';
import { deletePhotos } from '../../photos/delete';
import { setFavourite } from '../../photos/edit';
import { eraseLibrary, openLibrary } from '../../photos/library';
import { rememberSearch } from '../../photos/recent-searches';
import { addTags, saveTag } from '../../photos/tags';
import { findPhotos } from '../../search/find';
import { addPictures } from './pictures';

const { LOCKED_PHOTOS, OPEN_PHOTOS } = browse;
const WORDS = ['passport', 'licence', 'invoice', 'ticket', 'recipe', 'contract', 'letter', 'menu'];

const onPhoto = (job) => (world, number) => {
  const photo = world.photos[number % world.photos.length];
  return photo && job(world, photo, number);
};

const STEPS = {
  async import({ library, photos, words }) {
    const word = words.pop();
    if (!word) return;
    const [seq] = await addPictures(library, `Your ${word}`);
    const { thumbName } = await browse.loadPhoto(library, { scope: OPEN_PHOTOS, seq });
    photos.unshift({ seq, word, thumbName, tagIds: [], locked: false });
  },
  tag: onPhoto(async ({ library, tagIds }, photo, number) => {
    photo.tagIds.push(tagIds[number % 2]);
    await addTags(library, [photo.seq], photo.tagIds);
  }),
  favourite: onPhoto(({ library }, photo) =>
    setFavourite(library, photo.seq, (photo.favourite = true)),
  ),
  lock: onPhoto(({ library }, photo) => setLocked(library, photo.seq, (photo.locked = true))),
  unlock: onPhoto(({ library }, photo) => setLocked(library, photo.seq, (photo.locked = false))),
  delete: onPhoto(async ({ library, photos }, photo) => {
    photos.splice(photos.indexOf(photo), 1);
    await deletePhotos(library, [photo.seq]);
  }),
  search: onPhoto(({ library }, photo) => photo.locked || rememberSearch(library, photo.word)),
};

async function expectOnlyItsOwn({ library, photos, tagIds }, scope) {
  const own = photos.filter((photo) => photo.locked === scope.locked);
  const seqsOf = (list) => list.map((photo) => photo.seq);
  const albums = await browse.loadAlbums(library, scope);
  const expected = [
    [{}, own, { count: albums.total, cover: own[0]?.thumbName ?? null }],
    [{ favourites: true }, own.filter((photo) => photo.favourite), albums.favourites],
    [{ untagged: true }, own.filter((photo) => photo.tagIds.length === 0), albums.untagged],
    ...tagIds.map((tagId, index) => [
      { tagId },
      own.filter((photo) => photo.tagIds.includes(tagId)),
      albums.tags[index],
    ]),
  ];
  for (const [filter, members, summary] of expected) {
    expect(await browse.loadAlbum(library, { ...scope, ...filter })).toEqual(seqsOf(members));
    expect(summary).toMatchObject({ count: members.length, cover: members[0]?.thumbName ?? null });
    if (filter.untagged) continue;
    const { items } = await findPhotos(library.database, { query: 'your', ...scope, ...filter });
    expect(seqsOf(items)).toEqual(seqsOf(members));
  }

  const seqs = seqsOf(photos);
  expect([...(await browse.loadTiles(library, { scope, seqs })).keys()]).toEqual(seqsOf(own));
  expect(await browse.loadTexts(library, { scope, seqs })).toEqual(
    own.map(({ word }) => `Your ${word}`),
  );
  for (const photo of photos) {
    const { items } = await findPhotos(library.database, { query: photo.word, ...scope });
    const opened = await browse.loadPhoto(library, { scope, seq: photo.seq });
    expect([items.length === 1, opened !== null]).toEqual([
      own.includes(photo),
      own.includes(photo),
    ]);
  }
}

test('nothing outside the Locked folder reveals a locked photo, whatever was done before', async () => {
  const step = fc.tuple(fc.constantFrom('import', 'lock', ...Object.keys(STEPS)), fc.nat(99));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      const library = await openLibrary();
      await setPasscode(library, '1234');
      const tagIds = [
        await saveTag(library, { name: 'Home', colour: '#000000' }),
        await saveTag(library, { name: 'Work', colour: '#000000' }),
      ];
      const world = { library, tagIds, photos: [], words: [...WORDS] };
      try {
        for (const [name, number] of steps) {
          await STEPS[name](world, number);
          await expectOnlyItsOwn(world, OPEN_PHOTOS);
          await expectOnlyItsOwn(world, LOCKED_PHOTOS);
          const secrets = world.photos.filter((photo) => photo.locked).map((photo) => photo.word);
          expect(
            library.settings.recentSearches.filter((query) => secrets.includes(query)),
          ).toEqual([]);
        }
      } finally {
        await eraseLibrary(library);
      }
    }),
    { seed: 5, numRuns: 15 },
  );
});
