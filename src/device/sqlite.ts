import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Device } from '../types/device';
import type { SqlValue } from '../types/sqlite';
import { namingSqliteFailure } from './sqliteFailures';

const FILE_NAME = 'inkhum.db';

export function createPhoneSqlite(): Pick<Device, 'openSqlite' | 'eraseSqlite'> {
  // Expo counts each opening, and will not delete the file until every one is closed.
  let opened: SQLiteDatabase | null = null;

  return {
    async openSqlite() {
      opened ??= await openDatabaseAsync(FILE_NAME);
      const database = opened;
      return {
        exec: (script) => namingSqliteFailure(() => database.execAsync(script)),
        async run(statement, params = []) {
          await namingSqliteFailure(() => database.runAsync(statement, params));
        },
        all: <Row>(query: string, params: SqlValue[] = []) =>
          namingSqliteFailure(() => database.getAllAsync<Row>(query, params)),
      };
    },
    async eraseSqlite() {
      const database = opened;
      opened = null;
      await database?.closeAsync();
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
