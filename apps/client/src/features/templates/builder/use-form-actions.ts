import {
  discardTemplateDraft,
  fileTemplate,
  publishTemplateDraft,
  type DraftContent,
  type TemplateWrite,
} from '@safety/contract';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useApiWrite } from '../../../core';
import { useConfirm, useOverlays, useReplace } from '../../../ui';
import { useMenu, type MenuAction } from '../../../ui/overlays/menu';
import { builderHref, useAuthorship, useStartForm } from './data';
import type { DraftSaver } from './model/draft-saver';
import { useStrings } from './strings';

export interface FormActions {
  publish: (form: TemplateWrite) => Promise<void>;
  /** Starts a new form from what is on screen, and opens it. */
  duplicate: () => Promise<void>;
  restore: () => Promise<void>;
  assign: MenuAction;
  /** Offers everything but publishing. */
  showMenu: () => Promise<void>;
}

export function useFormActions(saver: DraftSaver, content: DraftContent): FormActions {
  const t = useStrings();
  const authorship = useAuthorship();
  const write = useApiWrite();
  const startForm = useStartForm();
  const replace = useReplace();
  const confirm = useConfirm();
  const menu = useMenu();
  const { toast } = useOverlays();
  const params = { id: saver.id };

  async function publish(form: TemplateWrite): Promise<void> {
    const judged = saver.state.content;
    if (!(await saver.settle())) return;
    const { draftId, baseVersion, bench } = saver.state;
    if (!draftId || judged !== saver.state.content) return toast(t('changedMeanwhile'), 'warning');
    const { published } = bench;
    const replaces = published?.version ?? 0;
    const newer = published &&
      replaces !== baseVersion && {
        ...authorship(published),
        version: replaces,
        title: published.title,
      };
    const usual = published?.retired
      ? 'publishRetired'
      : published
        ? 'publishNext'
        : 'publishFirst';
    const agreed = await confirm({
      title: newer ? t('newerTitle', newer) : t('publishTitle', { version: replaces + 1 }),
      message: newer ? t('newerMessage', newer) : t(usual),
      confirmLabel: t(newer ? 'publishAnyway' : 'publish'),
    });
    if (!agreed) return;
    const folderId = judged.folderId ?? published?.folderId ?? form.folderId;
    const body = { ...form, folderId, draftId, baseVersion: replaces };
    const { version } = await saver.close(write(publishTemplateDraft, { params, body }));
    toast(t(version === replaces ? 'unchanged' : 'published', { version }));
  }

  async function duplicate(): Promise<void> {
    const id = await startForm({
      ...content,
      title: t('copyOf', { title: content.title || t('untitled') }),
    });
    await (saver.state.status === 'clash' ? saver.resolve('theirs') : saver.flush());
    replace(builderHref(id));
    toast(t('copied'));
  }

  async function discard(): Promise<void> {
    if (!(await saver.settle())) return;
    const { draftId } = saver.state;
    const question = {
      title: t('discardTitle'),
      message: t('discardHint'),
      confirmLabel: t('discard'),
    };
    if (!draftId || !(await confirm({ ...question, destructive: true }))) return;
    await saver.close(write(discardTemplateDraft, { params: { ...params, draftId } }));
    toast(t('draftDiscarded'));
  }

  async function retire(): Promise<void> {
    const question = {
      title: t('retireTitle'),
      message: t('retireHint'),
      confirmLabel: t('retire'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await write(fileTemplate, { params, body: { retired: true } });
    await saver.refresh();
  }

  async function restore(): Promise<void> {
    // Into the folder on screen, since its own may have been archived.
    await write(fileTemplate, {
      params,
      body: { retired: false, folderId: content.folderId ?? undefined },
    });
    await saver.refresh();
  }

  const assign = {
    label: t('assign'),
    icon: CalendarCheck,
    href: `/assignments/new?templateId=${saver.id}`,
  };

  function showMenu(): Promise<void> {
    const { draftId, edited, bench } = saver.state;
    const filing = bench.published?.retired
      ? { label: t('restore'), icon: ArchiveRestore, onPress: restore }
      : { label: t('retire'), icon: Archive, onPress: retire };
    return menu(t('more'), [
      ...(bench.published?.retired === false ? [assign] : []),
      { label: t('duplicate'), icon: Copy, onPress: duplicate },
      ...(draftId || edited ? [{ label: t('discard'), icon: Trash, onPress: discard }] : []),
      ...(bench.published ? [filing] : []),
    ]);
  }

  return { publish, duplicate, restore, assign, showMenu };
}
