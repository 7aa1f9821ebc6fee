import type { Losses } from '../../stores/repair';

function describeLostBooks(titles: Losses['titles']): string {
  const books = titles.length === 1 ? 'One book' : `${titles.length} books`;
  const named = titles.filter((title) => title !== null).map((title) => `“${title}”`);
  const list = named.length > 0 ? `: ${named.join(', ')}` : '';
  return `${books} couldn't be read, and will need adding again${list}.`;
}

/** A paragraph for each kind of loss, the gravest first. */
export function describeLosses({ titles, lackedSpareCopy }: Losses): string {
  return [
    ...(titles.length > 0 ? [describeLostBooks(titles)] : []),
    lackedSpareCopy
      ? "Your places, bookmarks, pronunciations, voices and listening time couldn't all be put back."
      : 'Your places, bookmarks and voices are back.',
    'Saved audio is made again as you listen, and chapters you have heard may show as unheard.',
  ].join('\n\n');
}
