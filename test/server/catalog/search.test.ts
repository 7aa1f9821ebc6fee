import fc from 'fast-check';
import { loadCatalog } from '../../../server/src/catalog/load';
import { coverBytes, epubBytes, record } from '../support/books';
import { startTestServer } from '../support/testServer';

const ALMANACS = Array.from({ length: 35 }, (_, index) =>
  record(100 + index, `Almanac ${index}`, { languages: ['nl'], downloads: 0 }),
);
const BOOKS = [
  record(1, 'Lanterns and Harbours', {
    authors: ['Ashgrove, Miriam', 'Quill, Ada'],
    downloads: 90,
  }),
  record(2, "Le Cœur de l'été", { languages: ['fr', 'la'], downloads: 50 }),
  record(3, "The Beekeeper's Thunderstorm", { aliases: ['Пчёлкин, Иван'], downloads: 95 }),
  record(4, '山中的灯塔', { languages: ['zh'], downloads: 60 }),
  record(5, 'Velvet Nights', { isErotica: true, downloads: 99 }),
  record(6, 'Modern Engines', { deathYear: 1960 }),
  record(7, 'Antique Engines', { deathYear: 1959 }),
  record(8, 'Almanak', { languages: ['de'], downloads: 0 }),
  ...ALMANACS,
];

let server;
let phone;

beforeAll(async () => {
  const file = async (_id, kind) => [kind === 'epub' ? epubBytes() : coverBytes()];
  server = await startTestServer({ catalogSource: { file } });
  phone = await server.newInstall();
  await loadCatalog(server.db, BOOKS);
});

async function idsFor(search) {
  const { body } = await phone.get(`/catalog?${new URLSearchParams(search)}`);
  return body.map((book) => book.id);
}

test('a search answers a plain list of books with our own cover address', async () => {
  expect((await phone.get('/catalog?query=lanterns&language=&page=')).body).toEqual([
    {
      id: 1,
      title: 'Lanterns and Harbours',
      author: 'Ashgrove, Miriam; Quill, Ada',
      language: 'en',
      coverUrl: `${server.url}/covers/1.jpg`,
    },
  ]);
});

test.each([
  ['half-typed words', 'lant harb', 1],
  ['a single letter', 'lanterns h', 1],
  ['any word order', 'harbours miriam LANTERNS', 1],
  ['missing accents', 'coeur ete', 2],
  ['a missing apostrophe', 'beekeepers', 3],
  ['swapped letters', 'lnaterns', 1],
  ['a wrong first letter', 'karbours', 1],
  ['a missing letter', 'harbors', 1],
  ['two typos in a long word', 'thudnerstrm', 3],
  ['a typo in a half-typed word', 'tuhnders', 3],
  ['stray short words', 'the lanterns by ashgrove', 1],
  ["another spelling of the author's name", 'пчелкин', 3],
  ['the middle of a title without spaces', '灯塔', 4],
  ['query syntax', "lanterns & !harbours:* ') --", 1],
])('search forgives %s', async (_, query, id) => {
  expect(await idsFor({ query })).toEqual([id]);
});

test.each(['xylophone', 'lanterns xylophone', '%', 'zq'])('"%s" finds nothing', async (query) => {
  expect(await idsFor({ query })).toEqual([]);
});

test('any text at all is a valid search', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'grapheme' }));
  const isAnswered = async (query) =>
    (await phone.get(`/catalog?${new URLSearchParams({ query })}`)).status === 200;

  await fc.assert(fc.asyncProperty(text, isAnswered), { seed: 8, numRuns: 80 });
});

test('the popular list is ordered by downloads', async () => {
  expect((await idsFor({})).slice(0, 4)).toEqual([3, 1, 4, 2]);
});

test('the popular list leaves out erotica', async () => {
  expect(await idsFor({})).not.toContain(5);
});

test('erotica is found by whoever searches for it', async () => {
  expect(await idsFor({ query: 'velvet' })).toEqual([5]);
});

test('a book in two languages is listed under its second too', async () => {
  expect((await phone.get('/catalog?language=la')).body).toMatchObject([{ id: 2, language: 'la' }]);
});

test.each([{ query: 'almanac' }, { query: 'alamnac', language: 'nl' }, { language: 'nl' }])(
  'the pages of %j list each book once, then end',
  async (search) => {
    const pages = await Promise.all([1, 2, 3].map((page) => idsFor({ ...search, page })));

    expect(pages.map((page) => page.length)).toEqual([30, 5, 0]);
    expect(pages.flat()).toEqual(ALMANACS.map((book) => book.id));
  },
);

test('a book is listed only once 70 full years have passed since its author died', async () => {
  expect(await idsFor({ query: 'engines' })).toEqual([7]);
});

test.each(['/catalog/6/epub', '/catalog/999/epub', '/covers/6.jpg'])(
  '%s is refused although the mirror has it',
  async (path) => {
    expect((await phone.get(path)).status).toBe(404);
  },
);

test('an EPUB is served unchanged, with its length', async () => {
  const { bytes, headers } = await phone.get('/catalog/1/epub');

  expect(bytes).toEqual(epubBytes());
  expect(headers).toMatchObject({
    'content-type': 'application/epub+zip',
    'content-length': '2000',
  });
});

test('a cover loads without an install id', async () => {
  expect((await server.get('/covers/1.jpg')).bytes).toEqual(coverBytes());
});
