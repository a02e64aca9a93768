import { id as idSchema } from '@safety/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMe, useSync } from '../../../core';
import { openPeers } from '../../../platform/peers';
import { decimalMark } from '../../../ui/language/current';
import { useTemplates } from '../../templates';
import { DraftForm } from './draft-form';
import { DraftKeeper } from './draft-keeper';
import { blankDraft, readDraft } from './stored-drafts';

const tabs = openPeers('drafts');

export interface FormToOpen {
  id: string;
  /** Given for a new form. Without it, `id` names a stored draft. */
  start?: { templateId?: string; assetId?: string };
}

/** Undefined while it opens; null if there is no such template or draft. */
export function useDraftForm({ id, start }: FormToOpen): DraftForm | null | undefined {
  const sync = useSync();
  const { siteId } = useMe();
  const templates = useTemplates();
  const [form, setForm] = useState<DraftForm | null>();
  const [failure, setFailure] = useState<Error>();

  // Not reactive: an open form stays on its version when the next one is published.
  const open = useEffectEvent(async (): Promise<DraftKeeper | undefined> => {
    if (start) {
      const template = templates?.find((candidate) => candidate.id === start.templateId);
      const assetId = idSchema.safeParse(start.assetId).data ?? null;
      const given = { id, assetId, siteId, decimalMark: decimalMark() };
      return (
        template && new DraftKeeper(sync, tabs, template, await blankDraft(sync, template, given))
      );
    }
    const stored = await readDraft(sync.store, id);
    return stored && new DraftKeeper(sync, tabs, stored.template, stored.draft);
  });

  const ready = templates !== undefined;
  useEffect(() => {
    if (ready) open().then((keeper) => setForm(keeper ? new DraftForm(keeper) : null), setFailure);
  }, [ready]);
  useEffect(() => form?.keeper.watch(), [form]);

  if (failure) throw failure;
  return form;
}
