import { BINDING_CLOTHS, BINDING_LETTERING } from '../../src/theme/bindings';
import { PALETTES } from '../../src/theme/palettes';

const SURFACES = ['paper', 'panel', 'well', 'accentWash'];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(PALETTES))('$name', ({ colors }) => {
  const weakPairs = (inks, surfaces, least) =>
    inks.flatMap((ink) =>
      surfaces
        .filter((surface) => contrast(colors[ink], colors[surface]) < least)
        .map((surface) => `${ink} on ${surface}`),
    );

  test('text reaches 4.5:1 on every surface', () => {
    const inks = ['ink', 'inkSoft', 'accent', 'alert', 'positive'];
    expect(weakPairs(inks, SURFACES, 4.5)).toEqual([]);
  });

  test('a button label reaches 4.5:1', () => {
    expect(weakPairs(['onAccent'], ['accent', 'alert'], 4.5)).toEqual([]);
  });

  test('the spoken word reaches 4.5:1', () => {
    expect(weakPairs(['onMarker', 'ink'], ['marker'], 4.5)).toEqual([]);
  });

  test('outlines reach 3:1 on every surface', () => {
    expect(weakPairs(['outline'], SURFACES, 3)).toEqual([]);
  });
});

test.each(BINDING_CLOTHS)('a title reaches 4.5:1 on the cloth %s', (cloth) => {
  expect(contrast(BINDING_LETTERING, cloth)).toBeGreaterThanOrEqual(4.5);
});
