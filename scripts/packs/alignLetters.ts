import { splitSounds, withoutStress } from '../../src/speech/pronunciation/sounds';

const MOST_SOUNDS_PER_LETTER = 3;
const ROUNDS = 5;
const WORDS_PER_ROUND = 15_000;
/** The count assumed for a letter with 0, 1, 2 or 3 sounds that it has never been seen with. */
const UNSEEN_COUNTS = [1, 0.1, 0.001, 0.00001];
const FIRST_SILENT_SHARE = 0.1;

export interface AlignedWord {
  word: string;
  /** One entry a letter, empty for a silent one. */
  sounds: string[];
}

/** How often each letter came with each run of sounds, under the two written together. */
type Counts = Map<string, number>;

function count(counts: Counts, letter: string, sounds: string, amount: number): void {
  const key = letter + withoutStress(sounds);
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** The likeliest sharing of sounds among letters (Viterbi), or nothing if there are too many. */
function align(word: string, phonemes: string, counts: Counts): AlignedWord[] {
  const sounds = splitSounds(phonemes);
  if (sounds.length > word.length * MOST_SOUNDS_PER_LETTER) return [];
  const plain = sounds.map(withoutStress);
  const width = sounds.length + 1;
  const scores = new Float64Array((word.length + 1) * width).fill(-Infinity);
  const taken = new Uint8Array(scores.length);
  scores[0] = 0;

  for (let letter = 0; letter < word.length; letter++) {
    for (let used = 0; used < width; used++) {
      const before = scores[letter * width + used];
      if (before === -Infinity) continue;
      let key = word[letter];
      for (let take = 0; take <= MOST_SOUNDS_PER_LETTER && used + take < width; take++) {
        const score = before + Math.log(counts.get(key) ?? UNSEEN_COUNTS[take]);
        const cell = (letter + 1) * width + used + take;
        if (score > scores[cell]) {
          scores[cell] = score;
          taken[cell] = take;
        }
        key += plain[used + take];
      }
    }
  }

  const shares: string[] = [];
  for (let letter = word.length, end = sounds.length; letter > 0; letter--) {
    const start = end - taken[letter * width + end];
    shares.unshift(sounds.slice(start, end).join(''));
    end = start;
  }
  return [{ word, sounds: shares }];
}

/** Learns which letters make which sounds, starting from words with as many of each. */
export function alignLetters(entries: [word: string, phonemes: string][]): AlignedWord[] {
  const stride = Math.ceil(entries.length / WORDS_PER_ROUND);
  const sample = entries.filter((_, index) => index % stride === 0);

  let counts: Counts = new Map();
  for (const [word, phonemes] of entries) {
    const sounds = splitSounds(phonemes);
    if (sounds.length !== word.length) continue;
    sounds.forEach((sound, index) => {
      count(counts, word[index], sound, 1);
      count(counts, word[index], '', FIRST_SILENT_SHARE);
    });
  }
  for (let round = 0; round < ROUNDS; round++) {
    const aligned = sample.flatMap(([word, phonemes]) => align(word, phonemes, counts));
    counts = new Map();
    for (const { word, sounds } of aligned) {
      sounds.forEach((sound, index) => count(counts, word[index], sound, 1));
    }
  }
  return entries.flatMap(([word, phonemes]) => align(word, phonemes, counts));
}
