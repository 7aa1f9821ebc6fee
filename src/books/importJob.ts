import type { Sql } from '../types/sqlite';
import type { Clock } from '../types/system';
import { stopIfCancelled } from '../utils/errors';
import type { ImportJob } from './manuscript';

const WORK_SLICE_MS = 20;
const SMALLEST_PROGRESS_STEP = 0.01;

export function createImportJob(
  { db, clock }: { db: Sql; clock: Clock },
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ImportJob {
  let sliceStartMs = clock.monotonicMs();
  let reportedFraction = 0;
  return {
    report(fraction) {
      if (fraction < reportedFraction + SMALLEST_PROGRESS_STEP) return;
      reportedFraction = fraction;
      onProgress(fraction);
    },
    async breathe() {
      if (clock.monotonicMs() - sliceStartMs >= WORK_SLICE_MS) {
        // A native answer waits its turn behind taps and audio events. A timer would too, but
        // Android freezes timers on a locked phone.
        await db.all('SELECT 1');
        sliceStartMs = clock.monotonicMs();
      }
      stopIfCancelled(signal);
    },
  };
}

/** The job as one step sees it: its 0 to 1 fills `from` to `to` of the whole. */
export function stageOf(job: ImportJob, from: number, to: number): ImportJob {
  return { ...job, report: (fraction) => job.report(from + fraction * (to - from)) };
}
