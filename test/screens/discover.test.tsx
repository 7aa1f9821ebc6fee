import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CATALOG_PAGE_SIZE, MAX_QUERY_LENGTH } from '../../src/api/contract';
import { launchApp, press } from '../support/launchApp';
import { startScriptedBackend } from './scriptedBackend';

const volume = (id) => ({
  id,
  title: `Volume ${id}`,
  author: '',
  language: 'en',
  coverUrl: 'none',
});

async function launchWithCatalog(catalog) {
  const backendUrl = await startScriptedBackend({ '/catalog': catalog });
  await launchApp({ device: { backendUrl } });
}

test('the catalog recovers by itself when the phone comes back online', async () => {
  const app = await launchApp();
  act(() => app.phone.online.set(false));
  await press('Discover', 'tab');
  await screen.findByText('Connect to browse free books');

  act(() => app.phone.online.set(true));

  expect(await screen.findByText('A Winter with Bees')).toBeVisible();
});

test('the language filter leaves only that language', async () => {
  await launchApp();
  await press('Discover', 'tab');

  await press('French');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Download/ })).toHaveLength(1));
  expect(await screen.findByText('Le Café des étoiles')).toBeVisible();
});

test('the search field takes no more than the backend accepts', async () => {
  await launchApp();

  await press('Discover', 'tab');

  expect(await screen.findByLabelText('Find a free book')).toHaveProp(
    'maxLength',
    MAX_QUERY_LENGTH,
  );
});

test('a refused download shows a notice and creates no book', async () => {
  const app = await launchApp();
  const { download } = app.phone.files;
  app.phone.files.download = (request) => download({ ...request, url: `${request.url}-gone` });
  await press('Discover', 'tab');

  await press('Download A Winter with Bees');

  expect(await screen.findByText("This book can't be downloaded just now.")).toBeVisible();
  expect(await app.phone.sqlite.all('SELECT id FROM books')).toEqual([]);
});

test('the end of a full page brings the next one', async () => {
  const fullPage = Array.from({ length: CATALOG_PAGE_SIZE }, (_, index) => volume(index));
  await launchWithCatalog(({ page }) => (page === '1' ? fullPage : [volume(100)]));
  await press('Discover', 'tab');

  fireEvent(await screen.findByText('Popular titles'), 'endReached');

  expect(await screen.findByText('Volume 100')).toBeVisible();
});

describe('a call that stalls', () => {
  afterEach(() => jest.useRealTimers());

  async function stallFor(ms) {
    const catalog = jest.fn(() => [volume(1)]).mockReturnValueOnce(undefined);
    await launchWithCatalog(catalog);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await press('Discover', 'tab');
    while (catalog.mock.calls.length === 0) await new Promise(setImmediate);
    await act(() => jest.advanceTimersByTimeAsync(ms));
  }

  test('is still awaited after 14 s', async () => {
    await stallFor(14_000);

    expect(screen.getByLabelText('Loading free books')).toBeVisible();
  });

  test('can be retried after 15 s', async () => {
    await stallFor(15_100);
    jest.useRealTimers();
    await screen.findByText('This is taking too long');

    await press('Retry');

    expect(await screen.findByText('Volume 1')).toBeVisible();
  });
});
