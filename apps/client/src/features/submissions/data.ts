import {
  listSubmissions,
  submissionNotesFeed,
  SUBMISSIONS_ON_DEVICE,
  type FormTemplate,
  type Page,
  type Submission,
  type SubmissionNote,
  type SubmissionSummary,
} from '@safety/contract';
import { feedCollection, outbox, remove, type Entry } from '@safety/sync';
import { useEffect, useMemo, useState } from 'react';
import { useMe, useRow, useRows, useSync } from '../../core';
import { compareNames, type ListSource } from '../../ui';
import { useAllTemplates, useTemplates } from '../templates';
import {
  drafts,
  keptVersions,
  versionId,
  type Draft,
  type VersionOf,
} from './drafts/stored-drafts';
import { queuedForms, submissions, type QueuedForm } from './offline';

/** A submitted form, on the server or on its way there. */
export interface SentForm extends Omit<Submission, 'userId' | 'siteId' | 'state' | 'receivedAt'> {
  /** Left out while it is queued, when it can only be the signed-in person. */
  userId?: string;
  siteId?: string | null;
  receivedAt?: string;
  /** Present until the server has it. */
  entry?: Entry<QueuedForm>;
}

export type SentSummary = Pick<SentForm, 'id' | 'title' | 'assetId' | 'submittedAt' | 'entry'>;

const notes = feedCollection(submissionNotesFeed);

const laterFirst = (a: string, b: string): number => Number(a < b) - Number(a > b);

/** The last one worked on comes first. */
export function useDrafts(): Draft[] | undefined {
  const rows = useRows(drafts);
  return useMemo(
    () => rows && [...rows].sort((a, b) => laterFirst(a.updatedAt, b.updatedAt)),
    [rows],
  );
}

/** Newest first. */
export function useUnsentForms(): SentForm[] {
  const entries = useRows(outbox);
  return useMemo(
    () =>
      queuedForms(entries ?? [])
        .map((entry) => ({ ...entry.input.body, title: entry.input.title, entry }))
        .reverse(),
    [entries],
  );
}

/** The latest that the server has, newest first. Those that they have pushed out leave the device. */
export function useSyncedForms(): Submission[] | undefined {
  const { store } = useSync();
  const rows = useRows(submissions);
  const sorted = useMemo(
    () => rows && [...rows].sort((a, b) => laterFirst(a.submittedAt + a.id, b.submittedAt + b.id)),
    [rows],
  );
  useEffect(() => {
    const removals = sorted?.slice(SUBMISSIONS_ON_DEVICE).map(({ id }) => remove(submissions, id));
    // If the disk refuses, they stay until the next time.
    if (removals?.length) store.write(removals).catch(() => undefined);
  }, [store, sorted]);
  return sorted;
}

/** All of the person's submissions: failed, then unsent, then synced, and at last those only on the server. */
export function useSentForms(): ListSource<SentSummary> {
  const { call } = useSync();
  const { id: userId } = useMe();
  const unsent = useUnsentForms();
  const synced = useSyncedForms();
  const until = synced?.[SUBMISSIONS_ON_DEVICE - 1]?.submittedAt;
  const [fetched, setFetched] = useState<Page<SubmissionSummary> & { until?: string }>();
  const older = fetched?.until === until ? fetched : undefined;

  async function fetchMore(): Promise<void> {
    const query = { userId, until, cursor: older?.nextCursor ?? undefined };
    const { items, nextCursor } = await call(listSubmissions, { query });
    setFetched({ items: [...(older?.items ?? []), ...items], nextCursor, until });
  }

  const failed = unsent.filter(({ entry }) => entry?.failure);
  const all = new Map<string, SentSummary>();
  for (const form of [...failed, ...unsent, ...(synced ?? []), ...(older?.items ?? [])]) {
    if (!all.has(form.id)) all.set(form.id, form);
  }
  return {
    data: synced && [...all.values()],
    fetchMore: until && older?.nextCursor !== null ? fetchMore : undefined,
  };
}

/** Undefined while loading; null if it is not on the device. */
export function useSentForm(id: string): SentForm | null | undefined {
  const synced = useRow(submissions, id);
  return useUnsentForms().find((form) => form.id === id) ?? synced;
}

/** The comments and corrections on one of the person's own forms, oldest first. */
export function useOwnNotes(submissionId: string): SubmissionNote[] | undefined {
  return useRows(notes)
    ?.filter((note) => note.submissionId === submissionId)
    .sort((a, b) => laterFirst(b.createdAt, a.createdAt));
}

/** Undefined while loading; null if it is not on the device. */
export function useTemplateVersion(of: VersionOf): FormTemplate | null | undefined {
  const kept = useRow(keptVersions, versionId(of));
  const templates = useAllTemplates();
  if (kept === undefined || !templates) return undefined;
  const current = templates.find(
    ({ id, version }) => id === of.templateId && version === of.templateVersion,
  );
  return kept?.template ?? current ?? null;
}

/** Those that the person used last come first, and the rest follow by title. */
export function useTemplatesByUse(): FormTemplate[] | undefined {
  const templates = useTemplates();
  const synced = useSyncedForms();
  return useMemo(() => {
    if (!templates || !synced) return undefined;
    const lastUse = new Map(
      [...synced].reverse().map((form) => [form.templateId, form.submittedAt]),
    );
    return [...templates].sort(
      (a, b) =>
        laterFirst(lastUse.get(a.id) ?? '', lastUse.get(b.id) ?? '') ||
        compareNames(a.title, b.title),
    );
  }, [templates, synced]);
}
