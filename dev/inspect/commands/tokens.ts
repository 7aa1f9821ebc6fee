import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { findVoice } from '../../../scripts/voices/sources';
import { unsaidSymbols } from '../../../scripts/voices/sources/unsaidSymbols';
import { VOICE_PROFILES } from '../../../src/voices/catalog';
import { readInputFile } from '../readInputFile';

function pathsUnder(folder: string): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.map((name) => join(folder, name));
}

/** For each voice whose config is in one of the folders, prints the symbols that it cannot say. */
export async function run(folders: string[]): Promise<void> {
  const paths = folders.flatMap(pathsUnder);
  const voices = [];
  for (const { id } of VOICE_PROFILES) {
    const { config, pack, parseConfig } = findVoice(id).source;
    const path = paths.find((candidate) => basename(candidate) === basename(config.path));
    if (!path) continue;
    voices.push({ id, pack, ...unsaidSymbols(pack, await readInputFile(path, parseConfig)) });
  }
  if (voices.length === 0) {
    throw new Error(
      'Usage: inspect tokens FOLDER... (with *.onnx.json, vocab.json or tokenizer.json)',
    );
  }

  console.log(JSON.stringify(voices));
  if (voices.some(({ missing }) => missing.length > 0)) process.exitCode = 1;
}
