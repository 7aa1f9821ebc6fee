const LONGEST_SPOKEN_PATH_CHARACTERS = 32;

const EMAIL = /^[\w.+-]+@[\w-]+(?:\.[\w-]+)+$/;
const WEB_ADDRESS = /^<?([a-z]+:\/\/)?([\w-]+(?:\.[\w-]+)*)(?::\d+)?(\/[^?#>]*)?(?:[?#].*)?>?$/i;
const KNOWN_HOST =
  /^www\.|\.(?:com|org|net|edu|gov|info|io|app|dev|co|uk|us|ca|au|eu|de|fr|es|nl|pl|ru|br|pt|jp|cn|tv|ai)$/;
const READABLE_PATH = /^(?:[/._-]+(?:[A-Za-z][a-z]*|\d{1,4}))*$/;
const SPELLED_LABEL = /^(?:[b-df-hj-np-tv-xz]+|io|uk|us|ca|au|eu|ai|ac|edu)$/;

/**
 * The parts of a web or mail address that a narrator would say, or nothing if the text is no
 * address. The scheme and the query are left out, and so is a path that nobody could follow by ear.
 */
export function addressParts(text: string): string[] | undefined {
  const address = EMAIL.test(text) ? text : briefWebAddress(text);
  return address
    ?.toLowerCase()
    .match(/[a-z]+|\d+|[./@]/g)
    ?.map((part) => (SPELLED_LABEL.test(part) ? [...part.toUpperCase()].join('.') : part));
}

function briefWebAddress(text: string): string | undefined {
  const [, scheme, host, fullPath = ''] = WEB_ADDRESS.exec(text) ?? [];
  if (!host || !(scheme || KNOWN_HOST.test(host))) return undefined;
  const path = fullPath.replace(/\/$/, '');
  const isReadable = path.length <= LONGEST_SPOKEN_PATH_CHARACTERS && READABLE_PATH.test(path);
  return isReadable ? host + path : host;
}
