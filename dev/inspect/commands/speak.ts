import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { openBuiltVoice } from '../../../scripts/voices/openBuiltVoice';
import { sentenceRequest } from '../../../scripts/voices/sampleSentences';
import { createFolderSpeaker, speakWhole } from '../../../scripts/voices/speak';
import { encodeWav } from '../../../src/speech/encodeWav';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { voice: { type: 'string' }, out: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.voice || !values.out || positionals.length === 0) {
    throw new Error('Usage: inspect speak --voice ID --out FILE.wav TEXT');
  }

  const { root, voice } = await openBuiltVoice(values.voice);
  const speaker = createFolderSpeaker(root);
  const speech = await speakWhole(speaker, voice, sentenceRequest(positionals.join(' ')));
  await speaker.release();

  await fs.writeFile(values.out, encodeWav(speech));
  console.log(JSON.stringify({ durationMs: speech.durationMs, wordTimings: speech.wordTimings }));
}
