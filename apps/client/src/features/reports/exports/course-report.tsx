import {
  COURSE_RESULTS,
  courseResultFilters,
  listCourseResults,
  type CourseResultFilters,
} from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import { compareNames, DateField, List, Select } from '../../../ui';
import { useDirectory, usePeoplePath } from '../../people';
import { TrainingBadges, useCourses, useDescribed, useTrainingListing } from '../../training';
import { ReportFrame } from './report-frame';
import { useStrings } from './strings';

function Results({ query, empty }: { query: CourseResultFilters; empty: ReactNode }): ReactNode {
  const t = useStrings();
  const people = usePeoplePath();
  const directory = useDirectory();
  const { row, columns } = useTrainingListing();
  const source = useApiList(listCourseResults, { query });
  const data = useDescribed(directory && source.data);
  return (
    <List
      key={JSON.stringify(query)}
      label={t('courses')}
      source={{ ...source, data }}
      row={(one) => ({
        ...row(one),
        title: directory?.get(one.userId)?.name ?? '',
        subtitle: one.course.title,
        href: `${people}/${one.userId}`,
      })}
      columns={[
        { title: t('person') },
        { title: t('courseId'), cell: ({ course }) => course.title },
        ...columns,
        { title: t('result'), weight: 1.3, cell: (one) => <TrainingBadges training={one} /> },
      ]}
      empty={empty}
    />
  );
}

export function CourseReport(): ReactNode {
  const t = useStrings();
  const filters = useAddressFilters(courseResultFilters);
  const courses = (useCourses() ?? [])
    .map(({ id, title }) => ({ value: id, label: title }))
    .sort((a, b) => compareNames(a.label, b.label));
  const results = COURSE_RESULTS.map((value) => ({ value, label: t(`result_${value}`) }));
  const inputs = [
    <Select key="course" label={t('courseId')} options={courses} {...filters.input('courseId')} />,
    <Select key="result" label={t('result')} options={results} {...filters.input('result')} />,
    <DateField key="from" label={t('passedFrom')} {...filters.input('passedFrom')} />,
    <DateField key="to" label={t('passedTo')} {...filters.input('passedTo')} />,
  ];
  return (
    <ReportFrame kind="courses" filters={filters} inputs={inputs}>
      {(query, empty) => <Results query={query} empty={empty} />}
    </ReportFrame>
  );
}
