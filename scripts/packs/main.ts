import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import which from 'which';

import type { PackId } from '../../src/speech/pronunciation/pronouncer';
import { MEGABYTE } from '../../src/utils/format';
import { buildPack } from './buildPack';
import { RECIPES } from './recipes';

const PACK_IDS = [...Object.keys(RECIPES), 'zh', 'ja'];
const USAGE = `Usage: npm run packs -- --text FOLDER [${PACK_IDS.join(' ')}]
docs/pronunciation.md says what the folder holds.`;

function isPackId(name: string): name is PackId {
  return PACK_IDS.includes(name);
}

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

const { values, positionals } = parseArgs({
  options: { text: { type: 'string' } },
  allowPositionals: true,
});
const ids = positionals.length > 0 ? positionals : PACK_IDS;
if (!values.text || !ids.every(isPackId)) refuse(USAGE);
if (!which.sync('espeak-ng', { nothrow: true })) refuse('Building packs needs espeak-ng.');

for (const id of ids) {
  const { bytes, heldOutError } = buildPack(id, values.text);
  const zipped = gzipSync(bytes, { level: 9 });
  writeFileSync(`scripts/packs/built/${id}.pack.gz`, zipped);

  const [size, zippedSize] = [bytes, zipped].map(({ length }) => (length / MEGABYTE).toFixed(1));
  const error =
    heldOutError === undefined ? '' : `, ${(100 * heldOutError).toFixed(2)}% phoneme error`;
  console.log(`${id}: ${size} MB, ${zippedSize} MB gzipped${error}`);
}
