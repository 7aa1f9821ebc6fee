import { act, fireEvent, screen } from '@testing-library/react-native';
import { SHORT_NOVEL } from './epubs';
import { press } from './launchApp';

/** From the Library to the Player, with the book's first moment heard. */
export async function playBook(app, title = SHORT_NOVEL.title) {
  await press(new RegExp(`^${title}`));
  await press('Play');
  await screen.findByRole('button', { name: 'Read along' });
  await app.advance(100);
}

/** A screen reader's swipes on a slider or a dial. Negative `steps` go down. */
export async function adjust(name, steps) {
  const control = await screen.findByRole('adjustable', { name });
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(steps); step++) {
    await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent }));
  }
}

/** In the Player, one of the speed sheet's own choices, such as `2.0x` or `3.0x`. */
export async function chooseSpeed(label) {
  await press(/^Speed/);
  await press(label);
  await press('Done');
}
