import { startLocalInbox } from '../../../dev/backend/localInbox';
import { createSmtpMailer } from '../../../server/src/mail/mailer';
import { eventually, startTestServer, whenFileEnds } from '../support/testServer';

let responseCode;
let inbox;
let server;

beforeAll(async () => {
  inbox = await startLocalInbox({
    onRcptTo: (_address, _session, done) =>
      done(responseCode && Object.assign(new Error('No'), { responseCode })),
  });
  whenFileEnds(inbox.stop);
  server = await startTestServer({
    mailer: createSmtpMailer(inbox.smtpUrl, 'hello@inkhum.test'),
    publicUrl: 'https://api.inkhum.test',
  });
});

beforeEach(() => {
  responseCode = null;
  inbox.received.length = 0;
});

async function signUp(email) {
  const phone = await server.newInstall();
  await phone.post('/email', { email, trialReminder: true, newsletter: false });
  await server.jobsSettled();
}

test('mail carries the headers for a one-click unsubscribe', async () => {
  await signUp('ada@one.test');

  expect(inbox.received[0].headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(
        /^List-Unsubscribe: <https:\/\/api.inkhum.test\/email\/unsubscribe\/\w+>$/,
      ),
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});

test('mail carries the Message-ID that we gave it', async () => {
  await signUp('bo@two.test');

  expect(inbox.received[0].messageId).toMatch(/@api\.inkhum\.test>$/);
});

test('mail that is turned away for now is sent later', async () => {
  responseCode = 451;
  await signUp('busy@one.test');
  expect(inbox.received).toEqual([]);

  responseCode = null;
  await server.retryFailedJobs();
  await eventually(() => inbox.received.length > 0);

  expect(inbox.received).toMatchObject([{ recipients: ['busy@one.test'] }]);
});

test('mail for a recipient who does not exist is not retried', async () => {
  responseCode = 550;

  await signUp('nobody@one.test');

  expect(
    await server.rows("SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'"),
  ).toEqual([]);
});
