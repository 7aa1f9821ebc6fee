import { DiskFullError } from '../../src/utils/errors';
import { buildEpub, incomingFile, shortNovel } from '../support/epubs';
import { openLibrary } from '../support/library';

const roomForOne = { hasRoom: (bookCount) => bookCount < 1 };
const booksOf = (library) => library.store.getState().books;

test('an imported book has the details of its file', async () => {
  const { add } = await openLibrary();

  expect((await add(shortNovel())).book).toMatchObject({
    title: 'The Lantern Keeper',
    author: 'Mara Quill',
    language: 'en',
    chapterCount: 3,
  });
});

test('an imported book is there after a restart', async () => {
  const { add, restart } = await openLibrary();

  const { book } = await add(shortNovel());

  expect(booksOf(await restart())).toEqual([book]);
});

test('an EPUB named .pdf is read as what it is', async () => {
  const { add } = await openLibrary();

  expect((await add(shortNovel(), 'Diary.pdf')).book.format).toBe('epub');
});

test("a file is stored under its book's id, not its own name", async () => {
  const { add } = await openLibrary();

  const { book } = await add(shortNovel(), 'Diary.epub');

  expect(book.filePath).toBe(`documents/books/${book.id}/book.epub`);
});

test('a book without a title takes its file name', async () => {
  const { add } = await openLibrary();

  const { book } = await add(shortNovel({ title: 'Unknown' }), 'Island_Tales.epub');

  expect(book.title).toBe('Island Tales');
});

test.each([
  [
    'es',
    'en',
    'El barco llegó a la isla una hora antes del anochecer, y nadie salió a recibir a los viajeros.',
  ],
  [
    'cy',
    'cy',
    "Cyrhaeddodd y cwch yr ynys awr cyn iddi dywyllu, ac ni ddaeth neb i gyfarfod â'r teithwyr.",
  ],
  [
    'de',
    'nl',
    'Die Fähre erreichte die Insel eine Stunde vor der Dunkelheit, und niemand war gekommen, um sie abzuholen. Auf dem Tisch lagen ein Schlüssel und ein kurzer Brief, den sie nicht gleich zu öffnen wagte. Erst als es draußen still geworden war, setzte sie sich ans Fenster.',
  ],
  ['fr', 'fr-CA', 'Oui.'],
])('the language is %s when the file claims %s', async (language, claim, text) => {
  const { add } = await openLibrary();

  const { book } = await add(buildEpub({ language: claim, chapters: [{ paragraphs: [text] }] }));

  expect(book.language).toBe(language);
});

test('the same file again gives the book already there, even in a full library', async () => {
  const { add, folders } = await openLibrary(roomForOne);
  const { book } = await add(shortNovel());

  expect(await add(shortNovel(), 'copy.epub')).toEqual({ kind: 'alreadyThere', book });
  expect(await folders()).toEqual([book.id]);
});

test('a newer file of a catalog title gives the book already there', async () => {
  const { add } = await openLibrary();
  const { book } = await add(shortNovel(), '7.epub', { catalogId: 7 });

  expect(await add(shortNovel({ title: 'Revised' }), '7.epub', { catalogId: 7 })).toEqual({
    kind: 'alreadyThere',
    book,
  });
});

test('two imports at once cannot both take the last place', async () => {
  const { library } = await openLibrary(roomForOne);
  const files = [
    await incomingFile(shortNovel()),
    await incomingFile(shortNovel({ title: 'Other' })),
  ];

  const results = await Promise.all(files.map((file) => library.add(file)));

  expect(results.map((result) => result.kind)).toEqual(['added', 'libraryFull']);
});

test('progress rises from 0 to 1', async () => {
  const { add, library } = await openLibrary();
  const fractions = [];
  library.store.subscribe(({ importing }) => importing && fractions.push(importing.fraction));

  await add(shortNovel());

  const between = fractions.slice(1, -1).sort((one, other) => one - other);
  expect(fractions).toEqual([0, ...between, 1]);
});

test('progress clears when the import ends', async () => {
  const { add, library } = await openLibrary();

  await add(shortNovel());

  expect(library.store.getState().importing).toBeNull();
});

test.each([0, 0.3, 1])(
  'a cancel at %s of the way leaves no book and no files',
  async (fraction) => {
    const { add, library, folders, restart } = await openLibrary();
    library.store.subscribe(
      ({ importing }) => importing?.fraction >= fraction && library.cancelImport(),
    );

    expect(await add(shortNovel())).toEqual({ kind: 'cancelled' });
    expect(await folders()).toEqual([]);
    expect(booksOf(await restart())).toEqual([]);
  },
);

