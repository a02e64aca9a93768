import type { Document, SigningProgress } from '@safety/contract';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button, Card, Column, Progress, Row, Text } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { useTeams } from '../../people';
import { documentHref } from '../addresses';
import { useDetailStrings } from './strings';
import { useWithdraw } from './use-withdraw';

interface Props {
  document: Document;
  progress: SigningProgress;
}

export function ProgressCard({ document: { id, revision }, progress }: Props): ReactNode {
  const t = useDetailStrings();
  const isAdmin = useMe().role === 'admin';
  const pick = usePick();
  const { withdraw } = useWithdraw(id);
  const { asked, owing, teamIds } = progress;
  const teams = useTeams()?.all.filter((team) => teamIds.includes(team.id)) ?? [];
  const done = asked - owing;

  async function chooseWhom(): Promise<void> {
    if (teams.length === 0) return withdraw({ everyone: true });
    const options = [
      { value: 'everyone', label: t('everyone') },
      ...teams.map((team) => ({ value: team.id, label: team.name })),
    ];
    const chosen = await pick({ label: t('withdraw'), options });
    const team = teams.find((one) => one.id === chosen);
    if (chosen) await withdraw(team ? { teamIds: [team.id] } : { everyone: true }, team?.name);
  }

  const nobody = t(isAdmin ? 'nobodyAsked' : 'nobodyOfYours');
  return (
    <Card tone={asked === 0 ? undefined : owing > 0 ? 'warning' : 'valid'}>
      <Column gap="sm">
        <Text variant="heading">
          {asked > 0 ? t('progress', { done, asked, revision }) : nobody}
        </Text>
        {asked > 0 && (
          <Progress
            label={owing > 0 ? t('left', { count: owing }) : t('allSigned')}
            fraction={done / asked}
          />
        )}
        {teams.length > 0 && (
          <Text variant="small" color="muted" numberOfLines={3}>
            {t('teamsAsked', { teams: teams.map(({ name }) => name).join(', ') })}
          </Text>
        )}
      </Column>
      <Row wrap gap="sm">
        <Button label={t('open')} href={documentHref(id)} />
        {isAdmin && asked + teams.length > 0 && (
          <Button variant="caution" label={t('withdraw')} onPress={chooseWhom} />
        )}
      </Row>
    </Card>
  );
}
