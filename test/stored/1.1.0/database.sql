BEGIN;
PRAGMA user_version = 4;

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
INSERT INTO books VALUES ('79fbr4j81c', 'The Lantern Keeper', 'Mara Quill', 'epub', 'import', NULL, 'documents/books/79fbr4j81c/book.epub', 'documents/books/79fbr4j81c/cover.png', 'en', 3, 1894698000000, 1894698000000, 'piper-ljspeech', 'fe1d9577d3c6f9ab9bf3a8ad93d2b236');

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
INSERT INTO chapters VALUES ('79fbr4j81c-0', '79fbr4j81c', 0, 'The Harbor', 'documents/books/79fbr4j81c/0.txt', 75, 9, 9);
INSERT INTO chapters VALUES ('79fbr4j81c-1', '79fbr4j81c', 1, 'The Storm', 'documents/books/79fbr4j81c/1.txt', 48, 6, 6);
INSERT INTO chapters VALUES ('79fbr4j81c-2', '79fbr4j81c', 2, 'The Morning', 'documents/books/79fbr4j81c/2.txt', 39, 6, 6);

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
INSERT INTO segments VALUES ('79fbr4j81c-0-0', '79fbr4j81c-0', 0, 'The Harbor', 0, 10, 'heading', 'heading', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-1', '79fbr4j81c-0', 1, 'The ferry reached the island an hour before dark.', 12, 61, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-2', '79fbr4j81c-0', 2, 'Nora carried her own bag up the hill.', 62, 99, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-3', '79fbr4j81c-0', 3, 'Nobody had come to meet her.', 100, 128, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-4', '79fbr4j81c-0', 4, 'The tower stood at the end of the road.', 130, 169, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-5', '79fbr4j81c-0', 5, 'Its door was open, and a kettle was still warm on the stove.', 170, 230, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-6', '79fbr4j81c-0', 6, 'She called twice, but only the wind answered.', 231, 276, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-7', '79fbr4j81c-0', 7, 'On the table lay a key and a short letter.', 278, 320, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-0-8', '79fbr4j81c-0', 8, 'It asked her to keep the lamp burning until spring.', 321, 372, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-0', '79fbr4j81c-1', 0, 'The Storm', 0, 9, 'heading', 'heading', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-1', '79fbr4j81c-1', 1, 'Rain came from the west on the third night.', 11, 54, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-2', '79fbr4j81c-1', 2, 'The windows shook, and the stairs were cold under her feet.', 55, 114, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-3', '79fbr4j81c-1', 3, 'At midnight the lamp went out.', 116, 146, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-4', '79fbr4j81c-1', 4, 'Nora found the oil by touch and filled it again.', 147, 195, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-1-5', '79fbr4j81c-1', 5, 'Far below, a small boat turned away from the rocks.', 196, 247, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-0', '79fbr4j81c-2', 0, 'The Morning', 0, 11, 'heading', 'heading', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-1', '79fbr4j81c-2', 1, 'By sunrise the sea was flat and bright.', 13, 52, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-2', '79fbr4j81c-2', 2, 'An old fisherman brought her a basket of bread.', 53, 100, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-3', '79fbr4j81c-2', 3, 'He said that he had seen the light.', 101, 136, 'body', 'paragraph', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-4', '79fbr4j81c-2', 4, 'Nora put the key in her pocket.', 138, 169, 'body', 'sentence', 0);
INSERT INTO segments VALUES ('79fbr4j81c-2-5', '79fbr4j81c-2', 5, 'She had decided to stay.', 170, 194, 'body', 'paragraph', 0);

CREATE TABLE searchTexts (
    chapterId TEXT PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    text TEXT NOT NULL
  );
INSERT INTO searchTexts VALUES ('79fbr4j81c-0', 'the harbor
the ferry reached the island an hour before dark.
nora carried her own bag up the hill.
nobody had come to meet her.
the tower stood at the end of the road.
its door was open, and a kettle was still warm on the stove.
she called twice, but only the wind answered.
on the table lay a key and a short letter.
it asked her to keep the lamp burning until spring.');
INSERT INTO searchTexts VALUES ('79fbr4j81c-1', 'the storm
rain came from the west on the third night.
the windows shook, and the stairs were cold under her feet.
at midnight the lamp went out.
nora found the oil by touch and filled it again.
far below, a small boat turned away from the rocks.');
INSERT INTO searchTexts VALUES ('79fbr4j81c-2', 'the morning
by sunrise the sea was flat and bright.
an old fisherman brought her a basket of bread.
he said that he had seen the light.
nora put the key in her pocket.
she had decided to stay.');

CREATE TABLE bookmarks (
    bookId TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (bookId, chapterIndex, segmentIndex)
  );
INSERT INTO bookmarks VALUES ('79fbr4j81c', 1, 3, 1894698000000);

CREATE TABLE progress (
    bookId TEXT PRIMARY KEY REFERENCES books ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    offsetMs INTEGER NOT NULL,
    listenedMs INTEGER NOT NULL,
    finished INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
INSERT INTO progress VALUES ('79fbr4j81c', 2, 2, 799, 4000, 0, 1894698004000);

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
INSERT INTO chunks VALUES ('CZJJFVReotfUNm9ABALye', '79fbr4j81c-2-0', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/CZJJFVReotfUNm9ABALye.wav', 'wav', 78134, 1771.0, 0.0, 1894698000000, ' the morning ', '[{"w":"The","startMs":0,"endMs":259,"charOffset":0},{"w":"Morning","startMs":259,"endMs":1771,"charOffset":4}]');
INSERT INTO chunks VALUES ('gere8WlaKL09A1Ig10PEe', '79fbr4j81c-2-1', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/gere8WlaKL09A1Ig10PEe.wav', 'wav', 151316, 3430.0, 0.0, 1894698000000, ' by sunrise the sea was flat and bright ', '[{"w":"By","startMs":0,"endMs":328,"charOffset":0},{"w":"sunrise","startMs":328,"endMs":955,"charOffset":3},{"w":"the","startMs":955,"endMs":1164,"charOffset":11},{"w":"sea","startMs":1164,"endMs":1513,"charOffset":15},{"w":"was","startMs":1513,"endMs":1791,"charOffset":19},{"w":"flat","startMs":1791,"endMs":2209,"charOffset":23},{"w":"and","startMs":2209,"endMs":2488,"charOffset":28},{"w":"bright.","startMs":2488,"endMs":3430,"charOffset":32}]');
INSERT INTO chunks VALUES ('1YBH-KmhVR-i3110kWXzh', '79fbr4j81c-2-2', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/1YBH-KmhVR-i3110kWXzh.wav', 'wav', 172820, 3918.0, 0.0, 1894698000000, ' an old fisherman brought her a basket of bread ', '[{"w":"An","startMs":0,"endMs":259,"charOffset":0},{"w":"old","startMs":259,"endMs":677,"charOffset":3},{"w":"fisherman","startMs":677,"endMs":1304,"charOffset":7},{"w":"brought","startMs":1304,"endMs":1791,"charOffset":17},{"w":"her","startMs":1791,"endMs":2139,"charOffset":25},{"w":"a","startMs":2139,"endMs":2279,"charOffset":29},{"w":"basket","startMs":2279,"endMs":2836,"charOffset":31},{"w":"of","startMs":2836,"endMs":3045,"charOffset":38},{"w":"bread.","startMs":3045,"endMs":3918,"charOffset":41}]');
INSERT INTO chunks VALUES ('Zi1kGq6WKKpsk-MTVshe7', '79fbr4j81c-2-3', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/Zi1kGq6WKKpsk-MTVshe7.wav', 'wav', 146114, 3312.0, 0.0, 1894698000000, ' he said that he had seen the light ', '[{"w":"He","startMs":0,"endMs":328,"charOffset":0},{"w":"said","startMs":328,"endMs":677,"charOffset":3},{"w":"that","startMs":677,"endMs":955,"charOffset":8},{"w":"he","startMs":955,"endMs":1234,"charOffset":13},{"w":"had","startMs":1234,"endMs":1513,"charOffset":16},{"w":"seen","startMs":1513,"endMs":1930,"charOffset":20},{"w":"the","startMs":1930,"endMs":2139,"charOffset":25},{"w":"light.","startMs":2139,"endMs":3312,"charOffset":29}]');
INSERT INTO chunks VALUES ('q7WzqI-I4gqszN4tlW1lE', '79fbr4j81c-2-4', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/q7WzqI-I4gqszN4tlW1lE.wav', 'wav', 126740, 2873.0, 0.0, 1894698000000, ' nora put the key in her pocket ', '[{"w":"Nora","startMs":0,"endMs":537,"charOffset":0},{"w":"put","startMs":537,"endMs":886,"charOffset":5},{"w":"the","startMs":886,"endMs":1095,"charOffset":9},{"w":"key","startMs":1095,"endMs":1443,"charOffset":13},{"w":"in","startMs":1443,"endMs":1652,"charOffset":17},{"w":"her","startMs":1652,"endMs":1930,"charOffset":20},{"w":"pocket.","startMs":1930,"endMs":2873,"charOffset":24}]');
INSERT INTO chunks VALUES ('IjBW1KSC63xzZKoQnVw8u', '79fbr4j81c-2-5', '79fbr4j81c-2', 'piper-ljspeech', 'ready', 1, 'cache/clips/79fbr4j81c.2.piper-ljspeech/IjBW1KSC63xzZKoQnVw8u.wav', 'wav', 118466, 2685.0, 0.0, 1894698000000, ' she had decided to stay ', '[{"w":"She","startMs":0,"endMs":328,"charOffset":0},{"w":"had","startMs":328,"endMs":607,"charOffset":4},{"w":"decided","startMs":607,"endMs":1304,"charOffset":8},{"w":"to","startMs":1304,"endMs":1513,"charOffset":16},{"w":"stay.","startMs":1513,"endMs":2685,"charOffset":19}]');

CREATE INDEX chunksByChapter ON chunks (chapterId, voiceId, state, narrated, bytes, durationMs);

CREATE INDEX chunksToCompress ON chunks (createdAt) WHERE format != 'aac';

CREATE TABLE chapterPlays (
    chapterId TEXT PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    lastPlayedAt INTEGER NOT NULL
  );
INSERT INTO chapterPlays VALUES ('79fbr4j81c-2', 1894698004000);

CREATE TABLE voicePaces (
    voiceId TEXT PRIMARY KEY,
    audioMs REAL NOT NULL,
    renderMs REAL NOT NULL,
    typicalMs REAL NOT NULL
  );
INSERT INTO voicePaces VALUES ('piper-ljspeech', 17989.0, 0.0, 12155.0);

CREATE TABLE preparations (
    bookId TEXT PRIMARY KEY REFERENCES books ON DELETE CASCADE,
    voiceId TEXT NOT NULL,
    firstChapterIndex INTEGER NOT NULL,
    chapterCount INTEGER NOT NULL
  );
INSERT INTO preparations VALUES ('79fbr4j81c', 'piper-ljspeech', 2, 3);

CREATE TABLE respellings (
    wordKey TEXT PRIMARY KEY,
    word TEXT NOT NULL,
    sayAs TEXT NOT NULL
  );
INSERT INTO respellings VALUES ('nora', 'Nora', 'Norah');

CREATE TABLE voices (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    files TEXT NOT NULL
  );
INSERT INTO voices VALUES ('piper-ljspeech', 'ready', '[{"role":"model","name":"piper-0f2e65874eef.onnx","bytes":63,"md5":"0f2e65874eef3c3598d85ac00defae40","url":"http://127.0.0.1:40495/files/piper-0f2e65874eef.onnx"},{"role":"pack","name":"en-gb-22fdfd9b69e6.pack","bytes":2271848,"md5":"22fdfd9b69e60b357b709d1926aa6c1f","url":"http://127.0.0.1:40495/files/en-gb-22fdfd9b69e6.pack"},{"role":"config","name":"piper-ljspeech-2e086f4f1f30.json","bytes":706,"md5":"2e086f4f1f30502b0e456db9d90dc464","url":"http://127.0.0.1:40495/files/piper-ljspeech-2e086f4f1f30.json"}]');

CREATE TABLE usage (
    date TEXT PRIMARY KEY,
    turboMs INTEGER NOT NULL,
    readAlongMs INTEGER NOT NULL,
    totalListenedMs INTEGER NOT NULL
  );
INSERT INTO usage VALUES ('2030-01-15', 0, 4000, 4000);

CREATE TABLE heardSegments (
    chapterId TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (chapterId, segmentIndex)
  ) WITHOUT ROWID;
INSERT INTO heardSegments VALUES ('79fbr4j81c-2', 0);
INSERT INTO heardSegments VALUES ('79fbr4j81c-2', 1);
INSERT INTO heardSegments VALUES ('79fbr4j81c-2', 2);

COMMIT;