test('a disk that fills while files are written is named as the cause', async () => {
  const { add, files } = await openLibrary();
  files.write = () => Promise.reject(new DiskFullError());

  expect(await add(shortNovel())).toMatchObject({ kind: 'refused', reason: 'disk-full' });
});

test('a database that fills halfway keeps none of the book', async () => {
  const { add, db } = await openLibrary();
  await db.exec('PRAGMA max_page_count = 1');

  const result = await add(
    buildEpub({ chapters: [{ paragraphs: ['The river rose again. '.repeat(400)] }] }),
  );

  expect(result.reason).toBe('disk-full');
  expect(await db.all('SELECT * FROM books')).toEqual([]);
});

test('an unexpected failure is reported as well as refused', async () => {
  const { add, files, reportError } = await openLibrary();
  const failure = new Error('no digest');
  files.md5 = () => Promise.reject(failure);

  expect((await add(shortNovel())).kind).toBe('refused');
  expect(reportError).toHaveBeenCalledWith(failure);
});

test('a restart sweeps what a killed import left, and nothing else', async () => {
  const { add, files, folders, restart } = await openLibrary();
  const { book } = await add(shortNovel());
  await files.write('documents/books/killed/incoming', 'half a book');

  await restart();

  expect(await folders()).toEqual([book.id]);
});

test.each([
  [
    'a new title',
    (library, id) => library.rename(id, " Nora's '; Light "),
    { title: "Nora's '; Light" },
  ],
  ['the voice', (library, id) => library.setVoice(id, 'john'), { voiceId: 'john' }],
  ['the time of opening', (library, id) => library.markOpened(id), { lastOpenedAt: 77 }],
])('%s is in the library, before and after a restart', async (_, edit, change) => {
  const { add, library, restart } = await openLibrary({
    clock: { now: () => 77, monotonicMs: () => 0 },
  });
  const { book } = await add(shortNovel());

  await edit(library, book.id);

  expect(booksOf(library)).toEqual([{ ...book, ...change }]);
  expect(booksOf(await restart())).toEqual(booksOf(library));
});

test('a blank title changes nothing', async () => {
  const { add, library } = await openLibrary();
  const { book } = await add(shortNovel());

  await library.rename(book.id, '  ');

  expect(booksOf(library)).toEqual([book]);
});

test('a book is released while it is still stored', async () => {
  let chaptersAtRelease;
  const { add, library } = await openLibrary({
    releaseBook: async (bookId) => (chaptersAtRelease = await library.chapters(bookId)),
  });

  await library.remove((await add(shortNovel())).book.id);

  expect(chaptersAtRelease).toHaveLength(3);
});

test('a removed book leaves no rows and no files', async () => {
  const { add, library, db, folders } = await openLibrary();

  await library.remove((await add(shortNovel())).book.id);

  const rows = await db.all('SELECT text FROM segments UNION SELECT text FROM searchTexts');
  expect(booksOf(library)).toEqual([]);
  expect(rows).toEqual([]);
  expect(await folders()).toEqual([]);
});

test('a book leaves the shelf before the slow part of deleting it', async () => {
  const { add, library } = await openLibrary({ releaseBook: () => new Promise(() => {}) });

  void library.remove((await add(shortNovel())).book.id);

  expect(booksOf(library)).toEqual([]);
});

test('a book that could not be deleted returns to the shelf', async () => {
  const releaseBook = jest.fn().mockRejectedValue(new Error('Busy'));
  const { add, library } = await openLibrary({ releaseBook });
  const { book } = await add(shortNovel());

  await expect(library.remove(book.id)).rejects.toThrow('Busy');

  expect(booksOf(library)).toEqual([book]);
});

test('a book that is being deleted does not count against an import', async () => {
  const releaseBook = () => new Promise((resolve) => setImmediate(resolve));
  const { add, library } = await openLibrary({ ...roomForOne, releaseBook });
  const { book } = await add(shortNovel());
  const sequel = await incomingFile(shortNovel({ title: 'A Much Longer Sequel' }));

  const [, result] = await Promise.all([library.remove(book.id), library.add(sequel)]);

  expect(result.kind).toBe('added');
});
