import type { Credit, VoiceFacts } from './voiceFacts';

const MEDIUM_SIZE_MB = 31;
const HIGH_SIZE_MB = 57;
const HIGH_QUALITY_DATASETS = ['cori'];

const RDH: Credit = { work: 'Piper base voice “rdh”', licence: 'CC0' };
const HIFI_TTS: Credit = {
  work: 'Piper base voice “hifi_tts_92”, from the Hi-Fi TTS recordings',
  licence: 'CC BY 4.0',
};

type Row = [
  dataset: string,
  name: string,
  language: string,
  accent: string,
  licence: string,
  base?: Credit,
];

/** A Piper voice's rights follow its recordings, and those of the voice it was tuned from. */
const ROWS: Row[] = [
  ['ljspeech', 'Linda', 'en', 'American', 'Public domain'],
  ['john', 'John', 'en', 'American', 'Public domain'],
  ['cori', 'Cori', 'en', 'British', 'Public domain'],
  ['joe', 'Joe', 'en', 'American', 'CC0', RDH],
  ['kathleen', 'Kathleen', 'en', 'American', 'CC0', HIFI_TTS],
  ['kristin', 'Kristin', 'en', 'American', 'Public domain'],
  ['mike', 'Mike', 'en', 'American', 'CC0', RDH],
  ['norman', 'Norman', 'en', 'American', 'Public domain'],
  ['sam', 'Sam', 'en', 'American', 'Apache 2.0', RDH],
  ['davefx', 'Dave', 'es', 'Castilian', 'CC0', RDH],
  ['carlfm', 'Carl', 'es', 'Castilian', 'Public domain', RDH],
  ['siwis', 'Siwis', 'fr', 'French', 'CC BY 4.0', HIFI_TTS],
  ['gilles', 'Gilles', 'fr', 'French', 'CC0', RDH],
  ['thorsten', 'Thorsten', 'de', 'German', 'CC0', RDH],
  ['kerstin', 'Kerstin', 'de', 'German', 'CC0', HIFI_TTS],
  ['paola', 'Paola', 'it', 'Italian', 'CC0', HIFI_TTS],
  ['serena', 'Serena', 'it', 'Italian', 'CC BY 4.0'],
  ['faber', 'Faber', 'pt', 'Brazilian', 'CC0', HIFI_TTS],
  ['cadu', 'Cadu', 'pt', 'Brazilian', 'CC0', RDH],
  ['edresson', 'Edresson', 'pt', 'Brazilian', 'CC BY 4.0', RDH],
  ['jeff', 'Jeff', 'pt', 'Brazilian', 'CC0', RDH],
  ['pim', 'Pim', 'nl', 'Dutch', 'CC0', RDH],
  ['alex', 'Alex', 'nl', 'Dutch', 'CC0', RDH],
  ['ronnie', 'Ronnie', 'nl', 'Dutch', 'CC0', RDH],
  ['nathalie', 'Nathalie', 'nl', 'Flemish', 'CC0', HIFI_TTS],
  ['gosia', 'Gosia', 'pl', 'Polish', 'CC0', HIFI_TTS],
  ['darkman', 'Darkman', 'pl', 'Polish', 'CC0', RDH],
  ['denis', 'Denis', 'ru', 'Russian', 'CC0', RDH],
  ['dmitri', 'Dmitri', 'ru', 'Russian', 'CC0', HIFI_TTS],
  ['natasha', 'Natasha', 'ru', 'Russian', 'CC BY 4.0', HIFI_TTS],
];

export const PIPER_VOICES = ROWS.map(
  ([dataset, name, language, accent, licence, base]): VoiceFacts => {
    const recordings = { work: `Piper voice “${dataset}” (rhasspy/piper-voices)`, licence };
    return {
      id: `piper-${dataset}`,
      engine: 'piper',
      name,
      language,
      accent,
      sizeMb: HIGH_QUALITY_DATASETS.includes(dataset) ? HIGH_SIZE_MB : MEDIUM_SIZE_MB,
      credits: base ? [recordings, base] : [recordings],
    };
  },
);
