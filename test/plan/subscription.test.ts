import { createFakeStoreVerifier } from '../../dev/backend/fakeStoreVerifier';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { UnreachableError } from '../../src/api/errors';
import { openDatabase } from '../../src/db/database';
import { openPlan } from '../../src/plan/plan';
import { createCondition } from '../../src/utils/condition';
import { DAY_MS } from '../../src/utils/time';
import { memoryStorage } from '../support/memoryStorage';

const START = Date.UTC(2030, 0, 15);
const settle = () => new Promise(setImmediate);
const backendIsDown = () => Promise.reject(new UnreachableError());
const reportError = jest.fn();

afterEach(() => expect(reportError).not.toHaveBeenCalled());

async function newPhone() {
  let passedMs = 0;
  const trueClock = { now: () => START + passedMs, monotonicMs: () => passedMs };
  const verifyProof = createFakeStoreVerifier(trueClock);
  const clock = createMovableClock(trueClock);
  const db = await openDatabase(await openMemorySqlite());

  const phone = {
    clock,
    billing: { ...createFakeBilling(trueClock), finishPurchases: jest.fn(async () => {}) },
    storage: memoryStorage(),
    online: createCondition(true),
    backendAnswer: null,
    async launch() {
      const verifyPurchase = async ({ proof }) => {
        if (phone.backendAnswer) return phone.backendAnswer();
        const running = await verifyProof(proof);
        return running ? { outcome: 'entitled', ...running } : { outcome: 'not-entitled' };
      };
      const foreground = createCondition(true);
      phone.plan = await openPlan({
        ...phone,
        db,
        foreground,
        reportError,
        api: { verifyPurchase },
      });
    },
    pass(ms) {
      passedMs += ms;
    },
    state() {
      phone.plan.refresh();
      return phone.plan.store.getState();
    },
  };
  await phone.launch();
  return phone;
}

async function premiumPhone(planId = 'monthly') {
  const phone = await newPhone();
  await phone.plan.purchase(planId);
  return phone;
}

describe('buying', () => {
  test('a trial brings premium until the day that the backend names', async () => {
    const phone = await premiumPhone('trial');

    expect(phone.state()).toMatchObject({
      isPremium: true,
      entitlement: { isTrial: true, expiresAt: START + 30 * DAY_MS, lastVerifiedAt: START },
    });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['time out', 'timedOut'],
    ['refuse', 'refused'],
    ['stay pending', 'pending'],
  ])('a store told to %s grants nothing', async (answer, outcome) => {
    const phone = await newPhone();
    phone.billing.answerWith(answer);

    expect(await phone.plan.purchase('yearly')).toBe(outcome);
    expect(phone.state().isPremium).toBe(false);
  });

  test('a pending purchase brings premium when it is approved', async () => {
    const phone = await newPhone();
    phone.billing.answerWith('stay pending');
    await phone.plan.purchase('monthly');

    phone.billing.approve();
    await settle();

    expect(phone.state()).toMatchObject({ isPremium: true, awaiting: null });
  });

  test("a receipt that the backend rejects grants nothing, whatever the phone's store says", async () => {
    const phone = await newPhone();
    phone.backendAnswer = async () => ({ outcome: 'not-entitled' });

    await phone.plan.purchase('monthly');

    expect(phone.state().isPremium).toBe(false);
  });

  test('a purchase that could not be verified waits, unfinished', async () => {
    const phone = await newPhone();
    phone.backendAnswer = backendIsDown;

    await phone.plan.purchase('monthly');

    expect(phone.state()).toMatchObject({ isPremium: false, awaiting: 'verification' });
    expect(phone.billing.finishPurchases).not.toHaveBeenCalled();
  });

  test('a purchase cut off before it was verified is finished by the next check', async () => {
    const phone = await newPhone();
    phone.backendAnswer = backendIsDown;
    await phone.plan.purchase('monthly');

    phone.backendAnswer = null;
    await phone.launch();
    await phone.plan.verify();

    expect(phone.state().isPremium).toBe(true);
    expect(phone.billing.finishPurchases).toHaveBeenCalled();
  });

  test('a purchase that has run out is finished, so that the plan can be bought again', async () => {
    const phone = await premiumPhone();
    phone.billing.finishPurchases.mockClear();
    phone.pass(31 * DAY_MS);
    phone.backendAnswer = async () => ({ outcome: 'not-entitled' });

    await phone.plan.verify();

    expect(phone.billing.finishPurchases).toHaveBeenCalled();
  });

  test('a refund ends premium as soon as the store tells of it', async () => {
    const phone = await premiumPhone();

    phone.billing.lapse();
    await settle();

    expect(phone.state().isPremium).toBe(false);
  });
});

