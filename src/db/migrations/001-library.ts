export const LIBRARY = `
  CREATE TABLE books (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT NOT NULL,
    format TEXT NOT NULL,
    source TEXT NOT NULL,
    catalogId INTEGER,
    filePath TEXT NOT NULL,
    coverPath TEXT,
    language TEXT NOT NULL,
    chapterCount INTEGER NOT NULL,
    addedAt INTEGER NOT NULL,
    lastOpenedAt INTEGER,
    voiceId TEXT,
    checksum TEXT UNIQUE
  );

  CREATE TABLE chapters (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    title TEXT NOT NULL,
    textPath TEXT NOT NULL,
    wordCount INTEGER NOT NULL,
    segmentCount INTEGER NOT NULL,
    narratedCount INTEGER NOT NULL,
    UNIQUE (bookId, "index")
  );

  CREATE TABLE segments (
    id TEXT NOT NULL,
    chapterId TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    text TEXT NOT NULL,
    charStart INTEGER NOT NULL,
    charEnd INTEGER NOT NULL,
    kind TEXT NOT NULL,
    ending TEXT NOT NULL,
    skipped INTEGER NOT NULL,
    PRIMARY KEY (chapterId, "index")
  ) WITHOUT ROWID;

  CREATE TABLE searchTexts (
    chapterId TEXT PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    text TEXT NOT NULL
  );

  CREATE TABLE bookmarks (
    bookId TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (bookId, chapterIndex, segmentIndex)
  );

  CREATE TABLE progress (
    bookId TEXT PRIMARY KEY REFERENCES books ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    offsetMs INTEGER NOT NULL,
    listenedMs INTEGER NOT NULL,
    finished INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
`;
