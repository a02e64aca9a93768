import { type AssetWrite } from '@safety/contract';
import {
  ASSET_PARTS,
  assetChanges,
  assetContentOf,
  BLANK_ASSET,
  capAt,
  editedParts,
  hasChange,
  partText,
  withParts,
  type AssetContent,
  type AssetPart,
} from '@safety/domain';
import type { CallerContext } from '../../core/context';
import { lockOrRefuse } from '../../core/database/locks';
import { checkReferences } from '../../core/database/references';
import { newFingerprint, recordHistory } from '../../core/history';
import { forbidden } from '../../core/http/refusals';
import { checkPlace, lockAssets } from './checks';
import { settleRivals } from './lost-edits';
import { findAsset, type StoredAsset } from './queries';
import { logEdits, partTimes, upsertAssets } from './store';

interface Outcome {
  action: 'created' | 'changed' | 'overtaken';
  data: AssetContent;
}

async function create(context: CallerContext, id: string, write: AssetWrite): Promise<Outcome> {
  const { parentId } = write;
  const byWorker = context.caller.role === 'worker';
  if (byWorker && !parentId) {
    throw forbidden('Only a supervisor or admin can add an asset that is not a sub-asset.');
  }
  const parts = byWorker ? (['details'] as const) : ASSET_PARTS;
  const data = withParts({ ...BLANK_ASSET, parentId }, { ...BLANK_ASSET, ...write }, parts);
  await checkReferences(context, data);
  if (parentId) await checkPlace(context, id, parentId);
  const at = capAt(write.updatedAt, context.now);
  await upsertAssets(context, [{ id, ...data, detailsAt: at, setupAt: at }]);
  return { action: 'created', data };
}

async function change(
  context: CallerContext,
  stored: StoredAsset,
  { basedOn, updatedAt, ...given }: AssetWrite,
): Promise<Outcome> {
  const { id, rowVersion: metVersion } = stored;
  const base = { ...stored, ...basedOn?.content };
  const wanted = { ...base, ...given };
  const parts = (basedOn ? editedParts(base, wanted) : ASSET_PARTS).filter(
    (part) => part === 'details' || context.caller.role !== 'worker',
  );
  const edit = withParts(stored, { ...stored, ...given }, parts);
  await checkReferences(context, edit);

  const at = capAt(updatedAt, context.now);
  function wins(part: AssetPart): boolean {
    if (at !== stored[`${part}At`]) return at > stored[`${part}At`];
    // Two devices' edits of one moment are ranked by content, so that arrival does not decide.
    return !basedOn || at === context.now || partText(edit, part) >= partText(stored, part);
  }
  const won = parts.filter(wins);
  const after = { id, ...withParts(stored, edit, won) };
  if (won.length > 0) {
    const { parentId } = after;
    if (parentId && parentId !== stored.parentId) await checkPlace(context, id, parentId);
    await upsertAssets(context, [{ ...after, ...partTimes(stored, won, at) }]);
    if (basedOn) await settleRivals(context, after, won, basedOn);
  }
  const edits = parts.map((part) => {
    const changes = assetChanges(base, wanted, part);
    const stands = changes.every((one) => hasChange(after, one));
    return { assetId: id, part, changes, metVersion, fate: stands ? 'applied' : 'lost' } as const;
  });
  await logEdits(context, updatedAt, edits);
  return won.length > 0 || parts.length === 0
    ? { action: 'changed', data: assetContentOf(after) }
    : { action: 'overtaken', data: edit };
}

/** Judges a write by last-writer-wins, and keeps it in the history also when it loses. */
export async function saveAsset(
  context: CallerContext,
  id: string,
  write: AssetWrite,
): Promise<void> {
  await lockOrRefuse(
    context,
    () => lockAssets(context),
    'Many assets are being changed. Try again shortly.',
  );
  const fingerprint = await newFingerprint(context, id, write);
  if (!fingerprint) return;
  const stored = await findAsset(context, id);
  const { action, data } = await (stored
    ? change(context, stored, write)
    : create(context, id, write));
  await recordHistory(context, {
    kind: 'asset',
    recordId: id,
    action,
    data: { ...data, updatedAt: capAt(write.updatedAt, context.now) },
    fingerprint,
  });
}
