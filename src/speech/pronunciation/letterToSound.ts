import { hashText, mixHash } from './hash';
import { choose } from './perceptron';
import { hasVowel } from './sounds';

export interface LetterModel {
  /** What each letter may sound like: nothing, or a few phonemes. */
  choices: Record<string, string[] | undefined>;
  weights: Int8Array;
}

const EDGE = '######';
const MOST_COUNTED_LETTERS = 9;

/** How many letters each feature sees before and after the letter in question. */
// prettier-ignore
const WINDOWS = [
  [0, 0], [1, 0], [0, 1], [1, 1], [2, 0], [0, 2], [2, 1], [1, 2], [2, 2],
  [3, 0], [0, 3], [3, 1], [1, 3], [3, 3], [4, 0], [0, 4], [4, 2], [2, 4], [6, 1], [0, 6],
];

/** The stress of each syllable, such as "0102". */
function rhythmOf(sounds: string[]): string {
  let rhythm = '';
  for (const sound of sounds) {
    if (sound.includes('ˈ')) rhythm += '1';
    else if (sound.includes('ˌ')) rhythm += '2';
    else if (hasVowel(sound)) rhythm += '0';
  }
  return rhythm;
}

/** `later` holds the sounds of the letters after `index`, one entry a letter. */
export function letterFeatures(word: string, index: number, later: string[]): number[] {
  const padded = EDGE + word + EDGE;
  const around = (before: number, after: number): number =>
    hashText(padded, EDGE.length + index - before, EDGE.length + index + after + 1);
  const stresses = rhythmOf(later);
  const rhythm = hashText(stresses);
  const stressed = Number(stresses.includes('1'));
  const following = later.join('');
  const vowelsBefore = word.slice(0, index).match(/[aeiouyà-æè-ïò-üąęаеёиоуыэюя]+/g)?.length ?? 0;

  return [
    ...WINDOWS.map((reach) => around(reach[0], reach[1])),
    mixHash(around(0, 0), hashText(following.slice(0, 2))),
    mixHash(around(1, 0), hashText(following.slice(0, 4))),
    mixHash(around(1, 1), hashText(later[0] ?? '')),
    mixHash(mixHash(around(0, 1), hashText(later[0] ?? '')), stressed),
    mixHash(mixHash(around(0, 0), rhythm), Math.min(index, MOST_COUNTED_LETTERS)),
    mixHash(mixHash(around(0, 0), rhythm), vowelsBefore),
    mixHash(mixHash(around(0, 2), stressed), vowelsBefore),
    mixHash(around(1, 1), rhythm),
    mixHash(around(0, 2), rhythm),
    mixHash(around(3, 0), stressed),
    mixHash(around(2, 2), stressed),
    mixHash(mixHash(around(0, 0), rhythm), hashText(word.slice(-3))),
    mixHash(mixHash(around(0, 0), vowelsBefore), hashText(word.slice(0, 3))),
  ].map(mixHash);
}

/** Reads from the last letter to the first, because endings decide where the stress falls. */
export function soundOut(model: LetterModel, word: string): string {
  const sounds: string[] = [];
  for (let index = word.length - 1; index >= 0; index--) {
    const choices = model.choices[word[index]] ?? [''];
    const features = choices.length > 1 ? letterFeatures(word, index, sounds) : [];
    sounds.unshift(choices[choose(model.weights, features, choices.length)]);
  }
  return sounds.join('');
}
