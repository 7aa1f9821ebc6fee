import type { TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { Clock } from '../../../src/types/system';
import { databaseOn } from '../db/database';
import { deliver } from '../mail/deliver';
import type { Mailer } from '../mail/mailer';
import { queueDueReminders } from '../mail/mailings';
import { forgetStaleAddresses } from '../mail/recipients';

// In UTC. `fill` makes up for a run that fell while no process was up.
export const SCHEDULE = `
  * * * * * queue_reminders ?max=1
  * * * * * free_abandoned_jobs ?max=1
  10 3 * * * forget_stale_addresses ?fill=1d&max=3
  30 4 * * 0 reload_catalog ?fill=1w&max=10&jobKey=reload_catalog
`;

export interface JobParts {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  publicUrl: string;
  reloadCatalog(signal: AbortSignal): Promise<unknown>;
}

export function createTasks({ pool, mailer, clock, publicUrl, reloadCatalog }: JobParts): TaskList {
  const db = databaseOn(pool);
  return {
    async send_mail(payload, { logger }) {
      const { outboxId } = z.object({ outboxId: z.string() }).parse(payload);
      const outcome = await deliver({ db, mailer, publicUrl }, outboxId);
      if (outcome === 'refused') logger.warn(`The recipient of letter ${outboxId} was refused`);
    },
    async queue_reminders() {
      await queueDueReminders(db, clock);
    },
    async free_abandoned_jobs() {
      await freeAbandonedJobs(pool);
    },
    async forget_stale_addresses() {
      await forgetStaleAddresses(db, clock);
    },
    async reload_catalog(_payload, { abortSignal }) {
      await reloadCatalog(abortSignal);
    },
  };
}

/**
 * A job stays locked when its process is killed, or loses the database just as the job ends, and
 * the queue would wait four hours. A lock older than the job's own timeouts has no one behind it.
 */
async function freeAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE now() - locked_at > CASE task_identifier
        WHEN 'reload_catalog' THEN interval '70 minutes'
        ELSE interval '5 minutes'
      END
    ))
  `);
}
