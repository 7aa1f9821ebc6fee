export interface CatalogRecord {
  id: number;
  title: string;
  authors: string[];
  /** Other spellings of the authors' names, which a search should find too. */
  aliases: string[];
  languages: string[];
  downloads: number;
  /** The latest known among authors and translators. */
  deathYear: number | null;
  isErotica: boolean;
}

export type BookFileKind = 'epub' | 'cover';

export interface CatalogSource {
  /** Every book we may offer. Throws rather than end early. */
  records(): AsyncIterable<CatalogRecord>;
  /** The file's bytes, or null when the source has no such file. */
  file(id: number, kind: BookFileKind): Promise<AsyncIterable<Uint8Array> | null>;
}
