import initSqlJs from 'sql.js';
import type { Sql, SqlValue } from '../../src/types/sqlite';

/** Real SQLite, held in memory. */
export async function openMemorySqlite(): Promise<Sql> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async exec(script) {
      database.exec(script);
    },
    async run(statement, params) {
      database.run(statement, params);
    },
    async all<Row>(query: string, params?: SqlValue[]) {
      const statement = database.prepare(query, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
