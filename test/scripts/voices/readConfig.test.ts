import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findVoice } from '../../../scripts/voices/sources';
import { readConfig } from '../../../scripts/voices/sources/readConfig';
import { scratchFolder } from '../../support/scratch';

/** Up to the end of Greek, which takes in every symbol of the Italian pack. */
const SYMBOLS = Array.from({ length: 0x400 }, (_, code) => String.fromCharCode(code));

function readItalianConfigWithout(lacking) {
  const modelsDir = scratchFolder();
  const tokens = SYMBOLS.filter((symbol) => symbol !== lacking).map((symbol, id) => [symbol, id]);
  writeFileSync(join(modelsDir, 'vocab.json'), JSON.stringify(Object.fromEntries(tokens)));
  const config = { repo: '.', path: 'vocab.json' };
  return readConfig({ ...findVoice('kitten-francesca').source, config }, { modelsDir });
}

test("a model that lacks one of its pack's sounds is refused, with that sound named", async () => {
  await expect(readItalianConfigWithout('ʎ')).rejects.toThrow(/the it pack: ʎ$/);
});

test("the sounds are those of the model's alphabet, where a tied pair is one symbol", async () => {
  await expect(readItalianConfigWithout('ʧ')).rejects.toThrow(/: ʧ$/);
});

test('a model may lack a mark that only shades a sound', async () => {
  const dentalMark = '\u032a';

  await expect(readItalianConfigWithout(dentalMark)).resolves.toHaveProperty('alphabet', 'misaki');
});
