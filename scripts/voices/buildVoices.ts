import fs from 'node:fs/promises';
import { join } from 'node:path';
import type { BuiltVoice } from '../../src/types/voice';
import { buildVoice } from './buildVoice';
import { defaultFolders, type Folders } from './folders';
import type { BuildStep } from './hub';
import { createFolderSpeaker } from './speak';

export interface BuildOptions extends Partial<Folders> {
  onProgress?(voiceId: string, step: BuildStep): void;
  /** When given, a voice that fails is passed over. Otherwise the first failure rejects. */
  onFailure?(voiceId: string, error: Error): void;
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
  const draftDir = await fs.mkdtemp(join(folders.voicesDir, 'draft-'));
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
