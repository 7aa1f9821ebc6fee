import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { withTiming } from 'react-native-reanimated';
import { press } from '../support/launchApp';
import { advanceToFrame, focalParts } from '../support/listening';
import { bookOf, readAlong, tap } from './playerSetUp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { ...reanimated, __esModule: true, withTiming: jest.fn(reanimated.withTiming) };
});

const TEN_SECONDS_OF_READ_ALONG_LEFT = { readAlongMs: 1_190_000 };
const LIMIT_NOTICE = /today's 20 minutes of read-along/;

test('a tap on a word seeks to it', async () => {
  const app = await readAlong();

  await tap(app, 'kettle');

  await waitFor(() => expect(focalParts()).toEqual(['ke', 't', 'tle']));
  expect(await screen.findByTestId('spoken-word')).toHaveTextContent('kettle');
});

test('with double tap on, only the second tap seeks', async () => {
  const app = await readAlong({ settings: { doubleTapJump: true } });

  await tap(app, 'kettle');
  await waitFor(() => expect(focalParts().join('')).toBe('The'));

  await tap(app, 'kettle');
  await waitFor(() => expect(focalParts().join('')).toBe('kettle'));
});

test.each([
  ['Previous sentence', 'The'],
  ['Repeat this sentence', 'Gulls'],
  ['Next sentence', 'Nobody'],
])('%s goes to the start of that sentence', async (button, firstWord) => {
  const html = '<p>The tide turned at noon. Gulls followed the boats home. Nobody met them.</p>';
  const app = await readAlong({ books: bookOf(html) });
  await tap(app, 'boats');

  await press(button);
  await advanceToFrame(app, 20);

  await waitFor(() => expect(focalParts().join('')).toBe(firstWord));
});

test('a skipped note is on the page, and a tap reads it', async () => {
  const html = `<p>The tide turned at noon, and the boats came home.</p>
      <aside epub:type="footnote"><p>Almanacs disagree.</p></aside><p>Nobody was there to meet them.</p>`;
  const app = await readAlong({ books: bookOf(html) });
  await press('Pause');
  expect(await screen.findByText('Skipped · tap to hear')).toBeVisible();

  await tap(app, 'Almanacs');

  expect(app.phone.soundCount()).toBe(1);
  await waitFor(() => expect(focalParts().join('')).toBe('Almanacs'));
});

test.each([
  ['fades in', false],
  ['cuts in under reduced motion', true],
])('a new word %s', async (_change, reducesMotion) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reducesMotion);
  const app = await readAlong();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  withTiming.mockClear();

  await tap(app, 'kettle');

  expect(withTiming).toHaveBeenCalledTimes(reducesMotion ? 0 : 1);
});

test('scrolling by hand offers the way back to the voice', async () => {
  await readAlong();
  expect(screen.queryByText('Back to the voice')).toBeNull();

  fireEvent(await screen.findByTestId('page'), 'scrollBeginDrag');
  await press('Back to the voice');

  expect(screen.queryByText('Back to the voice')).toBeNull();
});

test('a drag turns the dial, with a haptic at each step', async () => {
  await readAlong();
  const drag = [0, 0, 2, 7, 8, 14, 21].map((translationX) => ({ translationX }));

  await act(async () => fireGestureHandler(getByGestureTestId('sync-dial'), drag));

  expect(await screen.findByText('Sync +75 ms, words earlier')).toBeVisible();
  expect(selectionAsync).toHaveBeenCalledTimes(3);
});

test('at the daily limit it gives way to the plain text, and audio goes on', async () => {
  const app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });

  await app.advance(11_000);

  expect(await screen.findByText(LIMIT_NOTICE)).toBeVisible();
  await waitFor(() => expect(focalParts()).toBeNull());
  expect(screen.queryByTestId('spoken-word')).toBeNull();
  expect(await screen.findByText('kettle')).toBeVisible();
  expect(app.phone.soundCount()).toBe(1);
});

test('time under another screen does not count toward the limit', async () => {
  const app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });

  await press(/^Voice/);
  await app.advance(11_000);
  await press('Back');

  await waitFor(() => expect(focalParts()).not.toBeNull());
});

test('it draws nothing while the app is in the background', async () => {
  const app = await readAlong();

  act(() => app.phone.foreground.set(false));
  await advanceToFrame(app, 2000);

  await waitFor(() => expect(focalParts().join('')).toBe('The'));
});

test('holding a Chinese character asks which word to respell', async () => {
  await readAlong({
    books: bookOf(
      '<p>The old general was known to everyone in the city as 董卓 in those days.</p>',
    ),
  });

  fireEvent(await screen.findByText('董'), 'longPress');

  expect(await screen.findByLabelText('Printed word')).toBeVisible();
});

test('a respelling that was typed is not dropped without asking', async () => {
  await readAlong();
  fireEvent(await screen.findByText('kettle'), 'longPress');
  fireEvent.changeText(await screen.findByLabelText('Say it as'), 'kettul');

  fireEvent(await screen.findByText('Respell “kettle”'), 'accessibilityEscape');
  await press('Keep editing');

  expect(await screen.findByLabelText('Say it as')).toHaveDisplayValue('kettul');
});
