import {
  assetsFeed,
  assetStopsFeed,
  createAssetStop,
  stopCausedBy,
  type FormTemplate,
} from '@safety/contract';
import { compilePublished, failedChecks } from '@safety/domain';
import type { Say } from '@safety/language';
import { feedCollection, type Change, type Sync } from '@safety/sync';
import { submitForm, type QueuedForm } from '../offline';

const serverAssets = feedCollection(assetsFeed);
const serverStops = feedCollection(assetStopsFeed);

async function isUnsent({ store }: Sync, assetId: string): Promise<boolean> {
  await store.load(serverAssets);
  return !store.get(serverAssets, assetId);
}

/** Queues a form, and any stop that it causes, in one disk transaction. Neither waits for the asset. */
export async function queueForm(
  sync: Sync,
  { fields }: FormTemplate,
  form: QueuedForm,
  say: Say,
  along: readonly Change[],
  refusedId?: string,
): Promise<void> {
  const { assetId, values } = form.body;
  const assetUnsent = assetId ? await isUnsent(sync, assetId) : undefined;
  const stop = stopCausedBy(form.body, failedChecks(compilePublished(fields), values), say);
  const made = (await sync.store.read(serverStops)).find((one) => one.submissionId === refusedId);
  // While a reopened form's stop stands for the same fault, it goes under its old id and makes no second.
  const stands =
    made?.returnedAt === null && made.assetId === assetId && made.reason === stop?.body.reason;
  const id = stands ? made.id : form.body.id;
  await sync.enqueue(
    submitForm,
    { ...form, body: { ...form.body, id, assetUnsent } },
    { id, along, ahead: stop && !stands ? { endpoint: createAssetStop, input: stop } : undefined },
  );
}
