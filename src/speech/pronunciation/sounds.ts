// A sound is one phoneme with the stress mark before it and the length and other marks after it.
const MARKS = '[\\u0300-\\u0360ːʲʰ"^.-]*';
const SOUND = new RegExp(`[ˈˌ]*[^ˈˌ ]${MARKS}(?:\\u0361.${MARKS})*| `, 'g');

export function splitSounds(phonemes: string): string[] {
  return phonemes.match(SOUND) ?? [];
}

export function withoutStress(phonemes: string): string {
  return phonemes.replace(/[ˈˌ]/g, '');
}

export function hasVowel(phonemes: string): boolean {
  return /[aeiouyæɐɑɒɔəɚɛɜɨɪɵøœʉʊʌʏᵻ]/.test(phonemes);
}
