import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../support/launchApp';

test('the three steps lead to the voice picker', async () => {
  await launchApp({ firstRun: true });

  await press('Continue');
  await press('Continue');
  await press('Choose a voice');

  expect(await screen.findByText('Linda')).toBeVisible();
});

test('onboarding is not shown again after a restart', async () => {
  const app = await launchApp({ firstRun: true });
  await press('Skip');

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeVisible();
});
