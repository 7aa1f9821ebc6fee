import { HETERONYMS } from '../../../src/speech/pronunciation/english/heteronyms';
import { readPackFile } from '../../../src/speech/pronunciation/packFile';
import { packBytes, say } from './packs';

test.each([
  ['She will *read it tonight', 'ɹˈiːd'],
  ['Did he *read the note?', 'ɹˈiːd'],
  ['They *read on the train every day', 'ɹˈiːd'],
  ['She has never *read it', 'ɹˈɛd'],
  ['The clerk *read the names aloud', 'ɹˈɛd'],
  ['I sat by the stove and *read', 'ɹˈɛd'],
  ['These stairs *lead to the attic', 'lˈiːd'],
  ['Our boat took the *lead', 'lˈiːd'],
  ['The box was lined with *lead', 'lˈɛd'],
  ['Where do the herons *live?', 'lˈɪv'],
  ['He touched a *live wire', 'lˈaɪv'],
  ['My aunt *lives by the canal', 'lˈɪvz'],
  ['They ran for their *lives', 'lˈaɪvz'],
  ['The *wind dropped at dusk', 'wˈɪnd'],
  ['Remember to *wind the clock', 'wˈaɪnd'],
  ['The lane *wound through the orchard', 'wˈaʊnd'],
  ['His *wound had healed', 'wˈuːnd'],
  ['A *tear ran down her nose', 'tˈɪɹ'],
  ['Do not *tear the map', 'tˈɛɹ'],
  ['He was moved to *tears', 'tˈɪɹz'],
  ['He gave a stiff *bow', 'bˈaʊ'],
  ['She had a *bow and six arrows', 'bˈoʊ'],
  ['Please *close the gate', 'klˈoʊz'],
  ['Stay *close to the wall', 'klˈoʊs'],
  ['Wait a *minute', 'mˈɪnɪt'],
  ['It was drawn in *minute detail', 'maɪnjˈuːt'],
  ['It is no *use', 'jˈuːs'],
  ['We *use the back door', 'jˈuːz'],
  ['They broke the *record', 'ɹˈɛkɚd'],
  ['She *records the tides', 'ɹᵻkˈoːɹdz'],
  ['I *object to the plan', 'əbdʒˈɛkt'],
  ['*Excuse me', 'ɛkskjˈuːz'],
  ['He seemed *content', 'kəntˈɛnt'],
])('in "%s" the starred word is %s', (sentence, expected) => {
  const position = sentence.split(' ').findIndex((word) => word.startsWith('*'));

  const words = say('en-us', sentence.replace('*', '')).split(/[ ?]/);

  expect(words[position]).toBe(expected);
});

test.each(['en-us', 'en-gb'])('the %s pack holds the readings of every heteronym', (id) => {
  const stored = readPackFile(packBytes(id)).description.englishReadings.map(([word]) => word);

  const missing = [...HETERONYMS.keys()].filter(
    (word) => !stored.includes(word) && !stored.includes(word.replace(/s$/, '')),
  );

  expect(missing).toEqual([]);
});
