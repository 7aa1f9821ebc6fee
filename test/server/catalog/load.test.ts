import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { loadCatalog } from '../../../server/src/catalog/load';
import { createMirrorSource } from '../../../server/src/catalog/mirror';
import { readRecord } from '../../../server/src/catalog/rdf';
import { record } from '../support/books';
import { person, rdf } from '../support/rdf';
import { serveOnLoopback, startTestServer } from '../support/testServer';

// Node cannot write bzip2. This holds Tides, Orchards, a copyrighted book and one under `test/`.
const FEED = readFileSync(join(__dirname, 'feed.tar.bz2'));

const reloadCatalog = jest.fn();
let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ reloadCatalog });
  phone = await server.newInstall();
});

beforeEach(() => loadCatalog(server.db, [record(9, 'Last Week')]));

const titles = async () => (await phone.get('/catalog')).body.map((book) => book.title);

async function loadFrom(answer) {
  const CATALOG_MIRROR_URL = await serveOnLoopback((_request, response) => answer(response));
  return loadCatalog(server.db, createMirrorSource({ CATALOG_MIRROR_URL }).records());
}

test("a feed's public-domain books replace the catalog", async () => {
  await loadFrom((response) => response.end(FEED));

  expect(await titles()).toEqual(['Tides', 'Orchards']);
});

test.each([
  ['is missing', (response) => response.writeHead(404).end(), 'no feed'],
  ['is empty', (response) => response.end(), 'no books'],
  ['is an error page', (response) => response.end('<html>Sorry</html>'), 'damaged'],
  ['ends early', (response) => response.end(FEED.subarray(0, -12)), 'damaged'],
  [
    'breaks off',
    (response) => response.write(FEED.subarray(0, 99), () => response.destroy()),
    'cut off',
  ],
])('a feed that %s leaves the catalog as it was', async (_, answer, reason) => {
  await expect(loadFrom(answer)).rejects.toThrow(reason);

  expect(await titles()).toEqual(['Last Week']);
});

test('searches see the old catalog while the new one loads', async () => {
  let seenMeanwhile;
  async function* records() {
    for (let id = 1; id <= 1_001; id++) yield record(id, 'Tides');
    seenMeanwhile = await titles();
  }

  await loadCatalog(server.db, records());

  expect(seenMeanwhile).toEqual(['Last Week']);
});

test('two loads at once leave one whole catalog', async () => {
  await Promise.all([
    loadCatalog(server.db, [record(1, 'Tides')]),
    loadCatalog(server.db, [record(2, 'Orchards')]),
  ]);

  expect(await titles()).toHaveLength(1);
});

test('a number that the feed repeats is one book', async () => {
  expect(await loadCatalog(server.db, [record(1, 'Tides'), record(1, 'Tides')])).toBe(1);
});

test('a title that is one endless word does not stop the load', async () => {
  expect(await loadCatalog(server.db, [record(1, 'tide'.repeat(600))])).toBe(1);
});

test('no value in a field of a record stops the load', async () => {
  const value = fc.oneof(
    fc.maxSafeInteger(),
    fc.double(),
    fc.stringMatching(/^[^<]*$/),
    fc.constantFrom('', '&#0;', '&#xD800;', '&#x110000;', '&unknown;', '<i>Tides</i>'),
  );
  const fields = fc.oneof(
    fc.record({ id: fc.maxSafeNat() }),
    fc.record({ title: value }),
    fc.record({ downloads: value }),
    fc.tuple(value, value).map((author) => ({ more: person('dcterms:creator', ...author) })),
  );
  const records = fc.sample(fields, { seed: 8, numRuns: 300 }).map(rdf).map(readRecord);

  expect(await loadCatalog(server.db, records.filter(Boolean))).toBeGreaterThan(0);
});

test('the weekly job reloads the catalog', async () => {
  await server.runJob('reload_catalog');

  expect(reloadCatalog).toHaveBeenCalled();
});
