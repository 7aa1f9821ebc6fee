import { createSpeaker } from '../../src/speech/createSpeaker';
import type { Speaker, Speech, SpeechRequest } from '../../src/speech/speaker';
import type { InstalledVoice } from '../../src/types/voice';
import { createFolderFiles } from '../node/folderFiles';
import { createNodeOnnx } from '../node/nodeOnnx';

/** The app's speaker under Node, for voices whose files are under `root`. */
export function createFolderSpeaker(root: string): Speaker {
  return createSpeaker({ files: createFolderFiles(root), onnx: createNodeOnnx(root) });
}

export async function speakWhole(
  speaker: Speaker,
  voice: InstalledVoice,
  request: SpeechRequest,
): Promise<Speech> {
  const utterance = await speaker.prepare(voice, request);
  return utterance.render(0, utterance.words.length);
}
