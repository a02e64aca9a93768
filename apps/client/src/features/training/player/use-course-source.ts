import { createCourseTicket, type CoursePackage, type CourseSource } from '@safety/contract';
import { useEffect, useState } from 'react';
import { useMe, useSync } from '../../../core';
import { serveCourse, type ServedCourse } from '../../../platform/course-server';
import { downloaded, useDownloads } from '../downloads';

/** The download if there is one, also online, since a signal may not last. Otherwise the server. */
export function useCourseSource({ id, courseId }: CoursePackage): {
  source?: CourseSource;
  error?: unknown;
} {
  const { store, call } = useSync();
  const { id: userId } = useMe();
  const downloads = useDownloads();
  const [found, setFound] = useState<{ source?: CourseSource; error?: unknown }>({});

  useEffect(() => {
    async function find(): Promise<ServedCourse> {
      const held = (await store.read(downloaded)).find(({ packageId }) => packageId === id);
      const served = held && (await serveCourse(userId, held));
      if (served === null) await downloads.remove(courseId);
      return served ?? { source: await call(createCourseTicket, { params: { id } }) };
    }
    const finding = find().catch((error: unknown) => ({ error, release: undefined }));
    void finding.then(setFound);
    return () => void finding.then(({ release }) => release?.());
  }, [store, call, downloads, userId, id, courseId]);

  return found;
}
