import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { SyncSummary } from '../../core';
import {
  Column,
  Empty,
  formatMoment,
  List,
  ListDetail,
  Row,
  Screen,
  Section,
  Text,
  useFailureText,
  useSelection,
} from '../../ui';
import { SUBMISSIONS } from './addresses';
import { useSentForms, type SentSummary } from './data';
import { SubmissionDetail, type PdfSlot } from './detail/submission-detail';
import { DraftsToContinue, SentBadges, useSentRow } from './sections';
import { StartFormButton, useHasForms } from './start-form';
import { useStrings } from './strings';

function StateCell({ form }: { form: SentSummary }): ReactNode {
  const failureText = useFailureText();
  const { entry } = form;
  return (
    <Column gap="xs" grow>
      <Row gap="sm" wrap>
        <SentBadges form={form} />
      </Row>
      {entry?.failure && <Text variant="small">{failureText(entry.failure)}</Text>}
    </Column>
  );
}

export function SubmissionList({ pdf }: PdfSlot): ReactNode {
  const t = useStrings();
  const source = useSentForms();
  const rowOf = useSentRow();
  const { selectedId, linkTo } = useSelection(SUBMISSIONS);
  const hasForms = useHasForms();

  const list = (
    <Screen title={t('title')} actions={hasForms && <StartFormButton />}>
      <SyncSummary>
        <DraftsToContinue />
        <Section title={t('submitted')}>
          <List
            label={t('submitted')}
            source={source}
            row={(form) => ({ ...rowOf(form), ...linkTo(form.id) })}
            columns={[
              { title: t('form'), weight: 1.5 },
              {
                title: t('date'),
                cell: ({ submittedAt }) => <Text variant="stamp">{formatMoment(submittedAt)}</Text>,
              },
              { title: t('state'), cell: (form) => <StateCell form={form} /> },
            ]}
            empty={
              <Empty icon={ClipboardList} title={t('emptyTitle')} message={t('emptyMessage')} />
            }
          />
        </Section>
      </SyncSummary>
    </Screen>
  );
  return (
    <ListDetail
      list={list}
      detail={
        selectedId && (
          <SubmissionDetail key={selectedId} id={selectedId} parent={SUBMISSIONS} pdf={pdf} />
        )
      }
    />
  );
}
