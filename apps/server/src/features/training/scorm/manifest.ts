import {
  asPercent,
  type CourseContents,
  type CourseItem,
  type ScormStandard,
} from '@safety/domain';
import { BadPackage, naming } from './bad-package';
import { attribute, decodeXml, elementsAt, parseXml, textAt, type XmlElement } from './xml';

const MAX_ITEMS = 1000;
/** Stands for the package's folder while addresses are resolved. */
const FOLDER = 'https://package.invalid/folder/';
const SEQUENCING_RULES =
  /<(\w+:)?(sequencingRules|rollupRule|limitConditions|randomizationControls|prerequisites)\b|\b(choice=.false|forwardOnly=.true)/i;

export interface Manifest extends CourseContents {
  /** Empty if it has none. */
  manifestTitle: string;
  sequenced: boolean;
}

function numberOf(text: string): number | null {
  return text && Number.isFinite(Number(text)) ? Number(text) : null;
}

function titleOf(element: XmlElement | undefined): string {
  return Array.from(textAt(element, 'title').replace(/\s+/g, ' ')).slice(0, 200).join('');
}

function standardOf(manifest: XmlElement, xml: string): ScormStandard {
  const version = textAt(manifest, 'metadata', 'schemaversion');
  if (version.startsWith('1.2')) return '1.2';
  return /2004|1\.3/.test(version) || xml.includes('adlcp_v1p3') ? '2004' : '1.2';
}

function launchAddress(bases: string[], href: string, parameters: string): string {
  const folders = bases.filter(Boolean).map((base) => base.replace(/\/?$/, '/'));
  const address = [...folders, href].reduce(
    (base, next) => URL.parse(next, base)?.href ?? '',
    FOLDER,
  );
  if (!address.startsWith(FOLDER)) {
    throw new BadPackage(
      "The launch file “{{name}}” is outside the package's folder.",
      naming(href),
    );
  }
  const url = new URL(address);
  const [query, fragment] = parameters.replace(/^[?&]+/, '').split('#');
  url.search = [url.search, query].filter(Boolean).join('&');
  url.hash ||= fragment ?? '';
  return url.href.slice(FOLDER.length);
}

type Thresholds = Pick<CourseItem, 'passingScore' | 'completionThreshold' | 'objectiveIds'>;

function thresholdsOf(item: XmlElement, manifest: XmlElement): Thresholds {
  const [own] = elementsAt(item, 'sequencing');
  const shared = elementsAt(manifest, 'sequencingcollection', 'sequencing').find(
    (sequencing) => attribute(sequencing, 'id') === attribute(own, 'idref'),
  );
  const [objectives] = [...elementsAt(own, 'objectives'), ...elementsAt(shared, 'objectives')];
  const [primary] = elementsAt(objectives, 'primaryobjective');
  const [completion] = elementsAt(item, 'completionthreshold');
  const passingScore =
    attribute(primary, 'satisfiedbymeasure') === 'true'
      ? asPercent(numberOf(textAt(primary, 'minnormalizedmeasure')) ?? 1)
      : numberOf(textAt(item, 'masteryscore'));
  return {
    // Tools write 0 for a course that has no quiz, and so will report no score.
    passingScore: passingScore === 0 ? null : passingScore,
    completionThreshold:
      attribute(completion, 'completedbymeasure') === 'true'
        ? (numberOf(attribute(completion, 'minprogressmeasure')) ?? 1)
        : numberOf(textAt(completion)),
    objectiveIds: [primary, ...elementsAt(objectives, 'objective')]
      .map((objective) => attribute(objective, 'objectiveid'))
      .filter(Boolean),
  };
}

/** Hidden items count too: a course of one SCO often hides it only to do without a menu. */
function itemsUnder(parent: XmlElement | undefined, groups: string[]): [XmlElement, string][] {
  return elementsAt(parent, 'item').flatMap((item) => [
    [item, groups.filter(Boolean).join(' › ')] as [XmlElement, string],
    ...itemsUnder(item, [...groups, titleOf(item)]),
  ]);
}

function itemsOf(manifest: XmlElement, organization: XmlElement | undefined): CourseItem[] {
  const [list] = elementsAt(manifest, 'resources');
  const resources = new Map(
    elementsAt(list, 'resource').map((resource) => [attribute(resource, 'identifier'), resource]),
  );
  const items = itemsUnder(organization, []).filter(([item]) => attribute(item, 'identifierref'));
  if (items.length === 0) throw new BadPackage('The manifest names no launch file.');
  if (items.length > MAX_ITEMS)
    throw new BadPackage('The manifest is over the limit of 1,000 items.');
  return items.map(([item, section]) => {
    const identifier = attribute(item, 'identifier');
    const title = titleOf(item) || identifier;
    const resource = resources.get(attribute(item, 'identifierref'));
    const href = attribute(resource, 'href');
    if (!href)
      throw new BadPackage('The manifest names no launch file for “{{name}}”.', naming(title));
    const bases = [manifest, list, resource].map((element) => attribute(element, 'base'));
    return {
      identifier,
      title,
      section,
      href: launchAddress(bases, href, attribute(item, 'parameters')),
      kind: attribute(resource, 'scormtype').toLowerCase() === 'sco' ? 'sco' : 'asset',
      launchData: textAt(item, 'datafromlms'),
      ...thresholdsOf(item, manifest),
    };
  });
}

function parseManifest(bytes: Buffer): { xml: string; manifest?: XmlElement } {
  try {
    const xml = decodeXml(bytes);
    return { xml, manifest: elementsAt(parseXml(xml), 'manifest')[0] };
  } catch {
    return { xml: '' };
  }
}

export function readManifest(bytes: Buffer): Manifest {
  const { xml, manifest } = parseManifest(bytes);
  if (!manifest) throw new BadPackage('imsmanifest.xml cannot be read as a SCORM manifest.');
  const [list] = elementsAt(manifest, 'organizations');
  const organizations = elementsAt(list, 'organization');
  const organization =
    organizations.find((one) => attribute(one, 'identifier') === attribute(list, 'default')) ??
    organizations[0];
  return {
    manifestTitle: titleOf(organization) || titleOf(elementsAt(organization, 'item')[0]),
    standard: standardOf(manifest, xml),
    items: itemsOf(manifest, organization),
    sequenced: SEQUENCING_RULES.test(xml),
  };
}
