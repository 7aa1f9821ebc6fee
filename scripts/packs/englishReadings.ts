import type { Readings } from '../../src/speech/pronunciation/english/englishRules';
import { HETERONYMS } from '../../src/speech/pronunciation/english/heteronyms';
import type { Transcribe } from './espeak';

/**
 * What draws each reading out of eSpeak where "the …" and "to …" do not: a word that sounds the
 * same, or eSpeak's own phoneme names, which it still says in the voice's accent.
 */
const PROMPTS: Record<string, [first: string, second: string] | undefined> = {
  addict: ['addict', "[[a#d'Ikt]]"],
  advocate: ["[['adv@k@t]]", 'advocate'],
  articulate: ["[[A@t'IkjUl@t]]", 'articulate'],
  associate: ["[[a#s'oUsI@t]]", 'associate'],
  bass: ['base', "[[b'as]]"],
  bow: ['beau', 'bough'],
  decrease: ['the decrease', "[[dI#kr'i:s]]"],
  delegate: ["[[d'ElIg@t]]", 'delegate'],
  dove: ["[[d'Vv]]", "[[d'oUv]]"],
  duplicate: ["[[dj'u:plIk@t]]", 'duplicate'],
  excuse: ["[[Ekskj'u:s]]", "[[Ekskj'u:z]]"],
  import: ["[['Impo@t]]", 'to import'],
  insult: ['the insult', "[[Ins'Vlt]]"],
  lead: ['leed', 'led'],
  live: ["[[l'Iv]]", "[[l'aIv]]"],
  minute: ["[[m'InIt]]", "[[maInj'u:t]]"],
  object: ['the object', "[[@bdZ'Ekt]]"],
  read: ['reed', 'red'],
  row: ['roe', "[[r'aU]]"],
  sow: ['sew', "[[s'aU]]"],
  subject: ['the subject', "[[s@bdZ'Ekt]]"],
  tear: ["[[t'i@3]]", 'tare'],
  wind: ["[[w'Ind]]", 'wined'],
  wound: ["[[w'u:nd]]", "[[w'aUnd]]"],
};

export function englishReadings(transcribe: Transcribe): Readings {
  return [...HETERONYMS.keys()]
    .filter((word) => !(word.endsWith('s') && HETERONYMS.has(word.slice(0, -1))))
    .map((word) => {
      const [first, second] = transcribe(PROMPTS[word] ?? [`the ${word}`, `to ${word}`]).map(
        (phonemes) => phonemes.slice(phonemes.lastIndexOf(' ') + 1),
      );
      if (first === second) throw new Error(`eSpeak gave only one reading of "${word}"`);
      return [word, first, second];
    });
}
