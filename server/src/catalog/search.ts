import { sql, type RawBuilder } from 'kysely';
import { CATALOG_PAGE_SIZE, type CatalogBook, type CatalogSearch } from '../../../src/api/contract';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import { forgivingQuery } from './typos';
import { searchWords } from './words';

const MAX_SEARCH_WORDS = 12;
const SHORT_WORD_LETTERS = 3;

// One order, reached in two ways. The first lets PostgreSQL walk the books by popularity until the
// page is full, which suits "the" but reads the whole table for a rare word. `+ 0` rules that out.
const MOST_POPULAR_FIRST = sql`downloads DESC, id`;
const SORTED_AFTER_FINDING = sql`downloads + 0 DESC, id`;

type FoundBook = Omit<CatalogBook, 'coverUrl'>;

interface Selection {
  condition: RawBuilder<unknown>;
  order: RawBuilder<unknown>;
}

const POPULAR: Selection = { condition: sql`NOT is_erotica`, order: MOST_POPULAR_FIRST };

function matching(tsquery: string, order: RawBuilder<unknown>): Selection {
  return { condition: sql`terms @@ ${tsquery}::tsquery`, order };
}

export interface Catalog {
  /** The most downloaded first. */
  search(search: CatalogSearch): Promise<FoundBook[]>;
  offers(id: number): Promise<boolean>;
}

/** Offers a book once `yearsAfterDeath` full years have passed since its last writer died. */
export function createCatalog(db: Database, clock: Clock, yearsAfterDeath: number): Catalog {
  function isOffered(): RawBuilder<unknown> {
    const firstProtectedYear = new Date(clock.now()).getUTCFullYear() - yearsAfterDeath;
    return sql`(death_year IS NULL OR death_year < ${firstProtectedYear})`;
  }

  async function pageOf(books: Selection, { language, page }: CatalogSearch): Promise<FoundBook[]> {
    const isInLanguage = language ? sql`languages @> ${[language]}` : sql`true`;
    const { rows } = await sql<FoundBook>`
      SELECT id, title, author, coalesce(${language}, languages[1]) AS language
      FROM catalog_books
      WHERE ${books.condition} AND ${isInLanguage} AND ${isOffered()}
      ORDER BY ${books.order}
      LIMIT ${CATALOG_PAGE_SIZE} OFFSET ${(page - 1) * CATALOG_PAGE_SIZE}
    `.execute(db);
    return rows;
  }

  return {
    async search(search) {
      if (search.query.trim() === '') return pageOf(POPULAR, search);
      const words = searchWords(search.query).slice(0, MAX_SEARCH_WORDS);
      if (words.length === 0) return [];

      const isBroad = words.every((word) => word.length <= SHORT_WORD_LETTERS);
      const order = isBroad ? MOST_POPULAR_FIRST : SORTED_AFTER_FINDING;
      const asTyped = matching(words.join(' & '), order);
      const found = await pageOf(asTyped, search);
      if (found.length > 0) return found;

      const isPastTheEnd =
        search.page > 1 && (await pageOf(asTyped, { ...search, page: 1 })).length > 0;
      if (isPastTheEnd) return [];

      const forgiving = await forgivingQuery(db, words);
      return forgiving ? pageOf(matching(forgiving, SORTED_AFTER_FINDING), search) : [];
    },
    async offers(id) {
      const { rows } = await sql`
        SELECT id FROM catalog_books WHERE id = ${id} AND ${isOffered()}
      `.execute(db);
      return rows.length > 0;
    },
  };
}
