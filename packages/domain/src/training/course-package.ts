export const SCORM_STANDARDS = ['1.2', '2004'] as const;
export type ScormStandard = (typeof SCORM_STANDARDS)[number];

/** One entry of a package's contents, as its manifest describes it. */
export interface CourseItem {
  identifier: string;
  title: string;
  /** The titles of the groups that it is in. */
  section: string;
  /** Relative to the package's folder, with its query. */
  href: string;
  /** A SCO talks to the SCORM API. An asset is only shown. */
  kind: 'sco' | 'asset';
  /** Out of 100. */
  passingScore: number | null;
  completionThreshold: number | null;
  launchData: string;
  objectiveIds: string[];
}

export interface CourseContents {
  standard: ScormStandard;
  items: CourseItem[];
}

/** The values of one item's SCORM data model, by element name, in the order of first writing. */
export type ScormData = Record<string, string>;

/**
 * The name under which a package's file is kept and looked up. Most courses are made on Windows,
 * where a link's letter case does not matter. Only A to Z fold, as in the phone's file server.
 */
export function packagePath(path: string): string {
  return path
    .normalize()
    .replace(/\/+/g, '/')
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** What a course may do. A frame has no more rights than the one around it, so both get these. */
export const COURSE_FRAME = {
  sandbox: 'allow-scripts allow-same-origin allow-forms allow-modals allow-popups',
  allow: 'autoplay; fullscreen; unload',
};
