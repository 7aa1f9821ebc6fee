import { hasWords } from '../../utils/words';
import type { Block } from '../manuscript';
import { isLarge, isSmall, type BodyType } from './bodyType';
import { joinLines } from './joinLines';
import type { Line } from './line';
import { BULLET } from './paragraphs';
import { isStanza } from './verse';
import type { Vocabulary } from './vocabulary';
import { isInCapitals, startsInLowerCase } from './wording';

const MOST_HEADING_CHARACTERS = 160;
const MOST_PLAIN_HEADING_CHARACTERS = 80;
const SCENE_BREAK = /^(?:[*∗⁂❦§~#•·] ?)+$/;
const NUMBERED_DIVISION = /^(?:chapter|part|book|kapitel|chapitre|cap[ií]tulo|глава) \S+$/i;
const NOT_A_TITLE = /[.,;:!?。，；：]["'’”)]*$|[=<>{}[\]\\_|#$]|^["'“‘(]/;

/** Takes paragraphs that follow one another. Those that are lines of verse become one block. */
export function toBlocks(paragraphs: Line[][], body: BodyType, vocabulary: Vocabulary): Block[] {
  if (!isStanza(paragraphs)) return paragraphs.map((lines) => toBlock(lines, body, vocabulary));
  const verses = paragraphs.flat().map((line) => line.text);
  return [{ kind: 'verse', text: verses.join('\n'), skipped: false }];
}

function toBlock(lines: Line[], body: BodyType, vocabulary: Vocabulary): Block {
  const printed = joinLines(
    lines.map((line) => line.text),
    vocabulary,
  );
  if (SCENE_BREAK.test(printed)) return { kind: 'sceneBreak', text: '', skipped: false };
  const kind = isHeading(printed, lines, body) ? 'heading' : 'paragraph';
  return { kind, text: printed.replace(BULLET, ''), skipped: false };
}

function isHeading(text: string, lines: Line[], body: BodyType): boolean {
  if (text.length > MOST_HEADING_CHARACTERS || BULLET.test(text) || !hasWords(text)) return false;
  if (isLarge(lines[0], body) || NUMBERED_DIVISION.test(text)) return true;

  // At the size of the text, a heading is a short title in capitals or in a font of its own.
  const isTitle =
    text.length <= MOST_PLAIN_HEADING_CHARACTERS &&
    !startsInLowerCase(text) &&
    !NOT_A_TITLE.test(text);
  const standsOut = isInCapitals(text) || lines.every((line) => line.font !== body.font);
  return isTitle && standsOut && !isSmall(lines[0], body);
}
