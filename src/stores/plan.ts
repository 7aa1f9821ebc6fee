import type { StoreApi } from 'zustand/vanilla';
import type { Usage } from '../types/plan';

export interface PlanState {
  /** Whether premium holds now, with expiry and the days offline taken into account. */
  isPremium: boolean;
  /** Today's. */
  usage: Usage;
}

export type PlanStore = StoreApi<PlanState>;
