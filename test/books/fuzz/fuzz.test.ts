import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { build } from 'esbuild';
import { scratchFolder } from '../../support/scratch';
import { PARSERS } from './parsers';

// Jest can stop neither an endless loop nor a growing heap, so each parser gets its own process.
const CAP_MS = 30_000;
const CAP_MB = 256;
const RUNS = 50;
const SEED = 11;

const script = join(scratchFolder(), 'fuzz.js');

beforeAll(() =>
  build({
    entryPoints: [require.resolve('./main')],
    bundle: true,
    platform: 'node',
    outfile: script,
  }),
);

test.each(Object.keys(PARSERS))('any %s is read or refused within the caps', (name) => {
  const result = spawnSync(
    process.execPath,
    [`--max-old-space-size=${CAP_MB}`, script, name, `${RUNS}`, `${SEED}`],
    { timeout: CAP_MS, encoding: 'utf8' },
  );

  expect(result).toMatchObject({ status: 0, signal: null, stderr: '' });
});
