import type { StoreApi } from 'zustand/vanilla';
import type { Awaiting, Entitlement, Usage } from '../types/plan';

export interface PlanState {
  /** Whether premium holds now, with the days since it was verified taken into account. */
  isPremium: boolean;
  /** As last verified. A plan that has lapsed keeps its `expiresAt`. */
  entitlement: Entitlement;
  /** Days left to get online before premium pauses. Null until the fifth day unverified. */
  daysToVerify: number | null;
  awaiting: Awaiting | null;
  /** Today's. */
  usage: Usage;
  /** The listener has been told of the voices earned up to this many hours. */
  celebratedHours: number;
}

export type PlanStore = StoreApi<PlanState>;
