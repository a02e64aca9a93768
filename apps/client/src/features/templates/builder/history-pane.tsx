import {
  getTemplate,
  getTemplateDraft,
  listEarlierWork,
  type DraftContent,
  type EarlierWork,
} from '@safety/contract';
import { useQuery } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactNode } from 'react';
import { useApiList, useSync } from '../../../core';
import { Button, Column, List, Loaded, Row, Text, useConfirm } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { useAuthorship } from './data';
import { DraftPreview } from './draft-preview';
import { draftOf } from './model/convert';
import type { DraftSaver } from './model/draft-saver';
import { useStrings } from './strings';

interface Props {
  saver: DraftSaver;
}

function useWorkName(): (work: EarlierWork) => string {
  const t = useStrings();
  return ({ state, version }) =>
    state === 'published' ? t('version', { version: version ?? 0 }) : t(state);
}

function EarlierForm({
  saver,
  work,
  onClose,
}: Props & { work: EarlierWork; onClose: () => void }): ReactNode {
  const t = useStrings();
  const nameOf = useWorkName();
  const authorship = useAuthorship();
  const confirm = useConfirm();
  const { call } = useSync();
  const [page, setPage] = useState(0);
  const { id } = saver;
  const { version } = work;
  const source = useQuery({
    queryKey: ['earlier-work', id, work.id],
    queryFn: async () =>
      version
        ? draftOf(await call(getTemplate, { params: { id }, query: { version } }), decimalMark())
        : (await call(getTemplateDraft, { params: { id, draftId: work.id } })).content,
  });

  async function restore(content: DraftContent): Promise<void> {
    const question = {
      title: t('useAsDraftTitle'),
      message: t('useAsDraftMessage'),
      confirmLabel: t('useAsDraft'),
    };
    if (!(await saver.settle())) return;
    if (saver.state.draftId && !(await confirm(question))) return;
    await saver.restore(content);
  }

  const { data } = source;
  return (
    <>
      <Row justify="space-between" wrap>
        <Button label={t('backToHistory')} icon={ArrowLeft} onPress={onClose} />
        {data && <Button label={t('useAsDraft')} onPress={() => restore(data)} />}
      </Row>
      <Column gap="xs">
        <Text variant="heading" level={2}>
          {work.title || t('untitled')}
        </Text>
        <Text color="muted">{`${nameOf(work)} · ${t('byAndAt', authorship(work))}`}</Text>
      </Column>
      <Loaded source={source}>
        {({ fields }) => <DraftPreview fields={fields} page={page} onTurn={setPage} />}
      </Loaded>
    </>
  );
}

export function HistoryPane(props: Props): ReactNode {
  const t = useStrings();
  const nameOf = useWorkName();
  const authorship = useAuthorship();
  const source = useApiList(listEarlierWork, { params: { id: props.saver.id }, query: {} });
  const [shown, setShown] = useState<EarlierWork>();
  if (shown) return <EarlierForm {...props} work={shown} onClose={() => setShown(undefined)} />;
  return (
    <List
      label={t('history')}
      source={source}
      row={(work) => ({
        title: nameOf(work),
        subtitle: `${work.title || t('untitled')} · ${t('fieldCount', { count: work.fieldCount })}`,
        stamp: t('byAndAt', authorship(work)),
        icon: work.version ? FileCheck : FilePen,
        onPress: () => setShown(work),
      })}
      empty={<Text color="muted">{t('noHistory')}</Text>}
    />
  );
}
