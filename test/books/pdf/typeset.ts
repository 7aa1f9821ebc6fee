import { layOut } from '../../../src/books/pdf/layOut';
import { toSheet } from '../../../src/books/pdf/sheet';
import { idleJob } from '../idleJob';

/** A run in a font whose every character is half an em wide. */
export function run(text, { x = 72, y = 100, size = 10, font = 'roman', angle = 0 } = {}) {
  return { text, x, y, size, font, angle, width: (text.length * size) / 2 };
}

/** Lines one under another. Leading spaces indent a line. */
export function column(texts, { x = 72, y = 100, size = 10, ...rest } = {}) {
  return texts.map((text, index) =>
    run(text.trim(), { ...rest, size, x: x + text.search(/\S/) * 5, y: y + index * size * 1.2 }),
  );
}

export function chaptersOf(pages, outline = []) {
  const sheets = pages.map((runs, index) => toSheet({ width: 612, height: 792, runs }, index));
  return layOut(sheets, outline, idleJob);
}

export async function blocksOf(...pages) {
  return (await chaptersOf(pages)).flatMap((chapter) => chapter.blocks);
}

export async function narrated(...pages) {
  return (await blocksOf(...pages)).filter((block) => !block.skipped).map((block) => block.text);
}

export async function textOf(...pages) {
  return (await narrated(...pages)).join(' ');
}

/** Three lines that differ from page to page. */
export function prose(pageIndex) {
  const name = `Mar${String.fromCharCode(97 + pageIndex)}o`;
  return [
    `${name} walked down to the river and`,
    `waited there for the ferry ${name} had`,
    `been promised, as ${name} always did.`,
  ];
}
