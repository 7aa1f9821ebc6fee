import { parseArgs } from 'node:util';
import { VOICE_PROFILES } from '../../src/voices/catalog';
import { buildVoices } from './buildVoices';
import { defaultFolders } from './folders';
import { readManifest } from './manifest';
import { printProgress } from './printProgress';
import { writePreviews } from './writePreviews';

/** With no voice named: the default one, and those already built, to bring them up to date. */
async function chooseVoices(named: string[], all: boolean): Promise<string[]> {
  if (named.length > 0) return named;
  const built = (await readManifest(defaultFolders().voicesDir)).map(({ id }) => id);
  const ids = VOICE_PROFILES.map(({ id }) => id);
  return ids.filter((id, index) => all || index === 0 || built.includes(id));
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { all: { type: 'boolean', default: false }, previews: { type: 'boolean' } },
    allowPositionals: true,
  });
  const built = await buildVoices(await chooseVoices(positionals, values.all), {
    onProgress: printProgress,
    onFailure: (id, { message, cause }) => fail(`${id}: not built. ${message} ${cause ?? ''}`),
  });
  for (const { id, sizeMb } of built) console.log(`${id}: ready, ${sizeMb} MB`);
  if (values.previews) await writePreviews(built, defaultFolders().voicesDir);
}

main().catch((error: Error) => fail(error.message));
