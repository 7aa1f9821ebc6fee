import { creditsFor, type Work } from './credits';
import type { VoiceFacts } from './voiceFacts';

const MEDIUM_SIZE_MB = 31;
const HIGH_SIZE_MB = 57;
const HIGH_QUALITY_DATASETS = ['cori'];

type Row = [dataset: string, name: string, language: string, accent: string, madeFrom: Work[]];

/** A voice's rights follow its own recordings and its base voice's, which its MODEL_CARD names. */
const ROWS: Row[] = [
  ['ljspeech', 'Linda', 'en', 'American', ['ljSpeech']],
  ['john', 'John', 'en', 'American', ['libriVox']],
  ['cori', 'Cori', 'en', 'British', ['libriVox']],
  ['joe', 'Joe', 'en', 'American', ['nabuCasa', 'rdh']],
  ['kathleen', 'Kathleen', 'en', 'American', ['nabuCasa', 'hiFiTts']],
  ['kristin', 'Kristin', 'en', 'American', ['libriVox']],
  ['mike', 'Mike', 'en', 'American', ['nabuCasa', 'rdh']],
  ['norman', 'Norman', 'en', 'American', ['libriVox']],
  ['sam', 'Sam', 'en', 'American', ['sam', 'rdh']],
  ['davefx', 'Dave', 'es', 'Castilian', ['nabuCasa', 'rdh']],
  ['carlfm', 'Carl', 'es', 'Castilian', ['carlfm', 'rdh']],
  ['siwis', 'Siwis', 'fr', 'French', ['siwis', 'hiFiTts']],
  ['gilles', 'Gilles', 'fr', 'French', ['css10', 'rdh']],
  ['thorsten', 'Thorsten', 'de', 'German', ['thorsten', 'rdh']],
  ['kerstin', 'Kerstin', 'de', 'German', ['nabuCasa', 'hiFiTts']],
  ['paola', 'Paola', 'it', 'Italian', ['nabuCasa', 'hiFiTts']],
  ['serena', 'Serena', 'it', 'Italian', ['serena', 'tatoeba']],
  ['faber', 'Faber', 'pt', 'Brazilian', ['nabuCasa', 'hiFiTts']],
  ['cadu', 'Cadu', 'pt', 'Brazilian', ['nabuCasa', 'rdh']],
  ['edresson', 'Edresson', 'pt', 'Brazilian', ['ttsPortuguese', 'rdh']],
  ['jeff', 'Jeff', 'pt', 'Brazilian', ['nabuCasa', 'rdh']],
  ['pim', 'Pim', 'nl', 'Dutch', ['nabuCasa', 'rdh']],
  ['alex', 'Alex', 'nl', 'Dutch', ['nabuCasa', 'rdh']],
  ['ronnie', 'Ronnie', 'nl', 'Dutch', ['nabuCasa', 'rdh']],
  ['nathalie', 'Nathalie', 'nl', 'Flemish', ['nabuCasa', 'hiFiTts']],
  ['gosia', 'Gosia', 'pl', 'Polish', ['nabuCasa', 'hiFiTts']],
  ['darkman', 'Darkman', 'pl', 'Polish', ['nabuCasa', 'rdh']],
  ['denis', 'Denis', 'ru', 'Russian', ['nabuCasa', 'rdh']],
  ['dmitri', 'Dmitri', 'ru', 'Russian', ['nabuCasa', 'hiFiTts']],
  ['natasha', 'Natasha', 'ru', 'Russian', ['sova', 'hiFiTts']],
];

export const PIPER_VOICES = ROWS.map(([dataset, name, language, accent, madeFrom]): VoiceFacts => ({
  id: `piper-${dataset}`,
  engine: 'piper',
  name,
  language,
  accent,
  sizeMb: HIGH_QUALITY_DATASETS.includes(dataset) ? HIGH_SIZE_MB : MEDIUM_SIZE_MB,
  credits: creditsFor(['piper', ...madeFrom]),
}));
