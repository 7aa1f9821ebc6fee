import { VOICE_PROFILES } from '../../voices/catalog';
import type { LegalLink, LegalPage } from './legalPage';

/** A link to each work that voices come from, naming those voices. */
function voiceCredits(): LegalLink[] {
  const credits = new Set(VOICE_PROFILES.flatMap((voice) => voice.credits));
  return Array.from(credits, (credit) => {
    const voices = VOICE_PROFILES.filter((voice) => voice.credits.includes(credit));
    const names = new Set(voices.map((voice) => voice.name));
    return {
      title: `${credit.work} (${credit.licence})`,
      detail: `Heard in ${[...names].join(', ')}`,
      address: credit.address,
    };
  });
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
        'All are under the SIL Open Font License 1.1.',
        'Atkinson Hyperlegible, © 2020 Braille Institute of America, Inc.',
        'DM Sans by Colophon Foundry, © 2014 The DM Sans Project Authors.',
        'EB Garamond by Georg Duffner and Octavio Pardo, © 2017 The EB Garamond Project Authors.',
        'JetBrains Mono, © 2020 The JetBrains Mono Project Authors.',
        'Literata by TypeTogether, © 2017 The Literata Project Authors.',
        'Lora by Cyreal, © 2011 The Lora Project Authors, with the reserved font name “Lora”.',
        'Newsreader by Production Type, © 2020 The Newsreader Project Authors.',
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
      paragraphs: [
        'The voices are synthetic, and were made from the works below, whose makers do not endorse Inkhum. We have adapted each voice to run faster on a phone.',
      ],
      links: voiceCredits(),
    },
    {
      heading: 'Software',
      paragraphs: [
        'Inkhum is built on open-source software, chiefly React Native, Expo, React Navigation, ONNX Runtime, JSZip, htmlparser2, fast-xml-parser, franc and n2words (all MIT), and PDF.js (Apache 2.0).',
      ],
    },
    {
      heading: 'The licences in full',
      links: [
        { title: 'Apache 2.0', address: 'apache.org/licenses/LICENSE-2.0' },
        { title: 'CC BY 4.0', address: 'creativecommons.org/licenses/by/4.0' },
        { title: 'CC BY 3.0', address: 'creativecommons.org/licenses/by/3.0' },
        { title: 'CC BY 2.0 FR', address: 'creativecommons.org/licenses/by/2.0/fr' },
        { title: 'CC0', address: 'creativecommons.org/publicdomain/zero/1.0' },
        { title: 'MIT', address: 'opensource.org/license/mit' },
        { title: 'SIL Open Font License 1.1', address: 'openfontlicense.org' },
      ],
    },
  ],
};
