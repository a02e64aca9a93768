import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Badge, defineStrings } from '../../ui';
import { useOwnNotes } from './data';

const useStrings = defineStrings('note-badges', {
  corrected: 'Corrected',
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
});

/** Tells a person, in their list, that something has been added beside one of their forms. */
export function NoteBadges({ submissionId }: { submissionId: string }): ReactNode {
  const t = useStrings();
  const notes = useOwnNotes(submissionId) ?? [];
  const count = notes.filter(({ field }) => field === null).length;
  return (
    <>
      {notes.length > count && <Badge label={t('corrected')} icon={PencilLine} tone="warning" />}
      {count > 0 && <Badge label={t('comments', { count })} icon={MessageSquare} tone="primary" />}
    </>
  );
}
