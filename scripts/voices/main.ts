import { parseArgs } from 'node:util';
import which from 'which';
import { VOICE_PROFILES } from '../../src/voices/catalog';
import { buildVoices } from './buildVoices';
import { defaultFolders } from './folders';
import { readManifest } from './manifest';
import { printProgress } from './printProgress';
import { findVoice } from './sources';
import { writePreviews } from './writePreviews';

/** With no voice named: the default one, and those already built, to bring them up to date. */
async function chooseVoices(named: string[], all: boolean): Promise<string[]> {
  if (all && named.length > 0) throw new Error('Name some voices or give --all, but not both.');
  if (named.length > 0) return named.map((id) => findVoice(id).profile.id);

  const ids = VOICE_PROFILES.map(({ id }) => id);
  if (all) return ids;
  const [defaultId] = ids;
  const built = (await readManifest(defaultFolders().voicesDir)).map(({ id }) => id);
  return ids.filter((id) => id === defaultId || built.includes(id));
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
  if (values.previews && !which.sync('ffmpeg', { nothrow: true })) {
    throw new Error('Rendering previews needs ffmpeg.');
  }

  const built = await buildVoices(await chooseVoices(positionals, values.all), {
    onProgress: printProgress,
    onFailure: (id, { message }) => fail(`${id}: not built. ${message}`),
  });
  for (const { id, sizeMb } of built) console.log(`${id}: ready, ${sizeMb} MB`);
  if (values.previews) await writePreviews(built, defaultFolders().voicesDir);
}

main().catch((error: Error) => fail(error.message));
