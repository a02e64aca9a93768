import { PACK_KINDS, type PackKind, type PackScope } from '@safety/contract';
import type { Sentence } from '@safety/language';
import { isAnyOf } from '../../../../core/database/sql';
import type { Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import { namesOf, siteName, type Printing } from '../printing';
import { VISIT_HOURS, type Choice } from './choice';

export interface Pack {
  id: string;
  scope: PackScope;
  choice: Choice;
}

const KINDS: Record<PackKind, [name: Sentence, rule: Sentence]> = {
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
  stops: ['Out of service', 'Each time that an asset was out of service during the period.'],
};

/** These records name no site, so a site's pack says whose it has. */
const OF_A_SITE: Partial<Record<PackKind, Sentence>> = {
  training:
    'Of those based at the site today, and of visitors who submitted or signed a form there.',
  procedures: 'Of the same people as the training records.',
  sessions:
    'A session records no site. These are all the sessions of those based at the site today, and a visitor’s within {{hours}} hours of a form that they submitted or signed there.',
  stops:
    'Those that came from a form at the site. Where no site is recorded, those reported by someone based there today, or of an asset on one of this pack’s forms.',
};

async function whoseRecords(printing: Printing, scope: PackScope): Promise<string> {
  const { db, orgId, caller, maker, t } = printing;
  if (scope.of === 'site')
    return t('Site: {{name}}', { name: (await siteName(printing, scope.siteId)) ?? '' });
  if (caller.role === 'worker') return maker;
  if (scope.of !== 'people')
    return caller.role === 'admin' ? t('Everyone') : t('{{name}} and their teams', { name: maker });
  const teams = await db
    .selectFrom('teams')
    .select('name')
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', scope.teamIds))
    .execute();
  const nameOf = await namesOf(printing, scope.userIds);
  return [
    ...teams.map(({ name }) => t('Team: {{name}}', { name })),
    ...scope.userIds.map(nameOf),
  ].join('; ');
}

export async function coverOf(
  printing: Printing,
  { id, scope, choice }: Pack,
  problems: number,
): Promise<Dossier> {
  const { t, day, date, now, maker, caller } = printing;
  const rows = PACK_KINDS.map((kind) => {
    const [name, rule] = KINDS[kind];
    const whose = scope.of === 'site' && OF_A_SITE[kind];
    return [
      strong(t(name)),
      stamp(String(choice[kind].length)),
      [t(rule), aside(whose && t(whose, { hours: VISIT_HOURS }))],
    ];
  });
  const index = t('Index.csv');
  const content = [
    facts(t, [
      ['Period from', scope.from ? stamp(date(scope.from)) : t('The first record')],
      ['Period to', stamp(date(scope.to ?? day(now)))],
    ]),
    problems > 0
      ? tag(
          'danger',
          t.plural(
            problems,
            '{{count}} file missing or damaged',
            '{{count}} files missing or damaged',
          ),
          t('The Problem column of {{index}} names each, and says why.', { index }),
        )
      : tag('valid', t('Every file was read')),
    heading(t('Whose records')),
    await whoseRecords(printing, scope),
    caller.role === 'admin'
      ? []
      : t(
          'It holds only what {{name}} may read. The organization may hold more, such as forms that others submitted.',
          { name: maker },
        ),
    heading(t('Contents')),
    table(t, ['Folder', 'PDFs', 'What it holds'], [3.3, 1.2, 7.7], rows),
    heading(t('Checking a file')),
    t(
      'A record’s source files are in the folder that has its name, as they were uploaded. {{index}} gives each file’s SHA-256, which sha256sum or PowerShell’s Get-FileHash works out again. The SHA-256 of {{index}} itself is kept in the organization’s history.',
      { index },
    ),
  ];
  const title = t('About this pack');
  return { id, kind: 'Audit pack', title, date: day(now), path: [title], content };
}
