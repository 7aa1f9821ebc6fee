import type { ImportJob } from '../../manuscript';
import { damaged, notAnEpub } from '../refusals';
import { resolveLink } from './addresses';
import type { Archive } from './archive';
import { type Metadata, readMetadata } from './metadata';
import { findAll, hasWord, parseXml, textOf, type XmlElement } from './xml';

const CONTAINER_PATH = 'meta-inf/container.xml';

export interface ManifestItem {
  id: string;
  path: string;
  mediaType: string;
  properties: string;
}

interface SpineItem extends ManifestItem {
  /** False for matter outside the reading order, such as pop-up notes. */
  isLinear: boolean;
}

export interface PackageFile {
  metadata: Metadata;
  manifest: ManifestItem[];
  spine: SpineItem[];
  /** One file is one printed page. */
  isFixedLayout: boolean;
  /** EPUB 2's two ways to name a cover: a manifest id, and the path of a page or picture. */
  coverId: string | undefined;
  coverPagePath: string | undefined;
}

export async function readPackageFile(archive: Archive, job: ImportJob): Promise<PackageFile> {
  const path = await findPackagePath(archive);
  const root = parseXml(await archive.readText(path));
  if (!root) throw damaged();
  await job.breathe();

  const manifest = findAll(root, 'item').map(({ attributes }) => ({
    id: attributes.id ?? '',
    path: resolveLink(path, attributes.href ?? ''),
    mediaType: attributes['media-type'] ?? '',
    properties: attributes.properties ?? '',
  }));
  const spine = readSpine(root, manifest);
  if (spine.length === 0) throw damaged();

  const [metadata = root] = findAll(root, 'metadata');
  const metas = findAll(metadata, 'meta');
  const layout = metas.find((meta) => meta.attributes.property === 'rendition:layout');
  const coverPage = findAll(root, 'reference').find(({ attributes }) =>
    hasWord(attributes.type, 'cover'),
  );
  return {
    metadata: readMetadata(metadata),
    manifest,
    spine,
    isFixedLayout: textOf(layout) === 'pre-paginated',
    coverId: metas.find((meta) => meta.attributes.name === 'cover')?.attributes.content,
    coverPagePath: coverPage && resolveLink(path, coverPage.attributes.href ?? ''),
  };
}

async function findPackagePath(archive: Archive): Promise<string> {
  const container = archive.has(CONTAINER_PATH) && parseXml(await archive.readText(CONTAINER_PATH));
  const named = (container ? findAll(container, 'rootfile') : []).map(({ attributes }) =>
    resolveLink('', attributes['full-path'] ?? ''),
  );
  // People also zip the folder that holds the book, and macOS then adds shadow copies.
  const path =
    named.find(archive.has) ??
    archive.paths.find((each) => each.endsWith('.opf') && !each.startsWith('__macosx/'));

  if (path) return path;
  if (archive.has(CONTAINER_PATH)) throw damaged();
  throw notAnEpub(archive.has('word/document.xml') ? 'a Word document' : 'a zip archive');
}

function readSpine(root: XmlElement, manifest: ManifestItem[]): SpineItem[] {
  const itemsById = new Map(manifest.map((item) => [item.id, item]));
  const itemsByPath = new Map<string, SpineItem>();
  for (const { attributes } of findAll(root, 'itemref')) {
    const item = itemsById.get(attributes.idref ?? '');
    if (item && !itemsByPath.has(item.path)) {
      itemsByPath.set(item.path, { ...item, isLinear: attributes.linear !== 'no' });
    }
  }
  return [...itemsByPath.values()];
}
