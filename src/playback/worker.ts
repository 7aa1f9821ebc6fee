export interface Worker {
  /** Cheap, and safe at any time: call it whenever there may be work. */
  wake(): void;
  isBusy(): boolean;
}

interface Job {
  hasWork(): boolean;
  /** Deals with its own failures, and never rejects. */
  step(): Promise<void>;
  onRest?(): void;
}

/** Takes one step at a time and looks again after each, so there is no queue to keep in step. */
export function createWorker(job: Job): Worker {
  let busy = false;

  async function work(): Promise<void> {
    busy = true;
    while (job.hasWork()) await job.step();
    busy = false;
    job.onRest?.();
  }

  return {
    wake() {
      if (!busy && job.hasWork()) void work();
    },
    isBusy: () => busy,
  };
}
