import { courseProgressFeed, enrollmentsFeed, putAttempt } from '@safety/contract';
import { command, feedCollection, putIfNewer, type OfflineFeature } from '@safety/sync';
import { dropCourses } from '../../platform/course-storage';

export const enrollments = feedCollection(enrollmentsFeed);
export const courseProgress = feedCollection(courseProgressFeed);

export const saveAttempt = command({
  name: 'saveAttempt',
  version: 1,
  endpoint: putAttempt,
  // Saves may arrive in any order, so none need wait for another launch's.
  record: ({ params, body }) => body.save?.launchId ?? params.id,
  againAfterRestore: () => true,
  lastSuffices: true,
  settle: ({ enrollment, progress }) => [
    putIfNewer(enrollments, enrollment),
    ...(progress ? [putIfNewer(courseProgress, progress)] : []),
  ],
});

export const trainingOffline: OfflineFeature = { commands: [saveAttempt], onSignOut: dropCourses };
