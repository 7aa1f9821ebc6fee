import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql, SqlValue } from '../types/sqlite';
import { noticingFullDisk } from './diskFull';

export async function openPhoneSqlite(): Promise<Sql> {
  const database = await openDatabaseAsync('inkhum.db');
  return {
    exec: (script) => noticingFullDisk(() => database.execAsync(script)),
    async run(statement, params = []) {
      await noticingFullDisk(() => database.runAsync(statement, params));
    },
    all: <Row>(query: string, params: SqlValue[] = []) =>
      noticingFullDisk(() => database.getAllAsync<Row>(query, params)),
  };
}
