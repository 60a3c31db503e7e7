// The stored format is described in docs/search.md. Changing a value here needs a migration.

/** Where a match can be, best first. A field's position is its rank. */
export const FIELDS = ['tag', 'note', 'link', 'text'];
/** Photos are indexed in blocks of 512, so one photo's words lie close together in the file. */
export const BLOCK_BITS = 9;

/** The index keeps only the start of a word. */
export const keyOf = (word) => `substr(${word}, 1, 8)`;

// A copy holds only letters, digits and spaces, so it becomes JSON with no escaping.
const keysIn = (copy) => `
  SELECT ${keyOf('value')} AS word FROM json_each('["' || replace(${copy}, ' ', '","') || '"]')
  WHERE value <> ''`;

function triggersFor(field) {
  const rank = FIELDS.indexOf(field);
  const add = `
    INSERT INTO searchWords (field, block, word, seq)
    SELECT DISTINCT ${rank}, new.seq >> ${BLOCK_BITS}, word, new.seq FROM (${keysIn(`new.${field}`)});`;
  const remove = `
    DELETE FROM searchWords
    WHERE field = ${rank} AND block = old.seq >> ${BLOCK_BITS} AND seq = old.seq
      AND word IN (${keysIn(`old.${field}`)});
    INSERT INTO searchLeftovers SELECT 1 WHERE old.${field} <> '' ON CONFLICT DO NOTHING;`;
  return `
    CREATE TRIGGER ${field}Added AFTER INSERT ON searchCopies
    WHEN new.${field} <> '' BEGIN ${add} END;
    CREATE TRIGGER ${field}Changed AFTER UPDATE ON searchCopies
    WHEN new.${field} <> old.${field} BEGIN ${remove} ${add} END;
    CREATE TRIGGER ${field}Removed AFTER DELETE ON searchCopies
    WHEN old.${field} <> '' BEGIN ${remove} END;`;
}

export const SEARCH_TABLES_V1 = `
  CREATE TABLE searchCopies (
    seq INTEGER PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
    note TEXT NOT NULL,
    link TEXT NOT NULL,
    text TEXT NOT NULL
  );

  CREATE TABLE searchWords (
    field INTEGER NOT NULL,
    block INTEGER NOT NULL,
    word TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (field, block, word, seq)
  ) WITHOUT ROWID;
  CREATE TABLE searchLeftovers (mayExist INTEGER PRIMARY KEY);
  ${['note', 'link', 'text'].map(triggersFor).join('')}

  CREATE TABLE searchBlocks (block INTEGER PRIMARY KEY);
  CREATE TRIGGER photoAdded AFTER INSERT ON photos BEGIN
    INSERT INTO searchBlocks VALUES (new.seq >> ${BLOCK_BITS}) ON CONFLICT DO NOTHING;
  END;
`;
