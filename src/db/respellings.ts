import type { Sql } from '../types/sqlite';

export interface Respelling {
  word: string;
  sayAs: string;
}

type KeyedRespelling = Respelling & { wordKey: string };

export function listRespellings(sql: Sql): Promise<KeyedRespelling[]> {
  return sql.all<KeyedRespelling>('SELECT * FROM respellings ORDER BY wordKey');
}

export function saveRespelling(sql: Sql, { wordKey, word, sayAs }: KeyedRespelling): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO respellings (wordKey, word, sayAs) VALUES (?, ?, ?)', [
    wordKey,
    word,
    sayAs,
  ]);
}

export function deleteRespelling(sql: Sql, wordKey: string): Promise<void> {
  return sql.run('DELETE FROM respellings WHERE wordKey = ?', [wordKey]);
}
