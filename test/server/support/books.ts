export function record(id, title, more = {}) {
  return {
    id,
    title,
    authors: [],
    aliases: [],
    languages: ['en'],
    downloads: 1,
    deathYear: null,
    isErotica: false,
    ...more,
  };
}

function framed(startHex, endHex, size) {
  const bytes = Buffer.alloc(size, 'x');
  bytes.write(startHex, 'hex');
  bytes.write(endHex, size - endHex.length / 2, 'hex');
  return bytes;
}

export const epubBytes = (size = 2_000) => framed('504b0304', '504b0506', size);
export const coverBytes = () => framed('ffd8ff', 'ffd9', 300);
