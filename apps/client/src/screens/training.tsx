import { admins, supervisors } from '@safety/contract';
import type { ReactNode } from 'react';
import { useMe } from '../core';
import { onlyFor } from '../core/only-for';
import { WithStoredReadiness } from '../features/qualifications/required-items';
import { TrainingRecordPdf } from '../features/reports/dossiers/pdf-buttons';
import { AssignScreen } from '../features/training/manage/assign-screen';
import { EditCourse, NewCourse } from '../features/training/manage/course-editor';
import { CourseList } from '../features/training/manage/course-list';
import { PlayScreen } from '../features/training/player/play-screen';
import { PreviewScreen } from '../features/training/player/preview-screen';
import { MyTopics, MyTopicsScreen } from '../features/training/topics';
import { TrainingScreen } from '../features/training/training-screen';

function TrainingTopics(): ReactNode {
  const me = useMe();
  return (
    <MyTopicsScreen>
      <WithStoredReadiness person={me}>
        {(required) => <MyTopics required={required} />}
      </WithStoredReadiness>
      <TrainingRecordPdf person={me} />
    </MyTopicsScreen>
  );
}

export const trainingScreens = {
  '/training': TrainingScreen,
  '/training/[id]/play': PlayScreen,
  '/training/courses': onlyFor(supervisors, CourseList),
  '/training/courses/[id]/assign': onlyFor(supervisors, AssignScreen),
  '/training/courses/[id]/edit': onlyFor(admins, EditCourse),
  '/training/courses/[id]/preview': onlyFor(supervisors, PreviewScreen),
  '/training/courses/new': onlyFor(admins, NewCourse),
  '/training/topics': TrainingTopics,
};
