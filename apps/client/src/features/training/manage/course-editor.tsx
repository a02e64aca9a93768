import { courseDetailsSchema, MAX_PACKAGE_BYTES, putCourse, type Course } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useApiWrite, useForm } from '../../../core';
import { useOverLatest } from '../../../core/edits';
import { UploadField, uploadSchema } from '../../../core/files/upload-field';
import { useUpload } from '../../../core/files/use-upload';
import type { PickedUpload } from '../../../platform/choose-upload';
import { Button, Progress, Screen, TextField, useUnsavedGuard } from '../../../ui';
import { courses, useCourse } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';

const COURSES = '/training/courses';
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed'];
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
  const upload = useUpload();
  const overLatest = useOverLatest(courses, course);
  const [id] = useState(() => course?.id ?? uuid());
  const [saved, setSaved] = useState(false);
  const pickedZip = uploadSchema(MAX_PACKAGE_BYTES, t('tooLarge'));
  const form = useForm({
    // The zip stands where its key will, so that the server's reason for refusing it lands on its field.
    schema: typedDetails.extend({
      packageKey: course
        ? pickedZip.nullable().transform((zip) => zip ?? course.packageKey)
        : pickedZip,
    }),
    initial: {
      packageKey: null as PickedUpload | null,
      title: course?.title ?? '',
      topic: course?.topic ?? '',
      validMonths: String(course?.validMonths ?? ''),
    },
    async save({ packageKey: zip, ...details }) {
      const body = await overLatest({
        ...details,
        packageKey: typeof zip === 'string' ? zip : (await upload.send(zip)).key,
      });
      await write(putCourse, { params: { id }, body }, { timeoutMs: UNPACKING_TIMEOUT_MS }).catch(
        upload.forgetIfRefused,
      );
      setSaved(true);
    },
    explain: upload.explain,
  });
  // Leaving ends an upload, so the guard stays up until the course is saved.
  useUnsavedGuard((form.unsaved || form.submitting) && !saved);
  const inFront = useIsFocused();
  useEffect(() => {
    if (saved && inFront) router.dismissTo(`${COURSES}?id=${id}`);
  }, [saved, inFront, id]);

  const checking = form.submitting && form.values.packageKey;
  const notice = checking ? <Progress label={t('checking')} fraction={1} /> : form.notice;
  return (
    <Screen
      kind="form"
      title={t(course ? 'editTitle' : 'add')}
      parent={COURSES}
      notice={upload.progress ?? notice}
      actions={
        <>
          {upload.cancelButton}
          <Button grow variant="primary" label={t('save')} onPress={form.submit} />
        </>
      }
    >
      <UploadField
        types={ZIP_TYPES}
        icon={FileArchive}
        chooseLabel={t('chooseZip')}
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
