// A sound is one phoneme with the stress mark before it and the length and other marks after it.
const MARKS = '[\\u0300-\\u0360ːʲʰ"^.-]*';
const SOUND = new RegExp(`[ˈˌ]*[^ˈˌ ]${MARKS}(?:\\u0361.${MARKS})*| `, 'g');
const VOWEL = /[aeiouyæɐɑɒɔəɚɛɜɨɪɵøœʉʊʌʏᵻ]/;

export function splitSounds(phonemes: string): string[] {
  return phonemes.match(SOUND) ?? [];
}

export function withoutStress(phonemes: string): string {
  return phonemes.replace(/[ˈˌ]/g, '');
}

export function hasVowel(phonemes: string): boolean {
  return VOWEL.test(phonemes);
}

/** A word without a main stress is mumbled, so it gets one on its likeliest vowel. */
export function withMainStress(phonemes: string): string {
  if (phonemes.includes('ˈ')) return phonemes;
  return phonemes.includes('ˌ') ? phonemes.replace('ˌ', 'ˈ') : phonemes.replace(VOWEL, 'ˈ$&');
}
