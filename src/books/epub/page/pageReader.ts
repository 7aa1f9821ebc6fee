import type { Handler } from 'htmlparser2';
import { resolveLink } from '../container/addresses';
import { LIMITS, nestedTooDeeply } from '../refusals';
import { Draft } from './draft';
import type { Attributes } from './elementRoles';
import { isMark, letterOfPicture, raiseDigits } from './marks';
import { type BookMarkup, type OpenElement, openElement, OUTSIDE } from './openElement';
import type { Page, MarkedBlock } from './markedBlock';
import { LINE_BREAK, LINE_WRAP } from './printedText';
import { SvgLines } from './svgLines';

const CONTEXT_PIECES = 3;
const CONTEXT_CHARS = 12;

/** Turns the parser's events for one file into blocks. */
export class PageReader implements Partial<Handler> {
  private readonly book: BookMarkup;
  private readonly page: Page;
  /** Each open element's parent, and where in which draft the element began. */
  private readonly stack: { parent: OpenElement; draft: Draft; start: number }[] = [];
  private readonly svgLines = new SvgLines();
  private element = OUTSIDE;
  private draft = new Draft();

  constructor(book: BookMarkup, page: Page) {
    this.book = book;
    this.page = page;
    this.draft.anchors.push(page.path);
  }

  onopentag(tag: string, attributes: Attributes): void {
    if (this.stack.length >= LIMITS.nesting) throw nestedTooDeeply();
    const parent = this.element;
    const element = openElement(this.book, this.page.path, parent, tag, attributes);
    this.element = element;

    if (!element.isUnprinted) this.breakFlow(element);
    this.stack.push({ parent, draft: this.draft, start: this.draft.pieceCount });
    if (element.isUnprinted) return;

    if (element.address) this.anchor(element.address);
    if (element.flow === 'lifted') this.draft = new Draft();
    if (tag === 'br') this.lineBreak(element);
    else if (tag === 'hr') this.draft.add('* * *', element);
    else if (tag === 'td') this.draft.hasCells = !this.draft.isBlankBefore(this.draft.pieceCount);
    else if (tag === 'img' || tag === 'image') this.picture(attributes);
    else if (this.svgLines.startsLine(tag, attributes)) this.draft.add(LINE_WRAP, element);
  }

  ontext(text: string): void {
    const { element } = this;
    if (element.tag === 'style') this.book.looks.addStylesheet(text);
    if (element.tag === 'title') this.page.title += text;
    if (element.isUnprinted) return;
    this.draft.add(element.isPreformatted ? text.split('\n').join(LINE_BREAK) : text, element);
  }

  onclosetag(): void {
    const { element } = this;
    const opened = this.stack.pop();
    if (!opened) return;
    this.element = opened.parent;
    if (element.isUnprinted) return;

    if (opened.draft === this.draft) this.reconsider(element, opened.start);
    if (element.flow === 'lifted') {
      for (const block of this.takeBlocks()) opened.draft.lifted.push(block);
      this.draft = opened.draft;
    }
    this.breakFlow(element);
  }

  onend(): void {
    this.breakFlow(OUTSIDE);
    this.page.trailingAnchors = this.draft.anchors;
  }

  private breakFlow(element: OpenElement): void {
    if (element.flow === 'line' && !this.draft.isAtLineStart()) this.draft.add(LINE_BREAK, element);
    if (element.flow === 'block')
      this.takeBlocks().forEach((block) => this.page.blocks.push(block));
  }

  /** Some books have no paragraphs, only pairs of `br`. */
  private lineBreak(element: OpenElement): void {
    const isRunningText = element.headingRank === 0 && element.matter === null;
    if (isRunningText && this.draft.isAtLineStart()) this.breakFlow(OUTSIDE);
    else this.draft.add(LINE_BREAK, element);
  }

  /** Ends the draft. Its anchors and drop cap wait for the first block that has words. */
  private takeBlocks(): MarkedBlock[] {
    const { anchors, dropCap, lifted } = this.draft;
    const own = this.draft.toBlocks(this.page.path);
    this.draft = new Draft();

    const heir = own.find((block) => block.kind !== 'sceneBreak') ?? this.draft;
    heir.anchors = anchors;
    heir.dropCap = dropCap;
    return own.concat(lifted);
  }

  private anchor(address: string): void {
    const { draft } = this;
    draft.anchors.push(address);
    const opensNote = this.book.noteAddresses.has(address) && draft.isBlankBefore(draft.pieceCount);
    if (opensNote && this.element.flow !== 'block' && this.element.headingRank === 0)
      draft.matter = 'note';
  }

  private picture(attributes: Attributes): void {
    const source = attributes.src ?? attributes['xlink:href'] ?? attributes.href;
    if (source) this.page.firstPicturePath ??= resolveLink(this.page.path, source);

    const letter = letterOfPicture(attributes.alt ?? '');
    if (letter === '') return;
    if (this.draft.isBlankBefore(this.draft.pieceCount)) this.draft.dropCap = letter;
    else this.draft.add(letter, this.element);
  }

  /** Some elements turn out to be marks or drop caps only once their text is known. */
  private reconsider(element: OpenElement, start: number): void {
    if (element.role === 'dropCap' && element.flow === 'block') {
      this.setDropCapApart(start);
    } else if (
      element.role === 'mark' ||
      element.isRaised ||
      (element.tag === 'a' && element.link)
    ) {
      this.dropIfMark(element, start);
    }
  }

  private setDropCapApart(start: number): void {
    const letter = letterOfPicture(this.draft.textBetween(start));
    if (letter === '') return;
    this.draft.dropFrom(start);
    this.draft.dropCap = letter;
  }

  private dropIfMark(element: OpenElement, start: number): void {
    const { draft, element: parent } = this;
    // The outermost element of a mark decides, so that `[`, `2` and `]` are judged together.
    if (element.role !== 'mark' && element.tag !== 'a' && parent.isRaised) return;

    const text = draft.textBetween(start).trim();
    const sources = draft.sourcesFrom(start);
    const link = sources.find((source) => source.link)?.link;
    const isRaised = sources.some((source) => source.isRaised);
    const before = draft.textBetween(start - CONTEXT_PIECES, start).slice(-CONTEXT_CHARS);
    const clues = {
      isNamedMark: element.role === 'mark',
      isLinked: Boolean(link),
      isRaised,
      before,
    };

    if (isMark(text, clues)) {
      const opensBlock = draft.isBlankBefore(start);
      if (link?.includes('#') && !opensBlock) this.book.noteAddresses.add(link);
      // A note keeps its own number.
      const isNoteLabel =
        opensBlock && (element.matter ?? draft.matter) === 'note' && /\w/.test(text);
      if (!isNoteLabel) draft.dropFrom(start);
    } else if (element.isRaised && raiseDigits(text) !== text) {
      draft.dropFrom(start);
      draft.add(raiseDigits(text), parent);
    }
  }
}
