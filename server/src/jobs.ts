import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { Clock } from '../../src/types/system';
import { databaseOn } from './db/database';
import { withoutPrivateParts } from './http/privateLog';
import { queueDueReminders } from './mail/mailings';
import type { Mailer } from './mail/mailer';
import { deliver } from './mail/outbox';
import { forgetStaleAddresses } from './mail/recipients';

// In UTC. `fill` makes up for a run that fell while no process was up.
const SCHEDULE = `
  * * * * * queue_reminders ?max=1
  10 3 * * * forget_stale_addresses ?fill=1d&max=3
  30 4 * * 0 reload_catalog ?fill=1w&max=10&jobKey=reload_catalog
`;

const RESTART_DELAY_MS = 1_000;

interface JobParts {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  publicUrl: string;
  reloadCatalog(signal: AbortSignal): Promise<unknown>;
}

function createTasks({ pool, mailer, clock, publicUrl, reloadCatalog }: JobParts): TaskList {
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
    async forget_stale_addresses() {
      await forgetStaleAddresses(db, clock);
    },
    async reload_catalog(_payload, { abortSignal }) {
      await reloadCatalog(abortSignal);
    },
  };
}

/** Any number of processes may do this: the queue gives each job to one of them. */
export async function workOnJobs(
  parts: JobParts,
  log: FastifyBaseLogger,
  until: AbortSignal,
): Promise<void> {
  const stopRequest = once(until, 'abort');
  // A runner gives up if the database is away just as a job ends, so another takes its place.
  while (!until.aborted) {
    try {
      const runner = await startRunner(parts, log);
      await Promise.race([runner.promise, stopRequest]);
      if (until.aborted) return await runner.stop();
    } catch (err) {
      log.error({ err }, 'the job queue failed');
    }
    await pause(RESTART_DELAY_MS);
  }
}

function startRunner(parts: JobParts, log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool: parts.pool,
    taskList: createTasks(parts),
    crontab: SCHEDULE,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(withoutPrivateParts(message));
      if (level === 'warning') log.warn(withoutPrivateParts(message));
    }),
    // Without batching, a failure to record a job's end is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
