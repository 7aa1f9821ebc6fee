export interface Entitlement {
  isPremium: boolean;
  isTrial: boolean;
  expiresAt: number | null;
  lastVerifiedAt: number;
}

export interface Usage {
  /** The local day, as YYYY-MM-DD. */
  date: string;
  turboMs: number;
  readAlongMs: number;
  /** Over all days. */
  totalListenedMs: number;
}

export type VoiceLock = { kind: 'premium' } | { kind: 'reward'; hoursToGo: number };

/** What a purchase that has not yet brought premium is waiting for. */
export type Awaiting = 'payment' | 'verification';
