import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify, types } from 'node:util';
import { withScratchFolder } from '../../scripts/node/withScratchFolder';
import { bundleForHermes } from './bundle';
import { type PackedBytes, RESULT_PREFIX } from './exchange';

const VM_BY_MACHINE: Record<string, string | undefined> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
/** Optimised, as a release build is, and without warnings. */
const VM_FLAGS = ['-O', '-w'];
const MAX_OUTPUT_BYTES = 2 ** 28;

const vm = VM_BY_MACHINE[`${process.platform} ${process.arch}`];
const bundles = new Map<string, Promise<string>>();

export const canRunHermes = vm !== undefined;

function packBytes(this: Record<string, unknown>, key: string, value: unknown): unknown {
  // By now a Buffer's own toJSON has already replaced `value`.
  const original = this[key];
  if (!types.isUint8Array(original)) return value;
  return { latin1Bytes: Buffer.from(original).toString('latin1') } satisfies PackedBytes;
}

/**
 * Calls the `main` that the entry exports, on a real Hermes VM. The input and the result travel as
 * JSON; the input may also hold `Uint8Array`s.
 */
export async function runOnHermes<Result>(entryPath: string, input: unknown): Promise<Result> {
  if (!vm) throw new Error(`hermes-engine-cli has no VM for ${process.platform} ${process.arch}`);
  const vmPath = join(dirname(require.resolve('hermes-engine-cli/package.json')), vm);
  if (!bundles.has(entryPath)) bundles.set(entryPath, bundleForHermes(entryPath));
  const bundle = await bundles.get(entryPath);

  const { stdout } = await withScratchFolder(async (folder) => {
    const script = join(folder, 'script.js');
    const inputJson = JSON.stringify(input ?? null, packBytes);
    await writeFile(script, `globalThis.inputJson = ${JSON.stringify(inputJson)};\n${bundle}`);
    return promisify(execFile)(vmPath, [...VM_FLAGS, script], { maxBuffer: MAX_OUTPUT_BYTES });
  });

  const lines = stdout.trimEnd().split('\n');
  const result = lines.find((line) => line.startsWith(RESULT_PREFIX));
  if (!result) throw new Error(`Hermes ended without a result:\n${stdout}`);
  for (const line of lines) if (line !== result) console.error(line);
  return JSON.parse(result.slice(RESULT_PREFIX.length));
}
