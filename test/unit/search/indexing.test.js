import * as fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { indexPhoto } from '../../../search/indexing';
import { deletePhotoRows, updateTexts } from '../../../storage/photos';
import { scrubDeletedWords } from '../../../storage/search-leftovers';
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

describe('the database file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'search-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const secretsIn = (file) => readFileSync(file, 'latin1').match(/qqq/gi) ?? [];

  /** Adds secret words to some photos, then replaces half of them and deletes the others. */
  async function addAndDropSecrets(database, file) {
    const { photos } = await fillLibrary(database, 300);
    const chosen = photos.filter(({ seq }) => seq % 6 === 0);
    for (const { seq, ocrText } of chosen) {
      await edit(database, seq, { note: `aqqq${seq} tqqq`, ocrText: `Sqqq${seq} ${ocrText}` });
    }
    expect(secretsIn(file).length).toBeGreaterThan(chosen.length);
    for (const { seq } of chosen) {
      await (seq % 12 ? edit(database, seq, { note: '', ocrText: '' }) : remove(database, [seq]));
    }
  }

  test('has deleted and replaced words overwritten at once', async () => {
    const file = join(folder, 'overwritten.db');
    await addAndDropSecrets(await emptyLibrary(file), file);
    expect(secretsIn(file)).toEqual([]);
  });

  test('loses stray copies when scrubbed, and is not rewritten for nothing', async () => {
    const file = join(folder, 'scrubbed.db');
    const database = await emptyLibrary(file);
    // A sure way to leave stray copies, which are otherwise rare.
    await database.read((sql) => sql.script('PRAGMA secure_delete = OFF'));
    await addAndDropSecrets(database, file);
    await scrubDeletedWords(database, readFileSync(file).length - 1);
    expect(secretsIn(file)).not.toEqual([]);

    await scrubDeletedWords(database);
    expect(secretsIn(file)).toEqual([]);
    expect(await indexAgrees(database)).toBe(true);

    const scrubbed = readFileSync(file);
    await scrubDeletedWords(database);
    expect(readFileSync(file).equals(scrubbed)).toBe(true);
  });
});
