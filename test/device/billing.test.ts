import { createStoreBilling } from '../../src/device/billing';

const MONTHLY = 'inkhum.premium.monthly';
const YEARLY = 'inkhum.premium.yearly';
const A_MONTH = { price: '4,99 €', amount: 4.99, period: 'P1M' };
const free = (period) => ({ price: 'Gratis', amount: 0, period });
const TRIAL_OFFER = { productId: MONTHLY, token: 'with-trial', phases: [free('P1M'), A_MONTH] };
const PLAIN_OFFERS = [
  { productId: MONTHLY, token: 'plain', phases: [A_MONTH] },
  { productId: YEARLY, token: 'year', phases: [{ price: '39 €', amount: 39, period: 'P1Y' }] },
];

const purchase = (changes = {}) => ({
  productId: MONTHLY,
  proof: 'signed',
  boughtAt: 1,
  isPaid: true,
  ...changes,
});
const failWith = (code) => () => Promise.reject(Object.assign(new Error('Rejected'), { code }));

function billingOver(native = {}) {
  const defaults = {
    offers: async () => [TRIAL_OFFER, ...PLAIN_OFFERS],
    buy: async () => [purchase()],
    purchases: async () => [],
    finish: async () => {},
  };
  return createStoreBilling({ ...defaults, ...native }, 'google');
}

afterEach(() => jest.useRealTimers());

test("each plan carries the store's recurring price", async () => {
  expect(await billingOver().getProducts()).toEqual([
    { planId: 'trial', price: '4,99 €', amount: 4.99 },
    { planId: 'monthly', price: '4,99 €', amount: 4.99 },
    { planId: 'yearly', price: '39 €', amount: 39 },
  ]);
});

test.each([
  ['no offer', []],
  ['a free week', [{ ...TRIAL_OFFER, phases: [free('P1W'), A_MONTH] }]],
  ['a cheap month', [{ ...TRIAL_OFFER, phases: [{ ...A_MONTH, amount: 0.99 }, A_MONTH] }]],
])('an account with %s is not promised a free month', async (_, offers) => {
  const billing = billingOver({ offers: async () => [...offers, ...PLAIN_OFFERS] });

  expect((await billing.getProducts()).map(({ planId }) => planId)).toEqual(['monthly', 'yearly']);
});

test.each([
  ['trial', MONTHLY, 'with-trial'],
  ['monthly', MONTHLY, 'plain'],
  ['yearly', YEARLY, 'year'],
])('the %s plan buys its own offer', async (planId, productId, token) => {
  const buy = jest.fn(async () => [purchase()]);

  await billingOver({ buy }).purchase(planId);

  expect(buy).toHaveBeenCalledWith(productId, token);
});

test.each([
  ['StoreKit', []],
  ['Play', [purchase({ isPaid: false })]],
])('%s can leave a purchase pending', async (_, bought) => {
  expect(await billingOver({ buy: async () => bought }).purchase('yearly')).toBe('pending');
});

test.each([
  ['STOREKIT_CANCELLED', 'cancelled'],
  ['STOREKIT_TIMED_OUT', 'timedOut'],
  ['STOREKIT_PURCHASE_ERROR', 'refused'],
  ['STOREKIT_OTHER', 'unavailable'],
  ['PLAY_1', 'cancelled'],
  ['PLAY_3', 'refused'],
  ['PLAY_-1', 'unavailable'],
])('%s at the checkout means %s', async (code, failure) => {
  await expect(billingOver({ buy: failWith(code) }).purchase('trial')).rejects.toMatchObject({
    failure,
  });
});

test('a Play Store that is blocked is not taken for a declined card', async () => {
  const billing = billingOver({ offers: failWith('PLAY_3') });

  await expect(billing.purchase('trial')).rejects.toMatchObject({ failure: 'unavailable' });
});

test("a fault that is not the store's answer is passed on as it is", async () => {
  const billing = billingOver({ buy: failWith('ERR_MISSING_ACTIVITY') });

  await expect(billing.purchase('trial')).rejects.toMatchObject({ code: 'ERR_MISSING_ACTIVITY' });
});

test('buying what the account already owns counts as bought', async () => {
  const billing = billingOver({ buy: failWith('PLAY_7'), purchases: async () => [purchase()] });

  expect(await billing.purchase('monthly')).toBe('purchased');
});

test("a new purchase has its proof before the store's list does", async () => {
  const billing = billingOver();

  await billing.purchase('monthly');

  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, proof: 'signed' });
});

test("a finished purchase is left to the store's list", async () => {
  const billing = billingOver();
  await billing.purchase('monthly');

  await billing.finishPurchases();

  expect(await billing.getEntitlement()).toMatchObject({ isPremium: false, proof: null });
});

test('the proof is that of the newest paid purchase of one of our plans', async () => {
  const purchases = async () => [
    purchase({ proof: 'old', boughtAt: 1 }),
    purchase({ proof: 'new', boughtAt: 2, productId: YEARLY }),
    purchase({ proof: 'unpaid', boughtAt: 3, isPaid: false }),
    purchase({ proof: 'other', boughtAt: 4, productId: 'inkhum.tip' }),
  ];

  expect(await billingOver({ purchases }).getEntitlement()).toMatchObject({ proof: 'new' });
});

test('an unpaid purchase is pending, and proves nothing', async () => {
  const billing = billingOver({ purchases: async () => [purchase({ isPaid: false })] });

  expect(await billing.getEntitlement()).toMatchObject({ isPending: true, proof: null });
});

test('a store that never answers times out', async () => {
  jest.useFakeTimers();
  const products = billingOver({ offers: () => new Promise(() => {}) }).getProducts();

  jest.advanceTimersByTime(15_000);

  await expect(products).rejects.toMatchObject({ failure: 'timedOut' });
});
