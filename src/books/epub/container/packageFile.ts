import type { ImportJob } from '../../manuscript';
import { damaged, notAnEpub } from '../refusals';
import { fileNameOf, resolveLink } from './addresses';
import type { Archive } from './archive';
import { type Metadata, readMetadata } from './metadata';
import { findAll, hasWord, parseXml, textOf, type XmlElement } from './xml';

const CONTAINER_PATH = 'meta-inf/container.xml';

const OTHER_ZIPS: [telltalePath: RegExp, kind: string][] = [
  [/^word\/document\.xml$/, 'a Word document'],
  [/^content\.xml$/, 'a LibreOffice document'],
  [/^index\/document\.iwa$/, 'a Pages document'],
  [/\.(epub|pdf)$/, 'a zip archive with a book inside'],
];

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
  // People also zip the folder that holds the book, and macOS then adds a shadow of each file.
  const paths = archive.paths.filter((path) => !fileNameOf(path).startsWith('._'));
  const containerPath = archive.has(CONTAINER_PATH)
    ? CONTAINER_PATH
    : paths.find((path) => path.endsWith(`/${CONTAINER_PATH}`));
  const named = containerPath ? await packagesNamedIn(archive, containerPath) : [];
  const packagePath = named.find(archive.has) ?? paths.find((path) => path.endsWith('.opf'));

  if (packagePath) return packagePath;
  if (containerPath) throw damaged();
  const kind = OTHER_ZIPS.find(([sign]) => paths.some((path) => sign.test(path)))?.[1];
  throw notAnEpub(kind ?? 'a zip archive');
}

async function packagesNamedIn(archive: Archive, containerPath: string): Promise<string[]> {
  const container = parseXml(await archive.readText(containerPath));
  const bookRoot = containerPath.slice(0, -CONTAINER_PATH.length);
  return (container ? findAll(container, 'rootfile') : []).map(({ attributes }) =>
    resolveLink(bookRoot, attributes['full-path'] ?? ''),
  );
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
