import JSZip from 'jszip';
import { load as loadNpy } from 'npyjs';
import type { PackId } from '../../../src/speech/pronunciation/pronouncer';
import type { VoiceProfile } from '../../../src/types/voice';
import { readHubFile, type HubFile } from '../hub';
import { misakiConfig, tokenIdsSchema, type VoiceSource } from './source';

const KNOWN_MD5: Record<string, string | undefined> = {
  'vocab.json': '50e45d9c7629677574fa4c657251f37e',
  'kitten_tts_2_pico_en_int4.onnx': '0d1367ec897e97d4257051d235b5484e',
  'kitten_tts_2_pico_hi_int4.onnx': '0048865d36ebd92d27390296090f13b8',
  'voices_en.npz': 'd4cb28c94e1bc6d15181883608730180',
  'voices_hi.npz': '87c72e542cf01a525f4d4ee4b9e05e98',
};

function hubFile(path: string): HubFile {
  return { repo: 'KittenML/kitten-tts-2-pico', path, md5: KNOWN_MD5[path] };
}

export function kittenSource({ name, language }: VoiceProfile): VoiceSource {
  const pack = language === 'en' ? 'en-us' : (language as PackId);
  return {
    model: hubFile(`kitten_tts_2_pico_${language}_int4.onnx`),
    config: hubFile('vocab.json'),
    pack,
    parseConfig: (json) => misakiConfig(pack, tokenIdsSchema.parse(JSON.parse(json))),
    async readStyles(workshop) {
      const archive = await readHubFile(hubFile(`voices_${language}.npz`), workshop);
      const entry = (await JSZip.loadAsync(archive)).file(`${name.toLowerCase()}.npy`);
      if (!entry) throw new Error(`Kitten has no voice called ${name}.`);
      const { data } = await loadNpy(await entry.async('arraybuffer'));
      return new Uint8Array(Float32Array.from(data as Float32Array).buffer);
    },
  };
}
