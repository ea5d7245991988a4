export const INBOX_ID = "inbox";

// Timestamps are Unix milliseconds. Paths are relative to the library directory.
const VERSION_1 = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    caselessName TEXT NOT NULL UNIQUE,
    searchName TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    hidden INTEGER NOT NULL DEFAULT 0,
    isInbox INTEGER NOT NULL DEFAULT 0,
    photoCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE photos (
    captureOrder INTEGER PRIMARY KEY, -- capturedAt, incremented until unique
    id TEXT NOT NULL UNIQUE,
    folderId TEXT NOT NULL REFERENCES folders,
    previousFolderId TEXT,
    deletedAt INTEGER,
    starred INTEGER NOT NULL DEFAULT 0,
    capturedAt INTEGER NOT NULL,
    utcOffset INTEGER NOT NULL, -- minutes
    capturedDay TEXT NOT NULL, -- YYYY-MM-DD at utcOffset
    addedAt INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('camera', 'import')),
    fileUri TEXT NOT NULL,
    thumbUri TEXT NOT NULL,
    byteCount INTEGER NOT NULL, -- of both files
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    latitude REAL,
    longitude REAL,
    importHash TEXT,
    ocrState TEXT NOT NULL DEFAULT 'pending'
      CHECK (ocrState IN ('pending', 'processing', 'done', 'failed')),
    ocrAttemptCount INTEGER NOT NULL DEFAULT 0,
    ocrPriority INTEGER NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    ocrText TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX photosByFolder ON photos (folderId, deletedAt);
  CREATE INDEX photosByAddedAt ON photos (folderId, deletedAt, addedAt);
  CREATE INDEX photosByDay ON photos (capturedDay, deletedAt);
  CREATE INDEX photosBySource ON photos (source, deletedAt);
  CREATE INDEX photosByStar ON photos (starred, deletedAt) WHERE starred = 1;
  CREATE INDEX photosInTrash ON photos (deletedAt) WHERE deletedAt IS NOT NULL;
  CREATE INDEX photosByHash ON photos (importHash) WHERE importHash IS NOT NULL;
  CREATE INDEX photosByOcrState ON photos (ocrState, deletedAt, ocrPriority);
  CREATE INDEX photosBySize ON photos (byteCount);

  CREATE TRIGGER countInsertedPhoto AFTER INSERT ON photos BEGIN
    UPDATE folders SET photoCount = photoCount + 1 WHERE id = new.folderId;
  END;
  CREATE TRIGGER countMovedPhoto AFTER UPDATE OF folderId, deletedAt ON photos BEGIN
    UPDATE folders SET photoCount = photoCount - 1
    WHERE id = old.folderId AND old.deletedAt IS NULL;
    UPDATE folders SET photoCount = photoCount + 1
    WHERE id = new.folderId AND new.deletedAt IS NULL;
  END;

  CREATE TABLE wordBoxes (
    photoId TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
    boxes TEXT NOT NULL -- JSON
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    saveToLibrary INTEGER NOT NULL DEFAULT 0,
    analyticsEnabled INTEGER NOT NULL DEFAULT 1,
    lastFolderId TEXT REFERENCES folders ON DELETE SET NULL,
    installId TEXT NOT NULL
  );

  CREATE TABLE searchIndex (
    captureOrder INTEGER PRIMARY KEY REFERENCES photos,
    photoId TEXT NOT NULL,
    tokens TEXT NOT NULL
  );
  -- The rowid is captureOrder, so matches need no sorting.
  CREATE VIRTUAL TABLE searchTerms USING fts5 (
    tokens, content = '', contentless_delete = 1, detail = none,
    tokenize = "ascii tokenchars '.,'", prefix = '1 2 3 4 5 6 7 8 9 10'
  );
  -- Merging eagerly leaves fewer segments for each query to walk.
  INSERT INTO searchTerms (searchTerms, rank) VALUES ('automerge', 2);
  -- At the default of 10%, a bulk delete waits for a rewrite of the index.
  INSERT INTO searchTerms (searchTerms, rank) VALUES ('deletemerge', 50);

  CREATE TABLE vocabulary (
    id INTEGER PRIMARY KEY,
    word TEXT NOT NULL UNIQUE,
    label TEXT NOT NULL,
    skeleton TEXT NOT NULL,
    photoCount INTEGER NOT NULL
  );
  CREATE INDEX vocabularyBySkeleton ON vocabulary (skeleton);
  CREATE VIRTUAL TABLE vocabularyTrigrams USING fts5 (
    word, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1'
  );
  CREATE TRIGGER indexInsertedWord AFTER INSERT ON vocabulary BEGIN
    INSERT INTO vocabularyTrigrams (rowid, word) VALUES (new.id, new.word);
  END;
  CREATE TRIGGER deleteUnusedWord AFTER UPDATE ON vocabulary
  WHEN new.photoCount = 0 BEGIN
    INSERT INTO vocabularyTrigrams (vocabularyTrigrams, rowid, word)
    VALUES ('delete', new.id, new.word);
    DELETE FROM vocabulary WHERE id = new.id;
  END;

  -- Journals of file operations, replayed at launch.
  CREATE TABLE pendingSaves (photoId TEXT PRIMARY KEY, draft TEXT NOT NULL);
  CREATE TABLE pendingDeletions (path TEXT PRIMARY KEY);
  CREATE TABLE pendingExports (
    directoryUri TEXT NOT NULL,
    fileName TEXT NOT NULL,
    byteCount INTEGER NOT NULL
  );

  INSERT INTO folders (id, name, caselessName, searchName, icon, color,
    sortIndex, isInbox, createdAt, updatedAt)
  VALUES ('inbox', 'Inbox', 'inbox', 'inbox', 'file-tray', '#f5f5f5',
    0, 1, unixepoch() * 1000, unixepoch() * 1000);
  INSERT INTO settings (id, installId) VALUES (1, lower(hex(randomblob(16))));
`;

// MIGRATIONS[n] upgrades version n to n + 1. Never edit a released script.
export const MIGRATIONS = [VERSION_1];
