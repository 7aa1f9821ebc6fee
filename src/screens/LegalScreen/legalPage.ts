export interface LegalLink {
  title: string;
  detail?: string;
  /** Without `https://`. */
  address: string;
}

export interface LegalPage {
  title: string;
  parts: { heading: string; paragraphs?: string[]; links?: LegalLink[] }[];
}
