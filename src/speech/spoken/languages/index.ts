import type { Language } from '../language';
import { chinese } from './chinese';
import { dutch } from './dutch';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { hindi } from './hindi';
import { italian } from './italian';
import { japanese } from './japanese';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';

const LANGUAGES: Partial<Record<string, Language>> = {
  de: german,
  en: english,
  es: spanish,
  fr: french,
  hi: hindi,
  it: italian,
  ja: japanese,
  nl: dutch,
  pl: polish,
  pt: portuguese,
  ru: russian,
  zh: chinese,
};

/** Takes `en` or `en-GB`. A language with no voice of its own is read by the English rules. */
export function languageFor(tag: string): Language {
  return LANGUAGES[tag.split('-')[0]] ?? english;
}
