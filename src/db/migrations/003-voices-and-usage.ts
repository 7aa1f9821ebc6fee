export const VOICES_AND_USAGE = `
  CREATE TABLE voices (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    files TEXT NOT NULL
  );

  CREATE TABLE usage (
    date TEXT PRIMARY KEY,
    turboMs INTEGER NOT NULL,
    readAlongMs INTEGER NOT NULL,
    totalListenedMs INTEGER NOT NULL
  );
`;
