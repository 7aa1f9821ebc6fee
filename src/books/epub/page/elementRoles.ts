import type { Matter } from './markedBlock';

/**
 * - `mark`: a page number, a line number, or the way to or from a note
 * - `stanza`: each block inside it is a line
 * - `line`: a line of verse
 */
export type Role = Matter | 'mark' | 'stanza' | 'line' | 'dropCap' | 'title' | 'raised';

export type Attributes = Record<string, string | undefined>;

const tagsOf = (names: string): Set<string> => new Set(names.split(' '));

/** Their content is not printed text: code, ruby readings, and fallbacks for other software. */
export const UNPRINTED_TAGS = tagsOf(
  'title style script template rt rp rtc desc metadata audio video canvas select button ' +
    'annotation annotation-xml m:annotation m:annotation-xml epub:case xml',
);

export const BLOCK_TAGS = tagsOf(
  'address article aside blockquote body caption center dd details div dl dt fieldset ' +
    'figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr li main nav ol p pre section ' +
    'summary svg table tr ul',
);

/** `text` is a line of an SVG page. */
export const LINE_TAGS = tagsOf('td th text');
export const LISTED_TAGS = tagsOf('li dt dd tr');

const ROLE_BY_TAG = new Map<string, Role>([
  ['figcaption', 'caption'],
  ['nav', 'contents'],
  ['sup', 'raised'],
]);

/** `epub:type` and ARIA's `role` share most of their words. */
const ROLE_BY_TYPE: [RegExp, Role][] = [
  [/^(doc-)?(pagebreak|noteref|annoref|backlink|referrer)$/, 'mark'],
  [/^(doc-)?((foot|end|rear)notes?|note|annotation|marginalia)$/, 'note'],
  [/^(doc-)?(toc(-brief)?|landmarks|page-?list|lo[aitv]|index(-group|-entry)?)$/, 'contents'],
  [/^(doc-)?(copyright-page|imprint|colophon|pullquote|page-?(header|footer))$/, 'boilerplate'],
];

/** The class names of Gutenberg, Wikisource, Pandoc, InDesign, Word, LibreOffice and publishers. */
const ROLE_BY_CLASS: [RegExp, Role][] = [
  [
    /(^|-)(page-?(no|num|number|break|marker)|pgnum|folio|pb|line-?(no|num|number)|lnum|verse-?(num|number))$/,
    'mark',
  ],
  [/(fn|note)-?(anchor|anc|ref|reference|link|back|mark)$|^(reference|mw-cite-backlink)$/, 'mark'],
  [
    /^(-idgen|-id|mso|sd)?((foot|end|side|margin)-?notes?|fnote|ftn)(-?text)?\d?$|^(mw-references(-wrap)?|reflist)$/,
    'note',
  ],
  [/^(fig|figure|image|img|photo|thumb)?-?caption\d?$/, 'caption'],
  [/^toc$/, 'contents'],
  [
    /^(pg-?(boilerplate|header|footer)|tr?(ans)?-?notes?|license-?container|ws-noexport|noprint|mw-editsection|headertemplate|pull-?quote|running-?head(er)?)$/,
    'boilerplate',
  ],
  [/^(stanza|line-?group|lg|line-block|strophe)$/, 'stanza'],
  [/^(line|verse-?line|i\d{1,2})$/, 'line'],
  [/drop-?cap|^(lettrine|initial)$/, 'dropCap'],
  [/^((chapter|chap|part|section|sub)-?)?(title|head|heading|number)-?\d?$|^chapter$/, 'title'],
  [/^(sup|super|superscript)$/, 'raised'],
];

const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/;

function lookUp(words: string, roles: [RegExp, Role][]): Role | null {
  const names = words.toLowerCase().replace(/_/g, '-').split(/\s+/);
  return roles.find(([pattern]) => names.some((name) => pattern.test(name)))?.[1] ?? null;
}

export type RoleFinder = (tag: string, attributes: Attributes) => Role | null;

/** It remembers its answers, because a book uses the same few names thousands of times. */
export function createRoleFinder(): RoleFinder {
  const known = new Map<string, Role | null>();

  return (tag, attributes) => {
    const types = `${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`;
    const classes = attributes.class ?? '';
    const key = `${tag}|${types}|${classes}`;
    let role = known.get(key);
    if (role === undefined) {
      role =
        lookUp(types, ROLE_BY_TYPE) ??
        lookUp(classes, ROLE_BY_CLASS) ??
        ROLE_BY_TAG.get(tag) ??
        null;
      known.set(key, role);
    }
    return role ?? (isHidden(attributes) ? 'note' : null);
  };
}

function isHidden({ hidden, style }: Attributes): boolean {
  return hidden !== undefined || (style !== undefined && HIDDEN_STYLE.test(style));
}

export function isMatter(role: Role | null): role is Matter {
  return role === 'note' || role === 'caption' || role === 'contents' || role === 'boilerplate';
}
