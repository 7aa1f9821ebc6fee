export const AUDIO = `
  CREATE TABLE chunks (
    id TEXT PRIMARY KEY,
    segmentId TEXT NOT NULL,
    chapterId TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
    voiceId TEXT NOT NULL,
    filePath TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    wordTimings TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (segmentId, voiceId)
  );
`;
