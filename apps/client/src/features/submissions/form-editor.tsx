import { MAX_JSON_BYTES } from '@safety/contract';
import { MAX_SIGNATURES } from '@safety/domain';
import { NotSaved } from '@safety/sync';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import {
  Button,
  formatMoment,
  formatSize,
  Notice,
  Row,
  Screen,
  useConfirm,
  useLeave,
  useOverlays,
  useProblemText,
  useReplace,
  useUnsavedGuard,
} from '../../ui';
import { useTabCloseGuard } from '../../ui/navigation/unsaved-guard';
import { AssistantButton } from '../assistant';
import { FormFields, type FormFiles } from '../templates';
import { draftHref, fileHref, SUBMISSIONS } from './addresses';
import { AssetField } from './asset-link/asset-field';
import { CriticalAdvice, TagOutDialog } from './asset-link/tag-out';
import { AttachmentsField } from './attachments-field';
import type { DraftForm } from './drafts/draft-form';
import { EarlierDraft } from './drafts/earlier-draft';
import { SignerReadiness, SiteField } from './drafts/site-field';
import { useStrings } from './strings';

/** The notice above the buttons already says that the disk refused. */
function unlessNotSaved(error: unknown): false {
  if (error instanceof NotSaved) return false;
  throw error;
}

/** Asks before a reload cuts off a write. It is apart from the editor, since each key redraws it. */
function WriteGuard({ form }: { form: DraftForm }): ReactNode {
  const writing = useSyncExternalStore(form.subscribe, () => form.keeper.hasUnsavedEdits);
  useTabCloseGuard(writing);
  return null;
}

export function FormEditor({ form }: { form: DraftForm }): ReactNode {
  const t = useStrings();
  const say = useProblemText();
  const confirm = useConfirm();
  const { ask, toast } = useOverlays();
  const leave = useLeave(SUBMISSIONS);
  const replace = useReplace();
  const { keeper, subscribe } = form;
  const standing = useSyncExternalStore(subscribe, () => keeper.standing);
  const failed = useSyncExternalStore(subscribe, () => keeper.failed);
  const time = useSyncExternalStore(subscribe, () => formatMoment(keeper.draft.updatedAt));
  const atRisk = useSyncExternalStore(subscribe, () => keeper.failed && keeper.hasUnsavedEdits);
  const tooLarge = useSyncExternalStore(subscribe, () => form.tooLarge);
  useUnsavedGuard(atRisk || standing === 'gone');
  const files = useMemo(
    (): FormFiles => ({
      hrefOf: fileHref,
      hostFor: (path) => form.pickerHost(`values.${path}`),
      allArrive: () => form.incoming.allArrive(),
    }),
    [form],
  );
  const signerBadge = useCallback(
    (userId: string) => <SignerReadiness form={form} userId={userId} />,
    [form],
  );
  const advice = useMemo(() => <CriticalAdvice form={form} />, [form]);

  async function save(): Promise<void> {
    if (await keeper.save().catch(unlessNotSaved)) toast(t('draftSaved'));
  }

  async function submit(): Promise<void> {
    if (!(await form.submit(say).catch(unlessNotSaved))) return;
    if (form.failsCriticalCheck) await ask((close) => <TagOutDialog form={form} close={close} />);
    toast(t('syncsItself'));
    replace(SUBMISSIONS);
  }

  async function discard(): Promise<void> {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (await confirm(question)) await keeper.discard().then(leave);
  }

  const saveAsNew = async (): Promise<void> => replace(draftHref(await keeper.saveAsNew()));

  const notice =
    standing === 'gone' ? (
      <Notice tone="warning" title={t('draftGone')} message={t('editsLeft')} />
    ) : failed ? (
      <Notice tone="danger" title={t('notSaved')} message={t('notSavedMessage')} />
    ) : (
      tooLarge && (
        <Notice
          tone="danger"
          title={t('tooLarge')}
          message={t('tooLargeMessage', {
            size: formatSize(MAX_JSON_BYTES),
            signatures: MAX_SIGNATURES,
          })}
        />
      )
    );
  const actions =
    standing === 'gone' ? (
      <Button grow variant="primary" label={t('saveAsNew')} onPress={saveAsNew} />
    ) : (
      <>
        <Button grow label={t('saveDraft')} onPress={save} />
        <Button grow variant="primary" label={t('submit')} onPress={submit} />
      </>
    );

  return (
    <Screen
      kind="form"
      title={keeper.template.title}
      subtitle={notice ? undefined : t(standing === 'new' ? 'savesItself' : 'savedAt', { time })}
      parent={SUBMISSIONS}
      notice={notice}
      actions={actions}
    >
      <WriteGuard form={form} />
      <EarlierDraft keeper={keeper} />
      <AssetField form={form} />
      <AssistantButton state={form} keeper={keeper} />
      <SiteField form={form} />
      <FormFields state={form} files={files} signerBadge={signerBadge} criticalAdvice={advice} />
      <AttachmentsField form={form} />
      {standing === 'stored' && (
        <Row>
          <Button variant="caution" label={t('deleteDraft')} icon={Trash} onPress={discard} />
        </Row>
      )}
    </Screen>
  );
}
