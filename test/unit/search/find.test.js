import { findPhotos } from '../../../search/find';
import { VOCABULARY } from '../../support/generated-library';
import { findAll, libraryOf, marked, seqsFound } from './library';

const copies = (count, photo) => Array.from({ length: count }, () => photo);

test('tags rank first, then notes, links and text, and the newest first within each', async () => {
  const fields = [
    { tagIds: ['Bakery'], ocrText: 'bakery' },
    { note: 'bakery' },
    { link: 'https://bakery.example' },
    { ocrText: 'bakery' },
  ];
  const items = await findAll(await libraryOf([...fields, ...fields]), { query: 'bakery' });
  expect(items.map(({ seq, match }) => `${seq} ${match.field}`).join(', ')).toBe(
    '5 tag, 1 tag, 6 note, 2 note, 7 link, 3 link, 8 text, 4 text',
  );
});

test('an item holds what a result row shows', async () => {
  const database = await libraryOf([{ ocrText: 'BAKERY OPEN', favourite: 1 }]);
  const parts = [
    { text: 'BAKERY', highlighted: true },
    { text: ' OPEN', highlighted: false },
  ];
  expect(await findPhotos(database, { query: 'bakery' })).toEqual({
    items: [
      {
        seq: 1,
        id: 'photo-1',
        fileName: '1.jpg',
        thumbName: '1-thumb.jpg',
        width: 4,
        height: 3,
        favourite: 1,
        source: 'import',
        importedAt: 1,
        match: { field: 'text', parts },
      },
    ],
    next: null,
  });
});

test('pages hold 60, and a deletion between them skips nothing', async () => {
  const database = await libraryOf(copies(120, { note: 'bakery' }));
  const first = await findPhotos(database, { query: 'bak' });
  await database.write((sql) => sql.all('DELETE FROM photos WHERE seq IN (61, 100)'));
  const second = await findPhotos(database, { query: 'bak' }, first.next);
  expect([first.items.length, second.items.length]).toEqual([60, 60]);
  expect([first.items.at(-1).seq, second.items[0].seq, second.next]).toEqual([61, 60, null]);
});

test('locked photos are found inside the Locked folder and nowhere else', async () => {
  const photo = { note: 'passport', tagIds: ['Papers'], favourite: 1 };
  const database = await libraryOf([photo, photo]);
  await database.write((sql) => sql.all('UPDATE photos SET locked = 1 WHERE seq = 2'));
  for (const search of [
    { query: 'pass' },
    { query: 'pap' },
    { tagId: 'Papers' },
    { favourites: true },
  ]) {
    expect(await seqsFound(database, search)).toEqual([1]);
    expect(await seqsFound(database, { ...search, locked: true })).toEqual([2]);
  }
});

test('chips list their photos with a blank query, but not with an unsearchable one', async () => {
  const database = await libraryOf([{ source: 'scan' }, {}, { source: 'scan', favourite: 1 }]);
  expect(await findAll(database, { query: ' ', scans: true })).toMatchObject([
    { seq: 3, match: null },
    { seq: 1, match: null },
  ]);
  expect(await seqsFound(database, { scans: true, favourites: true })).toEqual([3]);
  expect(await seqsFound(database, { query: '*', scans: true })).toEqual([]);
});

test('a renamed or deleted tag counts at once', async () => {
  const database = await libraryOf([{ tagIds: ['Receipts'] }]);
  await database.write((sql) => sql.all("UPDATE tags SET name = 'Bills'"));
  expect(await seqsFound(database, { query: 'rec' })).toEqual([]);
  expect(await seqsFound(database, { query: 'bil' })).toEqual([1]);
  await database.write((sql) => sql.all('DELETE FROM tags'));
  expect(await seqsFound(database, { query: 'bil' })).toEqual([]);
});

test.each([' ', '-', '', '東'])(
  '2,000 words pasted with %j between find their page',
  async (gap) => {
    const page = VOCABULARY.slice(0, 2000).join(gap);
    const database = await libraryOf([{ ocrText: page }, { ocrText: page.slice(0, 5000) }]);
    for (const manyCandidates of [1, 1000]) {
      const items = await findAll(database, { query: page }, { page: 60, manyCandidates });
      expect(items.map((item) => item.seq)).toEqual([1]);
      expect(marked(items[0].match.parts)).toMatch(/^\[.{80,150}…$/);
    }
  },
);
