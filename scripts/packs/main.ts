import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';

import { buildAlphabeticPack } from './buildAlphabeticPack';
import { RECIPES, type AlphabeticPackId } from './recipes';

const { values, positionals } = parseArgs({
  options: { text: { type: 'string' } },
  allowPositionals: true,
});
for (const id of positionals) {
  const { bytes, heldOutError } = buildAlphabeticPack(
    values.text ?? '',
    RECIPES[id as AlphabeticPackId],
  );
  const zipped = gzipSync(bytes, { level: 9 });
  writeFileSync(join(__dirname, 'built', `${id}.pack.gz`), zipped);
  console.log(id, bytes.length, zipped.length, (100 * heldOutError).toFixed(2));
}
