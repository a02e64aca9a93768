import type { PackageIndex } from '@safety/contract';
import { v4 as uuid } from 'uuid';
import type { ServedCourse } from './course-server';
import { keptContent } from './course-storage.web';

export async function serveCourse(
  userId: string,
  { packageId, contentBytes, playerUrl, files }: PackageIndex,
): Promise<ServedCourse | null> {
  const content = await keptContent(userId, packageId);
  if (content.size !== contentBytes) return null;
  const name = uuid();
  return {
    source: {
      playerUrl: `${playerUrl}?relay=${name}`,
      filesUrl: `/relay/${name}/`,
      relay: { content, files },
    },
  };
}
