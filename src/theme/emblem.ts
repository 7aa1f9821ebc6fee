/** Inkhum's mark, a humming drop of ink, as SVG paths on a 100 grid. */
export const EMBLEM = {
  drop: 'M50 4C58 20 83 42 83 63a33 33 0 0 1-66 0C17 42 42 20 50 4z',
  hum: 'M32 60v7M41 53v21M50 45v36M59 55v17M68 60v7',
  humWidth: 5,
};
