import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { readPdf } from '../../src/books/pdf/readPdf';
import { createMessageHost } from '../../src/device/pdf/messageHost';
import { japanesePdf, ligaturePdf } from '../support/pdfs';
import { scratchFolder } from '../support/scratch';
import { launchChromium } from './support/browser';

const BUILT_PAGE = join(__dirname, '../../src/device/pdf/page.html');
const JPEG_MARK = [0xff, 0xd8];
const job = { report() {}, async breathe() {} };

let browser;
beforeAll(async () => {
  // The switch behind the WebView's allowFileAccessFromFileURLs.
  browser = await launchChromium(['--allow-file-access-from-files']);
});
afterAll(() => browser.close());

const chromiumHost = createMessageHost(async (uri, events) => {
  const stop = (error) => events.onStopped(error.message);
  const tab = await browser.newPage();
  await tab.exposeFunction('toApp', events.onMessage);
  await tab.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  tab.goto(new URL('pdfjs.html', uri).href).catch(stop);
  return {
    send: (message) => tab.evaluate(`takeRequest(${JSON.stringify(message)})`).catch(stop),
    close: () => tab.close().catch(stop),
  };
});

function readInChromium(bytes) {
  const folder = scratchFolder();
  copyFileSync(BUILT_PAGE, join(folder, 'pdfjs.html'));
  writeFileSync(join(folder, 'book.pdf'), bytes);
  return readPdf(chromiumHost, pathToFileURL(join(folder, 'book.pdf')).href, job);
}

describe('from the PDF beside it, the page', () => {
  let book;

  beforeAll(async () => {
    book = await readInChromium(await ligaturePdf());
  });

  test('reads the text', () => {
    expect(book.chapters[0].blocks[0].text).toBe('The final ferry left at dusk.');
  });

  test('draws a cover', () => {
    expect([...book.cover.bytes.slice(0, 2)]).toEqual(JPEG_MARK);
  });
});

test('the page carries the CMaps that Japanese needs', async () => {
  const { chapters } = await readInChromium(await japanesePdf('川を渡る。', { vertical: true }));

  expect(chapters[0].blocks[0].text).toBe('川を渡る。');
});

test('the page refuses a file that was cut off', async () => {
  const start = (await ligaturePdf()).slice(0, 120);

  await expect(readInChromium(start)).rejects.toThrow('damaged or incomplete');
});

test('the page can reach no network', async () => {
  const tab = await browser.newPage();
  const answer = jest.fn((route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' } }),
  );
  await tab.route('http://mock.test/**', answer);
  await tab.goto(pathToFileURL(BUILT_PAGE).href);

  await expect(tab.evaluate('fetch("http://mock.test/book")')).rejects.toThrow('Failed to fetch');
  expect(answer).not.toHaveBeenCalled();
});
