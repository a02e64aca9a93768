import {
  courseDetailsSchema,
  MAX_PACKAGE_BYTES,
  NoConnection,
  putCourse,
  type Course,
} from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useApiWrite, useForm } from '../../../core';
import type { PickedZip } from '../../../platform/choose-zip';
import { Button, formatSize, Progress, Screen, TextField, useUnsavedGuard } from '../../../ui';
import { useCourse } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';
import { usePackageUpload } from './use-package-upload';
import { ZipField } from './zip-field';

const COURSES = '/training/courses';
const UNPACKING_TIMEOUT_MS = 5 * MINUTE;

const { title, topic, validMonths } = courseDetailsSchema.shape;
const typedDetails = z.object({
  title: z.preprocess((text: string) => text.trim() || null, title),
  topic,
  validMonths: z.preprocess(
    (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : text.trim() || null),
    validMonths,
  ),
});

function Editor({ course }: { course?: Course }): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const write = useApiWrite();
  const upload = usePackageUpload();
  const [id] = useState(() => course?.id ?? uuid());
  const [saved, setSaved] = useState(false);
  const pickedZip = z
    .object({ uri: z.string(), name: z.string(), size: z.number() })
    .refine(({ size }) => size <= MAX_PACKAGE_BYTES, t('tooLarge'));
  const form = useForm({
    // The zip stands where its key will, so that the server's reason for refusing it lands on its field.
    schema: typedDetails.extend({
      packageKey: course
        ? pickedZip.nullable().transform((zip) => zip ?? course.packageKey)
        : pickedZip,
    }),
    initial: {
      packageKey: null as PickedZip | null,
      title: course?.title ?? '',
      topic: course?.topic ?? '',
      validMonths: String(course?.validMonths ?? ''),
    },
    async save({ packageKey: zip, ...details }) {
      const body = {
        ...details,
        packageKey: typeof zip === 'string' ? zip : await upload.send(zip),
      };
      await write(putCourse, { params: { id }, body }, { timeoutMs: UNPACKING_TIMEOUT_MS }).catch(
        upload.forgetIfRefused,
      );
      setSaved(true);
    },
    explain: (error) => (error instanceof NoConnection ? t('uploadBroke') : undefined),
  });
  // Leaving ends an upload, so the guard stays up until the course is saved.
  useUnsavedGuard((form.unsaved || form.submitting) && !saved);
  useEffect(() => {
    if (saved) router.dismissTo(`${COURSES}?id=${id}`);
  }, [saved, id]);

  const zip = form.submitting ? form.values.packageKey : null;
  const sending = zip !== null && upload.sentBytes < zip.size;
  const progress = zip && (
    <Progress
      label={
        sending
          ? t('uploading', { done: formatSize(upload.sentBytes), size: formatSize(zip.size) })
          : t('checking')
      }
      fraction={sending ? upload.sentBytes / zip.size : 1}
    />
  );
  return (
    <Screen
      kind="form"
      title={t(course ? 'editTitle' : 'add')}
      parent={COURSES}
      notice={progress ?? form.notice}
      actions={
        <>
          {sending && <Button grow label={t('cancelUpload')} onPress={upload.cancel} />}
          <Button grow variant="primary" label={t('save')} onPress={form.submit} />
        </>
      }
    >
      <ZipField
        label={t(course ? 'newPackage' : 'package')}
        hint={t(course ? 'newPackageHint' : 'packageHint')}
        mark={course && 'optional'}
        disabled={form.submitting}
        {...form.field('packageKey')}
      />
      <TextField
        label={t('courseTitle')}
        mark="optional"
        hint={t('titleHint')}
        {...form.field('title')}
      />
      <TextField label={words('topic')} hint={t('topicHint')} {...form.field('topic')} />
      <TextField
        kind="number"
        label={t('validMonths')}
        mark="optional"
        hint={t('validMonthsHint')}
        {...form.field('validMonths')}
      />
    </Screen>
  );
}

export function NewCourse(): ReactNode {
  return <Editor />;
}

export function EditCourse(): ReactNode {
  const course = useCourse(useLocalSearchParams<{ id: string }>().id);
  return course ? (
    <Editor course={course} />
  ) : (
    <NoCourse loading={course === undefined} parent={COURSES} />
  );
}
