import { MEBIBYTE } from '../fileFormat';
import { ImportError, PROTECTED_MESSAGE } from '../importError';

/** Each is far above any real book: War and Peace has 400 entries, 4 MB of markup and a depth of 10. */
export const LIMITS = {
  entries: 20_000,
  entryBytes: 32 * MEBIBYTE,
  unpackedBytes: 128 * MEBIBYTE,
  tagsInEntry: 500_000,
  paragraphs: 500_000,
  nesting: 500,
};

export function damaged(): ImportError {
  return new ImportError('unreadable', 'This EPUB is damaged. Try getting a new copy.');
}

export function cutOff(): ImportError {
  return new ImportError(
    'unreadable',
    'This EPUB is incomplete: its end is missing. Try downloading it again.',
  );
}

export function missingChapters(): ImportError {
  return new ImportError(
    'unreadable',
    'This EPUB is damaged: some of its chapters are missing. Try getting a new copy.',
  );
}

export function notAnEpub(kind: string): ImportError {
  return new ImportError('unreadable', `This file is ${kind}, not an EPUB or a PDF`);
}

export function notUtf8(): ImportError {
  return new ImportError(
    'unreadable',
    "This EPUB's text is damaged, or not saved as UTF-8. Convert it to EPUB again and import the new file.",
  );
}

export function garbledNames(): ImportError {
  return new ImportError(
    'unreadable',
    "The names of this EPUB's files lost their accents when it was zipped. Try getting a new copy.",
  );
}

export function unusualCompression(): ImportError {
  return new ImportError(
    'unreadable',
    'This EPUB was zipped with a compression that EPUBs do not use. Zip it again with Deflate.',
  );
}

export function onlyPictures(): ImportError {
  return new ImportError('no-text', 'This EPUB has only pictures, and no text to read');
}

export function locked(): ImportError {
  return new ImportError('protected', PROTECTED_MESSAGE);
}

export function tooManyEntries(): ImportError {
  return new ImportError(
    'too-large',
    `This EPUB holds over ${LIMITS.entries} files, too many to import`,
  );
}

export function unpacksTooLarge(): ImportError {
  return new ImportError('too-large', 'This EPUB is too large to import once it is unpacked');
}

export function tooMuchMarkup(): ImportError {
  return new ImportError('too-large', 'This EPUB has too many tags or paragraphs to import');
}

export function nestedTooDeeply(): ImportError {
  return new ImportError('unreadable', "This EPUB's markup is nested too deeply to read");
}
