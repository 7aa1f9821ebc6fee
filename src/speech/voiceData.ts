import type { FileStore } from '../types/files';
import type { OnnxSession } from '../types/onnx';
import type { InstalledVoice } from '../types/voice';
import { ENGINES } from './engines';
import type { Engine } from './engines/engine';
import { STYLE_WIDTH } from './engines/styledInputs';
import { openPack } from './pronunciation/openPack';
import type { Pronouncer } from './pronunciation/pronouncer';
import { voiceConfigSchema, type VoiceConfig } from './voiceConfig';

/** All of a voice but its model. */
export interface VoiceData {
  language: string;
  engine: Engine;
  config: VoiceConfig;
  styles: Float32Array;
  pronouncer: Pronouncer;
}

export interface LoadedVoice extends VoiceData {
  session: OnnxSession;
}

async function readStyles(files: FileStore, path: string): Promise<Float32Array> {
  const styles = new Float32Array(new Uint8Array(await files.readBytes(path)).buffer);
  if (styles.length === 0 || styles.length % STYLE_WIDTH !== 0) {
    throw new Error('The style file is cut short');
  }
  return styles;
}

export async function readVoiceData(files: FileStore, voice: InstalledVoice): Promise<VoiceData> {
  const { config, style, pack } = voice.paths;
  return {
    language: voice.language,
    engine: ENGINES[voice.engine],
    config: voiceConfigSchema.parse(JSON.parse(await files.readText(config))),
    styles: style ? await readStyles(files, style) : new Float32Array(),
    pronouncer: openPack(await files.readBytes(pack)),
  };
}
