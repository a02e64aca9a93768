// Each statement takes any number of assets, so that an import of thousands costs a few round trips.
import {
  ASSET_PARTS,
  assetChanges,
  assetContentOf,
  BLANK_ASSET,
  editedParts,
  type AssetChange,
  type AssetContent,
  type AssetPart,
  type Instant,
} from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { selectAssets } from './queries';

type AssetRow = AssetContent & { id: string; detailsAt: Instant; setupAt: Instant };

export async function upsertAssets(
  { db, orgId }: OrgContext,
  rows: readonly AssetRow[],
): Promise<void> {
  await sql`
    insert into assets (org_id, id, name, tag, serial, assigned_user_id, fields, parent_id,
      form_template_ids, required_type_id, retired, details_at, setup_at)
    select ${orgId}, given.* from json_to_recordset(${JSON.stringify(rows)}) as given (
      id uuid, name text, tag text, serial text, "assignedUserId" uuid, fields json,
      "parentId" uuid, "formTemplateIds" uuid[], "requiredTypeId" uuid, retired boolean,
      "detailsAt" timestamptz, "setupAt" timestamptz)
    on conflict (org_id, id) do update set
      name = excluded.name, tag = excluded.tag, serial = excluded.serial,
      assigned_user_id = excluded.assigned_user_id, fields = excluded.fields,
      parent_id = excluded.parent_id, form_template_ids = excluded.form_template_ids,
      required_type_id = excluded.required_type_id, retired = excluded.retired,
      details_at = excluded.details_at, setup_at = excluded.setup_at`.execute(db);
}

/** The two parts' times, once `parts` have been won by an edit made `at`. */
export function partTimes(
  stored: AssetRow | undefined,
  parts: readonly AssetPart[],
  at: Instant,
): Pick<AssetRow, 'detailsAt' | 'setupAt'> {
  const timeOf = (part: AssetPart): Instant =>
    !stored || parts.includes(part) ? at : stored[`${part}At`];
  return { detailsAt: timeOf('details'), setupAt: timeOf('setup') };
}

interface Edit {
  assetId: string;
  part: AssetPart;
  changes: AssetChange[];
  metVersion: number;
  fate: 'applied' | 'lost';
}

export async function logEdits(
  { db, orgId, actorId, now }: OrgContext,
  deviceTime: string,
  edits: readonly Edit[],
): Promise<void> {
  const telling = edits.filter(({ changes }) => changes.length > 0);
  if (telling.length === 0) return;
  await sql`
    insert into asset_edits
      (org_id, user_id, at, device_time, asset_id, part, changes, met_version, fate)
    select ${orgId}, ${actorId}, least(${deviceTime}::timestamptz, ${now}), ${deviceTime}, given.*
    from json_to_recordset(${JSON.stringify(telling)}) as given (
      "assetId" uuid, part text, changes jsonb, "metVersion" integer, fate asset_edit_fate)
  `.execute(db);
}

/** What is left out stays as it is, or is blank in a new asset. */
export type AssetToStore = Partial<AssetContent> & { id: string; name: string };

/**
 * Creates or changes a batch of assets, with their history, and skips those that are unchanged.
 * The caller holds `lockAssets` in its transaction, has checked the tree and the forms, names each
 * id once, and gives a parent in the same batch as its sub-assets or in an earlier one.
 */
export async function storeAssets(
  context: OrgContext,
  rows: readonly AssetToStore[],
): Promise<void> {
  const { db, orgId, actorId, now } = context;
  const ids = rows.map(({ id }) => id);
  const found = await selectAssets(context).where(isAnyOf('id', ids)).execute();
  const stored = new Map(found.map((asset) => [asset.id, asset]));
  const writes = rows.flatMap(({ id, ...given }) => {
    const before = stored.get(id);
    const defined = Object.entries<unknown>(given).filter(([, value]) => value !== undefined);
    const data = assetContentOf({ ...(before ?? BLANK_ASSET), ...Object.fromEntries(defined) });
    const parts = before ? editedParts(before, data) : ASSET_PARTS;
    return parts.length > 0 ? [{ id, before, data, parts }] : [];
  });
  if (writes.length === 0) return;

  await upsertAssets(
    context,
    writes.map(({ id, before, data, parts }) => ({
      id,
      ...data,
      ...partTimes(before, parts, now),
    })),
  );
  const edits = writes.flatMap(({ id, before, data, parts }) =>
    before
      ? parts.map((part): Edit => {
          const changes = assetChanges(before, data, part);
          return { assetId: id, part, changes, metVersion: before.rowVersion, fate: 'applied' };
        })
      : [],
  );
  await logEdits(context, now, edits);
  const entries = writes.map(({ id, before, data }) => ({
    id,
    action: before ? 'changed' : 'created',
    data,
  }));
  await sql`
    insert into history (org_id, actor_id, at, kind, record_id, action, data)
    select ${orgId}, ${actorId}, ${now}, 'asset', given.*
    from json_to_recordset(${JSON.stringify(entries)}) as given (id uuid, action text, data jsonb)
  `.execute(db);
}
