import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { Badge, Card, Column, Section, Text } from '../../ui';
import { Paid } from './paid';
import { PlanButton } from './plan-button';
import { useStrings } from './strings';

export function Subscription(): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('subscription')}>
      <Paid feature={t('paidFeatures')}>
        <Card tone="valid">
          <Column gap="sm">
            <Badge label={t('active')} icon={BadgeCheck} tone="valid" />
            <Text variant="heading">{t('proPlan')}</Text>
            <Text color="muted">{t('includes', { features: t('paidFeatures') })}</Text>
          </Column>
          <PlanButton />
        </Card>
      </Paid>
    </Section>
  );
}
