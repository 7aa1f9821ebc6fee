import { VOICE_PROFILES } from '../../voices/catalog';
import type { LegalPage } from './legalPage';

/** A line for each work that voices come from, naming those voices. */
function voiceCredits(): string[] {
  const namesByCredit = new Map<string, Set<string>>();
  for (const voice of VOICE_PROFILES) {
    for (const { work, licence } of voice.credits) {
      const credit = `${work} (${licence})`;
      namesByCredit.set(credit, (namesByCredit.get(credit) ?? new Set<string>()).add(voice.name));
    }
  }
  return Array.from(namesByCredit, ([credit, names]) => `${credit}: ${[...names].join(', ')}.`);
}

export const licences: LegalPage = {
  title: 'Licences',
  parts: [
    {
      heading: 'Free books',
      paragraphs: [
        'The books in Discover, and their catalog, are the work of Project Gutenberg’s volunteers. Each file is passed on unchanged, with its own licence inside. Inkhum is not affiliated with Project Gutenberg.',
      ],
    },
    {
      heading: 'Typefaces',
      paragraphs: [
        'Newsreader by Production Type, DM Sans by Colophon Foundry, JetBrains Mono by JetBrains, Atkinson Hyperlegible by the Braille Institute of America, Literata by TypeTogether, Lora by Cyreal, and EB Garamond by Georg Duffner and Octavio Pardo. All are under the SIL Open Font License 1.1.',
      ],
    },
    {
      heading: 'Pronunciation',
      paragraphs: [
        'Pronunciations were prepared with eSpeak NG and pinyin-pro, from the sources below. Their full notices come with each voice you download.',
        'Sentences: Mozilla Common Voice (CC0), Standard Ebooks and the European Literary Text Collection (public domain).',
        'Word lists: SCOWL by Kevin Atkinson (permissive), Debian’s Spanish list (public domain), OpenTaal (CC BY 3.0), SJP.PL (CC BY 4.0) and Alexander I. Lebedev’s Russian list (BSD-style).',
        'Dictionaries: jieba (MIT), IPADIC by the Nara Institute of Science and Technology (BSD-style) and the Unihan database (Unicode licence).',
      ],
    },
    {
      heading: 'Voices',
      paragraphs: ['We have adapted each voice to run faster on a phone.', ...voiceCredits()],
    },
    {
      heading: 'Software',
      paragraphs: [
        'Inkhum is built on open-source software, chiefly React Native, Expo, React Navigation, ONNX Runtime, JSZip, htmlparser2, fast-xml-parser, franc and n2words (all MIT), and PDF.js (Apache 2.0).',
      ],
    },
  ],
};
