import {
  calendarDate,
  getFile,
  MAX_IMPORT_LISTED,
  type ImportChange,
  type ImportRemark,
  type ImportResult,
} from '@safety/contract';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useDownload } from '../../core/files/use-download';
import { Button, formatDate, List, Notice, Section, Text } from '../../ui';
import { Tabs } from '../../ui/navigation/tabs';
import { useStrings } from './strings';

type Counts = Pick<ImportResult, ImportChange['outcome']>;
type Tab = keyof Counts | 'rejected';

export function useCountsText(): (counts: Counts) => string {
  const t = useStrings();
  return ({ created, updated, unchanged }) => t('counts', { created, updated, unchanged });
}

const numbered = <T,>(items: T[]): { data: (T & { id: string })[] } => ({
  data: items.map((item, index) => ({ ...item, id: String(index) })),
});

function Remarks({
  label,
  remarks,
  tone,
}: {
  label: string;
  remarks: ImportRemark[];
  tone?: 'danger';
}): ReactNode {
  const t = useStrings();
  return (
    <List
      label={label}
      source={numbered(remarks)}
      row={({ name, value, reason, ...place }) => ({
        title: value || t('emptyCell'),
        subtitle: reason,
        stamp: [t('cell', place), name !== value && name].filter(Boolean).join(' · '),
        tone,
      })}
      empty={<Text color="muted">{t('noRows')}</Text>}
    />
  );
}

function Changes({ label, changes }: { label: string; changes: ImportChange[] }): ReactNode {
  const t = useStrings();
  // A date in words shows at once whether its day and month were read the right way round.
  const shown = (value: string): string =>
    calendarDate.safeParse(value).success ? formatDate(value) : value || t('blank');
  const describe = ({ title, values }: ImportChange): string =>
    values
      .filter(({ from, to }) => from !== undefined || to !== title)
      .map(({ label: name, from, to }) =>
        t(from === undefined ? 'value' : 'changedValue', {
          label: name,
          from: shown(from ?? ''),
          to: shown(to),
        }),
      )
      .join(' · ');
  return (
    <List
      label={label}
      source={numbered(changes)}
      row={(change) => ({
        title: change.title,
        subtitle: describe(change),
        stamp: t('row', { row: change.row }),
      })}
      empty={<Text color="muted">{t('noRows')}</Text>}
    />
  );
}

/** What an import would do, or has done. */
export function Outcome({ title, result }: { title: string; result: ImportResult }): ReactNode {
  const t = useStrings();
  const download = useDownload();
  const { rejected, rejectedCount: count, rejectedFileKey: key, changes, notes } = result;
  const counts = { ...result, rejected: count };
  const [tab, setTab] = useState<Tab>(
    (['rejected', 'updated', 'created'] as const).find((one) => counts[one] > 0) ?? 'unchanged',
  );
  const tabs = (['created', 'updated', 'unchanged', 'rejected'] as const).map((value) => ({
    value,
    label: t(`${value}Tab`),
    count: counts[value],
    alarming: value === 'rejected',
  }));
  const file = { name: t('rejectedName'), type: 'text/csv' };

  return (
    <>
      <Section title={title}>
        <Tabs label={t('show')} options={tabs} value={tab} onChange={setTab} />
        {tab === 'rejected' && key && (
          <Notice tone="warning" message={t('withoutRejected', { count })}>
            <Button
              label={t('downloadRejected')}
              icon={Download}
              onPress={() => download(getFile, { params: { key }, query: {} }, file)}
            />
          </Notice>
        )}
        {tab === 'rejected' ? (
          <Remarks label={t('rejectedTab')} remarks={rejected} tone="danger" />
        ) : (
          <Changes
            key={tab}
            label={t(`${tab}Tab`)}
            changes={changes.filter(({ outcome }) => outcome === tab)}
          />
        )}
        {counts[tab] > MAX_IMPORT_LISTED && (
          <Text color="muted">{t('onlyFirst', { listed: MAX_IMPORT_LISTED })}</Text>
        )}
      </Section>
      {notes.length > 0 && (
        <Section title={t('notes')}>
          <Remarks label={t('notes')} remarks={notes} />
        </Section>
      )}
    </>
  );
}
