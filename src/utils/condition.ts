import { createStore } from 'zustand/vanilla';
import type { Condition } from '../types/system';

/** Listeners hear only of changes. */
export function createCondition(holds: boolean): Condition & { set(holds: boolean): void } {
  const store = createStore(() => holds);
  return { holds: store.getState, subscribe: store.subscribe, set: store.setState };
}

export async function whenHolds(condition: Condition): Promise<void> {
  if (condition.holds()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = condition.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
