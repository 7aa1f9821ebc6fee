import { readRecord } from '../../../server/src/catalog/rdf';
import { person, rdf, valued } from '../support/rdf';

test('a book without an author is still a book', () => {
  expect(readRecord(rdf({}))).toEqual({
    id: 42,
    title: 'Tides',
    authors: [],
    aliases: [],
    languages: ['en'],
    downloads: 17,
    deathYear: null,
    isErotica: false,
  });
});

test.each([
  { rights: 'Copyrighted.' },
  { type: 'Sound' },
  { title: '' },
  { format: 'application/pdf' },
])('a record with %j is left out', (difference) => {
  expect(readRecord(rdf(difference))).toBeNull();
});

test.each([
  ['Tides : $b a memoir', 'Tides: a memoir'],
  ['Tides&#13;\nA Memoir', 'Tides: A Memoir'],
  ['Salt &amp; Sand', 'Salt & Sand'],
  ['1066', '1066'],
])('the title %j is shown as %j', (title, shown) => {
  expect(readRecord(rdf({ title })).title).toBe(shown);
});

test("a translator is no author, but the translator's death counts", () => {
  const more =
    person('dcterms:creator', 'Thales', -546) + person('marcrel:trl', 'Quill, Ada', 1971);

  expect(readRecord(rdf({ more }))).toMatchObject({ authors: ['Thales'], deathYear: 1971 });
});

test('an author who is named again as translator does not spoil the record', () => {
  const more =
    person('dcterms:creator', 'Quill, Ada', 1901) + '<marcrel:trl rdf:resource="agents/1"/>';

  expect(readRecord(rdf({ more }))).toMatchObject({ authors: ['Quill, Ada'], deathYear: 1901 });
});

test.each([
  ['Erotic poetry', true],
  ['Arteriosclerotic disease', false],
])('the subject %j makes a book erotica: %j', (subject, isErotica) => {
  expect(readRecord(rdf({ more: valued('dcterms:subject', subject) })).isErotica).toBe(isErotica);
});
