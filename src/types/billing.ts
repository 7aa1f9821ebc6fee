import type { Unsubscribe } from './system';

/** The trial is the monthly plan with its first month free. */
export type PlanId = 'trial' | 'monthly' | 'yearly';

export interface Product {
  planId: PlanId;
  /** What each period costs, as the store writes it. For the trial, after the free month. */
  price: string;
  /** The same as a number, for comparing plans. */
  amount: number;
}

/** What the store on this phone believes. It grants nothing until the backend agrees. */
export interface StoreEntitlement {
  isPremium: boolean;
  isTrial: boolean;
  expiresAt: number | null;
  /** A purchase is waiting for a parent's approval, or for a slow payment. */
  isPending: boolean;
  proof: string | null;
}

export type StoreName = 'apple' | 'google';
export type StoreFailure = 'cancelled' | 'timedOut' | 'refused' | 'unavailable';

/** Every call may reject with a `BillingError`. */
export interface Billing {
  store: StoreName;
  /** The trial is listed only for those who may take it. */
  getProducts(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<'purchased' | 'pending'>;
  /** Brings the account's purchases to this phone. It may ask the listener to sign in. */
  restore(): Promise<void>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Tells the store that its purchases have been dealt with. */
  finishPurchases(): Promise<void>;
  /** A renewal, an approval or a refund. */
  onChange(listener: () => void): Unsubscribe;
}
