// Hermes has no Intl.DisplayNames.
const NAMES: Record<string, string | undefined> = {
  ar: 'Arabic',
  ca: 'Catalan',
  cs: 'Czech',
  da: 'Danish',
  de: 'German',
  el: 'Greek',
  en: 'English',
  eo: 'Esperanto',
  es: 'Spanish',
  fi: 'Finnish',
  fr: 'French',
  he: 'Hebrew',
  hi: 'Hindi',
  hu: 'Hungarian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  la: 'Latin',
  nl: 'Dutch',
  no: 'Norwegian',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  sv: 'Swedish',
  tl: 'Tagalog',
  tr: 'Turkish',
  uk: 'Ukrainian',
  zh: 'Chinese',
};

/** A rarer language is shown by its code. */
export function languageName(code: string): string {
  return NAMES[code] ?? code.toUpperCase();
}
