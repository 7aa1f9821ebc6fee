import type { VoiceConfig } from './voiceConfig';

type Substitution = [pattern: RegExp, replacement: string];

const TIE = /\u0361/g;

/** Piper learned from eSpeak's clauses: the only mark it has seen is one at each clause's end. */
const PIPER: Substitution[] = [
  [TIE, ''],
  // eSpeak writes the Russian vowel after a soft consonant as u", which is no quotation.
  [/[“”„«»‹›¿¡]|(?<![ʲjɕ][ˈˌ]?u)"/g, ''],
  [/—/g, ';'],
  [/(?<=[,.;:!?]\s)[([]/g, ''],
  [/[()[\]…]/g, ','],
  // A run of marks becomes its last full stop, or else its first mark.
  [/[,.;:!?]*([.!?])[,;:]*|([,;:])[,;:]*/g, '$1$2 '],
];

// The alphabets below are of Piper's voices that learned from a newer eSpeak than the packs did.

/** An i that is no part of a diphthong glides into the next vowel, even of the next word. */
const PIPER_GLIDING: Substitution[] = [
  [/(?<!\u0361)iː?(?=\s?[ˈˌ]?[aeiouyæɐɑɒɔəɚɛɜɪøœʊʌᵻ])/g, '$&ʲ'],
  ...PIPER,
];

const PIPER_AMERICAN: Substitution[] = [...PIPER_GLIDING, [/ðɪ(?=\s)/g, 'ðɪʲ'], [/o(?!ʊ)/g, 'ɔ']];

const PIPER_GERMAN: Substitution[] = [...PIPER, [/(?<=[ptkbdɡfvʃ])ɾ/g, 'r']];

/** An r is a tap, unless it follows a vowel and leads to another or to a second r. */
const PIPER_ITALIAN: Substitution[] = [
  ...PIPER_GLIDING,
  [/(?<![aeiouɛɔɪʊ]ː?)r|r(?![rɾˈˌaeiouɛɔɪʊ])/g, 'ɾ'],
];

/** The prepositions о, по, во and со have no stress of their own. */
const PIPER_RUSSIAN: Substitution[] = [...PIPER, [/(?<!\S)([pvs]?)ˈo(?=\s)/g, '$1ʌ']];

const PIPER_BRAZILIAN: Substitution[] = [
  ...PIPER_GLIDING,
  [/æ/g, 'ɐ'],
  [/y(?=\s[ˈˌ]?[aeiouɐɛɔʊ])/g, 'yʲ'],
  [/y/g, 'ɪ'],
  [/r|ɾə/g, 'ɾ'],
  [/(?<=ˈ)ow|ow(?!\p{L})/gu, 'oʊ'],
  [/lj/g, 'ʎ'],
  [/l(?=[ptkbdɡsfvm])/g, 'w'],
  [/mw([ˈˌ]?)iŋt/g, 'm$1u\u0303ɪ\u0303t'],
  [/o\u0303j/g, 'o\u0303ɪ\u0303'],
  [/eɪ(?=[ŋm][ptkbdɡszfvʃʒ])/g, 'e\u0303'],
  [/[iou](?=ŋ|m[pb])/g, '$&\u0303'],
  [/ŋ(?=\s?[tdszfvʃʒ])/g, 'n'],
  [/ŋ(?=\s?[pb])/g, 'm'],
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
  'piper-gliding': PIPER_GLIDING,
  'piper-american': PIPER_AMERICAN,
  'piper-german': PIPER_GERMAN,
  'piper-italian': PIPER_ITALIAN,
  'piper-russian': PIPER_RUSSIAN,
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
