import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../../../src/types/system';

const START = new Date(2030, 0, 15, 9).getTime();

/** Time that passes only when told to, and only once the app has nothing left to do. */
export interface SimulatedTime {
  clock: Clock;
  /** Resolves after that much simulated time, as native work does. */
  wait(ms: number): Promise<void>;
  /** Wraps an object whose methods do real I/O, so that no time passes until they are done. */
  waitingFor<Service extends object>(service: Service): Service;
  msUntilNextWaiter(): number;
  moveOn(ms: number): void;
  settle(): Promise<void>;
}

export function createSimulatedTime(): SimulatedTime {
  const pendingCalls = new Set<Promise<unknown>>();
  let waiters: { atMs: number; wake(): void }[] = [];
  let elapsedMs = 0;

  function track(result: unknown): unknown {
    const call: Promise<unknown> = Promise.allSettled([result]).then(() =>
      pendingCalls.delete(call),
    );
    pendingCalls.add(call);
    return result;
  }

  return {
    clock: { now: () => START + Math.round(elapsedMs), monotonicMs: () => elapsedMs },
    wait: (ms) => new Promise((wake) => waiters.push({ atMs: elapsedMs + ms, wake })),
    waitingFor: (service) =>
      new Proxy(service, {
        get(target, name) {
          const member: unknown = Reflect.get(target, name);
          if (typeof member !== 'function') return member;
          return (...args: unknown[]) => track(member.apply(target, args));
        },
      }),
    msUntilNextWaiter: () => Math.min(...waiters.map(({ atMs }) => atMs - elapsedMs)),
    moveOn(ms) {
      elapsedMs += ms;
      const due = waiters.filter(({ atMs }) => atMs <= elapsedMs);
      waiters = waiters.filter(({ atMs }) => atMs > elapsedMs);
      for (const { wake } of due) wake();
    },
    async settle() {
      await nextTurn();
      while (pendingCalls.size > 0) {
        await Promise.all(pendingCalls);
        await nextTurn();
      }
    },
  };
}
