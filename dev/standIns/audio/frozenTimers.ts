type Callback = (...args: unknown[]) => void;

/** Android fires no JS timer while the app is in the background, not even one of 0 ms. */
interface TimerFreezer {
  freeze(): void;
  /** Fires the timers that came due meanwhile. */
  thaw(): void;
  /** Only timers set during `work` can be frozen, so that a test runner's own are left alone. */
  watch(work: () => Promise<void>): Promise<void>;
}

export function createTimerFreezer(): TimerFreezer {
  let overdue: (() => void)[] | null = null;

  function freezable(setTimer: (callback: () => void, ms?: number) => unknown): unknown {
    return (callback: Callback, ms?: number, ...args: unknown[]) => {
      const fire = (): void => callback(...args);
      return setTimer(() => (overdue ? overdue.push(fire) : fire()), ms);
    };
  }

  return {
    freeze() {
      overdue ??= [];
    },
    thaw() {
      const due = overdue ?? [];
      overdue = null;
      for (const fire of due) fire();
    },
    async watch(work) {
      if (!overdue) return work();
      const { setTimeout, setInterval } = globalThis;
      Object.assign(globalThis, {
        setTimeout: freezable(setTimeout),
        setInterval: freezable(setInterval),
      });
      try {
        await work();
      } finally {
        Object.assign(globalThis, { setTimeout, setInterval });
      }
    },
  };
}
