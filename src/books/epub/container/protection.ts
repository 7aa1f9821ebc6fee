import { resolveLink } from './addresses';
import type { Archive } from './archive';
import { findAll, parseXml } from './xml';

const ENCRYPTION_LIST = 'meta-inf/encryption.xml';

// Where Adobe, Kobo, Apple and Readium LCP keep a book's licence.
const LICENCE_FILE = /(^|\/)(rights\.xml|sinf\.xml|license\.lcpl)$/;

/** Obfuscated fonts are listed here too, so only an encrypted page means that a book is protected. */
export async function readEncryptedPaths(archive: Archive): Promise<Set<string>> {
  const listPath = archive.paths.find((path) => path.endsWith(ENCRYPTION_LIST));
  const list = listPath && parseXml(await archive.readText(listPath));
  if (!list) return new Set();

  const bookRoot = listPath.slice(0, -ENCRYPTION_LIST.length);
  return new Set(
    findAll(list, 'cipherreference').map(({ attributes }) =>
      resolveLink(bookRoot, attributes.URI ?? ''),
    ),
  );
}

/** Not proof by itself, since open books can carry one too. It explains pages that are gibberish. */
export function hasLicenceFile(archive: Archive): boolean {
  return archive.paths.some((path) => LICENCE_FILE.test(path));
}
