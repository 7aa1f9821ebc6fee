import { newsletterFrom } from '../../../server/src/mail/letters';
import { queueNewsletter } from '../../../server/src/mail/mailings';
import { DAY_MS } from '../../../src/utils/time';
import { emptyDatabaseUrl, NOW, startTestServer } from '../support/testServer';

const ADA = 'ada@one.test';
const TRIAL_END = NOW + 30 * DAY_MS;

let now;
let sent;
let isMailDown = false;
let subscription;
let parts;
let server;

beforeAll(async () => {
  parts = {
    databaseUrl: await emptyDatabaseUrl(),
    clock: { now: () => now },
    verifiers: { apple: async () => subscription },
    async mailer(mail) {
      if (isMailDown) throw new Error('Try later');
      sent.push(mail);
      return 'sent';
    },
  };
  now = NOW;
  server = await startTestServer(parts);
});

beforeEach(async () => {
  now = NOW;
  sent = [];
  await server.rows('DELETE FROM installs; DELETE FROM confirmation_counts');
});

async function choose(phone, choice = {}) {
  const answer = await phone.post('/email', {
    email: ADA,
    trialReminder: true,
    newsletter: true,
    ...choice,
  });
  await server.jobsSettled();
  return answer;
}

const confirmationLink = () => sent.at(-1).text.match(/\S+\/confirm\/\S+/)[0];

async function confirmedPhone(choice) {
  const phone = await server.newInstall();
  await choose(phone, choice);
  await server.post(confirmationLink());
  return phone;
}

async function newsletterRecipients(text = 'New voices\n\nThere are three.') {
  sent = [];
  await queueNewsletter(server.db, newsletterFrom(text));
  await server.jobsSettled();
  return sent.map((mail) => mail.to);
}

async function whileMailIsDown(act) {
  isMailDown = true;
  await act();
  isMailDown = false;
}

describe('confirming', () => {
  test('two requests at once send one confirmation', async () => {
    const phone = await server.newInstall();

    await Promise.all([choose(phone), choose(phone)]);

    expect(sent).toMatchObject([{ to: ADA, subject: 'Confirm your address for Inkhum' }]);
  });

  test('the same address in other capitals needs no second confirmation', async () => {
    const phone = await confirmedPhone();

    await choose(phone, { email: ' ADA@one.test ' });

    expect(sent).toHaveLength(1);
  });

  test('opening the link, as a scanner does, confirms nothing', async () => {
    await choose(await server.newInstall());

    const page = await server.get(confirmationLink());

    expect(page.body).toContain('<form method="post">');
    expect(await newsletterRecipients()).toEqual([]);
  });

  test('a stranger cannot sign a confirmed address up for more', async () => {
    await confirmedPhone({ newsletter: false });

    await choose(await server.newInstall(), { newsletter: true });

    expect(await newsletterRecipients()).toEqual([]);
  });

  test('an inbox gets three confirmations a day, however many installs ask', async () => {
    const statuses = [];

    for (const email of [ADA, ADA, 'ada+a@one.test', 'ada+b@one.test']) {
      statuses.push((await choose(await server.newInstall(), { email })).status);
    }

    expect(statuses).toEqual([204, 204, 204, 429]);
    expect(sent).toHaveLength(3);
  });

  test('only an address that was never confirmed is forgotten in time', async () => {
    await confirmedPhone();
    await choose(await server.newInstall(), { email: 'typo@one.test' });
    now += 36 * DAY_MS;

    await server.runJob('forget_stale_addresses');

    expect(await server.rows('SELECT email FROM recipients')).toEqual([{ email: ADA }]);
  });
});

