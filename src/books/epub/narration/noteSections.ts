import { type MarkedBlock, skipBlocks } from '../page/markedBlock';
import { isNotesName } from '../sectionNames';
import { isHeading, isNamed, type Labels, sectionAt } from './sections';

/** Most of a section must be known notes before its title and the rest go with them. */
const NOTE_SHARE = 0.5;

/** The title over a list of notes, and the later paragraphs of notes, which nothing points at. */
export function skipNoteSections(blocks: MarkedBlock[], labels: Labels): void {
  const pathsWithNotes = new Set(blocks.filter(isNote).map((block) => block.path));
  let notesEnd = 0;

  blocks.forEach((title, index) => {
    if (index < notesEnd || !pathsWithNotes.has(title.path)) return;
    if (!isNamed(title, labels, isNotesName)) return;

    const section = sectionAt(
      blocks,
      labels,
      index,
      (block) =>
        isHeading(block) && !block.skipped && block.headingRank <= (title.headingRank || Infinity),
    );
    const length = section.findLastIndex(isNote) + 1;
    const notes = section.slice(0, length).filter((block) => block.text !== '');
    if (notes.filter(isNote).length < notes.length * NOTE_SHARE) return;
    skipBlocks(notes, 'note');
    notesEnd = index + length;
  });
}

function isNote(block: MarkedBlock): boolean {
  return block.matter === 'note';
}
