import { z } from 'zod';
import type {
  NativeOffer,
  NativePurchase,
  NativeStore,
} from '../../modules/store-billing/src/nativeStore';
import { BillingError } from '../plan/billingError';
import type {
  Billing,
  PlanId,
  Product,
  StoreEntitlement,
  StoreFailure,
  StoreName,
} from '../types/billing';

const MONTHLY_ID = 'inkhum.premium.monthly';
const YEARLY_ID = 'inkhum.premium.yearly';
const PRODUCT_IDS = [MONTHLY_ID, YEARLY_ID];
const ANSWER_WITHIN_MS = 15_000;

/** An offer is sold only if its periods are the ones that the Paywall's terms describe. */
const PLANS: { planId: PlanId; productId: string; phases: string }[] = [
  { planId: 'trial', productId: MONTHLY_ID, phases: 'free P1M, paid P1M' },
  { planId: 'monthly', productId: MONTHLY_ID, phases: 'paid P1M' },
  { planId: 'yearly', productId: YEARLY_ID, phases: 'paid P1Y' },
];

const PLAY_USER_CANCELED = 'PLAY_1';
/** A declined card at the checkout. Anywhere else, a Play Store that is blocked or out of date. */
const PLAY_BILLING_UNAVAILABLE = 'PLAY_3';
const PLAY_ITEM_ALREADY_OWNED = 'PLAY_7';

const FAILURES: Record<string, StoreFailure | undefined> = {
  STOREKIT_CANCELLED: 'cancelled',
  STOREKIT_TIMED_OUT: 'timedOut',
  STOREKIT_PURCHASE_ERROR: 'refused',
  [PLAY_USER_CANCELED]: 'cancelled',
};

const storeErrorSchema = z.object({ code: z.string().regex(/^(STOREKIT|PLAY)_/) });

function codeOf(error: unknown): string | undefined {
  return storeErrorSchema.safeParse(error).data?.code;
}

function throwTyped(error: unknown): never {
  const code = codeOf(error);
  throw code ? new BillingError(FAILURES[code] ?? 'unavailable') : error;
}

/** Not for calls that show the store's own sheet, where the listener takes as long as they like. */
function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timedOut')), ANSWER_WITHIN_MS);
    call
      .catch(throwTyped)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function phasesOf(offer: NativeOffer): string {
  return offer.phases
    .map(({ amount, period }) => `${amount > 0 ? 'paid' : 'free'} ${period}`)
    .join(', ');
}

function entitlementOf(purchases: NativePurchase[]): StoreEntitlement {
  const ours = purchases.filter(({ productId }) => PRODUCT_IDS.includes(productId));
  const newest = ours
    .filter(({ isPaid }) => isPaid)
    .sort((a, b) => b.boughtAt - a.boughtAt)
    .at(0);
  return {
    isPremium: newest !== undefined,
    isTrial: newest?.isIntroductory ?? false,
    expiresAt: newest?.expiresAt ?? null,
    isPending: ours.some(({ isPaid }) => !isPaid),
    proof: newest?.proof ?? null,
  };
}

export function createStoreBilling(native: NativeStore, store: StoreName): Billing {
  // A store's own list can lag behind a purchase that it has just made.
  let undelivered: NativePurchase[] = [];

  async function plansOnSale(): Promise<{ product: Product; offer: NativeOffer }[]> {
    const offers = await inTime(native.offers(PRODUCT_IDS));
    return PLANS.flatMap(({ planId, productId, phases }) => {
      const offer = offers.find((one) => one.productId === productId && phasesOf(one) === phases);
      if (!offer) return [];
      const { price, amount } = offer.phases[offer.phases.length - 1];
      return [{ product: { planId, price, amount }, offer }];
    });
  }

  async function buy(offer: NativeOffer): Promise<NativePurchase[]> {
    try {
      return await native.buy(offer.productId, offer.token ?? '');
    } catch (error) {
      if (codeOf(error) === PLAY_ITEM_ALREADY_OWNED) return inTime(native.purchases());
      if (codeOf(error) === PLAY_BILLING_UNAVAILABLE) throw new BillingError('refused');
      return throwTyped(error);
    }
  }

  return {
    store,
    getProducts: async () => (await plansOnSale()).map(({ product }) => product),
    async purchase(planId) {
      const offer = (await plansOnSale()).find(({ product }) => product.planId === planId)?.offer;
      if (!offer) throw new BillingError('unavailable');

      undelivered = (await buy(offer)).filter(({ isPaid }) => isPaid);
      return undelivered.length > 0 ? 'purchased' : 'pending';
    },
    restore: () => native.sync().catch(throwTyped),
    getEntitlement: async () =>
      entitlementOf([...(await inTime(native.purchases())), ...undelivered]),
    async finishPurchases() {
      undelivered = [];
      await native.finish();
    },
    onChange(listener) {
      const subscription = native.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
