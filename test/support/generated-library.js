import { searchCopies } from '../../search/indexing';
import { saveSearchCopies } from '../../storage/search-copies';
import { seeded } from './random';

const VOCABULARY_SIZE = 60_000;
const TAG_COUNT = 40;
const BATCH = 1000;
// Repeats make some sounds commoner than others, as in English.
const ONSETS = 't t t s s s c c p p b m m d r f h w l n g v k j th st pr ch tr sh br   '.split(' ');
const VOWELS = 'e e e a a a o o i i u ea ou'.split(' ');
const ENDINGS = '     n n r s t l d ng nt'.split(' ');

/** Made-up words, commonest and shortest first. */
function makeVocabulary() {
  const { pick, next } = seeded(0);
  const syllable = () => pick(ONSETS) + pick(VOWELS) + pick(ENDINGS);
  const words = new Set();
  while (words.size < VOCABULARY_SIZE) {
    const length = 1 + Math.floor((next() * Math.log10(words.size + 1)) / 1.5);
    words.add(Array.from({ length }, syllable).join(''));
  }
  return [...words];
}

export const VOCABULARY = makeVocabulary();

/** Draws by Zipf's law: the nth word comes about 1/n as often as the first. */
export const drawWord = (random) => VOCABULARY[Math.floor(VOCABULARY_SIZE ** random.next()) - 1];

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

function drawPrinted(random) {
  const kind = random.next();
  if (kind < 0.03) return `${random.integer(1, 199)}.${random.integer(10, 99)}`;
  if (kind < 0.04) return `${drawWord(random)}-${random.integer(1, 9999)}`;
  if (kind < 0.05) return drawWord(random).replace('e', 'é');
  return kind < 0.2 ? capitalised(drawWord(random)) : drawWord(random);
}

function drawText(random, about) {
  const length = Math.round(about * random.between(0.5, 1.5));
  const words = Array.from({ length }, () => drawPrinted(random));
  return words
    .map((word, index) => word + (index % 8 === 7 ? '\n' : ' '))
    .join('')
    .trim();
}

function drawPhoto(random, seq, tags) {
  const share = random.next();
  const ocrText = share < 0.4 ? '' : drawText(random, share < 0.76 ? 20 : 200);
  const word = () => drawWord(random);
  const drawTag = () => tags[Math.floor((TAG_COUNT + 1) ** random.next()) - 1].id;
  return {
    seq,
    id: `generated-${seq}`,
    fileName: `generated-${seq}.jpg`,
    thumbName: `generated-${seq}-thumb.jpg`,
    width: 4000,
    height: 3000,
    byteSize: random.integer(1e6, 4e6),
    source: random.chance(0.08) ? 'scan' : 'import',
    importedAt: Date.UTC(2020, 0, 1) + seq * 3_600_000,
    favourite: Number(random.chance(0.05)),
    locked: Number(random.chance(0.01)),
    ocrStatus: ocrText ? 'done' : 'none',
    ocrText,
    note: random.chance(0.1) ? drawText(random, 8) : '',
    link: random.chance(0.04) ? `https://${word()}.example.org/${word()}?id=${seq}` : null,
    tagIds: random.chance(0.4) ? [...new Set([drawTag(), drawTag()])] : [],
  };
}

const drawTags = (random) =>
  Array.from({ length: TAG_COUNT }, (_, index) => ({
    id: `tag-${index}`,
    name: capitalised(VOCABULARY[200 + index * 50 + random.integer(0, 49)]),
  }));

function insertRows(sql, table, rows) {
  if (rows.length === 0) return null;
  const columns = Object.keys(rows[0]);
  return sql.all(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
    rows.map(Object.values),
  );
}

/** Stores tags given as `{ id, name }`. */
export function insertTags(sql, tags) {
  const rows = tags.map(({ id, name }, sortIndex) => {
    return { id, name, nameKey: name.toLowerCase(), colour: '#3b82f6', createdAt: 0, sortIndex };
  });
  return insertRows(sql, 'tags', rows);
}

/** Stores and indexes whole photos, many to a statement. */
export async function insertPhotos(sql, photos) {
  const rows = photos.map(({ note, link, ocrText, tagIds, ...row }) => row);
  const texts = photos.map(({ seq, note, link, ocrText }) => ({ seq, note, link, ocrText }));
  const tagged = photos.flatMap(({ seq, locked, tagIds }) =>
    tagIds.map((tagId) => ({ tagId, locked, seq })),
  );
  const copies = texts
    .filter(({ note, link, ocrText }) => note || link || ocrText)
    .map((row) => ({ seq: row.seq, ...searchCopies(row) }));
  await insertRows(sql, 'photos', rows);
  await insertRows(sql, 'photoTexts', texts);
  await insertRows(sql, 'photoTags', tagged);
  await saveSearchCopies(sql, copies);
}

/**
 * Fills an empty library with rows, but no image files: 40% of photos without text, 36% with about
 * 20 words and 24% with about 200. Returns the `{ photos, tags }` that it stored.
 */
export async function fillLibrary(database, count, seed = 1) {
  const random = seeded(seed);
  const tags = drawTags(random);
  const photos = Array.from({ length: count }, (_, index) => drawPhoto(random, index + 1, tags));
  await database.write(async (sql) => {
    await insertTags(sql, tags);
    for (let start = 0; start < count; start += BATCH) {
      await insertPhotos(sql, photos.slice(start, start + BATCH));
    }
  });
  return { photos, tags };
}
