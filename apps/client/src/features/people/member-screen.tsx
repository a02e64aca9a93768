import type { Member } from '@safety/contract';
import { callHref, takesTexts, textHref } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Empty, Loading, OutsideLink, Screen, SideBySide } from '../../ui';
import { useMembers } from './data';
import { useFreshness } from './freshness';
import { PersonCard } from './person-card';
import { useStrings } from './strings';

/** A supervisor's page about one member, from the device. `children` draws their records. */
export function MemberScreen({ children }: { children: (member: Member) => ReactNode }): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const freshness = useFreshness();
  const members = useMembers();
  const member = members?.get(id);

  return (
    <Screen title={member?.name ?? t('member')} subtitle={freshness} parent="/team">
      {!members && <Loading />}
      {members && !member && (
        <Empty icon={Users} title={t('notMember')} message={t('notMemberMessage')} />
      )}
      {member && (
        <SideBySide
          first={
            <PersonCard person={member}>
              {member.phone !== null && (
                <>
                  <OutsideLink
                    grow
                    label={t('call')}
                    icon={Phone}
                    href={callHref(member.phone)}
                    fallback={member.phone}
                  />
                  {takesTexts(member.phone) && (
                    <OutsideLink
                      grow
                      label={t('text')}
                      icon={MessageSquare}
                      href={textHref(member.phone)}
                      fallback={member.phone}
                    />
                  )}
                </>
              )}
            </PersonCard>
          }
          second={children(member)}
        />
      )}
    </Screen>
  );
}
