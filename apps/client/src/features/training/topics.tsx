import { listUserEnrollments } from '@safety/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useApiQuery, useMe } from '../../core';
import {
  Badge,
  Button,
  Column,
  compareNames,
  Dialog,
  Empty,
  List,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  useOverlays,
  type Source,
} from '../../ui';
import { AttemptHistory } from './attempt-history';
import { hasLastingPass, isListed, useDescribed, useTrainingOf, type Training } from './data';
import { useStrings } from './strings';
import { useTrainingListing } from './training-status';

/** How many of the courses that are asked of someone have a pass that lasts. */
function PassCount({ courses }: { courses: Training[] }): ReactNode {
  const t = useStrings();
  const asked = courses.filter((training) => training.asked);
  if (asked.length === 0) return null;
  const passed = asked.filter(hasLastingPass).length;
  const late = asked.some(({ overdue, pass }) => overdue || pass?.status === 'expired');
  const tone = passed === asked.length ? 'valid' : late ? 'danger' : 'muted';
  return (
    <Badge
      label={t('passCount', { passed, count: asked.length })}
      icon={GraduationCap}
      tone={tone}
    />
  );
}

function Topic({
  topic,
  courses,
  level,
}: {
  topic: string;
  courses: Training[];
  level: 2 | 3;
}): ReactNode {
  const t = useStrings();
  const me = useMe();
  const { ask } = useOverlays();
  const { row } = useTrainingListing();
  const showHistory = ({ course, attempts }: Training): void =>
    void ask((close) => (
      <Dialog
        title={course.title}
        actions={<Button grow label={t('close')} onPress={() => close()} />}
      >
        <AttemptHistory attempts={attempts} />
      </Dialog>
    ));
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="heading" level={level}>
          {topic}
        </Text>
        <PassCount courses={courses} />
      </Row>
      <List
        label={topic}
        source={{ data: courses }}
        row={(training) => ({
          ...row(training),
          ...(training.userId === me.id
            ? { href: `/training?id=${training.id}` }
            : { onPress: () => showHistory(training) }),
        })}
        empty={null}
      />
    </Column>
  );
}

function Topics({ source, level }: { source: Source<Training[]>; level: 2 | 3 }): ReactNode {
  const t = useStrings();
  function draw(all: Training[]): ReactNode {
    const listed = all.filter(isListed);
    if (listed.length === 0)
      return <Empty icon={GraduationCap} title={t('emptyTitle')} message={t('noTopicsMessage')} />;
    const topics = [...new Set(listed.map(({ course }) => course.topic))].sort(compareNames);
    return topics.map((topic) => (
      <Topic
        key={topic}
        topic={topic}
        level={level}
        courses={listed.filter(({ course }) => course.topic === topic)}
      />
    ));
  }
  return (
    <Column gap="xl">
      <Loaded source={source}>{draw}</Loaded>
    </Column>
  );
}

export function MyTopicsScreen(): ReactNode {
  const t = useStrings();
  const { id, name } = useMe();
  return (
    <Screen kind="form" title={t('topics')} subtitle={name} parent="/training">
      <Topics source={{ data: useTrainingOf(id) }} level={2} />
    </Screen>
  );
}

function TopicsSection({ source }: { source: Source<Training[]> }): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('topics')}>
      <Topics source={source} level={3} />
    </Section>
  );
}

/** A team member's, from the device. */
export function MemberTopics({ userId }: { userId: string }): ReactNode {
  return <TopicsSection source={{ data: useTrainingOf(userId) }} />;
}

export function MemberPassCount({ userId }: { userId: string }): ReactNode {
  return <PassCount courses={useTrainingOf(userId) ?? []} />;
}

/** Anyone's, from the server, for an admin. */
export function PersonTopics({ userId }: { userId: string }): ReactNode {
  const source = useApiQuery(listUserEnrollments, { params: { id: userId } });
  return <TopicsSection source={{ ...source, data: useDescribed(source.data?.items) }} />;
}
