import { listUsage, saveUsage } from '../db/usage';
import type { Usage } from '../types/plan';
import type { Sql } from '../types/sqlite';
import type { Clock } from '../types/system';
import { localDay } from '../utils/time';

export interface UsageMeter {
  today(): Usage;
  add(clockMs: number, during: { turbo: boolean; readAlong: boolean }): void;
  save(): Promise<void>;
}

export async function openUsageMeter(sql: Sql, clock: Clock): Promise<UsageMeter> {
  // Every day is kept, so moving the clock away and back does not refill an allowance.
  const stored = await listUsage(sql);
  const days = new Map(stored.map((usage) => [usage.date, usage]));
  let totalListenedMs = Math.max(0, ...stored.map((usage) => usage.totalListenedMs));

  function today(): Usage {
    const date = localDay(clock.now());
    return { date, turboMs: 0, readAlongMs: 0, ...days.get(date), totalListenedMs };
  }

  return {
    today,
    add(clockMs, during) {
      totalListenedMs += clockMs;
      const usage = today();
      if (during.turbo) usage.turboMs += clockMs;
      if (during.readAlong) usage.readAlongMs += clockMs;
      days.set(usage.date, usage);
    },
    save: () => saveUsage(sql, today()),
  };
}
