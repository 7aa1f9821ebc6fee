import { Resvg } from '@resvg/resvg-js';
import escapeHtml from 'escape-html';
import { encode } from 'jpeg-js';
import type { SampleBook } from './sampleBooks';

const FONT_FILE =
  require.resolve('@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf');
const JPEG_QUALITY = 88;
const TITLE_LINE = /\S.{0,15}(?=\s|$)/g;

const CLOTHS = ['#1F3A4D', '#7A4A12', '#0F5A55', '#2B2650', '#7C2F28', '#3C5530', '#5B2C4E'];
const GILT = '#EBCB83';
const LETTERING = '#FBF4E4';

const repeat = (count: number, shape: (step: number) => string): string =>
  Array.from({ length: count }, (_, step) => shape(step)).join('');

// Each is drawn around the origin: a lamp's rays, a flower, waves, orbits and a compass rose.
const EMBLEMS = [
  `<circle r="20" fill="${GILT}"/>` +
    repeat(16, (step) => `<path d="M0 31V52" transform="rotate(${step * 22.5})"/>`),
  repeat(6, (step) => `<circle cy="26" r="26" transform="rotate(${step * 60})"/>`),
  repeat(5, (step) => `<path d="M-60 ${step * 18 - 36}q15 -16 30 0t30 0t30 0t30 0"/>`),
  repeat(
    3,
    (step) =>
      `<circle r="${20 + step * 16}"/><circle cx="${20 + step * 16}" r="5" fill="${GILT}" transform="rotate(${step * 140})"/>`,
  ),
  repeat(
    8,
    (step) =>
      `<path d="M0 0L8 19L0 ${step % 2 ? 36 : 54}L-8 19Z" transform="rotate(${step * 45})"/>`,
  ),
];

/** A cloth binding with a gilt emblem, as a JPEG like the real mirror's covers. */
export function drawCover({ id, title, byline }: SampleBook): Uint8Array {
  const lines = title.match(TITLE_LINE) ?? [];
  const firstLineY = 135 - lines.length * 18;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="450">
    <rect width="300" height="450" fill="${CLOTHS[id % CLOTHS.length]}"/>
    <g fill="none" stroke="${GILT}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      <rect x="14" y="14" width="272" height="422" rx="3"/>
      <g transform="translate(150 280)">${EMBLEMS[(id - 1) % EMBLEMS.length]}</g>
    </g>
    <g fill="${LETTERING}" text-anchor="middle">
      ${repeat(lines.length, (line) => `<text x="150" y="${firstLineY + line * 36}" font-size="31">${escapeHtml(lines[line])}</text>`)}
      <text x="150" y="398" font-size="20">${escapeHtml(byline)}</text>
    </g>
  </svg>`;
  const image = new Resvg(svg, {
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE] },
  }).render();
  return encode({ data: image.pixels, width: image.width, height: image.height }, JPEG_QUALITY)
    .data;
}
