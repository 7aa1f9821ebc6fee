import type { VoiceConfig } from './voiceConfig';

type Substitution = [pattern: RegExp, replacement: string];

const TIE = /\u0361/g;

/** Piper learned from eSpeak's clauses: the only mark it has seen is one at each clause's end. */
const PIPER: Substitution[] = [
  [TIE, ''],
  // eSpeak writes the Russian vowel after a soft consonant as u", which is no quotation.
  [/[“”„«»‹›¿¡]|(?<![ʲjɕ][ˈˌ]?u)"/g, ''],
  [/—/g, ';'],
  [/[()[\]…]/g, ','],
  // A run of marks becomes its last full stop, or else its first mark.
  [/[,.;:!?]*([.!?])[,;:]*|([,;:])[,;:]*/g, '$1$2 '],
];

/** Piper's Brazilian voices learned from a newer eSpeak than the pack, which suits Kokoro's. */
const PIPER_BRAZILIAN: Substitution[] = [
  ...PIPER,
  [/æ/g, 'ɐ'],
  [/y/g, 'ɪ'],
  [/r|ɾə/g, 'ɾ'],
  [/ow/g, 'oʊ'],
  [/lj/g, 'ʎ'],
  [/eɪ(?=[ŋm][ptkbdɡszfvʃʒ])/g, 'e\u0303'],
  [/([iou])ŋ/g, '$1\u0303ŋ'],
  [/ŋ(?=[tdszfvʃʒ])/g, 'n'],
];

/** misaki, the phonemizer of Kokoro and Kitten, has one symbol for each of these. */
const SINGLE_SYMBOLS: Substitution[] = [
  [/a͡ɪ/g, 'I'],
  [/a͡ʊ/g, 'W'],
  [/e͡ɪ/g, 'A'],
  [/o͡ʊ/g, 'O'],
  [/ə͡ʊ/g, 'Q'],
  [/ɔ͡ɪ/g, 'Y'],
  [/d͡ʒ/g, 'ʤ'],
  [/t͡ʃ/g, 'ʧ'],
  [/[„«‹]/g, '“'],
  [/[»›]/g, '”'],
  [/\[/g, '('],
  [/\]/g, ')'],
];

const MISAKI: Substitution[] = [
  ...SINGLE_SYMBOLS,
  [/d͡z/g, 'ʣ'],
  [/t͡s/g, 'ʦ'],
  [/s͡s/g, 'S'],
  [TIE, ''],
  [/[ɭɫ]/g, 'l'],
  [/ɵ/g, 'ø'],
];

/** misaki's English comes from its own dictionaries, which use fewer sounds than eSpeak. */
const MISAKI_ENGLISH: Substitution[] = [
  ...SINGLE_SYMBOLS,
  [/ə͡l/g, 'ᵊl'],
  [/e͡ə/g, 'ɛː'],
  [TIE, ''],
  [/ʔˌ?n\u0329/g, 'tn'],
  [/(\S)\u0329/g, 'ᵊ$1'],
  [/ʲ(?=[oOə])/g, 'j'],
  [/ʲ|\u0303/g, ''],
  [/ɚ/g, 'əɹ'],
  [/[rɹ]+/g, 'ɹ'],
  [/[xç]/g, 'k'],
  [/ɬ/g, 'l'],
  [/e/g, 'A'],
  [/o/g, 'ɔ'],
  [/ʔ|ɾ(?!\p{L})/gu, 't'],
  [/ɾ/g, 'T'],
  [/ᵻ(?![dz](?!\p{L}))/gu, 'ə'],
  [/ɪ(?!\p{L})/gu, 'i'],
  // It always stresses "I", and Kokoro swallows one that is not.
  [/(?<!\p{L})I(?!\p{L}*ˈ)/gu, 'ˌI'],
  // It keeps ɐ for "a" and "an" alone.
  [/ɐ/g, 'ə'],
  [/(?<!\p{L})ə(?=n?(?!\p{L}))/gu, 'ɐ'],
];

const ALPHABETS: Record<VoiceConfig['alphabet'], Substitution[]> = {
  piper: PIPER,
  'piper-brazilian': PIPER_BRAZILIAN,
  misaki: MISAKI,
  'misaki-american': [...MISAKI_ENGLISH, [/ɜːɹ?/g, 'ɜɹ'], [/ɪə/g, 'iə'], [/ː/g, '']],
  'misaki-british': [...MISAKI_ENGLISH, [/iə/g, 'ɪə'], [/ɹ(?!\p{L})/gu, '']],
};

/** A pack's phonemes as the symbols that a model was trained on. */
export function inAlphabet(phonemes: string, alphabet: VoiceConfig['alphabet']): string {
  let symbols = alphabet.startsWith('piper') ? phonemes.normalize('NFD') : phonemes;
  for (const [pattern, replacement] of ALPHABETS[alphabet]) {
    symbols = symbols.replace(pattern, replacement);
  }
  return symbols;
}
