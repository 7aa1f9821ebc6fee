// The child process behind `createNodePdfHost`: under Node, what the WebView page is on the phone.
import { dirname } from 'node:path';

import { answerRequests } from '../../scripts/pdfPage/answerRequests';

const folder = dirname(require.resolve('pdfjs-dist/package.json'));
const resources = {
  cMapUrl: `${folder}/cmaps/`,
  standardFontDataUrl: `${folder}/standard_fonts/`,
  wasmUrl: `${folder}/wasm/`,
};

void import('pdfjs-dist/legacy/build/pdf.mjs').then((pdfjs) => {
  process.on(
    'message',
    answerRequests(pdfjs, resources, (message) => process.send?.(message)),
  );
});