describe('the trial reminder', () => {
  function verify(phone, isTrial) {
    subscription = { isTrial, expiresAt: TRIAL_END };
    return phone.post('/entitlement', { store: 'apple', proof: 'signed' });
  }

  async function mailAt(time) {
    now = time;
    sent = [];
    await server.runJob('queue_reminders');
    return sent.map((mail) => mail.text);
  }

  test('goes out three days before the verified end', async () => {
    await verify(await confirmedPhone(), true);

    expect(await mailAt(TRIAL_END - 3 * DAY_MS - 1)).toEqual([]);
    expect(await mailAt(TRIAL_END - 3 * DAY_MS)).toEqual([expect.stringContaining('1 July 2030')]);
  });

  test('goes out only once', async () => {
    await verify(await confirmedPhone(), true);
    await mailAt(TRIAL_END - 3 * DAY_MS);

    expect(await mailAt(TRIAL_END - 2 * DAY_MS)).toEqual([]);
  });

  test('is not sent to someone who asked only for the newsletter', async () => {
    await verify(await confirmedPhone({ trialReminder: false }), true);

    expect(await mailAt(TRIAL_END - DAY_MS)).toEqual([]);
  });

  test('is not sent to an address that was never confirmed', async () => {
    const phone = await server.newInstall();
    await choose(phone);
    await verify(phone, true);

    expect(await mailAt(TRIAL_END - DAY_MS)).toEqual([]);
  });

  test('that is waiting to be sent again is dropped when its box is unticked', async () => {
    const phone = await confirmedPhone();
    await verify(phone, true);
    await whileMailIsDown(() => mailAt(TRIAL_END - DAY_MS));

    await choose(phone, { trialReminder: false });
    await server.retryFailedJobs();

    expect(sent).toEqual([]);
  });

  test('is not sent once the trial has become a paid plan', async () => {
    const phone = await confirmedPhone();
    await verify(phone, true);

    await verify(phone, false);

    expect(await mailAt(TRIAL_END - DAY_MS)).toEqual([]);
  });

  test('outlives a check that could not be made', async () => {
    const phone = await confirmedPhone();
    await verify(phone, true);

    await phone.post('/entitlement', { store: 'google', proof: 'unchecked' });

    expect(await mailAt(TRIAL_END - DAY_MS)).toHaveLength(1);
  });
});

describe('leaving', () => {
  const unsubscribe = (body) => server.send(sent[0].unsubscribeUrl, { method: 'POST', body });

  test.each([URLSearchParams, FormData])(
    'one click, posted as %p, stops all mail',
    async (Form) => {
      await confirmedPhone();
      await confirmedPhone();
      const form = new Form();
      form.set('List-Unsubscribe', 'One-Click');

      await unsubscribe(form);

      expect(await newsletterRecipients()).toEqual([]);
    },
  );

  test("the phone's retry does not undo an unsubscribe", async () => {
    const phone = await confirmedPhone();
    await unsubscribe();

    await choose(phone);

    expect(sent).toHaveLength(1);
    expect(await newsletterRecipients()).toEqual([]);
  });

  test('the old confirmation link does not undo an unsubscribe', async () => {
    await confirmedPhone();
    await unsubscribe();

    expect((await server.post(confirmationLink())).status).toBe(404);
  });

  test('ticking a new box after unsubscribing asks for confirmation again', async () => {
    const phone = await confirmedPhone({ trialReminder: false });
    await unsubscribe();

    await choose(phone, { trialReminder: true });

    expect(sent).toHaveLength(2);
  });

  test.each([
    ['opting out', (phone) => phone.delete('/email')],
    ['unticking both boxes', (phone) => choose(phone, { trialReminder: false, newsletter: false })],
  ])('%s deletes the address and its letters', async (_, leave) => {
    await leave(await confirmedPhone());

    expect(await server.rows('SELECT id FROM recipients UNION SELECT id FROM outbox')).toEqual([]);
  });
});

describe('the newsletter', () => {
  test('reaches an address once, though two phones gave it', async () => {
    await confirmedPhone();
    await confirmedPhone();

    expect(await newsletterRecipients()).toEqual([ADA]);
  });

  test('sent a second time, reaches only those who lack it', async () => {
    await confirmedPhone();
    await newsletterRecipients('Spring\n\nIt is here.');
    await confirmedPhone({ email: 'bo@two.test' });

    expect(await newsletterRecipients('Spring\r\n\r\nIt is here.\r\n')).toEqual(['bo@two.test']);
  });

  test('that is waiting to be sent again is dropped when its box is unticked', async () => {
    const phone = await confirmedPhone();
    await whileMailIsDown(newsletterRecipients);

    await choose(phone, { newsletter: false });
    await server.retryFailedJobs();

    expect(sent).toEqual([]);
  });

  test('needs a subject and a text', () => {
    expect(() => newsletterFrom('Only a subject\n')).toThrow('subject on the first line');
  });

  test('is sent exactly once to each reader by three servers on one database', async () => {
    const addresses = Array.from({ length: 10 }, (_, index) => `reader${index}@one.test`);
    for (const email of addresses) await confirmedPhone({ email });
    await Promise.all([startTestServer(parts), startTestServer(parts)]);

    expect((await newsletterRecipients()).sort()).toEqual(addresses);
  });
});
