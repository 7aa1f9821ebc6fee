import fs from 'node:fs/promises';
import { join } from 'node:path';
import type { PackId } from '../../src/speech/pronunciation/pronouncer';
import type {
  BuiltVoice,
  InstalledVoice,
  VoiceFile,
  VoiceFileRole,
  VoiceProfile,
} from '../../src/types/voice';
import { digest } from './digest';
import { PROJECT_ROOT } from './folders';

const EXTENSIONS = { model: 'onnx', config: 'json', pack: 'pack', style: 'bin' };

export function packPath(pack: PackId): string {
  return join(PROJECT_ROOT, `scripts/packs/built/${pack}.pack.gz`);
}

export async function writeVoiceFile(
  folder: string,
  role: VoiceFileRole,
  stem: string,
  content: Uint8Array | string,
): Promise<VoiceFile> {
  const md5 = digest('md5', content);
  const name = `${stem}-${md5.slice(0, 12)}.${EXTENSIONS[role]}`;
  await fs.writeFile(join(folder, name), content);
  return { role, name, bytes: Buffer.byteLength(content), md5 };
}

export function describeBuilt(
  { id, engine, language }: VoiceProfile,
  files: VoiceFile[],
): BuiltVoice {
  const bytes = files.reduce((total, file) => total + file.bytes, 0);
  return { id, engine, language, sizeMb: Math.round(bytes / 100_000) / 10, files };
}

/** A built voice as the speaker takes it, with its files in `folder` of a `FileStore`. */
export function installedIn(
  folder: string,
  { id, engine, language, files }: BuiltVoice,
): InstalledVoice {
  const paths = Object.fromEntries(files.map(({ role, name }) => [role, `${folder}/${name}`]));
  return { id, engine, language, paths: paths as InstalledVoice['paths'] };
}
