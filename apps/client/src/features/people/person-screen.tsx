import { getUser, updateUser, type User } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useMe } from '../../core';
import { Button, Loaded, Screen, SideBySide, useConfirm } from '../../ui';
import { namesOf, useTeamsLedBy } from './data';
import { PersonCard } from './person-card';
import { useStrings } from './strings';

function Actions({ person: { id, name, active } }: { person: User }): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const write = useApiWrite();
  const isMe = useMe().id === id;
  const teams = namesOf(useTeamsLedBy(id));
  const turn = (): Promise<User> =>
    write(updateUser, { params: { id }, body: { active: !active } });

  async function deactivate(): Promise<void> {
    const effect = t(isMe ? 'deactivateSelfMessage' : 'deactivateMessage');
    const question = {
      title: t('deactivateQuestion', { name }),
      message: teams ? `${effect} ${t('leavesTeams', { teams })}` : effect,
      confirmLabel: t('deactivate'),
      destructive: true,
    };
    if (await confirm(question)) await turn();
  }

  return (
    <>
      {active ? (
        <Button grow variant="caution" label={t('deactivate')} icon={UserX} onPress={deactivate} />
      ) : (
        <Button grow label={t('reactivate')} icon={UserCheck} onPress={turn} />
      )}
      <Button grow variant="primary" label={t('edit')} icon={Pencil} href={`/people/${id}/edit`} />
    </>
  );
}

/** What later features know of the person. */
interface Props {
  account: (person: User) => ReactNode;
  records: (person: User) => ReactNode;
  oversight: (person: User) => ReactNode;
}

/** An admin's page about one person. */
export function PersonScreen({ account, records, oversight }: Props): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useApiQuery(getUser, { params: { id } });
  const { data } = source;
  return (
    <Screen
      title={data?.name ?? t('person')}
      parent="/people"
      actions={data && !data.anonymous && <Actions person={data} />}
    >
      <Loaded source={source}>
        {(person) => (
          <SideBySide
            key={id}
            first={
              <>
                <PersonCard person={person} />
                {account(person)}
              </>
            }
            second={records(person)}
            last={oversight(person)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
