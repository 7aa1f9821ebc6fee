import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a repair could not keep, beyond saved audio and what had been heard. */
export interface Losses {
  /** The books that could not be read again. Null stands for one whose title is lost too. */
  titles: (string | null)[];
  /** There was no whole spare copy to take places, bookmarks and voices from. */
  lackedSpareCopy: boolean;
}

export type RepairStep =
  | { kind: 'offered' }
  | { kind: 'reading'; fraction: number }
  | { kind: 'done'; losses: Losses; accept(): void };

export type RepairStore = StoreApi<{ step: RepairStep | null }>;

export function createRepairStore(): RepairStore {
  return createStore<{ step: RepairStep | null }>(() => ({ step: null }));
}

export function offerRepair(store: RepairStore): void {
  store.setState({ step: { kind: 'offered' } });
}

export function closeRepair(store: RepairStore): void {
  store.setState({ step: null });
}
