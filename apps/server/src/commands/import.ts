import { access } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  check,
  createImport,
  type ImportChoices,
  type ImportRemark,
  type ImportResult,
} from '@safety/contract';
import { sql } from 'kysely';
import { systemContext, type Services } from '../core/context';
import { Refusal } from '../core/http/refusals';
import { inLanguage } from '../core/language';
import { StartupError } from '../core/program';
import { runImport } from '../features/imports';

const USAGE = `Usage: npm run admin -- import people|certificates|assets FILE [--dry-run] [--org NAME]
  [--sheet NAME] [--date-order day-first|month-first|year-first] [--dates-are completion|expiry]
  [--column LETTER=FIELD]... [--verified]`;

const [flag, string] = [{ type: 'boolean' }, { type: 'string' }] as const;
const options = {
  'dry-run': flag,
  verified: flag,
  org: string,
  sheet: string,
  'date-order': string,
  'dates-are': string,
  column: { ...string, multiple: true },
} as const;

const requestSchema = createImport.body.omit({ fileKey: true });

function readArguments(args: string[]): Parameters<typeof runImport>[1] & { org?: string } {
  try {
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [kind, file, ...more] = positionals;
    if (!file || more.length > 0) throw new Error('Name a kind and one file.');
    const { value, problems } = check(requestSchema, {
      ...values,
      kind,
      fileName: basename(file),
      dryRun: values['dry-run'],
      dateOrder: values['date-order'],
      datesAre: values['dates-are'],
      columns: Object.fromEntries(values.column?.map((pair) => pair.split('=')) ?? []) as unknown,
    });
    if (problems)
      throw new Error(
        Object.values(problems)
          .map((problem) => inLanguage.en(problem))
          .join('\n'),
      );
    // npm runs a script in the project's folder, wherever it was called from.
    return { ...value, org: values.org, path: resolve(process.env.INIT_CWD ?? '', file) };
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function findOrganization({ db }: Services, org: string | undefined): Promise<string> {
  const found = await db
    .selectFrom('organizations')
    .select(['id', 'name'])
    .where(sql<boolean>`${org === undefined} or lower(${org ?? ''}) in (id::text, lower(name))`)
    .orderBy('name')
    .limit(20)
    .execute();
  if (!found[0]) throw new StartupError('There is no such organization.');
  if (!found[1]) return found[0].id;
  const lines = found.map(({ id, name }) => `  ${id}  ${name}`);
  throw new StartupError(
    ['Choose one organization with --org, by name or id:', ...lines].join('\n'),
  );
}

function asFlags({ sheet, dateOrder, datesAre, columns = {} }: ImportChoices): string {
  if (sheet) return `--sheet ${JSON.stringify(sheet)}`;
  if (dateOrder) return `--date-order ${dateOrder}`;
  if (datesAre) return `--dates-are ${datesAre}`;
  return Object.entries(columns)
    .map((pair) => `--column ${pair.join('=')}`)
    .join(' ');
}

function report(result: ImportResult, dryRun: boolean): string {
  const { created, updated, unchanged, rejectedCount, rejected, notes, changes, questions } =
    result;
  if (questions.length > 0) {
    const lines = questions.flatMap(({ message, options: answers }) => [
      message,
      ...answers.map(({ label, answer }) => `  ${asFlags(answer)}  (${label})`),
    ]);
    throw new StartupError(['Nothing was imported.', ...lines].join('\n'));
  }
  const remarks = (word: string, all: ImportRemark[]): string[] =>
    all.map(({ cell, value, reason }) => `${word} ${cell} ${JSON.stringify(value)}: ${reason}`);
  const planned = changes
    .filter(({ outcome }) => dryRun && outcome !== 'unchanged')
    .map(({ outcome, title, values }) => {
      const details = Object.fromEntries(values.map(({ label, to }) => [label, to]));
      return `Would be ${outcome}: ${JSON.stringify(title)} ${JSON.stringify(details)}`;
    });
  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged, ${rejectedCount} rejected.`;
  const summary = dryRun ? `Dry run, nothing stored: ${counts}` : counts;
  return [...planned, ...remarks('Note on', notes), ...remarks('Rejected', rejected), summary].join(
    '\n',
  );
}

export function importCommand(args: string[]): (services: Services) => Promise<string> {
  const { org, ...request } = readArguments(args);
  return async (services) => {
    await access(request.path).catch(() => {
      throw new StartupError(`There is no file ${request.path}.`);
    });
    const orgId = await findOrganization(services, org);
    const t = inLanguage.en;
    const context = { ...systemContext(services, orgId), t };
    const result = await runImport(context, request).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      const fields = Object.entries(error.fields ?? {}).map(([at, words]) => `${at}: ${t(words)}`);
      throw new StartupError([`Nothing was imported. ${error.message}`, ...fields].join('\n'));
    });
    return report(result, request.dryRun);
  };
}
