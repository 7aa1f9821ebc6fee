import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { CatalogRecord } from './source';

const YEAR = /^-?\d{1,4}$/;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'about',
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  // The list of files is most of a record, and we only look for one word in it.
  stopNodes: ['*.hasFormat'],
});

/** XML does not say whether an element that occurs once, or never, is a list. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value].flat(), z.array(item)).default([]);
}

const texts = listOf(z.string());
const values = listOf(
  z
    .object({ Description: z.object({ value: z.string() }) })
    .transform((node) => node.Description.value),
);
// A person who is named twice in a record is described only once.
const people = listOf(
  z
    .object({ agent: z.object({ name: texts, alias: texts, deathdate: texts }) })
    .transform((node) => node.agent)
    .catch({ name: [], alias: [], deathdate: [] }),
);

const ebookSchema = z.object({
  about: z.string().regex(/^ebooks\/\d{1,9}$/),
  title: texts,
  rights: z.string(),
  downloads: z.coerce.number().pipe(z.int32()).catch(0),
  creator: people,
  trl: people,
  language: values,
  type: values,
  subject: values,
  bookshelf: values,
  hasFormat: texts,
});

/** Null unless the record is a titled public-domain text with an EPUB. */
export function readRecord(xml: string): CatalogRecord | null {
  const { data: ebook } = ebookSchema.safeParse(parser.parse(xml).RDF?.ebook);
  if (!ebook) return null;

  const title = tidyTitle(ebook.title[0] ?? '');
  const isOffered =
    title !== '' &&
    ebook.language.length > 0 &&
    ebook.type.includes('Text') &&
    ebook.rights.startsWith('Public domain') &&
    ebook.hasFormat.some((file) => file.includes('application/epub+zip'));
  if (!isOffered) return null;

  const deathYears = [...ebook.creator, ...ebook.trl]
    .flatMap((person) => person.deathdate)
    .filter((date) => YEAR.test(date))
    .map(Number);
  return {
    id: Number(ebook.about.slice('ebooks/'.length)),
    title,
    authors: ebook.creator.flatMap((person) => person.name),
    aliases: ebook.creator.flatMap((person) => person.alias),
    languages: ebook.language,
    downloads: ebook.downloads,
    deathYear: deathYears.length > 0 ? Math.max(...deathYears) : null,
    isErotica:
      ebook.subject.some((subject) => /\berotic/i.test(subject)) ||
      ebook.bookshelf.some((shelf) => /\berotica/i.test(shelf)),
  };
}

/** A subtitle follows a line break, or the `$b` marker of a library record. */
function tidyTitle(title: string): string {
  return title
    .trim()
    .replace(/[\s:;,]*(\$b|[\r\n])\s*/g, ': ')
    .replace(/\s+/g, ' ');
}
