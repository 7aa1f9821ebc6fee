import type { Sql } from '../types/sqlite';

/** The mark stays until the refill is done, however many launches that takes. */
export function markForRefill(sql: Sql): Promise<void> {
  return sql.exec('CREATE TABLE IF NOT EXISTS awaitingRefill (unused)');
}

/** An empty database is a first launch, or what is left after damage. */
export async function markIfEmpty(sql: Sql): Promise<void> {
  const parts = await sql.all('SELECT 1 FROM sqlite_master LIMIT 1');
  if (parts.length === 0) await markForRefill(sql);
}

export async function isAwaitingRefill(sql: Sql): Promise<boolean> {
  const marks = await sql.all(`SELECT 1 FROM sqlite_master WHERE name = 'awaitingRefill'`);
  return marks.length > 0;
}

export function markRefilled(sql: Sql): Promise<void> {
  return sql.exec('DROP TABLE awaitingRefill');
}
