import fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { indexPhoto } from '../../../search/indexing';
import { deletePhotoRows, updateTexts } from '../../../storage/photos';
import { fillLibrary } from '../../support/generated-library';
import { indexAgrees } from '../../support/search-check';
import { emptyLibrary, libraryOf, seqsFound } from './library';

const edit = (database, seq, texts) =>
  database.write(async (sql) => {
    await updateTexts(sql, seq, texts);
    await indexPhoto(sql, seq);
  });
const remove = (database, seqs) => database.write((sql) => deletePhotoRows(sql, seqs));

test('an edit replaces the words of its field and keeps the others', async () => {
  const database = await libraryOf([{ note: 'warranty', ocrText: 'kettle' }]);
  await edit(database, 1, { note: 'returned' });
  expect(await seqsFound(database, { query: 'warranty' })).toEqual([]);
  expect(await seqsFound(database, { query: 'returned kettle' })).toEqual([1]);
});

test('the index agrees with the photos after any edits and deletions', async () => {
  const seq = fc.integer({ min: 1, max: 4 });
  const text = fc.oneof(fc.lorem(), fc.string(), fc.string({ unit: 'grapheme' }));
  const texts = fc
    .tuple(fc.constantFrom('note', 'link', 'ocrText'), text)
    .map(([column, value]) => ({ [column]: value }));
  const steps = fc.array(fc.tuple(seq, fc.option(texts)), { maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(steps, async (changes) => {
    const database = await libraryOf([{}, {}, {}, {}]);
    for (const [photo, change] of changes) {
      await (change ? edit(database, photo, change) : remove(database, [photo]));
      expect(await indexAgrees(database)).toBe(true);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  "UPDATE photoTexts SET note = 'changed'",
  "DELETE FROM searchWords WHERE word = 'open'",
  "INSERT INTO searchWords VALUES (1, 0, 'stray', 1)",
  'DELETE FROM searchBlocks',
])('the check notices %s', async (damage) => {
  const database = await libraryOf([{ note: 'bakery open' }]);
  await database.write((sql) => sql.all(damage));
  expect(await indexAgrees(database)).toBe(false);
});

test('deleted and replaced words leave the database file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'search-'));
  try {
    const file = join(folder, 'library.db');
    const database = await emptyLibrary(file);
    const { photos } = await fillLibrary(database, 600);
    const seqs = photos.map(({ seq }) => seq).filter((seq) => seq % 3 === 0);
    const secrets = () => readFileSync(file, 'latin1').match(/[a-z]qqq\d+/gi) ?? [];
    for (const seq of seqs) {
      await edit(database, seq, {
        note: [...'aeimst'].map((start) => `${start}qqq${seq}`).join(' '),
      });
      await edit(database, seq, { ocrText: `Sqqq${seq} ${photos[seq - 1].ocrText} bqqq${seq}` });
    }
    expect(secrets().length).toBeGreaterThan(seqs.length);

    for (const seq of seqs.slice(0, 50)) await edit(database, seq, { note: '', ocrText: '' });
    await remove(database, seqs.slice(50));
    expect(secrets()).toEqual([]);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
