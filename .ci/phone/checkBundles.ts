import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { PLATFORMS, runTool, SCRATCH_FOLDER } from './tools';

const EXPORT_FOLDER = join(SCRATCH_FOLDER, 'export');
const CACHE_FOLDER = join(SCRATCH_FOLDER, 'cache');
const HERMES_SIGNATURE = 'c61fbc03c103191f';
const TOOLING = /^\/(dev|test|scripts|server)\//;

export function checkBundles(): void {
  mkdirSync(CACHE_FOLDER, { recursive: true });
  // Left to itself, Metro uses one core of two.
  const workers = ['--max-workers', String(availableParallelism())];
  runTool('expo', ['export', ...workers, '--source-maps', '--output-dir', EXPORT_FOLDER], {
    // Metro caches in TMPDIR, and must never hand this made-up address to a real release.
    env: { EXPO_PUBLIC_BACKEND_URL: 'https://backend.invalid', TMPDIR: CACHE_FOLDER },
  });

  const read = (path: string): Buffer => readFileSync(join(EXPORT_FOLDER, path));
  const { fileMetadata } = JSON.parse(read('metadata.json').toString());
  for (const platform of PLATFORMS) {
    const { bundle } = fileMetadata[platform];
    assert.equal(read(bundle).toString('hex', 0, 8), HERMES_SIGNATURE);

    const sources: string[] = JSON.parse(read(`${bundle}.map`).toString()).sources;
    assert(sources.includes('/src/device/phone.ts'), 'The source map names files in a new way');
    assert.deepEqual(
      sources.filter((source) => TOOLING.test(source)),
      [],
    );
  }
}
