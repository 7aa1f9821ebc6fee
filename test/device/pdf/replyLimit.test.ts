import { createMessageHost } from '../../../src/device/pdf/messageHost';
import { PdfHostStoppedError } from '../../../src/types/pdf';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Has asked pdf.js to open a file, and is waiting for the answer. */
async function startOpening() {
  let reply;
  const host = createMessageHost(async (_uri, events) => {
    reply = (answer) => events.onMessage(JSON.stringify({ answer }));
    return { send() {}, close() {} };
  });
  const outcome = host.open('file:///book.pdf').catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  reply('ready');
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, reply };
}

test('pdf.js is given up on after a minute and a half of silence', async () => {
  const { outcome } = await startOpening();

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await outcome).toBeInstanceOf(PdfHostStoppedError);
});

test('an import carries on after the app has been suspended for a long time', async () => {
  const { outcome, reply } = await startOpening();

  // On waking, each overdue timer fires once.
  jest.runOnlyPendingTimers();
  reply('needs-password');

  expect(await outcome).toBe('needs-password');
});
