import { sql, type Insertable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { CatalogRecord } from './source';
import { typoKeys } from './typos';
import { indexTerms, searchWords } from './words';

const ROWS_PER_INSERT = 1_000;

type Sequence<Item> = AsyncIterable<Item> | Iterable<Item>;

/**
 * Replaces the catalog in one transaction, and says how many books it holds. Searches see the old
 * catalog until the new one is whole, and go on seeing it if anything fails.
 */
export async function loadCatalog(db: Database, records: Sequence<CatalogRecord>): Promise<number> {
  const bookCount = await db.transaction().execute(async (transaction) => {
    // Makes a second load wait. Reading goes on.
    await sql`LOCK TABLE catalog_books IN EXCLUSIVE MODE`.execute(transaction);
    await transaction.deleteFrom('catalog_books').execute();
    await transaction.deleteFrom('catalog_words').execute();
    return fill(transaction, records);
  });
  // Until this runs, searches wade through the old rows and are planned for them.
  await sql`VACUUM ANALYZE catalog_books, catalog_words`.execute(db);
  return bookCount;
}

async function fill(db: Database, records: Sequence<CatalogRecord>): Promise<number> {
  const booksByWord = new Map<string, number>();
  let bookCount = 0;

  for await (const batch of inBatches(records)) {
    const rows = [];
    for (const record of batch) {
      const words = searchWords([record.title, ...record.authors, ...record.aliases].join(' '));
      for (const word of words) booksByWord.set(word, (booksByWord.get(word) ?? 0) + 1);
      rows.push(bookRow(record, words));
    }
    const result = await db
      .insertInto('catalog_books')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    bookCount += Number(result.numInsertedOrUpdatedRows);
  }
  if (bookCount === 0) throw new Error('The feed holds no books, so the catalog is unchanged');

  for await (const batch of inBatches(booksByWord)) {
    const rows = batch.map(([word, count]) => ({
      word,
      book_count: count,
      typo_keys: typoKeys(word),
    }));
    await db.insertInto('catalog_words').values(rows).execute();
  }
  return bookCount;
}

function bookRow(record: CatalogRecord, words: string[]): Insertable<Tables['catalog_books']> {
  return {
    id: record.id,
    title: record.title,
    author: record.authors.join('; '),
    languages: record.languages,
    downloads: record.downloads,
    death_year: record.deathYear,
    is_erotica: record.isErotica,
    terms: indexTerms(words).join(' '),
  };
}

async function* inBatches<Item>(items: Sequence<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === ROWS_PER_INSERT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
