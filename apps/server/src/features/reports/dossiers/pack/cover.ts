import { PACK_KINDS, type PackKind, type PackScope } from '@safety/contract';
import { isAnyOf } from '../../../../core/database/sql';
import type { Dossier } from '../dossier';
import { counted, facts, heading, stamp, strong, table, tag } from '../layout';
import { namesOf, placeOf, type Printing } from '../printing';
import type { Choice } from './choice';

export interface Pack {
  id: string;
  scope: PackScope;
  choice: Choice;
}

const KINDS: Record<PackKind, [name: string, rule: string]> = {
  training: [
    'Training records',
    'As they stand today, with the files of the certificates in force during the period.',
  ],
  submissions: ['Forms', 'Submitted in the period.'],
  procedures: [
    'Procedures',
    'Revisions signed in the period, and each person’s last signature before it.',
  ],
  sessions: ['Lone worker', 'Sessions that ran during the period.'],
  actions: ['Corrective actions', 'Open at some time in the period.'],
};

async function whoseRecords(printing: Printing, scope: PackScope): Promise<string> {
  const { db, orgId, caller, maker } = printing;
  if (scope.of === 'site') return `Site: ${(await placeOf(printing, scope)).Site}`;
  if (caller.role === 'worker') return maker;
  if (scope.of !== 'people')
    return caller.role === 'admin' ? 'Everyone' : `${maker} and their teams`;
  const teams = await db
    .selectFrom('teams')
    .select('name')
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', scope.teamIds))
    .execute();
  const nameOf = await namesOf(printing, scope.userIds);
  return [...teams.map(({ name }) => `Team: ${name}`), ...scope.userIds.map(nameOf)].join('; ');
}

export async function coverOf(
  printing: Printing,
  { id, scope, choice }: Pack,
  problems: number,
): Promise<Dossier> {
  const { day, now, maker, caller } = printing;
  const rows = PACK_KINDS.map((kind) => [
    strong(KINDS[kind][0]),
    stamp(String(choice[kind].length)),
    KINDS[kind][1],
  ]);
  const content = [
    facts({
      From: scope.from ? stamp(scope.from) : 'The first record',
      To: stamp(scope.to ?? day(now)),
    }),
    problems > 0
      ? tag(
          'danger',
          `${counted(problems, 'file')} missing or damaged`,
          'The Problem column of Index.csv names each, and says why.',
        )
      : tag('valid', 'Every file was read'),
    heading('Whose records'),
    await whoseRecords(printing, scope),
    caller.role === 'admin'
      ? []
      : `It holds only what ${maker} may read. The organization may hold more, such as forms that others submitted.`,
    heading('Contents'),
    table({ Folder: 3, PDFs: 1.2, Which: 8 }, rows),
    heading('Checking a file'),
    'A record’s source files are in the folder that has its name, as they were uploaded. Index.csv gives each file’s SHA-256, which sha256sum or PowerShell’s Get-FileHash works out again. The SHA-256 of Index.csv itself is kept in the organization’s history.',
  ];
  const title = 'About this pack';
  return { id, kind: 'Audit pack', title, date: day(now), path: [title], content };
}
