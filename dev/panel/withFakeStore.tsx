import type { ComponentType } from 'react';
import type { Device } from '../../src/types/device';
import { createCondition } from '../../src/utils/condition';
import { createFakeBilling } from '../standIns/fakeBilling';
import { createMovableClock } from '../standIns/movableClock';
import { DevPanel } from './DevPanel';

/** Gives a device the fake store and a clock that moves, and returns the panel that works them. */
export function withFakeStore(base: Omit<Device, 'billing'>): {
  device: Device;
  Panel: ComponentType;
} {
  const clock = createMovableClock(base.clock);
  const billing = createFakeBilling(clock);
  const foreground = createCondition(base.foreground.holds());
  base.foreground.subscribe((holds) => foreground.set(holds));

  // Whoever sets a phone's clock leaves the app to do it, and the app notices on their return.
  function moveClock(ms: number): void {
    foreground.set(false);
    clock.moveBy(ms);
    foreground.set(true);
  }

  return {
    device: { ...base, clock, billing, foreground },
    Panel: () => <DevPanel billing={billing} clock={clock} onMoveClock={moveClock} />,
  };
}
