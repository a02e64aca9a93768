import { isMet, type QualificationKind, type Readiness } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { isReadable } from '../../../people';
import { readinessOf } from '../../../qualifications';
import { READINESS_WORDS } from '../../state-words';
import { Sources, type Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import { placeOf, type Printing } from '../printing';
import { certificatesOf, statusOf, type Period } from './certificates';
import { coursesOf } from './courses';
import { selectSignatures } from './procedure';

const KINDS: Record<QualificationKind, Sentence> = {
  certificate: 'Certificate',
  course: 'Course',
  procedure: 'Procedure',
};

function readinessPart(printing: Printing, { status, date, standings }: Readiness): Content {
  const { t } = printing;
  const verdict = t(READINESS_WORDS[status]);
  if (status === 'unset') return tag('muted', verdict, t('There is nothing to check against.'));
  const met = t('Requirements met on {{date}}: {{met}} of {{total}}.', {
    date: printing.date(date),
    met: standings.filter(isMet).length,
    total: standings.length,
  });
  const rows = standings.map((one) => [
    one.name,
    t(KINDS[one.kind]),
    statusOf(printing, one.state, one.kind),
    one.goodThrough && one.state !== 'rejected' ? stamp(printing.date(one.goodThrough)) : '',
  ]);
  return [
    tag(status === 'ready' ? 'valid' : 'danger', verdict, met),
    heading(t('Requirements')),
    table(t, ['Requirement', 'Kind', 'Status', 'Good through'], [5.6, 2.4, 4, 2.8], rows),
  ];
}

async function proceduresOf(printing: Printing, userId: string): Promise<Content> {
  const { t, time } = printing;
  const signatures = await selectSignatures(printing)
    .where('userId', '=', userId)
    .orderBy('title')
    .orderBy('revision', 'desc')
    .execute();
  const rows = signatures.map(({ title, revision, latest, archived, signedAt, collector }) => [
    [strong(title), archived ? aside(t('Archived')) : []],
    [
      t('Revision {{revision}}', { revision }),
      aside(
        revision === latest
          ? t('The current revision')
          : t('The current revision is {{latest}}', { latest }),
      ),
    ],
    [stamp(time(signedAt)), aside(collector && t('Collected by {{name}}', { name: collector }))],
  ]);
  return table(t, ['Procedure', 'Revision', 'Signed on'], [5.6, 4.2, 5], rows);
}

/** A person's whole record as it stands now. The period only chooses which certificates give their files. */
export async function trainingDossier(
  printing: Printing,
  id: string,
  period: Period = { from: null, to: null },
): Promise<Dossier> {
  const { db, orgId, caller, t, day, now } = printing;
  const { name, ...person } = await db
    .selectFrom('users')
    .select(['name', 'jobTitle', 'employeeNumber', 'siteId', 'active'])
    .where((eb) => eb.and({ orgId, id }))
    .where(isReadable(caller, 'id'))
    .executeTakeFirstOrThrow(notFound);
  const sources = new Sources();
  const content = [
    facts(t, [
      ['Job title', person.jobTitle],
      ['Employee number', person.employeeNumber],
      ...(await placeOf(printing, person)),
    ]),
    person.active
      ? readinessPart(printing, await readinessOf(printing, id, null))
      : tag(
          'muted',
          t('This person is deactivated'),
          t('Readiness is worked out only for active people.'),
        ),
    heading(t('Certificates')),
    await certificatesOf(printing, id, period, sources),
    heading(t('Courses')),
    await coursesOf(printing, id),
    heading(t('Procedures signed')),
    await proceduresOf(printing, id),
  ];
  const path = [t('Training records'), name];
  return {
    id,
    kind: 'Training record',
    title: name,
    person: name,
    date: day(now),
    path,
    content,
    sources,
  };
}
