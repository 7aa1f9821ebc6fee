import { createAppleVerifier } from '../../../server/src/entitlement/apple';
import { DAY_MS } from '../../../src/utils/time';
import { fixedClock, NOW, serveOnLoopback } from '../support/testServer';
import { createAppleSigner } from './appleSigner';

const [ACTIVE, EXPIRED, BILLING_RETRY, GRACE, REVOKED] = [1, 2, 3, 4, 5];
const NEXT_MONTH = NOW + 30 * DAY_MS;
const PURCHASE = {
  originalTransactionId: '1001',
  bundleId: 'test.inkhum',
  productId: 'monthly',
  environment: 'Production',
  signedDate: NOW,
  expiresDate: NEXT_MONTH,
};

let apple;
let storeUrl;
let answer;
let askedPaths;

beforeAll(async () => {
  apple = await createAppleSigner();
  storeUrl = await serveOnLoopback((request, response) => {
    askedPaths.push(new URL(request.url, storeUrl).pathname);
    answer(response);
  });
});

beforeEach(() => {
  askedPaths = [];
  storeSays(ACTIVE);
});

function storeSays(status, changes = {}) {
  const signed = apple.sign({ ...PURCHASE, ...changes });
  const latest = { status, signedTransactionInfo: signed, signedRenewalInfo: signed };
  answer = (response) => response.end(JSON.stringify({ data: [{ lastTransactions: [latest] }] }));
}

function verify(proof = apple.sign(PURCHASE), timeoutMs = 30_000) {
  return createAppleVerifier({
    bundleId: 'test.inkhum',
    appAppleId: 1,
    productIds: ['monthly', 'yearly'],
    rootCertificates: [apple.rootCertificate],
    issuerId: 'issuer',
    keyId: 'key',
    signingKey: apple.privateKey,
    apiUrls: { Production: `${storeUrl}/live`, Sandbox: `${storeUrl}/sandbox` },
    timeoutMs,
    clock: fixedClock,
  })(proof);
}

test('a subscription that Apple calls active is entitled', async () => {
  expect(await verify()).toEqual({ isTrial: false, expiresAt: NEXT_MONTH });
});

test('a real purchase is checked with the live store', async () => {
  await verify();

  expect(askedPaths).toEqual(['/live/inApps/v1/subscriptions/1001']);
});

test('a free first month is a trial', async () => {
  storeSays(ACTIVE, { offerDiscountType: 'FREE_TRIAL' });

  expect(await verify()).toMatchObject({ isTrial: true });
});

test("an old proof of a renewed subscription gets the renewal's end", async () => {
  expect(await verify(apple.sign({ ...PURCHASE, expiresDate: NOW - DAY_MS }))).toMatchObject({
    expiresAt: NEXT_MONTH,
  });
});

test("App Review's sandbox purchase is checked in the sandbox", async () => {
  storeSays(ACTIVE, { environment: 'Sandbox' });

  expect(await verify(apple.sign({ ...PURCHASE, environment: 'Sandbox' }))).not.toBeNull();
  expect(askedPaths).toEqual(['/sandbox/inApps/v1/subscriptions/1001']);
});

test('a failed payment is entitled until its grace period ends', async () => {
  storeSays(GRACE, { expiresDate: NOW - DAY_MS, gracePeriodExpiresDate: NOW + DAY_MS });

  expect(await verify()).toEqual({ isTrial: false, expiresAt: NOW + DAY_MS });
});

test.each([
  ['has expired', EXPIRED, {}],
  ['is past its end though still called active', ACTIVE, { expiresDate: NOW }],
  ['is unpaid and out of grace', BILLING_RETRY, {}],
  ['was revoked', REVOKED, {}],
  ['was refunded', ACTIVE, { revocationDate: NOW - DAY_MS }],
  ['is for a product we do not sell', ACTIVE, { productId: 'stickers' }],
])('a subscription that %s grants nothing', async (_, status, changes) => {
  storeSays(status, changes);

  expect(await verify()).toBeNull();
});

function withEditedPayload() {
  const [header, , signature] = apple.sign(PURCHASE).split('.');
  const [, payload] = apple.sign({ ...PURCHASE, originalTransactionId: '2002' }).split('.');
  return [header, payload, signature].join('.');
}

test.each([
  ["signed by somebody else's chain", async () => (await createAppleSigner()).sign(PURCHASE)],
  ['edited after signing', withEditedPayload],
  ['from another app', () => apple.sign({ ...PURCHASE, bundleId: 'test.other' })],
  ['from Xcode', () => apple.sign({ ...PURCHASE, environment: 'Xcode' })],
  [
    'from the fake store',
    () => JSON.stringify({ fake: true, isTrial: false, expiresAt: NEXT_MONTH }),
  ],
])('a proof %s grants nothing', async (_, makeProof) => {
  expect(await verify(await makeProof())).toBeNull();
});

test.each([401, 429, 500])('an answer of %i from Apple is no verdict', async (status) => {
  answer = (response) => response.writeHead(status).end('{}');

  await expect(verify()).rejects.toThrow(String(status));
});

test('silence from Apple is no verdict', async () => {
  answer = () => {};

  await expect(verify(undefined, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
