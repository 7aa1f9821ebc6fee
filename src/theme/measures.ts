export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  block: 40,
  wide: 48,
  vast: 64,
} as const;

export const corner = { tight: 6, control: 10, card: 16, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Past this text size, bars and icons stop growing and decoration gives its room to the words. */
export const LARGE_TEXT_SCALE = 1.5;

export const shadow = {
  resting: '0 2px 6px rgba(51, 35, 14, 0.14)',
  floating: '0 8px 24px rgba(51, 35, 14, 0.18)',
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const motionMs = { quick: 90, calm: 220 } as const;
