import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import type { BuiltVoice } from '../../src/types/voice';
import { HOUR_MS } from '../../src/utils/time';
import { buildVoice } from './buildVoice';
import { defaultFolders, type Folders } from './folders';
import type { BuildStep } from './hub';
import { createFolderSpeaker } from './speak';

const DRAFT_PREFIX = 'voice-draft-';

export interface BuildOptions extends Partial<Folders> {
  onProgress?(voiceId: string, step: BuildStep): void;
  /** When given, a voice that fails is passed over. Otherwise the first failure rejects. */
  onFailure?(voiceId: string, error: Error): void;
}

/** A builder that was interrupted leaves its draft. One that is at work writes to it every minute. */
async function clearAbandonedDrafts(voicesDir: string): Promise<void> {
  for (const name of await fs.readdir(voicesDir)) {
    if (!name.startsWith(DRAFT_PREFIX)) continue;
    const path = join(voicesDir, name);
    const writtenAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (Date.now() - writtenAt > HOUR_MS) await fs.rm(path, { recursive: true, force: true });
  }
}

/**
 * Builds those of the voices that are missing or out of date, and gives them all. A model that
 * cannot be had fails with `ModelUnavailableError`. Preparing a model blocks for some seconds.
 */
export async function buildVoices(
  ids: string[],
  options: BuildOptions = {},
): Promise<BuiltVoice[]> {
  const { onProgress, onFailure, ...chosenFolders } = options;
  const folders = { ...defaultFolders(), ...chosenFolders };
  await fs.mkdir(folders.voicesDir, { recursive: true });
  await clearAbandonedDrafts(folders.voicesDir);
  const draftDir = await fs.mkdtemp(join(folders.voicesDir, DRAFT_PREFIX));
  const speaker = createFolderSpeaker(draftDir);

  const built: BuiltVoice[] = [];
  try {
    for (const id of ids) {
      const report = (step: BuildStep): void => onProgress?.(id, step);
      try {
        built.push(await buildVoice(id, { ...folders, draftDir, speaker, report }));
      } catch (error) {
        if (!onFailure) throw error;
        onFailure(id, error as Error);
      }
    }
    return built;
  } finally {
    await speaker.release();
    await fs.rm(draftDir, { recursive: true });
  }
}
