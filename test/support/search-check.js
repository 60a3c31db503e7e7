import { isDeepStrictEqual } from 'node:util';
import { searchCopies } from '../../search/indexing';

const blockOf = (seq) => Math.floor(seq / 512);
const keysIn = (copy) => (copy.match(/[^ ]+/g) ?? []).map((word) => [...word].slice(0, 8).join(''));
const hasWords = ({ note, link, text }) => Boolean(note || link || text);

const wordRowsOf = ({ seq, note, link, text }) =>
  [note, link, text].flatMap((copy, index) =>
    keysIn(copy).map((word) => [index + 1, blockOf(seq), word, seq].join(' ')),
  );

/** Whether the search tables hold exactly what the photos imply, as docs/search.md lays it out. */
export const indexAgrees = (database) =>
  database.read(async (sql) => {
    const texts = await sql.all('SELECT * FROM photos JOIN photoTexts USING (seq) ORDER BY seq');
    const copies = await sql.all('SELECT * FROM searchCopies ORDER BY seq');
    const words = await sql.all('SELECT field, block, word, seq FROM searchWords');
    const blocks = new Set((await sql.all('SELECT block FROM searchBlocks')).map((r) => r.block));

    const implied = texts.map((row) => ({ seq: row.seq, ...searchCopies(row) })).filter(hasWords);
    const impliedWords = new Set(implied.flatMap(wordRowsOf));
    return (
      isDeepStrictEqual(copies.filter(hasWords).map(Object.values), implied.map(Object.values)) &&
      words.length === impliedWords.size &&
      words.every((row) => impliedWords.has(Object.values(row).join(' '))) &&
      texts.every(({ seq }) => blocks.has(blockOf(seq)))
    );
  });
