import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a swipe turns to the next step', async () => {
  await launchApp({ firstRun: true });

  act(() => fireGestureHandler(getByGestureTestId('onboarding-swipe'), [{ translationX: -90 }]));

  expect(await screen.findByText('Pick a voice')).toBeVisible();
});

test("Android's Back returns to the step before", async () => {
  await launchApp({ firstRun: true });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Continue');
  android.restore();

  const [, pressBack] = listen.mock.lastCall;
  act(() => void pressBack());

  expect(await screen.findByText('Import a book')).toBeVisible();
});
