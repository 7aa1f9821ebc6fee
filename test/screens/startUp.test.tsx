import { screen } from '@testing-library/react-native';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { DiskFullError } from '../../src/utils/errors';
import { blankTable, garbleHeader } from '../support/databaseDamage';
import { BOOK_TITLES, launchApp, press } from '../support/launchApp';

const [TITLE] = BOOK_TITLES;
const BOOK_TILE = new RegExp(`^${TITLE}`);

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

function launchFailingWith(...failures) {
  const openSqlite = jest.fn(openMemorySqlite);
  for (const failure of failures) openSqlite.mockRejectedValueOnce(failure);
  return launchApp({ device: { openSqlite, reportError: jest.fn() } });
}

async function launchAfter(damage) {
  const app = await launchApp({ books: 1, device: { reportError: jest.fn() } });
  await damage(app.phone);
  await app.restart();
}

test('a launch that fails can be tried again', async () => {
  await launchFailingWith(new Error('busy'));

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a launch that had to make room says so', async () => {
  await launchFailingWith(new DiskFullError());

  expect(screen.getAllByText(/saved audio was cleared/)[0]).toBeVisible();
});

test('a launch that still finds no room names the cause', async () => {
  await launchFailingWith(new DiskFullError(), new DiskFullError());

  expect(screen.getByRole('heading', { name: 'Your phone is out of space' })).toBeVisible();
});

test('a damaged page met on opening a book leads through a repair to the Library', async () => {
  await launchAfter(({ sqlite }) => blankTable(sqlite, 'heardSegments'));

  await press(BOOK_TILE);
  await press('Repair library');
  await press('Continue');

  expect(await screen.findByRole('button', { name: BOOK_TILE })).toBeVisible();
});

test('damage that SQLite does not notice can be repaired once trying again has failed', async () => {
  await launchAfter(({ sqlite }) => sqlite.run(`INSERT INTO voices VALUES ('a', 'ready', '[{')`));

  await press('Try again');
  await press('Try a repair');
  await press('Repair library');
  await press('Continue');

  expect(await screen.findByRole('button', { name: BOOK_TILE })).toBeVisible();
});

test('a repair can be put off', async () => {
  await launchAfter(({ sqlite }) => blankTable(sqlite, 'heardSegments'));

  await press(BOOK_TILE);
  await press('Not now');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a repair names the book that it could not keep', async () => {
  await launchAfter(({ sqlite, files }) => {
    garbleHeader(sqlite);
    return files.remove('documents/books');
  });

  await press('Repair library');

  expect(await screen.findByText(new RegExp(`couldn't be read.*${TITLE}`))).toBeVisible();
});
