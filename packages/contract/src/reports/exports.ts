import { ASSET_VIEW_NAMES, ATTEMPT_OUTCOMES, CERTIFICATE_STATUSES } from '@safety/domain';
import { z } from 'zod';
import { actionFilters } from '../actions';
import { certificateSchema } from '../certificates';
import { endpoint, supervisors, type Endpoint, type SignedInAccess } from '../core/endpoint';
import { calendarDate, daysInOrder, id, pageOf, pageQuery, text } from '../core/schemas';
import { listUsers } from '../people';
import { matrixFilterSchema } from '../qualifications';
import { submissionFilters } from '../submissions';
import { enrollmentSchema } from '../training';

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export interface ExportEndpoint<Filters> extends Endpoint {
  query: z.ZodObject & z.ZodType<Filters & { format: ExportFormat }>;
  access: SignedInAccess;
  response: 'bytes';
}

function exportOf<Filters>(
  name: string,
  what: string,
  filters: z.ZodObject & z.ZodType<Filters>,
  access = supervisors,
): ExportEndpoint<Filters> {
  const query: z.ZodObject = filters.safeExtend({ format: z.enum(EXPORT_FORMATS).default('csv') });
  return {
    method: 'GET',
    path: `/exports/${name}`,
    summary: `${what}, as far as the caller may read them, as CSV or XLSX`,
    access,
    query: query as ExportEndpoint<Filters>['query'],
    response: 'bytes',
  };
}

const paid = { ...supervisors, paid: true };

const holderFilters = z
  .object({
    teamId: id,
    siteId: id,
    /** Adds deactivated people's records, and certificates that have been renewed. */
    include: z.literal('past'),
  })
  .partial();
export type HolderFilters = z.output<typeof holderFilters>;

export const VERIFICATIONS = ['verified', 'selfReported', 'rejected'] as const;

/** Also the parameters of the app's /reports/certificates address. Both days are included. */
export const certificateFilters = holderFilters
  .extend({
    typeId: id.optional(),
    status: z.enum(CERTIFICATE_STATUSES).optional(),
    verification: z.enum(VERIFICATIONS).optional(),
    expiresFrom: calendarDate.optional(),
    expiresTo: calendarDate.optional(),
  })
  .check(daysInOrder('expiresFrom', 'expiresTo'));
export type CertificateFilters = z.output<typeof certificateFilters>;

export const COURSE_RESULTS = ['notStarted', ...ATTEMPT_OUTCOMES] as const;

/** Also the parameters of /reports/courses. `result` is that of the latest attempt. */
export const courseResultFilters = holderFilters
  .extend({
    courseId: id.optional(),
    result: z.enum(COURSE_RESULTS).optional(),
    passedFrom: calendarDate.optional(),
    passedTo: calendarDate.optional(),
  })
  .check(daysInOrder('passedFrom', 'passedTo'));
export type CourseResultFilters = z.output<typeof courseResultFilters>;

export const listCertificateReport = endpoint({
  method: 'GET',
  path: '/reports/certificates',
  summary: 'The certificates that the caller may read, soonest expiry first',
  access: supervisors,
  query: certificateFilters.safeExtend(pageQuery.shape),
  response: pageOf(certificateSchema.extend({ holder: z.string() })),
});

export const listCourseResults = endpoint({
  method: 'GET',
  path: '/reports/course-results',
  summary: 'The enrollments that the caller may read, by person',
  access: supervisors,
  query: courseResultFilters.safeExtend(pageQuery.shape),
  response: pageOf(enrollmentSchema),
});

export const exportPeople = exportOf('people', 'People', listUsers.query.omit({ cursor: true }));

export const exportCertificates = exportOf('certificates', 'Certificates', certificateFilters);

export const exportMatrix = exportOf('matrix', "The training matrix's rows", matrixFilterSchema);

export const exportCourseResults = exportOf(
  'course-results',
  'Course results',
  courseResultFilters,
);

export const exportSubmissions = exportOf(
  'submissions',
  'Submissions with their answers',
  submissionFilters,
);

export const exportAssets = exportOf(
  'assets',
  'Assets (retired ones too, unless show is given)',
  z.object({ show: z.enum(ASSET_VIEW_NAMES), search: text(200) }).partial(),
  paid,
);

export const exportActions = exportOf('actions', 'Corrective actions', actionFilters);

export const exportLoneLogs = exportOf(
  'lone-worker',
  'The events of lone-worker sessions',
  z.object({ status: z.enum(['running', 'past']), userId: id }).partial(),
);
