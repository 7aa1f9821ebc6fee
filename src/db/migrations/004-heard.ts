export const HEARD = `
  CREATE TABLE heardSegments (
    chapterId TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (chapterId, segmentIndex)
  ) WITHOUT ROWID;
`;
