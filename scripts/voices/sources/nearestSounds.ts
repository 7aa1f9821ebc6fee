import { wordTable } from '../../../src/utils/wordLists';
import type { ModelConfig } from './source';

/** For marks and for the sounds of foreign words: what may be said instead, nearest first. */
const NEAREST = new Map([
  ...Object.entries({ ';': ',', ':': ',', '!': '.', '?': '.' }),
  ...wordTable(`
    a=æ, e=ɛ, o=ɔ, ø=e, ɐ=a, ɑ=a, ɒ=ɔo, ɔ=o, ə=e, ɜ=əɛ, ʊ=u, ʌ=a,
    c=k, h=x, l=ɭ, r=ɹʁ, w=u, x=k, ð=d, ɟ=ʝ, ɬ=l, ɹ=r, ʁ=r, ʝ=j, θ=t`),
]);

/** Lets a voice say what it never learned as a speaker with its accent would. */
export function withNearestSounds(learned: ModelConfig['tokenIds']): ModelConfig['tokenIds'] {
  const tokenIds = { ...learned };
  for (const [symbol, others] of NEAREST) {
    const nearest = [...others].find((other) => other in learned);
    if (nearest) tokenIds[symbol] ??= learned[nearest];
  }
  return tokenIds;
}
