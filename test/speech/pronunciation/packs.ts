import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { openPack } from '../../../src/speech/pronunciation/openPack';
import { spokenForm } from '../../../src/speech/spoken/spokenForm';

const opened = new Map();

export function packBytes(id) {
  return gunzipSync(readFileSync(join(__dirname, `../../../scripts/packs/built/${id}.pack.gz`)));
}

export function pack(id) {
  if (!opened.has(id)) opened.set(id, openPack(packBytes(id)));
  return opened.get(id);
}

export function pronounce(id, text) {
  const options = { language: id.split('-')[0], kind: 'body', respellings: new Map() };
  return pack(id).pronounce(spokenForm(pack(id).findWords(text), options));
}

/** The phonemes of a printed text, without ties so that tests are easy to read. */
export function say(id, text) {
  return pronounce(id, text)
    .map((word) => word.phonemes)
    .join(' ')
    .replaceAll('\u0361', '');
}
