import { hasWords } from '../../../utils/words';
import { isChapterNumber, looksLikeHeading } from '../sectionNames';
import { type OpenElement } from './openElement';
import { type Matter, type MarkedBlock, STYLED_RANK } from './markedBlock';
import { LINE_BREAK, stanzasOf } from './printedText';

const LINK_SHARE = 0.6;
const LONGEST_HEADING_CHARS = 300;
const CLINGING_PUNCTUATION = ',.;:!?)]”’';

/** The text of one block as it arrives, piece by piece. */
export class Draft {
  anchors: string[] = [];
  dropCap = '';
  /** Set when the text itself shows what it is, whatever its element says. */
  matter: Matter | null = null;
  hasCells = false;
  /** Notes and captions that stood inside it. */
  readonly lifted: MarkedBlock[] = [];

  private readonly texts: string[] = [];
  /** The element that each text came from; null for white space. */
  private readonly sources: (OpenElement | null)[] = [];
  /** Whether each text is a line break, or white space after one. */
  private readonly opensLine: boolean[] = [];
  private firstPrintedIndex = Infinity;
  private endsInLooseSpace = false;

  get pieceCount(): number {
    return this.texts.length;
  }

  add(text: string, source: OpenElement): void {
    const isSpace = text.trim() === '';
    if (this.endsInLooseSpace && CLINGING_PUNCTUATION.includes(text[0])) this.trimEnd();
    // Indented markup leaves white space between a word's element and the comma after it.
    this.endsInLooseSpace = isSpace && text.includes('\n');
    this.push(text, isSpace ? null : source);
  }

  isAtLineStart(): boolean {
    return this.opensLine.at(-1) ?? false;
  }

  /** Removes the pieces from `start` on, but not the gap between the words around them. */
  dropFrom(start: number): void {
    const dropped = this.texts.splice(start).join('');
    this.sources.length = this.texts.length;
    this.opensLine.length = this.texts.length;
    if (this.isBlankBefore(start)) this.firstPrintedIndex = Infinity;
    if (dropped !== dropped.trim()) this.push(' ', null);
    this.endsInLooseSpace = true;
  }

  textBetween(start: number, end?: number): string {
    return this.texts.slice(Math.max(0, start), end).join('');
  }

  sourcesFrom(start: number): OpenElement[] {
    return this.sources.slice(start).filter((source) => source !== null);
  }

  isBlankBefore(end: number): boolean {
    return this.firstPrintedIndex >= end;
  }

  toBlocks(path: string): MarkedBlock[] {
    const sources = this.sourcesFrom(0);
    if (sources.length === 0) return [];

    const [first] = sources;
    const matter = first.matter ?? this.matter;
    const links = sources.map((source) => source.link).filter((link) => link !== null);
    const isLink = links.length > 0 && this.linkShare() >= LINK_SHARE;
    const stanzas = stanzasOf(this.texts.join(''));
    const texts =
      first.headingRank > 0
        ? headingTexts(stanzas.flat())
        : stanzas.map((lines) => lines.join('\n'));

    return texts.map((text) => {
      const headingRank = hasWords(text) ? headingRankOf(text, sources) : 0;
      const kind = kindOf(text, headingRank, this.hasCells);
      return {
        kind,
        text: kind === 'sceneBreak' ? '' : text,
        skipped: matter !== null,
        path,
        anchors: [],
        links,
        isLink,
        isListed: first.isListed,
        headingRank,
        matter,
        dropCap: '',
      };
    });
  }

  private push(text: string, source: OpenElement | null): void {
    if (source) this.firstPrintedIndex = Math.min(this.firstPrintedIndex, this.pieceCount);
    this.opensLine.push(text === LINE_BREAK || (!source && this.isAtLineStart()));
    this.texts.push(text);
    this.sources.push(source);
  }

  private linkShare(): number {
    const linked = this.texts.filter((_, index) => this.sources[index]?.link);
    const printed = this.texts.filter((_, index) => this.sources[index]);
    return linked.join('').trim().length / printed.join('').trim().length;
  }

  private trimEnd(): void {
    for (let index = this.texts.length - 1; index >= 0; index--) {
      this.texts[index] = this.texts[index].trimEnd();
      if (this.texts[index] !== '') return;
    }
  }
}

/** A heading's lines read as one, but a chapter's number gets a pause before its name. */
function headingTexts(lines: string[]): string[] {
  if (lines.length <= 1) return lines;
  const [first, ...rest] = lines;
  return isChapterNumber(first) ? [first, rest.join(' ')] : [lines.join(' ')];
}

function headingRankOf(text: string, sources: OpenElement[]): number {
  if (text.length > LONGEST_HEADING_CHARS) return 0;
  if (sources[0].headingRank > 0) return sources[0].headingRank;

  const isLarge = sources.every((source) => source.isLarge);
  const isSetApart = isLarge || sources.every((source) => source.isBold);
  if (!isSetApart || sources[0].isListed || !looksLikeHeading(text)) return 0;
  return isLarge ? STYLED_RANK.large : STYLED_RANK.bold;
}

function kindOf(text: string, headingRank: number, hasCells: boolean): MarkedBlock['kind'] {
  if (headingRank > 0) return 'heading';
  if (!hasWords(text)) return 'sceneBreak';
  if (!text.includes('\n')) return 'paragraph';
  return hasCells ? 'row' : 'verse';
}
