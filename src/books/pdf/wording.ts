const SENTENCE_END = /[.!?…:。！？؟।][\s"'’”»«)\]」』）]*$/;
const SHORT_ABBREVIATION = /(?:^|[\s.(])(?:[A-HJ-Z]|Mrs?|Ms|Dr|St|vs?|e\.g|i\.e)\.$/;
const UNSPACED_SCRIPT = /[\u2E80-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF00-\uFF9F]/;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u065F\u066E-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function endsSentence(text: string): boolean {
  const ending = text.slice(-8);
  return SENTENCE_END.test(ending) && !SHORT_ABBREVIATION.test(ending);
}

export function startsInLowerCase(text: string): boolean {
  const first = text.charAt(0);
  return first !== first.toUpperCase();
}

export function isInCapitals(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Chinese and Japanese put no spaces between words. */
export function isUnspaced(character: string): boolean {
  return UNSPACED_SCRIPT.test(character);
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** For comparing two printings of one title, whatever their numbers, spacing and case. */
export function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[^a-z\u00C0-\u1FFF\u3040-\uD7FF]+/g, '');
}
