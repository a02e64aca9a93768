// The messages between the app and the page that hosts a course.
import type { CourseItem, ScormData, ScormStandard } from '@safety/domain';
import { z } from 'zod';
import { scormDataSchema } from './attempts';
import type { PackageFile } from './courses';

export interface CourseLaunch {
  launchId: string;
  standard: ScormStandard;
  item: CourseItem;
  learner: { id: string; name: string };
  /** What the item saved last. */
  data: ScormData;
  hasPrevious: boolean;
  hasNext: boolean;
}

/** Where the host page finds a package's files. */
export interface CourseSource {
  playerUrl: string;
  filesUrl: string;
  /** A browser's download, which the host page serves at `filesUrl` through its service worker. */
  relay?: { content: Blob; files: PackageFile[] };
}

export type MessageToHost =
  | { type: 'launch'; launch: CourseLaunch; source: CourseSource; language: string }
  | { type: 'close' };

/** The course shares the host page's origin and can send any of these, so the app trusts none. */
export const messageFromHostSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'unreachable', 'closed']) }),
  z.object({
    type: z.literal('save'),
    launchId: z.string(),
    data: scormDataSchema,
    finished: z.boolean(),
  }),
  /** A SCORM 2004 navigation request, such as `continue`. */
  z.object({ type: z.literal('navigate'), launchId: z.string(), request: z.string() }),
]);
export type MessageFromHost = z.infer<typeof messageFromHostSchema>;
