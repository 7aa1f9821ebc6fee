import initSqlJs from 'sql.js';
import { namingSqliteFailure } from '../../src/device/sqliteFailures';
import type { Sql, SqlValue } from '../../src/types/sqlite';

export interface MemorySqlite extends Sql {
  /** Changes the bytes of the database's file, as failing storage does. */
  rewriteFile(change: (bytes: Uint8Array) => Uint8Array): void;
  erase(): Promise<void>;
}

/** Real SQLite, held in memory. */
export async function openMemorySqlite(): Promise<MemorySqlite> {
  const { Database } = await initSqlJs();
  let database = new Database();

  function readAll<Row>(query: string, params?: SqlValue[]): Row[] {
    const statement = database.prepare(query, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  function replaceFile(bytes?: Uint8Array): void {
    database.close();
    database = new Database(bytes);
  }

  return {
    exec: (script) => namingSqliteFailure(() => void database.exec(script)),
    run: (statement, params) => namingSqliteFailure(() => void database.run(statement, params)),
    all: <Row>(query: string, params?: SqlValue[]) =>
      namingSqliteFailure(() => readAll<Row>(query, params)),
    rewriteFile: (change) => replaceFile(change(database.export())),
    erase: async () => replaceFile(),
  };
}
