import { listUserEnrollments } from '@safety/contract';
import { foldText } from '@safety/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { PropsWithChildren, ReactNode } from 'react';
import { useApiQuery, useMe } from '../../core';
import { Column, compareNames, Empty, Loaded, Screen, Section, type Source } from '../../ui';
import { isListed, useDescribed, useTrainingOf, type Training } from './data';
import { useStrings } from './strings';
import { PassCount, Topic, type RequiredItem } from './topic';

interface Props {
  source: Source<Training[]>;
  required: RequiredItem[];
}

function Topics({ source, required, level }: Props & { level: 2 | 3 }): ReactNode {
  const t = useStrings();
  function draw(all: Training[]): ReactNode {
    const listed = all.filter(isListed);
    const named = [...required, ...listed.map(({ course }) => course)];
    if (named.length === 0)
      return <Empty icon={GraduationCap} title={t('emptyTitle')} message={t('noTopicsMessage')} />;
    const topics = new Map(named.map(({ topic }) => [foldText(topic), topic]));
    return [...topics]
      .sort(([, a], [, b]) => compareNames(a, b))
      .map(([key, topic]) => (
        <Topic
          key={key}
          topic={topic}
          level={level}
          courses={listed.filter(({ course }) => foldText(course.topic) === key)}
          required={required.filter((item) => foldText(item.topic) === key)}
        />
      ));
  }
  return (
    <Column gap="xl">
      <Loaded source={source}>{draw}</Loaded>
    </Column>
  );
}

export function MyTopicsScreen({ children }: PropsWithChildren): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('topics')} subtitle={useMe().name} parent="/training">
      {children}
    </Screen>
  );
}

export function MyTopics({ required }: Pick<Props, 'required'>): ReactNode {
  return <Topics source={{ data: useTrainingOf(useMe().id) }} required={required} level={2} />;
}

function TopicsSection(props: Props): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('topics')}>
      <Topics {...props} level={3} />
    </Section>
  );
}

type OfPerson = Pick<Props, 'required'> & { userId: string };

/** A team member's, from the device. */
export function MemberTopics({ userId, required }: OfPerson): ReactNode {
  return <TopicsSection source={{ data: useTrainingOf(userId) }} required={required} />;
}

export function MemberPassCount({ userId }: { userId: string }): ReactNode {
  return <PassCount courses={useTrainingOf(userId) ?? []} />;
}

/** Anyone's, from the server, for an admin. */
export function PersonTopics({ userId, required }: OfPerson): ReactNode {
  const source = useApiQuery(listUserEnrollments, { params: { id: userId } });
  const data = useDescribed(source.data?.items);
  return <TopicsSection source={{ ...source, data }} required={required} />;
}
