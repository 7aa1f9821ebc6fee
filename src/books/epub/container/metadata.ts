import { findAll, textOf, type XmlElement } from './xml';

const MAX_AUTHORS = 3;
const MOST_FIELDS_OF_A_KIND = 50;

// What editors and converters write when nobody has filled the field in.
const PLACEHOLDER =
  /^(unknown( author)?|untitled( document|-\d+)?|unbekannt|inconnu\(e\)|desconocido|sconosciuto|desconhecido|неизвестный|未知|\[.*\b(here|data)\])$/i;
// Wikisource exports the byline as it stands on the page.
const BYLINE_WORD = /^(by|автор|авторъ|autor|auteur):? /;
const LIFE_DATES = / \(\d{3,4} ?[-–—] ?\d{3,4}\)$/;

export interface Metadata {
  title: string | null;
  author: string | null;
  claimedLanguage: string | null;
}

export function readMetadata(metadata: XmlElement): Metadata {
  const metas = findAll(metadata, 'meta');

  function filledIn(name: string): XmlElement[] {
    return findAll(metadata, name)
      .slice(0, MOST_FIELDS_OF_A_KIND)
      .filter((field) => textOf(field) !== '' && !PLACEHOLDER.test(textOf(field)));
  }

  /** EPUB 2 says it in an attribute, EPUB 3 in `meta` elements that point at the field. */
  function refinements({ attributes }: XmlElement, property: string): string[] {
    const inline = attributes[property];
    if (inline) return [inline];
    return metas
      .filter((meta) => meta.attributes.refines === `#${attributes.id}`)
      .filter((meta) => meta.attributes.property === property)
      .map(textOf);
  }

  function isAuthor(creator: XmlElement): boolean {
    const roles = refinements(creator, 'role');
    return roles.length === 0 || roles.includes('aut');
  }

  const titles = filledIn('title');
  const mainTitle = titles.find((title) => refinements(title, 'title-type').includes('main'));
  const creators = filledIn('creator');
  const authors = creators.some(isAuthor) ? creators.filter(isAuthor) : creators;
  const names = new Set(
    authors.map((author) => textOf(author).replace(BYLINE_WORD, '').replace(LIFE_DATES, '')),
  );

  return {
    title: textOf(mainTitle ?? titles[0]) || null,
    author: [...names].slice(0, MAX_AUTHORS).join(', ') || null,
    claimedLanguage: textOf(filledIn('language')[0]) || null,
  };
}
