// Draws the app's icons and splash images into assets/artwork.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { EMBLEM } from '../../src/theme/emblem';
import { PALETTES } from '../../src/theme/palettes';

const SIDE_PX = 1024;
const light = PALETTES.light.colors;
const dark = PALETTES.dark.colors;

// `share` is the emblem's part of the side. Android may mask all but the middle 61% of an icon.
const PICTURES = [
  { name: 'icon', ground: light.accent, ink: light.paper, share: 0.68 },
  { name: 'adaptive-icon', ground: 'none', ink: light.paper, share: 0.48 },
  { name: 'splash-light', ground: 'none', ink: light.accent, share: 0.7 },
  { name: 'splash-dark', ground: 'none', ink: dark.accent, share: 0.7 },
];

for (const { name, ground, ink, share } of PICTURES) {
  const margin = 50 * (1 - share);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${SIDE_PX}" height="${SIDE_PX}">
      <mask id="hum">
        <path d="${EMBLEM.drop}" fill="white"/>
        <path d="${EMBLEM.hum}" stroke="black" stroke-width="${EMBLEM.humWidth}" stroke-linecap="round"/>
      </mask>
      <rect width="100" height="100" fill="${ground}"/>
      <g transform="translate(${margin} ${margin}) scale(${share})">
        <path d="${EMBLEM.drop}" fill="${ink}" mask="url(#hum)"/>
      </g>
    </svg>`;
  writeFileSync(
    join(__dirname, `../../assets/artwork/${name}.png`),
    new Resvg(svg).render().asPng(),
  );
}
