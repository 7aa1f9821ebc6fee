import texts from './texts.json';

// Far above Project Gutenberg's numbers, so that a sample is never taken for a real book.
const FIRST_ID = 900_001;

export const SAMPLE_BOOKS = texts.map((text, index) => ({
  ...text,
  id: FIRST_ID + index,
  byline: text.author.split(', ').reverse().join(' '),
}));

export type SampleBook = (typeof SAMPLE_BOOKS)[number];
