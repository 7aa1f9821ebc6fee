import { cleanText } from '../cleanText';

const PRINTED_FROM = /^Microsoft (?:Word|PowerPoint) - /i;
const FILE_NAME =
  /\.(?:docx?|pdf|rtf|odt|txt|tex|dvi|e?ps|indd|qx[dp]|pm[d\d]|fm|html?|pptx?|md)$/i;
const FILE_PATH = /^(?:[a-z]:\\|\\\\|\/|file:|https?:)/i;
const PLACEHOLDER =
  /^[([]?(?:untitled(?: document)?|unknown|unspecified|no ?title|title|none|(?:new )?do[ck]ument|layout|slide|powerpoint presentation|sans titre|unbenannt|scan(?:ned document)?)[\s\d_-]*[)\]]?$/i;
const IDENTIFIER = /^(?=\S*(?:_|\d{5}))\S+$/;
// A typesetter's job name, with its range of pages.
const JOB_NAME = /\d\.\.\d+$/;
const ACCOUNT =
  /^(?:admin(?:istrator)?|(?:local)?user|owner|author|(?:microsoft office|windows) user)$|^\S*[\d_\\@:]/i;
// Libraries file a writer as "Surname, Given name, 1650-1678".
const CATALOGUED_NAME = /^([^,]+), ([^,]+), \d{3,4}\??-(?:\d{3,4})?\.?$/;

/** Null for what programs put there unasked, such as "Microsoft Word - draft3.doc". */
export function believableTitle(claimed: string | null): string | null {
  const title = cleanText(claimed ?? '');
  const junk = [PRINTED_FROM, FILE_NAME, FILE_PATH, PLACEHOLDER, IDENTIFIER, JOB_NAME];
  return title === '' || junk.some((pattern) => pattern.test(title)) ? null : title;
}

/** Null for the name of a computer account. */
export function believableAuthor(claimed: string | null): string | null {
  const author = cleanText(claimed ?? '');
  if (author === '' || ACCOUNT.test(author) || PLACEHOLDER.test(author)) return null;
  return author.replace(CATALOGUED_NAME, '$2 $1').replace(/ ; /g, ', ');
}
