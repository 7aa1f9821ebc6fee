import { Mutex } from 'async-mutex';
import type { Sql, SqlValue } from '../types/sqlite';
import { MIGRATIONS } from './migrations';

export interface Database extends Sql {
  /** Other callers wait until it ends, so `work` must use only the `sql` it is handed. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** Puts one connection behind a queue, so that a transaction never absorbs an unrelated query. */
export async function openDatabase(
  connection: Sql,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  // NORMAL spares each write a flush. A killed app loses nothing by it; a power cut, the last writes.
  await connection.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;',
  );
  await migrate(connection, migrations);

  const queue = new Mutex();
  return {
    exec: (script) => queue.runExclusive(() => connection.exec(script)),
    run: (statement, params) => queue.runExclusive(() => connection.run(statement, params)),
    all: <Row>(query: string, params?: SqlValue[]) =>
      queue.runExclusive(() => connection.all<Row>(query, params)),
    transaction: (work) => queue.runExclusive(() => inTransaction(connection, work)),
  };
}

async function migrate(connection: Sql, migrations: string[]): Promise<void> {
  const [stored] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  for (let version = stored.user_version; version < migrations.length; version++) {
    await inTransaction(connection, async (sql) => {
      await sql.exec(migrations[version]);
      await sql.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

async function inTransaction<Result>(
  connection: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN');
  try {
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and its complaint would hide the cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
