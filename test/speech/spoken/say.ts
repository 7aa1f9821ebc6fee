import { spokenForm } from '../../../src/speech/spoken/spokenForm';
import { splitWords } from '../../../src/utils/words';

export function sayEach(text, { language = 'en', kind = 'body', respellings = {} } = {}) {
  const options = { text, language, kind, respellings: new Map(Object.entries(respellings)) };
  return spokenForm(splitWords(text), options).map(({ spoken }) => spoken);
}

export function say(text, options) {
  return sayEach(text, options).filter(Boolean).join(' ');
}
