import { buildEpub, shortNovel } from '../support/epubs';
import { openLibrary } from '../support/library';

async function openBook(epub = shortNovel()) {
  const opened = await openLibrary();
  const { book } = await opened.add(epub);
  return {
    ...opened,
    book,
    search: (query, options = {}) => opened.library.search(book.id, query, options),
  };
}

const matchOf = ({ sentence, matchStart, matchEnd }) => sentence.slice(matchStart, matchEnd);

test('a search result has its place, its sentence and the range of the match', async () => {
  const { search } = await openBook();

  expect(await search('MIDNIGHT')).toEqual([
    {
      chapterIndex: 1,
      segmentIndex: 3,
      chapterTitle: 'The Storm',
      sentence: 'At midnight the lamp went out.',
      matchStart: 3,
      matchEnd: 11,
    },
  ]);
});

test.each([
  ['helene', 'Die Straße führt zu Hélène.', 'Hélène'],
  ['strasse', 'Die Straße führt zu Hélène.', 'Straße'],
  ['café', 'One cafe\u0301 was open.', 'cafe\u0301'],
  ['ЕЛКА', 'Это наша ёлка.', 'ёлка'],
  ['كتب', 'هو كَتَبَ رسالة.', 'كَتَبَ'],
  [" don't   go ", 'Oh, don’t go.', 'don’t go'],
  ['50%', 'Of 500 men 50% left.', '50%'],
])('searching for %s in %s finds %s', async (query, text, match) => {
  const { search } = await openBook(buildEpub({ chapters: [{ paragraphs: [text] }] }));

  expect((await search(query)).map(matchOf)).toEqual([match]);
});

test.each(['', '  ', '%', '.*', 'l_mp', "' OR 1=1 --"])(
  'searching for "%s" finds nothing',
  async (query) => {
    expect(await (await openBook()).search(query)).toEqual([]);
  },
);

test('a phrase that crosses two segments is found in the first', async () => {
  const { search } = await openBook();

  expect((await search('the hill. Nobody')).map(matchOf)).toEqual(['the hill.']);
});

test('a search carries on after its last result', async () => {
  const { search } = await openBook();

  const first = await search('the', { limit: 3 });
  const rest = await search('the', { after: first[2] });

  expect([...first, ...rest]).toEqual(await search('the'));
});

test('a search stays inside its book', async () => {
  const { add, search } = await openBook();
  await add(buildEpub({ chapters: [{ paragraphs: ['A walrus slept.'] }] }));

  expect(await search('walrus')).toEqual([]);
});

const EARLY = { chapterIndex: 0, segmentIndex: 3 };
const LATE = { chapterIndex: 1, segmentIndex: 3 };

test('bookmarks are listed in reading order, with their sentences', async () => {
  const { library, book } = await openBook();

  for (const place of [LATE, EARLY]) await library.bookmarks.add(book.id, place);

  expect(await library.bookmarks.list(book.id)).toMatchObject([
    { ...EARLY, chapterTitle: 'The Harbor', sentence: 'Nobody had come to meet her.' },
    { ...LATE, chapterTitle: 'The Storm', sentence: 'At midnight the lamp went out.' },
  ]);
});

test('a place that is marked twice is listed once', async () => {
  const { library, book } = await openBook();

  for (const place of [LATE, LATE]) await library.bookmarks.add(book.id, place);

  expect(await library.bookmarks.list(book.id)).toMatchObject([LATE]);
});

test('removing a bookmark keeps the others', async () => {
  const { library, book } = await openBook();
  for (const place of [EARLY, LATE]) await library.bookmarks.add(book.id, place);

  await library.bookmarks.remove(book.id, EARLY);

  expect(await library.bookmarks.list(book.id)).toMatchObject([LATE]);
});

test('bookmarks go with their book', async () => {
  const { library, book, db } = await openBook();
  await library.bookmarks.add(book.id, EARLY);

  await library.remove(book.id);

  expect(await db.all('SELECT * FROM bookmarks')).toEqual([]);
});
