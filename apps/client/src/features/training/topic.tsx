import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import {
  Badge,
  Button,
  Column,
  Dialog,
  List,
  Row,
  Text,
  useOverlays,
  type RowContent,
} from '../../ui';
import { AttemptHistory } from './attempt-history';
import { hasLastingPass, type Training } from './data';
import { useStrings } from './strings';
import { useTrainingListing } from './training-status';

/** A certificate type, course or procedure that is required of the person. */
export interface RequiredItem {
  id: string;
  topic: string;
  met: boolean;
  row: RowContent;
}

/** How many of the courses that are asked of someone have a pass that lasts. */
export function PassCount({ courses }: { courses: Training[] }): ReactNode {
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

interface Props {
  topic: string;
  courses: Training[];
  required: RequiredItem[];
  level: 2 | 3;
}

export function Topic({ topic, courses, required, level }: Props): ReactNode {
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

  const rows = new Map(required.map((item) => [item.id, item.row]));
  for (const training of courses) {
    const asRequired = rows.get(training.courseId);
    rows.set(training.courseId, {
      ...row(training),
      ...(asRequired && { subtitle: asRequired.subtitle, tone: asRequired.tone }),
      ...(training.userId === me.id
        ? { href: `/training?id=${training.id}` }
        : { onPress: () => showHistory(training) }),
    });
  }
  const met = required.filter((item) => item.met).length;
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="heading" level={level}>
          {topic}
        </Text>
        {required.length > 0 ? (
          <Badge
            label={t('requiredCount', { met, total: required.length })}
            icon={ListChecks}
            tone={met === required.length ? 'valid' : 'danger'}
          />
        ) : (
          <PassCount courses={courses} />
        )}
      </Row>
      <List
        label={topic}
        source={{ data: [...rows].map(([id, content]) => ({ ...content, id })) }}
        row={(content) => content}
        empty={null}
      />
    </Column>
  );
}
