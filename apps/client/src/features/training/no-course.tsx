import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { Empty, Loading, Screen } from '../../ui';
import { useStrings } from './strings';

/** In place of a screen about one course: while it is read, or when there is none. */
export function NoCourse({ loading, parent }: { loading: boolean; parent: string }): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('course')} parent={parent}>
      {loading ? (
        <Loading />
      ) : (
        <Empty icon={GraduationCap} title={t('goneTitle')} message={t('goneMessage')} />
      )}
    </Screen>
  );
}
