import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';

/** Names are in lower case and have no namespace, since authoring tools agree on neither. */
export type XmlElement = Record<string, unknown>;

const lowerCase = (name: string): string => name.toLowerCase();

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  transformTagName: lowerCase,
  transformAttributeName: lowerCase,
  parseTagValue: false,
  // The parser's own decoder leaves numeric references, such as &#233;, as they are.
  entityDecoder: new EntityDecoder(),
  alwaysCreateTextNode: true,
  // Nearly all of a large manifest is its lists of files, which nothing here needs.
  stopNodes: ['manifest.resources.resource'],
});

export function decodeXml(bytes: Buffer): string {
  const marked = { fffe: 'utf-16le', feff: 'utf-16be' }[bytes.toString('hex', 0, 2)];
  const declared = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(
    bytes.toString('latin1', 0, 200),
  );
  return new TextDecoder(marked ?? declared?.[1]).decode(bytes);
}

export function parseXml(text: string): XmlElement {
  if (text.includes('<!ENTITY')) throw new Error('Entities of its own are not expanded.');
  return parser.parse(text) as XmlElement;
}

/** Every element at this path below `parent`. */
export function elementsAt(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  return path.reduce<XmlElement[]>(
    (found, name) => found.flatMap((element) => element[name] ?? []) as XmlElement[],
    parent ? [parent] : [],
  );
}

const asText = (value: unknown): string => (typeof value === 'string' ? value.trim() : '');

export function textAt(parent: XmlElement | undefined, ...path: string[]): string {
  return asText(elementsAt(parent, ...path)[0]?.['#text']);
}

export function attribute(element: XmlElement | undefined, name: string): string {
  return asText(element?.[`@${name}`]);
}
