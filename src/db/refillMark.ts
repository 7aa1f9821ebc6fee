import type { Sql } from '../types/sqlite';

/**
 * An empty database is a first launch, or what is left after damage. Either way it bears a mark
 * until it has been filled from what else the phone holds, however many launches that takes.
 */
export async function markIfEmpty(sql: Sql): Promise<void> {
  const parts = await sql.all('SELECT 1 FROM sqlite_master LIMIT 1');
  if (parts.length === 0) await sql.exec('CREATE TABLE awaitingRefill (unused)');
}

export async function isAwaitingRefill(sql: Sql): Promise<boolean> {
  const marks = await sql.all(`SELECT 1 FROM sqlite_master WHERE name = 'awaitingRefill'`);
  return marks.length > 0;
}

export function markRefilled(sql: Sql): Promise<void> {
  return sql.exec('DROP TABLE awaitingRefill');
}
