import * as fc from 'fast-check';
import { queryKinds } from '../../../bench/library-queries';
import { fillLibrary } from '../../support/generated-library';
import { seeded } from '../../support/random';
import { indexAgrees } from '../../support/search-check';
import { emptyLibrary, findAll, libraryOf, photoWith } from './library';
import { referenceSearch } from './reference';

// Few pieces, so that queries often match and often nearly do.
const WORDS =
  'a ab abc B é e\u0301 ß ss StraBe b0a boa 0 1 12 50 東 京 ж 🎂 𐌰 abcdefgh abcdefghij'.split(' ');
const GAPS = [
  ' ',
  ' ',
  ' ',
  '',
  '-',
  '.',
  ',',
  '’',
  '-\n',
  '\u00a0',
  '\u200b',
  '|',
  '"',
  '%',
  '\\',
];

const text = (most) =>
  fc
    .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(...GAPS)), { maxLength: most })
    .map((pairs) => pairs.flat().join(''));
const seldom = (value, otherwise) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight: 3 }, { arbitrary: value, weight: 1 });

const TAG_IDS = ['t1', 't10', 't"2'];
const photo = fc.record({
  note: seldom(text(4), ''),
  link: seldom(text(4), null),
  ocrText: text(10),
  tagIds: seldom(fc.subarray(TAG_IDS), []),
  favourite: fc.constantFrom(0, 1),
  locked: seldom(fc.constant(1), 0),
  source: fc.constantFrom('import', 'scan'),
});
const search = fc.record({
  query: fc.oneof(text(1), text(3), text(3), fc.string({ unit: 'binary' })),
  tagId: seldom(fc.constantFrom(...TAG_IDS), undefined),
  favourites: seldom(fc.constant(true), false),
  scans: seldom(fc.constant(true), false),
  locked: seldom(fc.constant(true), false),
});
// A threshold of 1 forces a pass for each rank, and a high one forces a single pass.
const sizes = fc.record({
  page: fc.integer({ min: 2, max: 9 }),
  manyCandidates: fc.constantFrom(1, 5, 1000),
});

async function expectSameResults(database, reference, wanted, pageSizes) {
  const items = await findAll(database, wanted, pageSizes);
  expect(items.map(({ seq, match }) => ({ seq, field: match?.field }))).toEqual(reference(wanted));
  const unmarked = items.filter(({ match }) => match?.parts.every((part) => !part.highlighted));
  expect(unmarked).toEqual([]);
  return items.length;
}

test('results equal the reference for any texts, chips, plan and page size', async () => {
  let found = 0;
  const property = fc.asyncProperty(
    fc.array(photo, { minLength: 1, maxLength: 30, size: 'max' }),
    fc.tuple(text(2), text(2), text(2)),
    fc.array(fc.tuple(search, sizes), { minLength: 20, maxLength: 20 }),
    async (values, names, searches) => {
      // Steps of 128 put photos in several blocks, and on their edges.
      const photos = values.map((value, index) => photoWith(value, (index + 1) * 128));
      const tags = TAG_IDS.map((id, index) => ({ id, name: names[index] + '!'.repeat(index + 1) }));
      const database = await libraryOf(photos, tags);
      const reference = referenceSearch({ photos, tags });
      for (const [wanted, pageSizes] of searches) {
        found += await expectSameResults(database, reference, wanted, pageSizes);
      }
      expect(await indexAgrees(database)).toBe(true);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 80 });
  expect(found).toBeGreaterThan(500);
});

test("results equal the reference for the benchmark's library and queries", async () => {
  const database = await emptyLibrary();
  const library = await fillLibrary(database, 1200);
  const reference = referenceSearch(library);
  for (const draw of Object.values(queryKinds(seeded(3), library.tags))) {
    for (const manyCandidates of [1, 100, 1000]) {
      await expectSameResults(database, reference, draw(), { page: 60, manyCandidates });
    }
  }
});

test('a note in any script is found by pasting it', async () => {
  const anyText = fc.string({ unit: 'grapheme' });
  const notes = fc.sample(anyText, { seed: 2, numRuns: 300 }).map((note) => `x ${note}`);
  const database = await libraryOf(notes.map((note) => ({ note })));
  for (const [index, query] of notes.entries()) {
    const items = await findAll(database, { query }, { page: 300, manyCandidates: 1000 });
    expect(items.map((item) => item.seq)).toContain(index + 1);
  }
});
