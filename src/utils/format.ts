export const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

export function formatSize(bytes: number): string {
  if (bytes >= GIGABYTE) return `${Number((bytes / GIGABYTE).toFixed(1))} GB`;
  if (bytes >= 10 * MEGABYTE) return `${Math.round(bytes / MEGABYTE)} MB`;
  return `${Math.ceil((10 * bytes) / MEGABYTE) / 10} MB`;
}

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(1)}x`;
}

/** Rounds down, so that only something finished shows 100%. */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

/** `1 chapter`, `2 chapters`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
