import { assetsFeed, createAssetStop, stopCausedBy, type FormTemplate } from '@safety/contract';
import { compilePublished, failedChecks } from '@safety/domain';
import { feedCollection, type Change, type Sync } from '@safety/sync';
import { submitForm, type QueuedForm } from '../offline';

const serverAssets = feedCollection(assetsFeed);

async function isUnsent({ store }: Sync, assetId: string): Promise<boolean> {
  await store.load(serverAssets);
  return !store.get(serverAssets, assetId);
}

/** Queues a form, and any stop that it causes, in one disk transaction. Neither waits for the asset. */
export async function queueForm(
  sync: Sync,
  { fields }: FormTemplate,
  form: QueuedForm,
  along: readonly Change[],
): Promise<void> {
  const { id, assetId, values } = form.body;
  const assetUnsent = assetId ? await isUnsent(sync, assetId) : undefined;
  const stop = assetId && stopCausedBy(form.body, failedChecks(compilePublished(fields), values));
  await sync.enqueue(
    submitForm,
    { ...form, body: { ...form.body, assetUnsent } },
    { id, along, ahead: stop ? { endpoint: createAssetStop, input: stop } : undefined },
  );
}
