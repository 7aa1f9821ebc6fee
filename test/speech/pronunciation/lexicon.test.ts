import fc from 'fast-check';

import { writeLexicon } from '../../../scripts/packs/writePackFile';
import { openLexicon } from '../../../src/speech/pronunciation/lexicon';

const key = fc.string({ unit: fc.constantFrom(..."ab'é雨"), minLength: 1, maxLength: 3 });

function lexiconOf(entries) {
  const { alphabet, bytes } = writeLexicon(new Map(entries));
  return openLexicon(alphabet, bytes);
}

test('a lexicon finds what was written, and nothing else', () => {
  const property = fc.property(fc.array(fc.tuple(key, fc.string())), key, (entries, other) => {
    const lexicon = lexiconOf(entries);
    const written = new Map(entries);

    for (const word of [...written.keys(), other])
      expect(lexicon.find(word)).toBe(written.get(word));
  });

  fc.assert(property, { seed: 7 });
});

test('a lexicon lists the words that start at a place in a text', () => {
  const lexicon = lexiconOf(Object.entries({ in: '1', ink: '2', inkwell: '3', inn: '4' }));

  expect(lexicon.findAt('an inkwe', 3)).toEqual([
    { key: 'in', value: '1' },
    { key: 'ink', value: '2' },
  ]);
});
