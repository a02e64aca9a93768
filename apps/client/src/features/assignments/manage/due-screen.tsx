import { dutyFilters, getAssignmentTotals, listDuties, type DueForm } from '@safety/contract';
import { DUTY_STATES } from '@safety/domain';
import { Redirect, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useApiList, useApiQuery, useToday } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import { hrefOf } from '../../../core/href';
import {
  Badge,
  Column,
  DateField,
  Empty,
  formatDate,
  List,
  Notice,
  Row,
  Screen,
  Text,
} from '../../../ui';
import { Tabs } from '../../../ui/navigation/tabs';
import { ASSIGNMENTS, DUE } from '../addresses';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';
import { LOOKS } from './tally';

function DueForms({ query }: { query: z.output<typeof dutyFilters> }): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const { from, to, state = 'due' } = query;
  const totals = useApiQuery(getAssignmentTotals, { query: { from, to } }).data;
  const badge = (form: DueForm): ReactNode => (
    <Badge label={t(form.state)} {...LOOKS[form.state]} />
  );
  return (
    <Column>
      {totals && (
        <Tabs
          label={t('show')}
          options={(['due', ...DUTY_STATES] as const).map((value) => ({
            value,
            label: t(value),
            count: totals[value],
            alarming: value === 'missed',
          }))}
          value={state}
          onChange={(chosen) => router.setParams({ state: chosen === 'due' ? undefined : chosen })}
        />
      )}
      <List
        label={t('formsDue')}
        source={useApiList(listDuties, { query })}
        row={(form) => ({
          title: form.name,
          subtitle: form.title,
          stamp: words('dueBy', { date: formatDate(form.period.end) }),
          tone: LOOKS[form.state].tone,
          badges: badge(form),
          href: `${ASSIGNMENTS}?id=${form.assignmentId}`,
        })}
        columns={[
          { title: t('person') },
          { title: t('form'), weight: 1.4, cell: ({ title }) => title },
          {
            title: t('dueOn'),
            cell: ({ period }) => <Text variant="stamp">{formatDate(period.end)}</Text>,
          },
          { title: t('status'), cell: badge },
        ]}
        empty={<Empty icon={SearchX} title={t('noneDue')} message={t('noneDueMessage')} />}
      />
      <Text variant="small" color="muted">
        {t('unsynced')}
      </Text>
    </Column>
  );
}

/** Every form that anyone owed in a range of days, over all assignments. */
export function DueScreen(): ReactNode {
  const t = useManageStrings();
  const today = useToday();
  const { value, typed, input } = useAddressFilters(dutyFilters);
  if (!typed.from && !typed.to) {
    return <Redirect href={hrefOf(DUE, { ...typed, from: today, to: today })} />;
  }
  return (
    <Screen title={t('formsDue')} parent={ASSIGNMENTS}>
      <Row align="flex-start">
        {(['from', 'to'] as const).map((name) => (
          <Column key={name} grow>
            <DateField label={t(name)} {...input(name)} />
          </Column>
        ))}
      </Row>
      {value ? (
        <DueForms key={JSON.stringify(value)} query={value} />
      ) : (
        <Notice tone="muted" message={t('chooseDays')} />
      )}
    </Screen>
  );
}
