import { MAX_ASSET_FIELDS } from '@safety/contract';
import { assetContentOf, BLANK_ASSET, type AssetContent } from '@safety/domain';
import { phrase } from '@safety/language';
import { inEveryLanguage } from '../../../core/language';
import { lockAssets, storeAssets } from '../../assets';
import type { Importer, ImportJob } from '../importer';
import { Rejection, type Described } from '../ledger';
import { idFor, overwrite, plain } from '../lookup';
import { Roster } from '../roster';
import { readEntries, UNKNOWN_HOLDER, type Entry } from './entries';
import { inLevels, type Node } from './levels';
import { matchLookAlikes } from './look-alikes';
import { Register } from './register';

const HOLDER_FIELDS = inEveryLanguage(UNKNOWN_HOLDER);

/** The same file must add no second field when someone imports it in another language. */
const fieldKey = (name: string): string =>
  plain(HOLDER_FIELDS.includes(name) ? UNKNOWN_HOLDER : name);

/** An asset's content, with what a row says laid over it. */
function contentOf(node: Node): AssetContent {
  const was = node.stored ? assetContentOf(node.stored) : BLANK_ASSET;
  const fields = new Map(Object.entries(was.fields));
  const spelled = new Map([...fields.keys()].map((name) => [fieldKey(name), name]));
  for (const [heading, value] of node.fields) {
    const name = fields.has(heading) ? heading : (spelled.get(fieldKey(heading)) ?? heading);
    const stored = String(fields.get(name) ?? '');
    // A CSV export writes a number with its reader's decimal mark.
    const given = typeof fields.get(name) === 'number' ? value.replace(',', '.') : value;
    if (overwrite(stored, given) !== stored) fields.set(name, value);
  }
  if (fields.size > MAX_ASSET_FIELDS) {
    const reason = phrase('An asset has at most {{max}} fields.', { max: MAX_ASSET_FIELDS });
    throw new Rejection('extra', reason);
  }
  return {
    ...was,
    name: overwrite(was.name, node.name) || node.tag,
    tag: overwrite(was.tag, node.tag),
    serial: overwrite(was.serial, node.serial),
    assignedUserId: node.assignedUserId ?? was.assignedUserId,
    parentId: node.above?.id ?? was.parentId,
    fields: Object.fromEntries(fields),
  };
}

/** Keeps only the people's names, so that roster and register are never in memory together. */
async function readRows(job: ImportJob): Promise<{ entries: Entry[]; names: Map<string, string> }> {
  const roster = await Roster.read(job);
  const names = new Map([...roster.byId].map(([id, { name }]) => [id, name]));
  return { names, entries: await readEntries(job, roster) };
}

async function plan(job: ImportJob): Promise<() => Promise<void>> {
  const { context, t, ledger } = job;
  const { entries, names } = await readRows(job);
  const register = await Register.read(job);
  const levels = await inLevels(job, register, entries.splice(0));
  const claimed = new Set(levels.flat().map(({ stored }) => stored));
  const changed = new Map<string, AssetContent & { id: string }>();

  function describe(asset: AssetContent): Described {
    const parent = register.byId.get(asset.parentId ?? '') ?? changed.get(asset.parentId ?? '');
    const described: Described = {
      [t('Name')]: asset.name,
      [t('Asset tag')]: asset.tag,
      [t('Serial number')]: asset.serial,
      [t('Part of')]: parent ? `${parent.name} ${parent.tag || parent.serial}`.trim() : '',
      [t('Assigned to')]: names.get(asset.assignedUserId ?? '') ?? '',
    };
    for (const [name, value] of Object.entries(asset.fields)) {
      described[name in described ? `${name} ${t('(field)')}` : name] = String(value ?? '');
    }
    return described;
  }

  for (const level of levels) {
    const unclear = await matchLookAlikes(ledger, register, level, claimed);
    await ledger.each(level, (node) =>
      ledger.attempt(node.row, () => {
        const { row, above, stored } = node;
        if (above && !above.id) throw new Rejection('parent', "The parent's row is rejected.");
        if (unclear.has(node)) {
          throw new Rejection(
            'asset',
            'Several assets fit this row. Give each its tag under Assets.',
          );
        }
        const asset = { id: stored?.id ?? idFor(context.orgId, node.recordId), ...contentOf(node) };
        if (asset.parentId) register.move(asset.id, asset.parentId);
        node.id = asset.id;
        if (ledger.record(row, asset.name, stored && describe(stored), describe(asset))) {
          changed.set(asset.id, asset);
        }
      }),
    );
  }
  return () => job.inBatches([...changed.values()], (batch) => storeAssets(context, batch));
}

export const assetImporter: Importer = {
  sample: (t) => [
    [
      t('Name'),
      t('Asset tag'),
      t('Serial number'),
      t('Parent'),
      t('Assigned to'),
      t('Make'),
      t('Capacity'),
    ],
    [t('Forklift'), 'EX-01', '00042', '', 'Dana Example', 'Example Lift', '2500 kg'],
    [t('Side shifter'), 'EX-01-A', '', 'EX-01', '', '', ''],
  ],
  arrange(table) {
    if (!table.column('asset', 'tag')) table.askFor('asset', "the assets' names");
  },
  lock: lockAssets,
  plan,
};
