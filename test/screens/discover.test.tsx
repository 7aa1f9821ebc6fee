import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, press } from '../support/launchApp';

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
  expect(screen.getByText('Le Café des étoiles')).toBeVisible();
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
