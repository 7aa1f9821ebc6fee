import { SPEED } from '../../src/types/settings';
import { snapToStep } from '../../src/utils/steppedRange';

test('a value snaps to an exact tenth', () => {
  expect(snapToStep(1.23, SPEED)).toBe(1.2);
});

test('a value past either end stops there', () => {
  expect([snapToStep(0.1, SPEED), snapToStep(9, SPEED)]).toEqual([0.5, 3]);
});