describe('outages', () => {
  test.each([
    ['is down', backendIsDown],
    ['cannot reach the store', async () => ({ outcome: 'could-not-check' })],
  ])('a backend that %s changes nothing', async (_, answer) => {
    const phone = await premiumPhone();
    phone.backendAnswer = answer;
    phone.pass(DAY_MS);

    await phone.plan.verify();

    expect(phone.state()).toMatchObject({
      isPremium: true,
      entitlement: { lastVerifiedAt: START },
    });
  });

  test("the plan is still verified while the phone's store is down", async () => {
    const phone = await premiumPhone();
    phone.billing.answerWith('time out');
    phone.pass(8 * DAY_MS);

    await phone.plan.verify();

    expect(phone.state().isPremium).toBe(true);
  });

  test('a store that has forgotten the purchase takes nothing away', async () => {
    const phone = await premiumPhone();

    phone.billing.account.setState({ purchase: null });
    await phone.plan.verify();

    expect(phone.state().isPremium).toBe(true);
  });
});

describe('seven days offline', () => {
  test.each([
    [5 * DAY_MS - 1, { isPremium: true, daysToVerify: null }],
    [5 * DAY_MS, { isPremium: true, daysToVerify: 2 }],
    [7 * DAY_MS - 1, { isPremium: true, daysToVerify: 1 }],
    [7 * DAY_MS, { isPremium: false, daysToVerify: 0 }],
  ])('a launch %d ms after the last check finds %j', async (ms, expected) => {
    const phone = await premiumPhone();

    phone.pass(ms);
    await phone.launch();

    expect(phone.state()).toMatchObject(expected);
  });

  test('a renewal that falls due offline does not end premium early', async () => {
    const phone = await premiumPhone();
    phone.pass(29 * DAY_MS);
    await phone.plan.verify();

    phone.pass(3 * DAY_MS);

    expect(phone.state().isPremium).toBe(true);
  });

  test('setting the clock back while the app runs does not stretch them', async () => {
    const phone = await premiumPhone();

    phone.pass(7 * DAY_MS);
    phone.clock.moveBy(-7 * DAY_MS);

    expect(phone.state().isPremium).toBe(false);
  });

  test('setting the clock back between launches gives back none that were counted', async () => {
    const phone = await premiumPhone();
    phone.pass(6 * DAY_MS);
    await phone.launch();

    phone.clock.moveBy(-365 * DAY_MS);
    await phone.launch();
    phone.pass(DAY_MS);
    await phone.launch();

    expect(phone.state().isPremium).toBe(false);
  });

  test('setting the clock back does not shorten them', async () => {
    const phone = await premiumPhone();

    phone.clock.moveBy(-365 * DAY_MS);

    expect(phone.state()).toMatchObject({ isPremium: true, daysToVerify: null });
  });

  test('listening keeps the plan verified, even if the app is never opened', async () => {
    const phone = await premiumPhone();

    for (let day = 0; day < 10; day++) {
      phone.pass(DAY_MS);
      phone.plan.listeningRules.recordListening('piper-ljspeech', 250);
      await settle();
    }

    expect(phone.state().isPremium).toBe(true);
  });
});
