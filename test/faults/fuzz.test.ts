import { spawnSync } from 'node:child_process';
import { shortNovel } from '../support/epubs';

const HEAP_MB = 256;
const TIME_LIMIT_MS = 100_000;

// In a process of its own, since only that can be stopped in the middle of an endless loop.
test('our parsers read or refuse mangled input, under a cap on time and memory', async () => {
  const { stdout, stderr, signal } = spawnSync(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, '--import=tsx', require.resolve('./fuzzParsers')],
    { input: await shortNovel(), timeout: TIME_LIMIT_MS, encoding: 'utf8' },
  );

  expect({ stdout, stderr, signal }).toEqual({ stdout: 'survived\n', stderr: '', signal: null });
});
