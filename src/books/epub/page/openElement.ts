import { isWebLink, resolveLink } from '../container/addresses';
import {
  type Attributes,
  BLOCK_TAGS,
  isMatter,
  LINE_TAGS,
  LISTED_TAGS,
  type Role,
  type RoleFinder,
  UNPRINTED_TAGS,
} from './elementRoles';
import type { Looks } from './looks';
import type { Matter } from './markedBlock';

const HEADING_RANKS = new Map([1, 2, 3, 4, 5, 6].map((rank) => [`h${rank}`, rank]));
const NOTE_TAGS = new Set(['p', 'li', 'aside', 'dd', 'dl', 'div', 'tr']);

/** What the pages of one book share. */
export interface BookMarkup {
  roleOf: RoleFinder;
  looks: Looks;
  /** The addresses that the note marks so far point at. */
  noteAddresses: Set<string>;
}

/** An element that the parser is inside, with what it passes on to its text. */
export interface OpenElement {
  tag: string;
  role: Role | null;
  /** `lifted` is a note or a caption in mid-sentence, which is taken out and put after it. */
  flow: 'block' | 'line' | 'inline' | 'lifted';
  address: string | null;
  /** Where it leads, inside the book. */
  link: string | null;
  matter: Matter | null;
  headingRank: number;
  isUnprinted: boolean;
  isPreformatted: boolean;
  isInStanza: boolean;
  isListed: boolean;
  isBold: boolean;
  isLarge: boolean;
  isRaised: boolean;
}

export const OUTSIDE: OpenElement = {
  tag: '',
  role: null,
  flow: 'block',
  address: null,
  link: null,
  matter: null,
  headingRank: 0,
  isUnprinted: false,
  isPreformatted: false,
  isInStanza: false,
  isListed: false,
  isBold: false,
  isLarge: false,
  isRaised: false,
};

export function openElement(
  book: BookMarkup,
  path: string,
  parent: OpenElement,
  tag: string,
  attributes: Attributes,
): OpenElement {
  const { href } = attributes;
  const id = attributes.id ?? (tag === 'a' ? attributes.name : undefined);
  const address = id ? `${path}#${id}` : null;
  const isPointedAtByMark =
    address !== null && NOTE_TAGS.has(tag) && book.noteAddresses.has(address);
  const role = isPointedAtByMark ? 'note' : book.roleOf(tag, attributes);
  const look = book.looks.of(tag, attributes);
  const flow = flowOf(parent, tag, role);
  // A class such as `chapter` may wrap a whole chapter, so type is passed on only within a block.
  const around = flow === 'block' ? OUTSIDE : parent;

  return {
    tag,
    role,
    flow,
    address,
    link: tag === 'a' && href && !isWebLink(href) ? resolveLink(path, href) : parent.link,
    matter: parent.matter ?? (isMatter(role) ? role : null),
    headingRank:
      HEADING_RANKS.get(tag) ?? (flow === 'lifted' || tag === 'p' ? 0 : parent.headingRank),
    isUnprinted: parent.isUnprinted || UNPRINTED_TAGS.has(tag),
    isPreformatted: parent.isPreformatted || tag === 'pre',
    isInStanza: parent.isInStanza || role === 'stanza',
    isListed: parent.isListed || LISTED_TAGS.has(tag),
    isBold: around.isBold || look.isBold === true,
    isLarge: around.isLarge || look.isLarge === true || role === 'title',
    isRaised: around.isRaised || look.isRaised === true || role === 'raised' || tag === 'sup',
  };
}

function flowOf(parent: OpenElement, tag: string, role: Role | null): OpenElement['flow'] {
  const startsMatter = parent.matter === null && isMatter(role);
  if (LINE_TAGS.has(tag)) return startsMatter ? 'lifted' : 'line';
  if (BLOCK_TAGS.has(tag)) {
    const isLine = parent.isInStanza && !startsMatter && !HEADING_RANKS.has(tag);
    return isLine ? 'line' : 'block';
  }
  if (startsMatter) return 'lifted';
  return role === 'line' && parent.isInStanza ? 'line' : 'inline';
}
