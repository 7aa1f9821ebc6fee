import { createStore } from 'zustand/vanilla';
import type { Condition } from '../types/system';

/** Listeners hear only of changes. */
export function createCondition(holds: boolean): Condition & { set(holds: boolean): void } {
  const store = createStore(() => holds);
  return { holds: store.getState, subscribe: store.subscribe, set: store.setState };
}
