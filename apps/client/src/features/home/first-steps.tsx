import { closeFirstSteps, getFirstSteps, type FirstStep } from '@safety/contract';
import { useFocusEffect } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, type ReactNode } from 'react';
import { useApiQuery, useApiWrite, useIsOffline, useMe, useOrganization } from '../../core';
import { useLive } from '../../core/live';
import { useRefreshOnReturn } from '../../core/refresh-on-return';
import {
  Button,
  Icon,
  List,
  Progress,
  Section,
  Text,
  useConfirm,
  useOverlays,
  type RowContent,
} from '../../ui';
import { useTeams } from '../people';
import { useStrings } from './first-steps-strings';

function usePlaces(): Record<FirstStep['id'], string> {
  // An import makes teams, which then lack only their supervisors.
  const hasTeams = useTeams()?.all.length;
  return {
    people: '/imports/new?kind=people',
    teams: hasTeams ? '/organization/teams' : '/organization/teams/new',
    certificates: '/imports/new?kind=certificates',
    procedure: '/folders/documents/new',
    requirements: '/organization/requirements',
    form: '/templates/new',
    assets: '/imports/new?kind=assets',
    invitations: '/people',
  };
}

function useCloseWhen(isFinished: boolean): void {
  const t = useStrings();
  const write = useApiWrite();
  const { toast } = useOverlays();
  useFocusEffect(
    useCallback(() => {
      if (!isFinished) return;
      write(closeFirstSteps, {})
        .then(() => toast(t('finished')))
        // The next visit tries again.
        .catch(() => undefined);
    }, [isFinished, write, toast, t]),
  );
}

function Steps({ steps }: { steps: FirstStep[] }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const confirm = useConfirm();
  const places = usePlaces();
  const next = steps.find(({ done }) => !done);
  const counts = { done: steps.filter(({ done }) => done).length, all: steps.length };
  useCloseWhen(!next);

  async function hide(): Promise<void> {
    const question = { title: t('hideQuestion'), message: t('hideMessage') };
    if (await confirm({ ...question, confirmLabel: t('hide') })) await write(closeFirstSteps, {});
  }

  function rowOf({ id, done }: FirstStep): RowContent {
    const row = { title: t(id), href: places[id] };
    if (!done) {
      return { ...row, subtitle: t(`${id}Why`), icon: Circle, selected: id === next?.id };
    }
    return {
      ...row,
      tone: 'valid',
      picture: <Icon glyph={CircleCheck} color="valid" size={24} />,
      accessory: (
        <Text variant="label" color="valid">
          {t('done')}
        </Text>
      ),
    };
  }

  return (
    <Section
      title={t('title')}
      action={<Button variant="quiet" label={t('hide')} onPress={hide} />}
    >
      <Progress label={t('progress', counts)} fraction={counts.done / counts.all} />
      <List label={t('title')} source={{ data: steps }} row={rowOf} empty={null} />
    </Section>
  );
}

/** Only the server can say what is done, so an answer that may be out of date is not shown. */
function CurrentSteps(): ReactNode {
  const { data, error } = useApiQuery(getFirstSteps, {});
  const isOffline = useIsOffline();
  useLive(getFirstSteps);
  useRefreshOnReturn(getFirstSteps);
  return data && !error && !isOffline && <Steps steps={data.steps} />;
}

/** Guides the admins of a new organization. Nobody else's device asks the server anything for it. */
export function FirstSteps(): ReactNode {
  const isAdmin = useMe().role === 'admin';
  return useOrganization().firstStepsOpen && isAdmin && <CurrentSteps />;
}
