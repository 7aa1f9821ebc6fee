import type { InstalledVoice } from '../../src/types/voice';
import { buildVoices } from './buildVoices';
import { defaultFolders } from './folders';
import { printProgress } from './printProgress';
import { installedIn } from './voiceFiles';

/** Builds a voice if need be. Its paths start from `root`. */
export async function openBuiltVoice(id: string): Promise<{ root: string; voice: InstalledVoice }> {
  const [built] = await buildVoices([id], { onProgress: printProgress });
  return { root: defaultFolders().voicesDir, voice: installedIn('files', built) };
}
