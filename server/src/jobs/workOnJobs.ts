import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import { withoutPrivateParts } from '../http/privateLog';
import { createTasks, SCHEDULE, type JobParts } from './tasks';

const RESTART_DELAY_MS = 1_000;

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
