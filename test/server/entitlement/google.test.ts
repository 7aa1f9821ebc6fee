import { auth } from '@googleapis/androidpublisher';
import { createGoogleVerifier } from '../../../server/src/entitlement/google';
import { DAY_MS } from '../../../src/utils/time';
import { fixedClock, NOW, serveOnLoopback, startTestServer } from '../support/testServer';

const NEXT_MONTH = NOW + 30 * DAY_MS;
const PURCHASES_PATH = '/androidpublisher/v3/applications/test.inkhum/purchases';

const verifiers = { apple: null, google: null };
let options;
let phone;
let answers;
let acknowledged;

beforeAll(async () => {
  const apiUrl = await serveOnLoopback((request, response) => {
    if (request.method === 'POST') acknowledged.push(request.url);
    const answer = answers[request.url.split(/[/:]/).at(-1)];
    if (!answer) return;
    response.writeHead(answer.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(answer.body));
  });
  // With a token in hand and no way to renew it, the client calls nothing but `apiUrl`.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'local' });
  const server = await startTestServer({ verifiers });
  phone = await server.newInstall();
  options = {
    packageName: 'test.inkhum',
    productIds: ['premium'],
    credentials,
    apiUrl,
    timeoutMs: 30_000,
    db: server.db,
    clock: fixedClock,
  };
});

beforeEach(() => {
  verifiers.google = createGoogleVerifier(options);
  answers = { acknowledge: { status: 200, body: {} } };
  acknowledged = [];
});

function purchase(state, { item, ...more } = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'premium', expiryTime: new Date(NEXT_MONTH), ...item }],
    ...more,
  };
  return { status: 200, body };
}

const refusal = (code, reason) => ({
  status: code,
  body: { error: { code, message: reason, errors: [{ reason }] } },
});
const verdictOn = async (proof) =>
  (await phone.post('/entitlement', { store: 'google', proof })).body;

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'a subscription that is %s is entitled until its end',
  async (state) => {
    answers.token = purchase(state);

    expect(await verdictOn('token')).toEqual({
      outcome: 'entitled',
      isTrial: false,
      expiresAt: NEXT_MONTH,
    });
  },
);

test('a free first month is a trial', async () => {
  answers.token = purchase('ACTIVE', { item: { offerPhase: { freeTrial: {} } } });

  expect(await verdictOn('token')).toMatchObject({ isTrial: true });
});

test.each([
  ['expired or refunded', purchase('EXPIRED')],
  ['not paid for yet', purchase('PENDING')],
  ['on hold', purchase('ON_HOLD')],
  ['paused', purchase('PAUSED')],
  ['cancelled and over', purchase('CANCELED', { item: { expiryTime: new Date(NOW) } })],
  ['for a product we do not sell', purchase('ACTIVE', { item: { productId: 'stickers' } })],
  ['forged', refusal(400, 'invalid')],
  ["another app's", refusal(400, 'purchaseTokenMismatch')],
  ['too old for Google to remember', refusal(410, 'subscriptionNoLongerAvailable')],
])('a purchase that is %s is neither entitled nor acknowledged', async (_, answer) => {
  answers.token = answer;

  expect(await verdictOn('token')).toEqual({ outcome: 'not-entitled' });
  expect(acknowledged).toEqual([]);
});

test.each([
  ['an outage', refusal(503, 'backendError')],
  ['a key without permission', refusal(401, 'permissionDenied')],
  ['a withdrawn key', { status: 400, body: { error: 'invalid_grant' } }],
  ['a mistyped package name', refusal(404, 'applicationNotFound')],
  ['an answer that makes no sense', { status: 200, body: {} }],
])('%s takes nothing away', async (_, answer) => {
  answers.token = answer;

  expect(await verdictOn('token')).toEqual({ outcome: 'could-not-check' });
});

test('silence from Google takes nothing away', async () => {
  verifiers.google = createGoogleVerifier({ ...options, timeoutMs: 50 });

  expect(await verdictOn('unanswered')).toEqual({ outcome: 'could-not-check' });
});

test('without credentials nothing is granted or taken away', async () => {
  answers.token = purchase('ACTIVE');
  verifiers.google = null;

  expect(await verdictOn('token')).toEqual({ outcome: 'could-not-check' });
});

test('a new purchase is acknowledged', async () => {
  answers.token = purchase('ACTIVE');

  await verdictOn('token');

  expect(acknowledged).toEqual([
    `${PURCHASES_PATH}/subscriptions/premium/tokens/token:acknowledge`,
  ]);
});

test('an acknowledged purchase is not acknowledged again', async () => {
  answers.token = purchase('ACTIVE', {
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  });

  await verdictOn('token');

  expect(acknowledged).toEqual([]);
});

test('a failed acknowledgement makes the app ask again', async () => {
  answers.token = purchase('ACTIVE');
  answers.acknowledge = refusal(503, 'backendError');

  expect(await verdictOn('token')).toEqual({ outcome: 'could-not-check' });
});

test('a token that a new purchase replaced grants nothing more', async () => {
  answers.replaced = purchase('ACTIVE');
  answers.token = purchase('ACTIVE', { linkedPurchaseToken: 'replaced' });

  await verdictOn('token');

  expect(await verdictOn('replaced')).toEqual({ outcome: 'not-entitled' });
});

test('a change of plan that is not paid for yet leaves the old plan running', async () => {
  answers.kept = purchase('ACTIVE');
  answers.token = purchase('PENDING', { linkedPurchaseToken: 'kept' });

  await verdictOn('token');

  expect(await verdictOn('kept')).toMatchObject({ outcome: 'entitled' });
});
