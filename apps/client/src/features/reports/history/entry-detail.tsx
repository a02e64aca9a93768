import { getHistoryEntry, type HistoryChange, type HistoryDetail } from '@safety/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import {
  Button,
  Card,
  Column,
  Facts,
  formatMoment,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '../../../ui';
import { Comparison } from '../../../ui/lists/comparison';
import { fileHref } from '../../submissions';
import { HISTORY, iconOf, recordHref } from './kinds';
import { RecordHistory } from './links';
import { useStrings } from './strings';
import { useWording } from './wording';

function Changes({ entry: { kind, changes, lost } }: { entry: HistoryDetail }): ReactNode {
  const t = useStrings();
  const wording = useWording();
  const replaced = changes.filter(({ from }) => from);
  const stated = changes.filter(({ from }) => !from);

  function textOf(change: HistoryChange, side: 'from' | 'to'): string {
    const values = change[side] ?? [];
    if (values.length === 0) return t('none');
    if (change.type === 'file')
      return t(side === 'to' && change.from?.length ? 'otherFile' : 'file');
    return values.map((value) => wording.value(change, value)).join(', ');
  }

  function headingsOf({ type }: HistoryChange): [string, string] {
    if (lost) return [t('kept'), t('lost')];
    return type === 'members' ? [t('removed'), t('added')] : [t('before'), t('after')];
  }

  return (
    <>
      {replaced.length > 0 && (
        <Section title={t(lost ? 'lostChanges' : 'changes')}>
          <Card>
            {replaced.map((change, index) => (
              <Comparison
                key={index}
                label={wording.field(kind, change)}
                headings={headingsOf(change)}
                values={[textOf(change, 'from'), textOf(change, 'to')]}
                tone={lost ? 'warning' : 'primary'}
              />
            ))}
          </Card>
        </Section>
      )}
      {stated.length > 0 && (
        <Section title={t('details')}>
          <Card>
            <Facts
              facts={stated.map((change) => ({
                label: wording.field(kind, change),
                value: textOf(change, 'to'),
              }))}
            />
          </Card>
        </Section>
      )}
    </>
  );
}

function FileButtons({ changes }: Pick<HistoryDetail, 'changes'>): ReactNode {
  const t = useStrings();
  const file = changes.find(({ type }) => type === 'file');
  return (['from', 'to'] as const).map((side) => {
    const [key] = file?.[side] ?? [];
    const label = t(side === 'from' ? 'viewEarlierFile' : 'viewFile');
    return (
      typeof key === 'string' && (
        <Button key={side} label={label} icon={Paperclip} href={fileHref(key)} />
      )
    );
  });
}

function Entry({ entry }: { entry: HistoryDetail }): ReactNode {
  const t = useStrings();
  const wording = useWording();
  const { action, changes, lost, erased } = entry;
  const href = recordHref(entry);
  return (
    <>
      <Column>
        <Card tone={lost ? 'warning' : undefined}>
          <Text variant="heading">{wording.sentence(entry)}</Text>
          <Facts
            facts={[
              { label: t('actor'), value: wording.actor(entry) },
              { label: t('received'), value: formatMoment(entry.at) },
              { label: t('kind'), value: wording.kind(entry.kind) },
              { label: t('subject'), value: entry.subject?.name },
            ]}
          />
        </Card>
        {lost && <Notice tone="warning" title={t('lost')} message={t('lostMessage')} />}
        {erased && <Notice tone="muted" message={t('erased')} />}
        {!erased && action === 'changed' && changes.length === 0 && (
          <Notice tone="muted" message={t('noChanges')} />
        )}
      </Column>
      <Changes entry={entry} />
      <Row gap="sm" wrap>
        {href !== undefined && <Button label={t('openRecord')} icon={iconOf(entry)} href={href} />}
        <FileButtons changes={changes} />
        <RecordHistory recordId={entry.record.id} />
      </Row>
    </>
  );
}

export function EntryDetail({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const source = useApiQuery(getHistoryEntry, { params: { id } });
  return (
    <Screen title={t('entry')} parent={HISTORY}>
      <Loaded source={source}>{(entry) => <Entry entry={entry} />}</Loaded>
    </Screen>
  );
}
