export const AUDIO = `
  CREATE TABLE chunks (
    id TEXT PRIMARY KEY,
    segmentId TEXT NOT NULL,
    chapterId TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
    voiceId TEXT NOT NULL,
    state TEXT NOT NULL,
    narrated INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    format TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    durationMs REAL NOT NULL,
    leadInMs REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    wordKeys TEXT NOT NULL,
    wordTimings TEXT NOT NULL,
    UNIQUE (segmentId, voiceId)
  );
  CREATE INDEX chunksByChapter ON chunks (chapterId, voiceId, state, narrated, bytes, durationMs);
  CREATE INDEX chunksToCompress ON chunks (createdAt) WHERE format != 'aac';

  CREATE TABLE chapterPlays (
    chapterId TEXT PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    lastPlayedAt INTEGER NOT NULL
  );

  CREATE TABLE voicePaces (
    voiceId TEXT PRIMARY KEY,
    audioMs REAL NOT NULL,
    renderMs REAL NOT NULL,
    typicalMs REAL NOT NULL
  );

  CREATE TABLE preparations (
    bookId TEXT PRIMARY KEY REFERENCES books ON DELETE CASCADE,
    voiceId TEXT NOT NULL,
    firstChapterIndex INTEGER NOT NULL,
    chapterCount INTEGER NOT NULL
  );

  CREATE TABLE respellings (
    wordKey TEXT PRIMARY KEY,
    word TEXT NOT NULL,
    sayAs TEXT NOT NULL
  );
`;
