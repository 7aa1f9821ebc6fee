import { sql, type SelectQueryBuilder } from 'kysely';
import { CATALOG_PAGE_SIZE, type CatalogSearch } from '../../../src/api/contract';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { forgivingQuery } from './typos';
import { beginsWith, searchWords } from './words';

const MAX_SEARCH_WORDS = 12;

interface FoundBook {
  id: number;
  title: string;
  author: string;
  languages: string[];
}

type BookQuery = SelectQueryBuilder<Tables, 'catalog_books', FoundBook>;

export interface Catalog {
  /** The most downloaded first. */
  search(search: CatalogSearch): Promise<FoundBook[]>;
  offers(id: number): Promise<boolean>;
}

/** Offers a book once `yearsAfterDeath` full years have passed since its last writer died. */
export function createCatalog(db: Database, clock: Clock, yearsAfterDeath: number): Catalog {
  const offeredBooks = (): BookQuery => {
    const firstProtectedYear = new Date(clock.now()).getUTCFullYear() - yearsAfterDeath;
    return db
      .selectFrom('catalog_books')
      .select(['id', 'title', 'author', 'languages'])
      .where((eb) => eb('death_year', 'is', null).or('death_year', '<', firstProtectedYear));
  };

  function pageOf(books: BookQuery, { language, page }: CatalogSearch): Promise<FoundBook[]> {
    const inLanguage = language ? books.where('languages', '@>', sql.val([language])) : books;
    return inLanguage
      .orderBy('id')
      .limit(CATALOG_PAGE_SIZE)
      .offset((page - 1) * CATALOG_PAGE_SIZE)
      .execute();
  }

  function popular(): BookQuery {
    return offeredBooks().where('is_erotica', '=', false).orderBy('downloads', 'desc');
  }

  function matching(tsquery: string): BookQuery {
    // PostgreSQL may walk the books by popularity, hoping to fill a page soon. That suits "the",
    // but reads the whole table for a rare word; `+ 0` makes it use the word index instead.
    const hasLongWord = tsquery.includes(':*');
    return offeredBooks()
      .where(sql<boolean>`terms @@ ${tsquery}::tsquery`)
      .orderBy(hasLongWord ? sql`downloads + 0` : 'downloads', 'desc');
  }

  return {
    async search(search) {
      if (search.query.trim() === '') return pageOf(popular(), search);
      const words = searchWords(search.query).slice(0, MAX_SEARCH_WORDS);
      if (words.length === 0) return [];

      const asTyped = matching(words.map(beginsWith).join(' & '));
      const found = await pageOf(asTyped, search);
      if (found.length > 0) return found;

      const isPastTheEnd =
        search.page > 1 && (await pageOf(asTyped, { ...search, page: 1 })).length > 0;
      if (isPastTheEnd) return [];

      const forgiving = await forgivingQuery(db, words);
      return forgiving ? pageOf(matching(forgiving), search) : [];
    },
    async offers(id) {
      return (await offeredBooks().where('id', '=', id).executeTakeFirst()) !== undefined;
    },
  };
}
