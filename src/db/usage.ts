import type { Usage } from '../types/plan';
import type { Sql } from '../types/sqlite';

export function listUsage(sql: Sql): Promise<Usage[]> {
  return sql.all<Usage>('SELECT * FROM usage');
}

export function saveUsage(sql: Sql, usage: Usage): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO usage (date, turboMs, readAlongMs, totalListenedMs) VALUES (?, ?, ?, ?)',
    [usage.date, usage.turboMs, usage.readAlongMs, usage.totalListenedMs],
  );
}
