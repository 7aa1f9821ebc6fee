import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { press } from '../support/launchApp';
import { adjust, advanceToFrame, focalParts } from '../support/listening';
import { bookOf, play, readAlong } from './playerSetUp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

const valueOf = (name) => screen.getByRole('adjustable', { name }).props['aria-valuetext'];

test('a swipe on the position reads out a time 15 s on', async () => {
  const app = await readAlong({
    books: bookOf('<p>The boats came home at noon.</p>'.repeat(600)),
  });

  await adjust('Position in chapter', 1);
  await app.advance(300);

  await waitFor(() => expect(valueOf('Position in chapter')).toMatch(/^0:15, with \d+:\d\d left$/));
});

test('a swipe on the dial reads out the next offset', async () => {
  await readAlong();

  await adjust('Sync', -1);

  await waitFor(() => expect(valueOf('Sync')).toBe('−25 ms, words later'));
});

test('a swipe on the speed reads out the next speed', async () => {
  await play();
  await press(/^Speed/);

  await adjust('Speed', 1);

  await waitFor(() => expect(valueOf('Speed')).toBe('1.1x'));
});

test('a sheet holds focus', async () => {
  await play();
  await press(/^Sleep timer/);

  const [sheet] = screen.UNSAFE_getAllByProps({ accessibilityViewIsModal: true });
  expect(within(sheet).getByText('End of chapter')).toBeVisible();
});

test('a sheet closes with the escape gesture', async () => {
  await play();
  await press(/^Sleep timer/);

  fireEvent(await screen.findByText('End of chapter'), 'accessibilityEscape');

  expect(screen.queryByText('End of chapter')).toBeNull();
});

test.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])("%s's double tap plays a paragraph from its start", async (_reader, event) => {
  const app = await readAlong();

  fireEvent(await screen.findByText('letter.'), event, {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceToFrame(app, 20);

  await waitFor(() => expect(focalParts().join('')).toBe('On'));
});

test('the large word is hidden from screen readers', async () => {
  await readAlong();

  await waitFor(() => expect(focalParts()).not.toBeNull());
  expect(screen.queryByTestId('focal-word', { includeHiddenElements: false })).toBeNull();
});
