import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodePdfHost } from '../../../dev/standIns/pdfNode';
import { readPdf } from '../../../src/books/pdf/readPdf';
import { createMessageHost } from '../../../src/device/pdf/messageHost';
import { CancelledError } from '../../../src/utils/errors';
import { buildPdf } from '../../support/pdfs';
import { scratchFolder } from '../../support/scratch';
import { idleJob } from '../idleJob';
import { column, prose } from './typeset';

function openPdf(facts = {}, runs = column(prose(0))) {
  return {
    facts: { pageCount: 1, allowsCopying: true, allowsAccessibility: true, outline: [], ...facts },
    page: async () => ({ width: 612, height: 792, runs }),
    cover: async () => null,
    close: jest.fn(),
  };
}

const read = (opened, job = idleJob) => readPdf({ open: async () => opened }, 'book.pdf', job);

test('a real file with sideways pages is read through pdf.js', async () => {
  const path = join(scratchFolder(), 'river tales.pdf');
  const outline = [
    { title: 'Out', pageIndex: 0 },
    { title: 'Home', pageIndex: 1 },
  ];
  const pages = [['We cast off at', 'first light.'], ['We came home late.']];
  writeFileSync(path, await buildPdf({ title: 'River Tales', pages, outline, rotation: 90 }));

  expect(await readPdf(createNodePdfHost(), pathToFileURL(path).href, idleJob)).toMatchObject({
    title: 'River Tales',
    cover: { extension: 'jpg' },
    chapters: [
      { title: 'Out', blocks: [{ text: 'We cast off at first light.' }] },
      { title: 'Home', blocks: [{ text: 'We came home late.' }] },
    ],
  });
});

test('a PDF without a text layer is refused', async () => {
  await expect(read(openPdf({}, []))).rejects.toThrow('This PDF has no readable text');
});

test.each([
  ['needs a password', 'needs-password'],
  [
    'forbids copying and accessibility',
    openPdf({ allowsCopying: false, allowsAccessibility: false }),
  ],
])('a PDF that %s is protected', async (_, opened) => {
  await expect(read(opened)).rejects.toThrow("This file is protected and can't be read");
});

test('a PDF that forbids only copying is read', async () => {
  expect((await read(openPdf({ allowsCopying: false }))).chapters).toHaveLength(1);
});

test.each([
  ['Microsoft Word - draft3.doc', null],
  ['Untitled-1', null],
  ['ferry_final_v2', null],
  ['1984', '1984'],
])('the claimed title %s becomes %s', async (claimed, title) => {
  expect((await read(openPdf({ title: claimed }))).title).toBe(title);
});

test('a cancelled import closes the file', async () => {
  const pdf = openPdf();
  const job = { report() {}, breathe: () => Promise.reject(new CancelledError()) };

  await expect(read(pdf, job)).rejects.toThrow(CancelledError);
  expect(pdf.close).toHaveBeenCalled();
});

test('a killed web process ends the import with a message', async () => {
  const host = createMessageHost(async (_uri, events) => {
    setImmediate(() => events.onMessage('{"answer":"ready"}'));
    return { send: () => events.onStopped('killed'), close() {} };
  });

  await expect(readPdf(host, 'book.pdf', idleJob)).rejects.toThrow('stopped partway');
});

function withDamagedPages(damaged) {
  const page = async (index) =>
    damaged.includes(index) ? null : { width: 612, height: 792, runs: column(prose(index)) };
  return { ...openPdf({ pageCount: 10 }), page };
}

test('the narrator names one damaged page and reads on', async () => {
  const [{ blocks }] = (await read(withDamagedPages([3]))).chapters;
  const said = blocks.filter((block) => !block.skipped).map((block) => block.text);

  expect(said.join(' ')).toContain(`Page 4 is damaged and can’t be read. ${prose(4)[0]}`);
});

test('a PDF with many damaged pages is refused', async () => {
  await expect(read(withDamagedPages([3, 4]))).rejects.toThrow('damaged or incomplete');
});
