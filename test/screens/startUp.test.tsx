import { screen } from '@testing-library/react-native';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { launchApp, press } from '../support/launchApp';

test('a launch that fails can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const openSqlite = jest.fn(openMemorySqlite).mockRejectedValueOnce(new Error('busy'));
  await launchApp({ device: { openSqlite, reportError: jest.fn() } });

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});
