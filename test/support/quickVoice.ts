import fs from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { findVoice } from '../../scripts/voices/sources';
import { misakiConfig } from '../../scripts/voices/sources/source';
import {
  describeBuilt,
  installedIn,
  packPath,
  writeVoiceFile,
} from '../../scripts/voices/voiceFiles';

const MODEL_MARK = 'quick model';
const SYMBOLS = ' ,.;:!?—…abcdefhijklmnopqrstuvwxyzAIOQSTWYæçðøŋœɐɑɒɔɕəɚɛɜɡɪɲɹɾʁʃʊʌʒʤʧθᵊᵻˈˌː→↗↓↘';

/** The token ids of every quick voice. Those under 20 are left to the engines' own marks. */
export const QUICK_TOKEN_IDS = Object.fromEntries(
  [...SYMBOLS].map((symbol, index) => [symbol, index + 20]),
);

// Both come to about 15 symbols a second, the pace of a real voice.
const PIPER_PACE = { samplesPerFrame: 256, framesPerToken: 3 };
const STYLED_PACE = { samplesPerFrame: 600, framesPerToken: 3 };

const PIPER_CONFIG = {
  sampleRate: 22_050,
  samplesPerFrame: PIPER_PACE.samplesPerFrame,
  alphabet: 'piper',
  tokenIds: QUICK_TOKEN_IDS,
  scales: [0.667, 1, 0.8],
};

function hum(length) {
  const samples = new Float32Array(length).fill(0.1, 0, 50).fill(-0.1, 50, 100);
  for (let filled = 100; filled < length; filled *= 2) samples.copyWithin(filled, 0, filled);
  return samples;
}

/** What a prepared model of any engine answers, at once and with a hum for a voice. */
export function quickOutputs(inputs) {
  const { samplesPerFrame, framesPerToken } = inputs.style ? STYLED_PACE : PIPER_PACE;
  const durations = inputs.frame_limits.data.map((limit) => Math.min(limit, framesPerToken));
  const waveform = hum(durations.reduce((sum, frames) => sum + frames, 0) * samplesPerFrame);
  return {
    waveform: { type: 'float32', data: waveform, dims: [waveform.length] },
    durations: { type: 'float32', data: durations, dims: [durations.length] },
  };
}

/** An `OnnxRuntime` for quick voices in `files`. A missing or changed model will not load. */
export function createQuickOnnx(files) {
  return {
    async load(path) {
      if (!(await files.readText(path)).endsWith(MODEL_MARK)) throw new Error('Not a model');
      return { run: async (inputs) => quickOutputs(inputs), release: async () => {} };
    },
  };
}

/** Writes `manifest.json` and `files/` as the voice builder does, and gives the manifest. */
export async function writeQuickVoices(voicesDir, ids) {
  const folder = join(voicesDir, 'files');
  await fs.mkdir(folder, { recursive: true });

  const manifest = [];
  for (const id of ids) {
    const { profile, source } = findVoice(id);
    const isPiper = profile.engine === 'piper';
    const config = isPiper ? PIPER_CONFIG : misakiConfig(source.pack, QUICK_TOKEN_IDS);
    const pack = gunzipSync(await fs.readFile(packPath(source.pack)));
    const files = [
      await writeVoiceFile(folder, 'model', profile.engine, `${source.model.path} ${MODEL_MARK}`),
      await writeVoiceFile(folder, 'pack', source.pack, pack),
      await writeVoiceFile(folder, 'config', id, JSON.stringify({ ...config, gain: 1 })),
    ];
    if (!isPiper) files.push(await writeVoiceFile(folder, 'style', id, new Uint8Array(4096)));
    manifest.push(describeBuilt(profile, files));
  }
  await fs.writeFile(join(voicesDir, 'manifest.json'), JSON.stringify(manifest));
  return manifest;
}

/** Puts a quick voice in the folder of a `FileStore`, as if downloaded: an `InstalledVoice`. */
export async function installQuickVoice(root, id = 'piper-ljspeech') {
  const [built] = await writeQuickVoices(join(root, 'documents/quick'), [id]);
  return installedIn('documents/quick/files', built);
}
