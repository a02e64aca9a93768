import {
  exportActions,
  exportAssets,
  exportCertificates,
  exportCourseResults,
  exportLoneLogs,
  exportMatrix,
  exportPeople,
  exportSubmissions,
  type ExportEndpoint,
} from '@safety/contract';

export const EXPORTS = {
  people: exportPeople,
  certificates: exportCertificates,
  matrix: exportMatrix,
  courses: exportCourseResults,
  submissions: exportSubmissions,
  assets: exportAssets,
  actions: exportActions,
  loneWorker: exportLoneLogs,
};

export type ExportKind = keyof typeof EXPORTS;

export type FiltersOf<Kind extends ExportKind> =
  (typeof EXPORTS)[Kind] extends ExportEndpoint<infer Filters> ? Filters & object : never;
