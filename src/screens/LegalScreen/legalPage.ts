export interface LegalPage {
  title: string;
  parts: { heading: string; paragraphs: string[] }[];
}
