import fc from 'fast-check';
import JSZip from 'jszip';
import { readEpub } from '../../../src/books/epub/readEpub';
import { searchTextOf } from '../../../src/books/search/searchBook';
import { segmentChapter } from '../../../src/books/sentences/segmentChapter';
import { spokenForm } from '../../../src/speech/spoken/spokenForm';
import { splitWords } from '../../../src/utils/words';
import { idleJob } from '../idleJob';
import { chaptersOf } from '../pdf/typeset';
import * as inputs from './inputs';

const SPOKEN_LANGUAGES = 'en es fr de it pt nl pl ru hi zh ja'.split(' ');

/** The smallest EPUB, with more text at the end of any of its files. */
function epubWith({ packageFile = '', contents = '', css = '', page = '' }) {
  return new JSZip()
    .file(
      'book.opf',
      `<package><item href="nav.xhtml" properties="nav"/><item href="a.css" media-type="text/css"/>
        <item id="p0" href="1.xhtml"/><itemref idref="p0"/>${packageFile}`,
    )
    .file('nav.xhtml', `<nav><a href="1.xhtml">Frost</a>${contents}`)
    .file('a.css', `.a{${css}`, { compression: 'DEFLATE' })
    .file('1.xhtml', `<p id="x" class="a">It froze.</p>${page}`)
    .generateAsync({ type: 'uint8array' });
}

const readWith = async (texts) => readEpub(await epubWith(texts), idleJob);

async function readChangedZip(changes) {
  const zip = await epubWith({});
  for (const { fromEnd, length, byte } of changes) zip.fill(byte, -fromEnd - length, -fromEnd);
  return readEpub(zip, idleJob);
}

async function segmentsOf({ text, language }) {
  const block = { kind: 'paragraph', text, skipped: false };
  const { segments } = await segmentChapter([block], language, idleJob.breathe);
  return segments;
}

const storeParagraph = async (paragraph) => searchTextOf(await segmentsOf(paragraph));

async function sayParagraph({ text, language }) {
  for (const segment of await segmentsOf({ text, language })) {
    spokenForm(splitWords(segment.text), { ...segment, language, respellings: new Map() });
  }
}

/** What to feed each parser, and how. Its worst cases pass the cap on time if work grows as a square. */
export const PARSERS = {
  'zip directory': { input: inputs.byteChanges, parse: readChangedZip },
  'package file': {
    input: inputs.packageMarkup,
    parse: (packageFile) => readWith({ packageFile }),
  },
  'list of contents': { input: inputs.contentsMarkup, parse: (contents) => readWith({ contents }) },
  'style sheet': { input: inputs.stylesheet, parse: (css) => readWith({ css }) },
  'EPUB page': {
    input: inputs.pageMarkup,
    parse: (page) => readWith({ page }),
    worstCases: ['It froze all night, and all the next day.\n'.repeat(100_000)],
  },
  'PDF layout': {
    input: fc.record({ pages: inputs.pdfPages, outline: inputs.pdfOutline }),
    parse: ({ pages, outline }) => chaptersOf(pages, outline),
  },
  paragraph: {
    input: fc.record({ text: inputs.prose, language: fc.constantFrom('en', 'de', 'el', 'ja') }),
    parse: storeParagraph,
    worstCases: [{ text: '7 St. '.repeat(100_000), language: 'en' }],
  },
  'spoken paragraph': {
    input: fc.record({ text: inputs.prose, language: fc.constantFrom(...SPOKEN_LANGUAGES) }),
    parse: sayParagraph,
  },
};
