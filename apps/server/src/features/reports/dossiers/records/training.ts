import {
  isMet,
  type QualificationKind,
  type Readiness,
  type RequirementStanding,
} from '@safety/domain';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { isReadable } from '../../../people';
import { readinessOf } from '../../../qualifications';
import { Sources, type Dossier } from '../dossier';
import { aside, counted, facts, heading, stamp, strong, table, tag } from '../layout';
import { placeOf, type Printing } from '../printing';
import { certificatesOf, STATUSES, type Period } from './certificates';
import { coursesOf } from './courses';
import { selectSignatures } from './procedure';

const KINDS: Record<QualificationKind, Record<'name' | 'valid' | 'missing', string>> = {
  certificate: { name: 'Certificate', valid: 'Valid', missing: 'Missing' },
  course: { name: 'Course', valid: 'Passed', missing: 'Course not passed' },
  procedure: { name: 'Procedure', valid: 'Signed', missing: 'Not signed' },
};

const STATES = {
  ...STATUSES,
  unverified: strong('Awaiting verification', 'warning'),
  rejected: strong('Rejected', 'danger'),
  revised: strong('New revision not signed', 'danger'),
};

function stateOf({ kind, state }: RequirementStanding): Content {
  if (state !== 'valid' && state !== 'missing') return STATES[state];
  return strong(KINDS[kind][state], state === 'valid' ? 'valid' : 'danger');
}

function readinessPart({ status, date, standings }: Readiness): Content {
  if (status === 'unset')
    return tag('muted', 'No requirements set', 'There is nothing to check against.');
  const met = `${standings.filter(isMet).length} of ${counted(standings.length, 'requirement')} met on ${date}.`;
  const rows = standings.map((one) => [
    one.name,
    KINDS[one.kind].name,
    stateOf(one),
    stamp(one.goodThrough ?? ''),
  ]);
  return [
    status === 'ready' ? tag('valid', 'Ready', met) : tag('danger', 'Not ready', met),
    heading('Requirements'),
    table({ Required: 6.4, Kind: 2, State: 4, 'Good through': 2.4 }, rows),
  ];
}

async function proceduresOf(printing: Printing, userId: string): Promise<Content> {
  const signatures = await selectSignatures(printing)
    .where('userId', '=', userId)
    .orderBy('title')
    .orderBy('revision', 'desc')
    .execute();
  const rows = signatures.map(({ title, revision, latest, signedAt, collector }) => [
    strong(title),
    [
      `Revision ${revision}`,
      aside(revision === latest ? 'Current' : `The current one is ${latest}`),
    ],
    [stamp(printing.time(signedAt)), aside(collector && `Collected by ${collector}`)],
  ]);
  return table({ Procedure: 6.4, Revision: 4.2, Signed: 4.2 }, rows);
}

/** A person's whole record as it stands now. The period only chooses which certificates give their files. */
export async function trainingDossier(
  printing: Printing,
  id: string,
  period: Period = { from: null, to: null },
): Promise<Dossier> {
  const { db, orgId, caller, day, now } = printing;
  const { name, ...person } = await db
    .selectFrom('users')
    .select(['name', 'jobTitle', 'employeeNumber', 'siteId', 'active'])
    .where((eb) => eb.and({ orgId, id }))
    .where(isReadable(caller, 'id'))
    .executeTakeFirstOrThrow(notFound);
  const sources = new Sources();
  const content = [
    facts({
      'Job title': person.jobTitle,
      'Employee number': person.employeeNumber,
      ...(await placeOf(printing, person)),
    }),
    person.active
      ? readinessPart(await readinessOf(printing, id, null))
      : tag('muted', 'Deactivated', 'Readiness is worked out only for active people.'),
    heading('Certificates'),
    await certificatesOf(printing, id, period, sources),
    heading('Courses'),
    await coursesOf(printing, id),
    heading('Procedures signed'),
    await proceduresOf(printing, id),
  ];
  const path = ['Training records', name];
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
