import { SEARCH_TABLES_V1 } from './search-tables';

// Entry n takes a library from version n to n + 1. A released entry is never edited.
const MIGRATIONS = [
  `
  CREATE TABLE photos (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL,
    thumbName TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byteSize INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('import', 'scan')),
    isScreenshot INTEGER NOT NULL DEFAULT 0,
    originalAssetId TEXT,
    contentHash TEXT,
    importedAt INTEGER NOT NULL,
    takenAt TEXT,
    favourite INTEGER NOT NULL DEFAULT 0,
    locked INTEGER NOT NULL DEFAULT 0,
    ocrStatus TEXT NOT NULL DEFAULT 'pending'
      CHECK (ocrStatus IN ('pending', 'processing', 'done', 'none', 'failed')),
    ocrStarts INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX photosByVisibility ON photos (locked, seq);
  CREATE INDEX favouritePhotos ON photos (locked, seq) WHERE favourite = 1;
  CREATE INDEX scannedPhotos ON photos (locked, seq) WHERE source = 'scan';
  CREATE INDEX photosByStatus ON photos (ocrStatus, seq, locked);
  CREATE INDEX photosByAsset ON photos (originalAssetId) WHERE originalAssetId IS NOT NULL;
  CREATE INDEX photosByHash ON photos (contentHash) WHERE contentHash IS NOT NULL;

  CREATE TABLE photoTexts (
    seq INTEGER PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
    note TEXT NOT NULL DEFAULT '',
    link TEXT,
    ocrLang TEXT,
    ocrText TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    colour TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL
  );

  CREATE TABLE photoTags (
    tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    locked INTEGER NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (tagId, locked, seq),
    FOREIGN KEY (locked, seq) REFERENCES photos (locked, seq) ON UPDATE CASCADE ON DELETE CASCADE
  ) WITHOUT ROWID;
  CREATE INDEX tagsByPhoto ON photoTags (locked, seq);

  CREATE TABLE looseFiles (name TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  ${SEARCH_TABLES_V1}
  `,
];

export async function migrate(database) {
  const { user_version: stored } = await database.read((sql) => sql.one('PRAGMA user_version'));
  if (stored > MIGRATIONS.length) {
    throw new Error('This library was saved by a newer version of the app. Update the app.');
  }
  for (let version = stored; version < MIGRATIONS.length; version++) {
    await database.write((sql) =>
      sql.script(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
