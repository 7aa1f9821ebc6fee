/** File names in a zip and in its links often differ in case, or in how accents are composed. */
export function pathKey(path: string): string {
  return path.normalize('NFC').toLowerCase().split('\\').join('/');
}

export function isWebLink(href: string): boolean {
  return /^[a-z][a-z+.-]*:/i.test(href);
}

/** The address that a link in the file at `from` leads to: `path`, or `path#id`. */
export function resolveLink(from: string, href: string): string {
  const [relativePath, id] = href.trim().split('#');
  const path = relativePath === '' ? from : resolvePath(from, pathKey(unescaped(relativePath)));
  return id ? `${path}#${unescaped(id)}` : path;
}

export function pathOf(address: string): string {
  return address.split('#')[0];
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function resolvePath(from: string, relativePath: string): string {
  const steps = relativePath.startsWith('/') ? [] : from.split('/').slice(0, -1);
  for (const step of relativePath.split('/')) {
    if (step === '..') steps.pop();
    else if (step !== '.' && step !== '') steps.push(step);
  }
  return steps.join('/');
}

export function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A bare percent sign, as in `100%.xhtml`, was meant as itself.
    return text;
  }
}
