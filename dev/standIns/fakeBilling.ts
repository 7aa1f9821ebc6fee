import { createStore, type StoreApi } from 'zustand/vanilla';
import { BillingError } from '../../src/plan/billingError';
import type { Billing, PlanId, Product, StoreEntitlement } from '../../src/types/billing';
import type { Clock } from '../../src/types/system';
import { DAY_MS } from '../../src/utils/time';

export const STORE_ANSWERS = ['succeed', 'cancel', 'time out', 'refuse', 'stay pending'] as const;

const PRODUCTS: Product[] = [
  { planId: 'trial', price: '$4.99', amount: 4.99 },
  { planId: 'monthly', price: '$4.99', amount: 4.99 },
  { planId: 'yearly', price: '$39.99', amount: 39.99 },
];
const PERIOD_MS = { trial: 30 * DAY_MS, monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const NOTHING = {
  isPremium: false,
  isTrial: false,
  expiresAt: null,
  isPending: false,
  proof: null,
};

interface Purchase {
  planId: PlanId;
  boughtAt: number;
  /** `elsewhere`: bought on another phone, so this one learns of it by restoring. */
  state: 'running' | 'pending' | 'elsewhere' | 'lapsed';
}

interface FakeAccount {
  answer: (typeof STORE_ANSWERS)[number];
  purchase: Purchase | null;
}

/** A store held in memory. Its subscription renews by itself until it is made to lapse. */
export interface FakeBilling extends Billing {
  account: StoreApi<FakeAccount>;
  /** "time out" fails every call. The other answers are about purchases. */
  answerWith(answer: FakeAccount['answer']): void;
  subscribe(): void;
  approve(): void;
  lapse(): void;
  subscribeElsewhere(): void;
}

function proofOf(isTrial: boolean, expiresAt: number): string {
  return JSON.stringify({ fake: true, isTrial, expiresAt });
}

function entitlementOf(purchase: Purchase | null, now: number): StoreEntitlement {
  if (!purchase || purchase.state === 'elsewhere') return NOTHING;
  if (purchase.state === 'pending') return { ...NOTHING, isPending: true };
  if (purchase.state === 'lapsed') return { ...NOTHING, proof: proofOf(false, 0) };

  const periodMs = PERIOD_MS[purchase.planId];
  const renewals = Math.max(0, Math.floor((now - purchase.boughtAt) / periodMs));
  const isTrial = purchase.planId === 'trial' && renewals === 0;
  const expiresAt = purchase.boughtAt + (renewals + 1) * periodMs;
  return { ...NOTHING, isPremium: true, isTrial, expiresAt, proof: proofOf(isTrial, expiresAt) };
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const account = createStore<FakeAccount>(() => ({ answer: 'succeed', purchase: null }));

  function reachStore(): FakeAccount {
    if (account.getState().answer === 'time out') throw new BillingError('timedOut');
    return account.getState();
  }

  function record(planId: PlanId, state: Purchase['state']): void {
    account.setState({ purchase: { planId, state, boughtAt: clock.now() } });
  }

  function startIf(state: Purchase['state']): void {
    const { purchase } = account.getState();
    if (purchase?.state === state) record(purchase.planId, 'running');
  }

  return {
    store: 'apple',
    async getProducts() {
      const hasBoughtBefore = reachStore().purchase !== null;
      return PRODUCTS.filter(({ planId }) => planId !== 'trial' || !hasBoughtBefore);
    },
    async purchase(planId) {
      const { answer } = reachStore();
      if (answer === 'cancel') throw new BillingError('cancelled');
      if (answer === 'refuse') throw new BillingError('refused');
      record(planId, answer === 'succeed' ? 'running' : 'pending');
      return answer === 'succeed' ? 'purchased' : 'pending';
    },
    async restore() {
      reachStore();
      startIf('elsewhere');
    },
    getEntitlement: async () => entitlementOf(reachStore().purchase, clock.now()),
    finishPurchases: async () => undefined,
    onChange: (listener) =>
      account.subscribe((now, before) => {
        if (now.purchase !== before.purchase) listener();
      }),

    account,
    answerWith: (answer) => account.setState({ answer }),
    subscribe: () => record('monthly', 'running'),
    approve: () => startIf('pending'),
    lapse: () => record('monthly', 'lapsed'),
    subscribeElsewhere: () => record('monthly', 'elsewhere'),
  };
}
