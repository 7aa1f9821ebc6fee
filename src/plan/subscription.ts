import { Mutex } from 'async-mutex';
import type { Api } from '../api/api';
import type { Verdict } from '../api/contract';
import { isBackendFailure } from '../api/errors';
import type { Billing, PlanId, StoreEntitlement, StoreFailure } from '../types/billing';
import type { Awaiting } from '../types/plan';
import type { Clock, Condition, ReportError } from '../types/system';
import { BillingError } from './billingError';
import type { EntitlementCache } from './entitlementCache';

/** `unverified`: the store has a purchase that the backend could not check yet. */
export type Outcome = 'entitled' | 'notEntitled' | 'pending' | 'unverified' | StoreFailure;

export interface Subscription {
  /** Asks the store, then the backend. Only the backend's answer changes the plan. */
  verify(): Promise<Outcome>;
  purchase(planId: PlanId): Promise<Outcome>;
  restore(): Promise<Outcome>;
}

export interface SubscriptionParts {
  billing: Billing;
  api: Pick<Api, 'verifyPurchase'>;
  clock: Clock;
  online: Condition;
  reportError: ReportError;
}

export function createSubscription(
  { billing, api, clock, online, reportError }: SubscriptionParts,
  cache: EntitlementCache,
  onChecked: (awaiting: Awaiting | null) => void,
): Subscription {
  // One check at a time, so that a slow old answer never lands on top of a newer one.
  const turns = new Mutex();

  function failureOf(error: unknown): StoreFailure {
    if (error instanceof BillingError) return error.failure;
    reportError(error);
    return 'unavailable';
  }

  async function askStore(): Promise<StoreEntitlement | null> {
    try {
      return await billing.getEntitlement();
    } catch (error) {
      if (!(error instanceof BillingError)) reportError(error);
      return null;
    }
  }

  async function askBackend(proof: string): Promise<Verdict> {
    if (!online.holds()) return { outcome: 'could-not-check' };
    try {
      return await api.verifyPurchase({ store: billing.store, proof });
    } catch (error) {
      if (!isBackendFailure(error)) reportError(error);
      return { outcome: 'could-not-check' };
    }
  }

  async function judge(proof: string): Promise<Outcome> {
    const verdict = await askBackend(proof);
    if (verdict.outcome === 'could-not-check') return 'unverified';

    const lastVerifiedAt = clock.now();
    if (verdict.outcome === 'not-entitled') {
      const { expiresAt } = cache.current().entitlement;
      await cache.replace({ isPremium: false, isTrial: false, expiresAt, lastVerifiedAt }, null);
    } else {
      const { isTrial, expiresAt } = verdict;
      await cache.replace({ isPremium: true, isTrial, expiresAt, lastVerifiedAt }, proof);
    }
    // An ended one too: left unfinished, StoreKit hands it back in place of the next purchase.
    billing.finishPurchases().catch(reportError);
    return verdict.outcome === 'entitled' ? 'entitled' : 'notEntitled';
  }

  async function check(): Promise<Outcome> {
    const inStore = await askStore();
    // The kept proof stands in while the store is down or signed out.
    const proof = inStore?.proof ?? cache.proof();
    if (!inStore && !proof) return 'unavailable';

    const outcome = proof ? await judge(proof) : 'notEntitled';
    if (outcome !== 'entitled' && inStore?.isPending) {
      onChecked('payment');
      return 'pending';
    }
    const isNewPurchase = inStore?.isPremium && !cache.current().entitlement.isPremium;
    onChecked(outcome === 'unverified' && isNewPurchase ? 'verification' : null);
    return outcome;
  }

  const verify = (): Promise<Outcome> => turns.runExclusive(check);

  async function purchase(planId: PlanId): Promise<Outcome> {
    if ((await billing.purchase(planId)) === 'purchased') return verify();
    onChecked('payment');
    return 'pending';
  }

  return {
    verify,
    purchase: (planId) => purchase(planId).catch(failureOf),
    restore: () => billing.restore().then(verify).catch(failureOf),
  };
}
