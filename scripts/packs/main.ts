import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import which from 'which';

import type { PackId } from '../../src/speech/pronunciation/pronouncer';
import { MEGABYTE } from '../../src/utils/format';
import { packPath } from '../voices/voiceFiles';
import { buildPack } from './buildPack';
import { RECIPES } from './recipes';

const PACK_IDS = [...Object.keys(RECIPES), 'zh', 'ja'];
const USAGE = `Usage: npm run packs -- --text FOLDER [${PACK_IDS.join(' ')}]
docs/pronunciation.md says what the folder holds.`;

function isPackId(name: string): name is PackId {
  return PACK_IDS.includes(name);
}

function writePack(id: PackId, textFolder: string): void {
  const { bytes, heldOutError } = buildPack(id, textFolder);
  const zipped = gzipSync(bytes, { level: 9 });
  writeFileSync(packPath(id), zipped);

  const [size, zippedSize] = [bytes, zipped].map(({ length }) => (length / MEGABYTE).toFixed(1));
  const error =
    heldOutError === undefined ? '' : `, ${(100 * heldOutError).toFixed(2)}% phoneme error`;
  console.log(`${id}: ${size} MB, ${zippedSize} MB gzipped${error}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { text: { type: 'string' } },
    allowPositionals: true,
  });
  const ids = positionals.length > 0 ? positionals : PACK_IDS;
  if (!values.text || !ids.every(isPackId)) throw new Error(USAGE);
  const espeak = await which('espeak-ng', { nothrow: true });
  if (!espeak) throw new Error('Building packs needs espeak-ng.');

  for (const id of ids) writePack(id, values.text);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
