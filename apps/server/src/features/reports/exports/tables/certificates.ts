import {
  exportCertificates,
  listCertificateReport,
  type Certificate,
  type CertificateFilters,
} from '@safety/contract';
import { addDays, certificateStatus, dateIn, EXPIRING_WITHIN_DAYS } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { FIELD_HEADINGS, NO_EXPIRY } from '../../../../core/cells';
import { todayOf, type CallerContext } from '../../../../core/context';
import { readPage } from '../../../../core/database/paging';
import type { DB } from '../../../../core/database/tables';
import { route } from '../../../../core/http/route';
import { readableCertificates } from '../../../certificates';
import { STATUS_WORDS } from '../../state-words';
import { inBatches } from '../batches';
import { day, nameOf, notImported, translated } from '../columns';
import { exportRoute, table } from '../export-route';
import { holders, type Holder } from '../holders';

const expiry = sql<string>`coalesce(expires_on, 'infinity')`;

const VERDICT_WORDS = {
  verified: 'Verified',
  rejected: 'Rejected',
  selfReported: 'Self-reported',
} as const;
const verdict = sql<keyof typeof VERDICT_WORDS>`case when verified_at is not null then 'verified'
  when rejected_at is not null then 'rejected' else 'selfReported' end`;

function filterCertificates(
  context: CallerContext,
  { typeId, status, verification, expiresFrom, expiresTo, ...whose }: CertificateFilters,
): SelectQueryBuilder<DB & { holders: Holder }, 'certificates' | 'holders', Certificate & Holder> {
  const today = todayOf(context);
  const soon = addDays(today, EXPIRING_WITHIN_DAYS);
  let chosen = readableCertificates(context)
    .innerJoin(holders(context, whose), 'holderId', 'userId')
    .clearSelect()
    .selectAll(['certificates', 'holders'])
    .where((eb) => eb.and({ typeId }))
    .where('deleted', '=', false);
  // A certificate that has been renewed has no status by date.
  if (status ?? !whose.include) chosen = chosen.where('supersededBy', 'is', null);
  if (status) {
    chosen = chosen
      .where(expiry, status === 'expired' ? '<' : '>=', today)
      .where(expiry, status === 'valid' ? '>' : '<=', soon);
  }
  if (verification) chosen = chosen.where(verdict, '=', verification);
  if (expiresFrom) chosen = chosen.where('expiresOn', '>=', expiresFrom);
  if (expiresTo) chosen = chosen.where('expiresOn', '<=', expiresTo);
  return chosen;
}

export const certificateList = route(listCertificateReport, (context, { query }) =>
  readPage(filterCertificates(context, query), { by: expiry, id: 'id' }, query.cursor),
);

export const certificates = exportRoute(exportCertificates, 'Certificates', (context, filters) => {
  const { t } = context;
  const { timeZone } = context.caller;
  const words = translated(t, {
    ...STATUS_WORDS,
    ...VERDICT_WORDS,
    renewed: 'Renewed',
    never: NO_EXPIRY,
  });
  const today = todayOf(context);
  const statusOf = ({ supersededBy, expiresOn }: Certificate): string =>
    words[supersededBy ? 'renewed' : certificateStatus(expiresOn, today)];
  const chosen = filterCertificates(context, filters)
    .select([verdict.as('verdict'), nameOf(context, 'users', 'verifiedBy').as('verifier')])
    .orderBy(expiry)
    .orderBy('id');
  return table(inBatches(context, chosen, 'id'), [
    [t(FIELD_HEADINGS.person), (row) => row.holder],
    [t(FIELD_HEADINGS.email), (row) => row.email],
    [t(FIELD_HEADINGS.employeeNumber), (row) => row.employeeNumber],
    [t(FIELD_HEADINGS.certificate), (row) => row.name],
    [t(FIELD_HEADINGS.issuer), (row) => row.issuer],
    [t(FIELD_HEADINGS.issuedOn), (row) => day(row.issuedOn)],
    [t(FIELD_HEADINGS.expiresOn), (row) => day(row.expiresOn) ?? words.never],
    [notImported(t, 'Status'), (row) => statusOf(row)],
    [notImported(t, 'Verification'), (row) => words[row.verdict]],
    [notImported(t, 'Verified by'), (row) => row.verifier],
    [
      notImported(t, 'Verified on'),
      (row) => row.verifiedAt && day(dateIn(timeZone, row.verifiedAt)),
    ],
    [notImported(t, 'Site'), (row) => row.site],
    [t(FIELD_HEADINGS.personId), (row) => row.userId],
  ]);
});
