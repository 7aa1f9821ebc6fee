import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';
import { cleanText } from '../../cleanText';
import { LIMITS } from '../refusals';

/** Names are in lower case, without their namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
}

/** fast-xml-parser's ordered form: `{ tagName: children, ':@': attributes }` or `{ '#text': … }`. */
type OrderedNode = Record<string, unknown>;

const decoded = (text: string): string => (text.includes('&') ? decodeHTMLStrict(text) : text);

/** Null when the markup is beyond reading. */
export function parseXml(xml: string): XmlElement | null {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    trimValues: false,
    // A file's own entities could expand without end, and the parser lacks most of HTML's.
    processEntities: false,
    maxNestedTags: LIMITS.nesting,
  });
  try {
    return { name: '', attributes: {}, children: toChildren(parser.parse(xml)) };
  } catch {
    return null;
  }
}

function toChildren(nodes: OrderedNode[]): XmlElement['children'] {
  return nodes.map((node) => {
    const name = Object.keys(node).find((key) => key !== ':@') ?? '';
    if (name === '#text') return decoded(String(node[name]));

    const attributes = (node[':@'] ?? {}) as Record<string, string>;
    for (const key in attributes) attributes[key] = decoded(attributes[key]);
    return {
      name: name.toLowerCase(),
      attributes,
      children: toChildren(node[name] as OrderedNode[]),
    };
  });
}

/** Every element of that name inside `parent`, at any depth, in document order. */
export function findAll(parent: XmlElement, name: string, found: XmlElement[] = []): XmlElement[] {
  for (const child of parent.children) {
    if (typeof child === 'string') continue;
    if (child.name === name) found.push(child);
    findAll(child, name, found);
  }
  return found;
}

export function textOf(element: XmlElement | undefined): string {
  return element ? cleanText(rawText(element)) : '';
}

function rawText(node: XmlElement | string): string {
  if (typeof node === 'string') return node;
  if (node.name === 'rt' || node.name === 'rp') return '';
  return node.name === 'br' ? ' ' : node.children.map(rawText).join('');
}

/** Whether a list such as `properties="nav scripted"` holds the word. */
export function hasWord(list: string | undefined, word: string): boolean {
  return list !== undefined && list.split(/\s+/).includes(word);
}
