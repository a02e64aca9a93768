import { hasPaidFeatures } from '@safety/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsOffline, useMe, useSync } from '../../core';
import { Badge, Button, Card, Column, Loading, Notice, Text } from '../../ui';
import { usePlan } from './data';
import { usePaidStrings } from './paid-strings';
import { PlanButton } from './plan-button';

/** Draws its children on an active Pro plan, and otherwise the locked card, headed `feature`. */
export function Paid({ feature, children }: PropsWithChildren<{ feature: string }>): ReactNode {
  const t = usePaidStrings();
  const sync = useSync();
  const plan = usePlan();
  const offline = useIsOffline();
  const isAdmin = useMe().role === 'admin';

  if (plan === null && offline) {
    return (
      <Notice tone="warning" message={t('planUnknown')}>
        <Button label={t('tryAgain')} onPress={() => sync.syncNow()} />
      </Notice>
    );
  }
  if (!plan) return <Loading />;
  if (hasPaidFeatures(plan)) return children;
  return (
    <Card tone="warning">
      <Column gap="sm">
        <Badge label={t('locked')} icon={Lock} tone="warning" />
        <Text variant="heading">{feature}</Text>
        <Text color="muted">
          {t(plan.plan === 'pro' ? 'lockedLapsed' : 'lockedFree')} {!isAdmin && t('askAdmin')}
        </Text>
      </Column>
      <PlanButton />
    </Card>
  );
}
