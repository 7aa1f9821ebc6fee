import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import { basename, join } from 'node:path';
import { encodeWav } from '../../src/speech/encodeWav';
import type { BuiltVoice } from '../../src/types/voice';
import { PROJECT_ROOT } from './folders';
import { SAMPLE_SENTENCES, sentenceRequest } from './sampleSentences';
import { createFolderSpeaker, speakWhole } from './speak';
import { installedIn } from './voiceFiles';

const PREVIEWS_DIR = join(PROJECT_ROOT, 'assets/previews');
const PREVIEWED_IDS = join(PROJECT_ROOT, 'src/voices/catalog/previewed.json');
const WAV_TO_AAC = '-loglevel error -y -i - -c:a aac -b:a 48k -bitexact -movflags +faststart';

/** Metro bundles only the assets that source code names, so the list is written out as code. */
async function listPreviews(): Promise<void> {
  const names = (await fs.readdir(PREVIEWS_DIR)).filter((name) => name.endsWith('.m4a'));
  const ids = names.map((name) => basename(name, '.m4a')).sort();
  const lines = [
    '// Written by `npm run voices -- --previews`.',
    'export const PREVIEWS: Record<string, number> = {',
    ...ids.map((id) => `  '${id}': require('./${id}.m4a'),`),
    '};\n',
  ];
  await fs.writeFile(join(PREVIEWS_DIR, 'index.ts'), lines.join('\n'));
  await fs.writeFile(PREVIEWED_IDS, `${JSON.stringify(ids, null, 2)}\n`);
}

/** Renders the samples that ship inside the app. Needs `ffmpeg`. */
export async function writePreviews(voices: BuiltVoice[], voicesDir: string): Promise<void> {
  const speaker = createFolderSpeaker(voicesDir);
  for (const voice of voices) {
    const request = sentenceRequest(SAMPLE_SENTENCES[voice.language]);
    const input = encodeWav(await speakWhole(speaker, installedIn('files', voice), request));
    const path = join(PREVIEWS_DIR, `${voice.id}.m4a`);
    execFileSync('ffmpeg', [...WAV_TO_AAC.split(' '), path], { input });
  }
  await speaker.release();
  await listPreviews();
}
