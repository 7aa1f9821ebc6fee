import { hashText, mixHash } from './hash';
import { choose } from './perceptron';
import { hasVowel, withoutStress } from './sounds';

export interface ClauseWord {
  spelling: string;
  /** How the word sounds when said alone. */
  sounds: string[];
  hyphenFollows: boolean;
}

export interface ContextModel {
  /** What the sound in a slot may turn into, besides staying as it is. */
  changes: Record<string, string[] | undefined>;
  weights: Int8Array;
}

const SILENCE: ClauseWord = { spelling: '', sounds: [], hyphenFollows: false };
const FARTHEST_WORDS = 3;
const LONG_WORD_LETTERS = 6;

/** Sounds at a word's edges change alike in all words; those inside, only in particular words. */
export function slotOf({ spelling, sounds }: ClauseWord, index: number): string {
  if (index === sounds.length - 1) return `${sounds[index]}>`;
  return index === 0 ? `<${sounds[0]}` : `${spelling}${index}`;
}

/** What surrounds a word. It is the same for all of the word's sounds. */
export function surroundingsOf(clause: ClauseWord[], position: number): number[] {
  const { spelling, sounds, hyphenFollows } = clause[position];
  const before = clause[position - 1] ?? SILENCE;
  const after = clause[position + 1] ?? SILENCE;
  const word = hashText(spelling);
  const previous = hashText(before.spelling);
  const next = hashText(after.spelling);
  const previousSound = hashText(withoutStress(before.sounds[before.sounds.length - 1] ?? ''));
  const nextSound = hashText(withoutStress(after.sounds[0] ?? ''));
  const nextKind = after.sounds.length === 0 ? 2 : Number(hasVowel(after.sounds[0]));
  const hyphens = 2 * Number(before.hyphenFollows) + Number(hyphenFollows);
  const wordsBefore = Math.min(position, FARTHEST_WORDS);
  const wordsAfter = Math.min(clause.length - 1 - position, FARTHEST_WORDS);
  const longest = clause.reduce((most, other) => Math.max(most, other.spelling.length), 0);

  return [
    hyphens,
    previous,
    next,
    previousSound,
    nextSound,
    mixHash(previousSound, hashText(sounds[1] ?? '')),
    mixHash(hashText(sounds[sounds.length - 2] ?? ''), hashText(after.sounds[0] ?? '')),
    mixHash(hashText(spelling.slice(-1)), hashText(after.spelling.slice(0, 1))),
    mixHash(mixHash(hashText(spelling.slice(-1)), nextKind), hyphens),
    mixHash(hashText(spelling.slice(-2)), nextKind),
    mixHash(hashText(spelling.slice(-4)), nextKind),
    word,
    mixHash(word, hyphens),
    mixHash(word, nextKind),
    mixHash(word, nextSound),
    mixHash(word, previous),
    mixHash(word, next),
    mixHash(mixHash(word, next), wordsAfter),
    mixHash(mixHash(word, previous), nextKind),
    mixHash(mixHash(word, wordsBefore), wordsAfter),
    mixHash(mixHash(word, wordsAfter), Math.min(longest, LONG_WORD_LETTERS)),
    mixHash(mixHash(word, next), hashText(clause[position + 2]?.spelling ?? '')),
    mixHash(word, hashText(clause[position - 2]?.spelling ?? '')),
  ].map(mixHash);
}

/** `said` is the word so far, so that the changes within one word agree with each other. */
export function slotFeatures(surroundings: number[], slot: string, said: string): number[] {
  const seed = hashText(slot);
  return surroundings.concat(hashText(said)).map((feature) => mixHash(seed, feature));
}

/** Each word's phonemes among its neighbours: weak forms, lost stress, liaison. */
export function formsInContext(model: ContextModel, clause: ClauseWord[]): string[] {
  return clause.map((word, position) => {
    let surroundings: number[] | undefined;
    let said = '';
    word.sounds.forEach((sound, index) => {
      const slot = slotOf(word, index);
      const changes = model.changes[slot];
      if (!changes) {
        said += sound;
        return;
      }
      surroundings ??= surroundingsOf(clause, position);
      const features = slotFeatures(surroundings, slot, said);
      const choice = choose(model.weights, features, changes.length + 1);
      said += choice === 0 ? sound : changes[choice - 1];
    });
    return said;
  });
}
