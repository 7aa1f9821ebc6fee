import { nanoid } from 'nanoid/non-secure';
import { encodeWav } from '../../speech/encodeWav';
import type { Speech } from '../../speech/speaker';
import type { FileStore } from '../../types/files';

const SCRATCH_FOLDER = 'cache/scratch-audio';

/** For audio that is heard once and never cached. The caller removes the file at this path. */
export async function writeScratchAudio(files: FileStore, speech: Speech): Promise<string> {
  const path = `${SCRATCH_FOLDER}/${nanoid()}.wav`;
  await files.write(path, encodeWav(speech));
  return path;
}

export function clearScratchAudio(files: FileStore): Promise<void> {
  return files.remove(SCRATCH_FOLDER);
}
