// Builds the page that runs pdf.js on the phone: one file that holds all it needs.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildSync } from 'esbuild';

const PAGE_PATH = join(__dirname, '../../src/device/pdf/page.html');
const PDFJS_FOLDER = dirname(require.resolve('pdfjs-dist/package.json'));

// CMaps spell Chinese, Japanese and Korean. The phone has every standard font but these two. The
// decoders draw the cover of a scan.
const EMBEDDED = {
  cmaps: /\.bcmap$/,
  standard_fonts: /^Foxit(Symbol|Dingbats)\.pfb$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

const embedded: Record<string, string> = {};
for (const [folder, wanted] of Object.entries(EMBEDDED)) {
  for (const name of readdirSync(join(PDFJS_FOLDER, folder))) {
    if (wanted.test(name))
      embedded[name] = readFileSync(join(PDFJS_FOLDER, folder, name), 'base64');
  }
}

const [{ text: script }] = buildSync({
  entryPoints: [require.resolve('./page')],
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['safari16.4', 'chrome110'],
  write: false,
}).outputFiles;

// A PDF is a stranger's file: only our script runs, and it can reach no network.
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
  'connect-src file: blob:',
  'font-src data:',
  "form-action 'none'",
].join('; ');

writeFileSync(
  PAGE_PATH,
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<script id="embedded" type="application/json">${JSON.stringify(embedded)}</script>
<script type="module">${script}</script>
`,
);
