import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import type { BuiltVoice } from '../../src/types/voice';
import { writeWhole } from './writeWhole';

/** Long enough to outwait the lock of a builder that was killed. */
const PATIENT_LOCKING = { stale: 60_000, retries: { retries: 400, factor: 1, minTimeout: 200 } };

/** Digests of all that went into the model, and into the whole voice. */
export interface Recipe {
  model: string;
  voice: string;
}

export interface ManifestEntry extends BuiltVoice {
  recipe?: Recipe;
}

export async function readManifest(voicesDir: string): Promise<ManifestEntry[]> {
  const path = join(voicesDir, 'manifest.json');
  return existsSync(path) ? JSON.parse(await fs.readFile(path, 'utf8')) : [];
}

/** Lists a voice whose files are in `draftDir`, and deletes files that no voice uses any more. */
export async function publish(
  entry: ManifestEntry,
  draftDir: string,
  voicesDir: string,
): Promise<void> {
  const filesDir = join(voicesDir, 'files');
  await fs.mkdir(filesDir, { recursive: true });
  const unlock = await lock(filesDir, PATIENT_LOCKING);
  try {
    for (const { name } of entry.files) await fs.rename(join(draftDir, name), join(filesDir, name));

    const others = (await readManifest(voicesDir)).filter(({ id }) => id !== entry.id);
    const entries = [...others, entry];
    await writeWhole(join(voicesDir, 'manifest.json'), JSON.stringify(entries, null, 2));

    const used = new Set(entries.flatMap(({ files }) => files.map(({ name }) => name)));
    for (const name of await fs.readdir(filesDir)) {
      if (!used.has(name)) await fs.rm(join(filesDir, name));
    }
  } finally {
    await unlock();
  }
}
