import type { PackId } from '../../src/speech/pronunciation/pronouncer';

type AlphabeticPackId = Exclude<PackId, 'zh' | 'ja'>;

export interface Recipe {
  espeakVoice: string;
  /** Also the name of its folder of text. */
  language: string;
  letters: string;
  oneLetterWords: string;
  /** Its spelling says little of sound or stress, so every word is worth learning from. */
  isIrregular?: boolean;
}

const LATIN = 'a-z';
const ENGLISH = { language: 'en', letters: `${LATIN}é`, oneLetterWords: 'i', isIrregular: true };

function recipe(language: string, letters: string, oneLetterWords = ''): Recipe {
  return { espeakVoice: language, language, letters, oneLetterWords };
}

export const RECIPES: Record<AlphabeticPackId, Recipe> = {
  'en-us': { ...ENGLISH, espeakVoice: 'en-us' },
  'en-gb': { ...ENGLISH, espeakVoice: 'en' },
  es: recipe('es', `${LATIN}áéíóúüñ`, 'aeouy'),
  fr: { ...recipe('fr', `${LATIN}àâæçéèêëîïôœùûü`, 'aàôy'), isIrregular: true },
  de: recipe('de', `${LATIN}äöüßé`),
  it: recipe('it', `${LATIN}àèéìíòóùú`, 'aeèio'),
  pt: { ...recipe('pt', `${LATIN}àáâãçéêíóôõúü`, 'aàeéoó'), espeakVoice: 'pt-br' },
  nl: recipe('nl', `${LATIN}éèêëïóöü`, 'u'),
  pl: recipe('pl', `${LATIN}ąćęłńóśźż`, 'aiouwz'),
  ru: { ...recipe('ru', 'а-яё', 'авикосуя'), isIrregular: true },
  hi: recipe('hi', '\\u0900-\\u0963'),
};
