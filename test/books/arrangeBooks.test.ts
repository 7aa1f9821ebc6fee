import { arrangeBooks } from '../../src/books/arrangeBooks';

const BOOKS = [
  { id: 'a', title: 'Volume 10', author: 'Émile Roux', addedAt: 1, lastOpenedAt: 9 },
  { id: 'b', title: 'Volume 2', author: 'Zoe Hart', addedAt: 3, lastOpenedAt: null },
  { id: 'c', title: 'Apples', author: 'Fay Moss', addedAt: 2, lastOpenedAt: null },
];

function ids(arrangement) {
  const defaults = { query: '', shelf: 'all', order: 'added', progress: {} };
  return arrangeBooks(BOOKS, { ...defaults, ...arrangement })
    .map((book) => book.id)
    .join('');
}

test.each([
  ['recent', 'abc'],
  ['added', 'bca'],
  ['title', 'cba'],
  ['author', 'acb'],
])('sorted by %s, the books run %s', (order, expected) => {
  expect(ids({ order })).toBe(expected);
});

test('a search ignores accents', () => {
  expect(ids({ query: 'emile' })).toBe('a');
});

test('only a book heard to its end is finished', () => {
  expect(ids({ shelf: 'finished', progress: { a: 0.99, b: 1 } })).toBe('b');
});
