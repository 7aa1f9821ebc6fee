import type { FocalParts } from '../../utils/focalLetter';

/** How far across the stage the focal letter sits. Most of a word comes after it. */
export const FOCAL_POINT = 0.42;
export const LARGEST_WORD_SIZE = 48;

// In ems, and generous for the widest reading face. Measuring would show each word a frame late.
const WIDTHS: [RegExp, number][] = [
  [/[ ,.:;!'’‘fijlrt]/, 0.44],
  [/[a-ln-vx-zà-åç-ÿ0-9"“”?()-]/, 0.64],
  [/[A-LN-VX-Zα-ωа-я]/, 0.84],
];
const WIDEST_CHARACTER = 1.1;

function emsOf(text: string): number {
  let ems = 0;
  for (const character of text) {
    ems += WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDEST_CHARACTER;
  }
  return ems;
}

/** The font size at which neither end of the word leaves the stage. */
export function fitWord({ before, focal, after }: FocalParts, stageWidth: number): number {
  const halfOfFocal = emsOf(focal) / 2;
  return Math.min(
    LARGEST_WORD_SIZE,
    (stageWidth * FOCAL_POINT) / (emsOf(before) + halfOfFocal),
    (stageWidth * (1 - FOCAL_POINT)) / (emsOf(after) + halfOfFocal),
  );
}
