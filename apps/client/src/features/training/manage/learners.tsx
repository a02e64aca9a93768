import { listCourseEnrollments, withdrawEnrollment } from '@safety/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiList, useApiWrite } from '../../../core';
import { Empty, IconButton, List, Section, useConfirm } from '../../../ui';
import { useDirectory, usePeoplePath } from '../../people';
import { useDescribed } from '../data';
import { useTrainingListing } from '../training-status';
import { useManageStrings } from './strings';

export function Learners({ courseId }: { courseId: string }): ReactNode {
  const t = useManageStrings();
  const confirm = useConfirm();
  const write = useApiWrite();
  const directory = useDirectory();
  const { row } = useTrainingListing();
  const people = usePeoplePath();
  const source = useApiList(listCourseEnrollments, { params: { id: courseId }, query: {} });
  const data = useDescribed(directory && source.data);

  async function unassign(id: string, name: string): Promise<void> {
    const question = {
      title: t('unassignQuestion', { name }),
      message: t('unassignMessage'),
      confirmLabel: t('unassign'),
      destructive: true,
    };
    if (await confirm(question)) await write(withdrawEnrollment, { params: { id } });
  }

  return (
    <Section title={t('learners')}>
      <List
        label={t('learners')}
        source={{ ...source, data }}
        row={(training) => {
          const name = directory?.get(training.userId)?.name ?? '';
          return {
            ...row(training),
            title: name,
            href: `${people}/${training.userId}`,
            accessory: training.asked && (
              <IconButton
                label={t('unassignName', { name })}
                icon={UserMinus}
                onPress={() => unassign(training.id, name)}
              />
            ),
          };
        }}
        empty={<Empty icon={Users} title={t('nobodyTitle')} message={t('nobodyMessage')} />}
      />
    </Section>
  );
}
