import type { ImportJob } from '../../manuscript';
import { fileNameOf, pathOf, resolveLink } from './addresses';
import type { Archive } from './archive';
import type { ManifestItem } from './packageFile';
import { findAll, hasWord, parseXml, textOf, type XmlElement } from './xml';

export interface ContentsEntry {
  label: string;
  address: string;
  depth: number;
}

/** The EPUB 3 contents, or the EPUB 2 ones where those are missing or nearly empty. */
export async function readContents(
  archive: Archive,
  manifest: ManifestItem[],
  job: ImportJob,
): Promise<ContentsEntry[]> {
  const pathsByName = new Map(manifest.map(({ path }) => [fileNameOf(path), path]));

  /** Links are often written from the wrong folder. */
  function redirected(entry: ContentsEntry): ContentsEntry {
    const path = pathOf(entry.address);
    const truePath = archive.has(path) ? path : (pathsByName.get(fileNameOf(path)) ?? path);
    return { ...entry, address: truePath + entry.address.slice(path.length) };
  }

  async function entriesIn(item: ManifestItem | undefined): Promise<ContentsEntry[]> {
    if (!item || !archive.has(item.path)) return [];
    const root = parseXml(await archive.readText(item.path));
    await job.breathe();
    const list = root && findList(root);
    return list ? collectEntries(list, item.path, 0, []).map(redirected) : [];
  }

  const fromNav = await entriesIn(manifest.find((item) => hasWord(item.properties, 'nav')));
  if (fromNav.length > 1) return fromNav;
  const fromNcx = await entriesIn(
    manifest.find((item) => item.mediaType.includes('ncx') || item.path.endsWith('.ncx')),
  );
  return fromNcx.length > fromNav.length ? fromNcx : fromNav;
}

/** Both kinds of file can also list pages and landmarks. */
function findList(root: XmlElement): XmlElement | undefined {
  const navs = findAll(root, 'nav');
  return (
    navs.find((nav) => hasWord(nav.attributes.type, 'toc')) ??
    navs.find((nav) => nav.attributes.type === undefined) ??
    findAll(root, 'navmap')[0]
  );
}

function collectEntries(
  parent: XmlElement,
  path: string,
  depth: number,
  entries: ContentsEntry[],
): ContentsEntry[] {
  for (const child of parent.children) {
    if (typeof child === 'string') continue;
    const link = linkOf(child);
    if (link?.href)
      entries.push({ label: link.label, address: resolveLink(path, link.href), depth });
    const isItem = child.name === 'li' || child.name === 'navpoint';
    collectEntries(child, path, isItem ? depth + 1 : depth, entries);
  }
  return entries;
}

function linkOf(element: XmlElement): { label: string; href: string | undefined } | null {
  if (element.name === 'a') return { label: textOf(element), href: element.attributes.href };
  if (element.name !== 'navpoint') return null;
  return {
    label: textOf(findAll(element, 'navlabel')[0]),
    href: findAll(element, 'content')[0]?.attributes.src,
  };
}
