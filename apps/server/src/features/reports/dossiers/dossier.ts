import { IMAGE_TYPES, type Page } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Content } from 'pdfmake/interfaces';
import { isAnyOf } from '../../../core/database/sql';
import type { StoredFile } from '../../../core/files/file-store';
import type { PdfDocument, Picture } from '../../../core/pdf/document';
import { INK } from '../../../core/pdf/look';
import { aside, MARGIN, masthead } from './layout';
import type { Printing } from './printing';

/** The most room that each takes, in points. */
const FRAMES = { photo: [270, 200], signature: [130, 50] } satisfies Record<
  string,
  [number, number]
>;
const PIXELS_A_POINT = 3.5;

export const ERASED = 'Erased after a deletion request.';

interface Source {
  /** What a person would call it. */
  name: string;
  /** Set if the document shows it. */
  pixels?: number;
  /** Why the caller may not have it. */
  withheld?: Sentence;
}

/** The files that a record has, by key. A document notes each as it comes to it. */
export class Sources extends Map<string, Source> {
  picture(key: string, name: string, frame: keyof typeof FRAMES): Content {
    const fit = FRAMES[frame];
    const pixels = Math.max(fit[0] * PIXELS_A_POINT, this.get(key)?.pixels ?? 0);
    this.set(key, { name, pixels });
    return { image: key, fit, margin: [0, 2] };
  }
}

/** One record, read with the caller's rights and ready to print. */
export interface Dossier {
  id: string;
  kind: Sentence;
  title: string;
  person?: string;
  date: CalendarDate;
  /** Its folders and name in a pack. */
  path: string[];
  content: Content[];
  sources?: Sources;
}

/** Without `file`, it has been erased. */
export interface SourceFile extends Source {
  key: string;
  file?: StoredFile & { type: string };
}

export async function sourceFiles(
  { db, orgId }: Printing,
  { sources }: Dossier,
): Promise<SourceFile[]> {
  if (!sources?.size) return [];
  const rows = await db
    .selectFrom('files')
    .select(['orgId', 'key', 'sha256', 'type'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('key', [...sources.keys()]))
    .execute();
  const files = new Map(rows.map((file) => [file.key, file]));
  return [...sources].map(([key, source]) => ({ ...source, key, file: files.get(key) }));
}

/** For the footer, which has little room. The first page has it whole. */
const shortened = (text: string): string =>
  text.replace(/\s+/g, ' ').replace(/^(.{44}).{2,}/u, '$1…');

export function documentOf(
  printing: Printing,
  dossier: Dossier,
  sources: readonly SourceFile[],
): PdfDocument {
  const { organization, maker, time, now, caller, files, t } = printing;
  const { id, title, content } = dossier;
  const kind = t(dossier.kind);
  const pictures: Record<string, Picture | string> = {};
  for (const { key, file, pixels } of sources) {
    if (!pixels) continue;
    if (!file) pictures[key] = t(ERASED);
    else if (IMAGE_TYPES.includes(file.type))
      pictures[key] = { path: files.pathOf(file), sha256: file.sha256, pixels };
    else
      pictures[key] = t(
        'A file ({{type}}) that is not shown here. It is in the app, and in an audit pack.',
        { type: file.type },
      );
  }
  const made = (name: string): string => t('Made {{time}} by {{name}}', { time: time(now), name });
  const zone = t('Times are those of {{zone}}.', { zone: caller.timeZone });
  return {
    language: t.language,
    info: { title, subject: kind, author: organization },
    pageSize: 'A4',
    pageMargins: [MARGIN, MARGIN, MARGIN, 62],
    defaultStyle: { fontSize: 9.5, color: INK.text },
    footer: `${made(shortened(maker))}\n${shortened(organization)} · ${shortened(title)}`,
    pictures,
    content: [
      masthead(kind, title, organization),
      {
        stack: [aside(`${made(maker)}. ${zone}\n${t('Reference {{id}}', { id })}`)],
        marginTop: 5,
      },
      ...content,
    ],
  };
}

/** The whole of a timeline that is served newest first, oldest first. */
export async function timelineOf<T>(read: (cursor?: string) => Promise<Page<T>>): Promise<T[]> {
  let page = await read();
  const events = [...page.items];
  while (page.nextCursor) {
    page = await read(page.nextCursor);
    events.push(...page.items);
  }
  return events.reverse();
}
