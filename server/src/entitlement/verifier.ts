import type { Receipt } from '../../../src/api/contract';

export interface Subscription {
  isTrial: boolean;
  expiresAt: number;
}

/** The running subscription that a proof stands for, or null. Throws when it cannot tell. */
export type StoreVerifier = (proof: string) => Promise<Subscription | null>;

/** Null for a store whose credentials we lack. */
export type StoreVerifiers = Record<Receipt['store'], StoreVerifier | null>;

export function longestRunning(subscriptions: Subscription[], now: number): Subscription | null {
  const running = subscriptions.filter((subscription) => subscription.expiresAt > now);
  return running.sort((a, b) => b.expiresAt - a.expiresAt)[0] ?? null;
}
