import type { VoiceProfile } from '../../types/voice';

type Credit = VoiceProfile['credits'][number];

/** The works that voices are made from. CC BY asks for each one's makers and its address. */
const CREDITS = {
  piper: {
    work: 'Piper’s voices',
    address: 'huggingface.co/rhasspy/piper-voices',
    licence: 'under the terms of each voice’s recordings',
  },
  kokoro: {
    work: 'Kokoro-82M by hexgrad',
    address: 'huggingface.co/hexgrad/Kokoro-82M',
    licence: 'Apache 2.0',
  },
  kitten: {
    work: 'Kitten TTS 2 Pico by KittenML',
    address: 'huggingface.co/KittenML/kitten-tts-2-pico',
    licence: 'Apache 2.0',
  },
  ljSpeech: {
    work: 'Bryce Beattie’s voice from the LJ Speech Dataset by Keith Ito and Linda Johnson',
    address: 'keithito.com/LJ-Speech-Dataset',
    licence: 'public domain',
  },
  libriVox: {
    work: 'Bryce Beattie’s voices from LibriVox recordings',
    address: 'brycebeattie.com/files/tts',
    licence: 'public domain',
  },
  nabuCasa: {
    work: 'The Nabu Casa Voice Datasets',
    address: 'github.com/OHF-Voice/voice-datasets',
    licence: 'CC0',
  },
  rdh: {
    work: 'The Flemish recordings of r-dh',
    address: 'github.com/r-dh/dutch-vl-tts',
    licence: 'CC0',
  },
  hiFiTts: {
    work: 'Cori Samuel’s readings in the Hi-Fi Multi-Speaker English TTS Dataset by Bakhturina, Lavrukhin, Ginsburg and Zhang, NVIDIA Corporation',
    address: 'openslr.org/109',
    licence: 'CC BY 4.0',
  },
  sam: {
    work: 'Sam, the Non-Binary TTS Voice, by Accenture Labs and CereProc with the voice of Mel Murphy',
    address: 'github.com/Sam-Accenture-Non-Binary-Voice/non-binary-voice-files',
    licence: 'Apache 2.0',
  },
  carlfm: {
    work: 'Tux’s LibriVox readings, collected by carlfm01',
    address: 'github.com/carlfm01/my-speech-datasets',
    licence: 'public domain',
  },
  siwis: {
    work: 'The SIWIS French Speech Synthesis Database by Junichi Yamagishi, Pierre-Edouard Honnet, Philip Garner and Alexandros Lazaridis, University of Edinburgh',
    address: 'doi.org/10.7488/ds/1705',
    licence: 'CC BY 4.0',
  },
  css10: {
    work: 'Gilles G. Le Blanc’s LibriVox readings in CSS10',
    address: 'kaggle.com/datasets/bryanpark/french-single-speaker-speech-dataset',
    licence: 'CC0',
  },
  thorsten: {
    work: 'Thorsten-Voice by Thorsten Müller and Dominik Kreutz',
    address: 'thorsten-voice.de',
    licence: 'CC0',
  },
  serena: {
    work: 'serena-synthetic-it-27h by Marco Baccarani of Committa',
    address: 'huggingface.co/datasets/committa/serena-synthetic-it-27h',
    licence: 'CC BY 4.0',
  },
  tatoeba: {
    work: 'Sentences by Tatoeba’s contributors',
    address: 'tatoeba.org',
    licence: 'CC BY 2.0 FR',
  },
  ttsPortuguese: {
    work: 'The TTS-Portuguese Corpus by Edresson Casanova, Arnaldo Candido Junior, Christopher Shulby, Frederico Santos de Oliveira, João Paulo Teixeira, Moacir Antonelli Ponti and Sandra Maria Aluísio',
    address: 'github.com/Edresson/TTS-Portuguese-Corpus',
    licence: 'CC BY 4.0',
  },
  sova: {
    work: 'The Natasha recordings of SOVA TTS by Virtual Assistants, LLC',
    address: 'dataset.sova.ai/SOVA-TTS/natasha',
    licence: 'CC BY 4.0',
  },
  koniwa: {
    work: 'Readings by the announcers of TV Nishinippon, in the Koniwa collection',
    address: 'github.com/koniwa/koniwa',
    licence: 'CC BY 3.0',
  },
} satisfies Record<string, Credit>;

export type Work = keyof typeof CREDITS;

export function creditsFor(works: Work[]): Credit[] {
  return works.map((work) => CREDITS[work]);
}
