import type { Book } from '../types/book';
import type { Settings } from '../types/settings';
import { foldText } from './search/foldText';

export type LibraryShelf = 'all' | 'inProgress' | 'finished';

interface Arrangement {
  query: string;
  shelf: LibraryShelf;
  order: Settings['librarySort'];
  /** From 0 to 1 by book id, for the books that have been started. */
  progress: Record<string, number | undefined>;
}

// One collator: on Android, each `localeCompare` builds its own.
const alphabet = new Intl.Collator(undefined, { numeric: true });

const lastTouched = (book: Book): number => book.lastOpenedAt ?? book.addedAt;

const ORDERS: Record<Arrangement['order'], (a: Book, b: Book) => number> = {
  recent: (a, b) => lastTouched(b) - lastTouched(a),
  added: (a, b) => b.addedAt - a.addedAt,
  title: (a, b) => alphabet.compare(a.title, b.title),
  author: (a, b) => alphabet.compare(a.author, b.author) || alphabet.compare(a.title, b.title),
};

function isOnShelf(shelf: LibraryShelf, fraction: number): boolean {
  if (shelf === 'finished') return fraction === 1;
  if (shelf === 'inProgress') return fraction > 0 && fraction < 1;
  return true;
}

/** The books to show, in order. A query's words may come in any order, in the title or author. */
export function arrangeBooks(
  books: Book[],
  { query, shelf, order, progress }: Arrangement,
): Book[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return books
    .filter((book) => isOnShelf(shelf, progress[book.id] ?? 0))
    .filter((book) =>
      words.every((word) => foldText(`${book.title} ${book.author}`).includes(word)),
    )
    .sort(ORDERS[order]);
}
