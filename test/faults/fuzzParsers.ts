// Run by fuzz.test.ts in a process of its own, with a sound EPUB on standard input.
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import JSZip from 'jszip';
import { readEpub } from '../../src/books/epub/readEpub';
import { ImportError } from '../../src/books/importError';
import { segmentChapter } from '../../src/books/sentences/segmentChapter';
import { spokenForm } from '../../src/speech/spoken/spokenForm';
import { splitWords } from '../../src/utils/words';
import { chaptersOf, quietJob, run } from '../books/pdf/typeset';
import { unrulyText } from '../support/unrulyText';

const SETTINGS = { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 25), endOnFailure: true };
const LANGUAGES = 'en es fr de it pt nl pl ru hi zh ja'.split(' ');
const MARKUP = [
  ...`< > </ /> " & &amp; &#x110000; <!-- <![CDATA[ % ../ #`.split(' '),
  ...'p div span h1 br hr pre sup ruby rt table td ol li nav aside style svg'
    .split(' ')
    .flatMap((name) => [`<${name}>`, `</${name}>`]),
  '<a href="#note" id="note">1</a>',
  '<itemref idref="p0"/>',
  '<li><a href="1.xhtml">One</a><ol>',
];

/** Often enough for work that grows faster than its input to pass the cap. */
const times = fc.constantFrom(1, 2, 5_000);
const scrap = fc.tuple(unrulyText, fc.nat(8)).map(([text, length]) => text.slice(0, length));

async function readOrRefuse(epub) {
  try {
    await readEpub(epub, quietJob);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
  }
}

function damagedZip(epub) {
  const changes = fc.array(fc.tuple(fc.nat(epub.length - 1), fc.constantFrom(0, 1, 127, 255)));
  return fc.asyncProperty(changes, (pairs) =>
    readOrRefuse(Object.assign(epub.slice(), Object.fromEntries(pairs))),
  );
}

async function damagedMarkup(epub) {
  const paths = Object.keys((await JSZip.loadAsync(epub)).files);
  const change = fc.record({
    path: fc.constantFrom(...paths),
    at: fc.nat(),
    cut: fc.nat(20),
    pieces: fc.array(fc.oneof(fc.constantFrom(...MARKUP), scrap), { maxLength: 3 }),
    times,
  });
  return fc.asyncProperty(change, async ({ path, at, cut, pieces, times }) => {
    const zip = await JSZip.loadAsync(epub);
    const text = await zip.file(path).async('string');
    const start = at % text.length;
    zip.file(path, text.slice(0, start) + pieces.join('').repeat(times) + text.slice(start + cut));
    await readOrRefuse(await zip.generateAsync({ type: 'uint8array' }));
  });
}

const crowdedPage = fc.asyncProperty(
  fc.record({ text: scrap, across: fc.nat(30), down: fc.nat(30), times }),
  async ({ text, across, down, times }) => {
    const runs = Array.from({ length: times }, (_, index) =>
      run(text, { x: (index * across) % 601, y: (index * down) % 787 }),
    );
    await chaptersOf([runs]);
  },
);

const repetitiveText = fc.asyncProperty(
  fc.record({ text: scrap, language: fc.constantFrom(...LANGUAGES), times }),
  async ({ text, language, times }) => {
    const block = { kind: 'paragraph', text: `A${text.repeat(times)}z`, skipped: false };
    const { segments } = await segmentChapter([block], language, quietJob.breathe);
    for (const segment of segments) {
      spokenForm(splitWords(segment.text), { ...segment, language, respellings: new Map() });
    }
  },
);

async function main() {
  const epub = new Uint8Array(await buffer(process.stdin));
  const properties = [damagedZip(epub), await damagedMarkup(epub), crowdedPage, repetitiveText];
  for (const property of properties) await fc.assert(property, SETTINGS);
  console.log('survived');
}

void main();
