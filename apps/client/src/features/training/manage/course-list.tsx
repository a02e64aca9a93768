import { foldText, matcherFor } from '@safety/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../../core';
import {
  Button,
  compareNames,
  Empty,
  List,
  ListDetail,
  Screen,
  SearchField,
  Text,
  useSelection,
} from '../../../ui';
import { SEARCH_FROM } from '../../../ui/inputs/search-field';
import { useCourses } from '../data';
import { useStrings } from '../strings';
import { useValidityText } from '../training-status';
import { CourseBadge, CourseDetail } from './course-detail';
import { useManageStrings } from './strings';

export function CourseList(): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const validityText = useValidityText();
  const isAdmin = useMe().role === 'admin';
  const { selectedId, linkTo } = useSelection('/training/courses');
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const all = useCourses();
  const data = all
    ?.filter(({ title, topic }) => matches(foldText(`${title} ${topic}`)))
    .sort((a, b) => Number(a.retired) - Number(b.retired) || compareNames(a.title, b.title));

  const list = (
    <Screen
      title={t('title')}
      parent={isAdmin ? undefined : '/training'}
      actions={
        isAdmin && (
          <Button
            grow
            variant="primary"
            label={t('add')}
            icon={Upload}
            href="/training/courses/new"
          />
        )
      }
    >
      {all && all.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      <List
        key={search}
        search={search}
        label={t('title')}
        source={{ data }}
        row={(course) => ({
          title: course.title,
          subtitle: course.topic,
          badges: course.retired && <CourseBadge course={course} />,
          ...linkTo(course.id),
        })}
        columns={[
          { title: words('course'), weight: 2 },
          { title: words('topic'), weight: 1.5, cell: ({ topic }) => topic },
          { title: words('passLasts'), cell: validityText },
          { title: words('status'), cell: (course) => <CourseBadge course={course} /> },
        ]}
        empty={
          search ? (
            <Text color="muted">{t('noMatches')}</Text>
          ) : (
            <Empty
              icon={GraduationCap}
              title={t('emptyTitle')}
              message={t(isAdmin ? 'emptyForAdmin' : 'emptyForSupervisor')}
            />
          )
        }
      />
    </Screen>
  );
  return (
    <ListDetail
      list={list}
      detail={selectedId && <CourseDetail key={selectedId} id={selectedId} />}
    />
  );
}
