import { distance } from 'fastest-levenshtein';

import type { Pronouncer } from '../../src/speech/pronunciation/pronouncer';
import { splitSounds } from '../../src/speech/pronunciation/sounds';
import type { Transcribe } from './espeak';

/** Wrong, missing and extra phonemes as a share of eSpeak's. Wrong stress makes a vowel wrong. */
export function phonemeError(
  pronouncer: Pronouncer,
  clauses: string[],
  transcribe: Transcribe,
): number {
  const symbols = new Map<string, string>();
  const oneCharacterEach = (phonemes: string): string =>
    splitSounds(phonemes.replaceAll(' ', ''))
      .map((sound) => {
        if (!symbols.has(sound)) symbols.set(sound, String.fromCharCode(symbols.size));
        return symbols.get(sound);
      })
      .join('');

  let errors = 0;
  let total = 0;
  transcribe(clauses).forEach((phonemes, index) => {
    const text = clauses[index];
    const [ours] = pronouncer.pronounce([{ text, offset: 0, spoken: text }]);
    const expected = oneCharacterEach(phonemes);
    errors += distance(oneCharacterEach(ours.phonemes), expected);
    total += expected.length;
  });
  return errors / total;
}
