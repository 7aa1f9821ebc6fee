import { deleteBookmark, insertBookmark, listBookmarks } from '../db/bookmarks';
import type { Place } from '../types/book';
import type { Bookmark } from '../types/library';
import type { Sql } from '../types/sqlite';
import type { Clock } from '../types/system';

export interface Bookmarks {
  /** A place has at most one bookmark. */
  add(bookId: string, place: Place): Promise<void>;
  list(bookId: string): Promise<Bookmark[]>;
  remove(bookId: string, place: Place): Promise<void>;
}

export function createBookmarks(sql: Sql, clock: Clock): Bookmarks {
  return {
    add: (bookId, place) => insertBookmark(sql, bookId, place, clock.now()),
    list: (bookId) => listBookmarks(sql, bookId),
    remove: (bookId, place) => deleteBookmark(sql, bookId, place),
  };
}
