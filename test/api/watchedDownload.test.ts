import { TimedOutError, UnreachableError } from '../../src/api/errors';
import { watchedDownload } from '../../src/api/watchedDownload';
import { CancelledError, DiskFullError, RefusedError } from '../../src/utils/errors';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startDownload() {
  const caller = new AbortController();
  const transfer = { cancel: () => caller.abort() };
  const files = {
    download: ({ signal, onProgress }) =>
      new Promise((finish, fail) => {
        Object.assign(transfer, { finish, fail, receive: () => onProgress(1, null) });
        signal.addEventListener('abort', () => fail(new CancelledError()));
      }),
  };
  const result = watchedDownload(files, { signal: caller.signal, onProgress() {} }, 15_000);
  return { transfer, result };
}

test('fifteen seconds without a byte is a timeout', async () => {
  const { result } = startDownload();

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toBeInstanceOf(TimedOutError);
});

test('a slow download may take as long as it needs', async () => {
  const { transfer, result } = startDownload();

  for (let turn = 0; turn < 10; turn++) {
    jest.advanceTimersByTime(14_000);
    transfer.receive();
  }
  transfer.finish();

  await expect(result).resolves.toBeUndefined();
});

test("the listener's cancel is not taken for a timeout", async () => {
  const { transfer, result } = startDownload();

  transfer.cancel();

  await expect(result).rejects.toBeInstanceOf(CancelledError);
});

test.each([
  [new Error('The line broke'), UnreachableError],
  [new DiskFullError(), DiskFullError],
  [new RefusedError(404), RefusedError],
])('%p reaches the caller as %p', async (failure, type) => {
  const { transfer, result } = startDownload();

  transfer.fail(failure);

  await expect(result).rejects.toBeInstanceOf(type);
});
