import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Sentence } from '@safety/language';
import mime from 'mime';
import type { Cell } from '../../../../core/cells';
import type { CallerContext } from '../../../../core/context';
import { csvOf } from '../../../../core/csv';
import type { Rendered } from '../../../../core/pdf/document';
import { ERASED, type Dossier, type SourceFile } from '../dossier';
import type { Archive } from './archive';
import { Paths } from './names';

const HEADINGS: Sentence[] = [
  'File',
  'Kind',
  'Record',
  'Person',
  'Date',
  'Reference',
  'Bytes',
  'SHA-256',
  'Problem',
];
const ROWS_AT_ONCE = 500;

export interface Printed {
  dossier: Dossier;
  sources: readonly SourceFile[];
  /** Absent if it could not be made. */
  pdf?: Rendered;
}

interface Digest {
  size: number;
  sha256: string;
}

type Outcome = Partial<Digest> & { problem?: string };

async function digestOf(bytes: AsyncIterable<Buffer>): Promise<Digest> {
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of bytes) {
    hash.update(chunk);
    size += chunk.length;
  }
  return { size, sha256: hash.digest('hex') };
}

/** Puts records in an archive, and keeps the index of what went in and what could not. */
export class Contents {
  private readonly paths: Paths;
  private readonly rows: Cell[][];
  problems = 0;

  constructor(
    private readonly context: Pick<CallerContext, 'files' | 'log' | 't'>,
    private readonly archive: Archive,
  ) {
    this.paths = new Paths(context.t('Unnamed'));
    this.rows = [HEADINGS.map((heading) => context.t(heading))];
  }

  async add({ dossier, sources, pdf }: Printed): Promise<void> {
    const { id, title, person, date } = dossier;
    const list = (path: string, kind: Sentence, { size, sha256, problem }: Outcome): void => {
      this.rows.push([
        path,
        this.context.t(kind),
        title,
        person,
        { date },
        id,
        size,
        sha256,
        problem,
      ]);
      if (problem) this.problems++;
    };
    const base = this.paths.claim(dossier.path);
    list(`${base}.pdf`, dossier.kind, await this.addPdf(`${base}.pdf`, pdf));
    for (const source of sources) {
      const extension = source.file ? `.${mime.getExtension(source.file.type) ?? 'bin'}` : '';
      const path = this.paths.claim([source.name], base) + extension;
      list(path, 'Source file', await this.addSource(path, source));
    }
  }

  private leftOut(why: Sentence): Outcome {
    const { t } = this.context;
    return { problem: `${t('Not in this pack.')} ${t(why)}` };
  }

  private async addPdf(path: string, pdf: Rendered | undefined): Promise<Outcome> {
    if (!pdf) return this.leftOut('The PDF could not be made.');
    await this.archive.add(path, Readable.from(pdf.bytes));
    const problem =
      pdf.unreadable > 0
        ? this.context.t.plural(
            pdf.unreadable,
            'It cannot show {{count}} missing or damaged image.',
            'It cannot show {{count}} missing or damaged images.',
          )
        : undefined;
    return { ...(await digestOf(Readable.from(pdf.bytes))), problem };
  }

  private async addSource(path: string, { file, withheld }: SourceFile): Promise<Outcome> {
    const { files, log, t } = this.context;
    if (withheld || !file) return this.leftOut(withheld ?? ERASED);
    // It is read through first, because a zip cannot take back a file that fails half-way.
    const digest = await files
      .read(file)
      .then(digestOf)
      .catch((err: unknown) => log.error({ err }, 'a stored file cannot be read'));
    if (!digest) return this.leftOut('The server could not read the file.');
    await this.archive.add(path, await files.read(file));
    return digest.sha256 === file.sha256
      ? digest
      : { ...digest, problem: t('Damaged: it differs from the file that was uploaded.') };
  }

  /** Answers the index's own SHA-256, which vouches for every other file. */
  async addIndex(): Promise<string> {
    const { t } = this.context;
    const hash = createHash('sha256');
    const batches = [];
    while (this.rows.length > 0) batches.push(this.rows.splice(0, ROWS_AT_ONCE));
    const hashed = csvOf(batches, t.decimalMark()).stream.map((chunk: Buffer) => {
      hash.update(chunk);
      return chunk;
    });
    await this.archive.add(t('Index.csv'), hashed);
    return hash.digest('hex');
  }
}
