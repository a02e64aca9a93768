import type { Asset, AssetStop, Input, putAsset } from '@safety/contract';
import {
  ASSET_PARTS,
  BLANK_ASSET,
  editedParts,
  withParts,
  type AssetContent,
} from '@safety/domain';
import { entriesOf, type Entry, type Lookup } from '@safety/sync';
import { returnAsset, saveAsset, stopAsset } from './offline';

type EditEntry = Entry<Input<typeof putAsset>>;

/** The server's row, with the edits that it has yet to confirm laid over it. */
export interface ShownAsset extends Omit<Asset, 'orgId'> {
  /** Those edits, oldest first. `rowVersion` is 0 while the server has no row at all. */
  entries?: EditEntry[];
}

export interface ShownStop extends Pick<AssetStop, 'id' | 'assetId' | 'userId' | 'reason' | 'at'> {
  /** Present while only this device knows of it. */
  entry?: Entry;
}

export interface Register {
  /** The first use parses every asset, which a screen about one of them should not wait for. */
  all: readonly ShownAsset[];
  get: (id: string | null | undefined) => ShownAsset | undefined;
  /** The asset and those that it is part of, nearest first. */
  lineOf: (id: string | null) => ShownAsset[];
  /** Those directly below it. */
  subAssetsOf: (id: string) => ShownAsset[];
  /** The stops that keep it out of service, oldest first. */
  stopsOf: (id: string) => readonly ShownStop[];
  /** Its sub-assets, at any depth, that are out of service and not retired. */
  stoppedBelow: (id: string) => readonly ShownAsset[];
  /** The nearest of those that it is part of that is out of service. */
  stoppedAbove: (id: string) => ShownAsset | undefined;
}

export interface AssetProps {
  asset: ShownAsset;
  register: Register;
}

function withEdit(shown: ShownAsset | undefined, entry: EditEntry): ShownAsset {
  const { params, body } = entry.input;
  const under = shown ?? { ...BLANK_ASSET, id: params.id, rowVersion: 0 };
  // The app always sends the whole content.
  const [base, edit] = [body.basedOn?.content, body] as [AssetContent | undefined, AssetContent];
  return {
    ...under,
    ...withParts(under, edit, base ? editedParts(base, edit) : ASSET_PARTS),
    updatedAt: body.updatedAt,
    entries: [...(shown?.entries ?? []), entry],
  };
}

function standingStops(
  stored: readonly AssetStop[],
  entries: readonly Entry[],
  myId: string,
): ShownStop[] {
  const open = new Map<string, ShownStop>();
  for (const entry of entriesOf(stopAsset, entries)) {
    const { params, body } = entry.input;
    open.set(body.id, { ...body, assetId: params.id, userId: myId, entry });
  }
  for (const stop of stored) {
    if (stop.returnedAt) open.delete(stop.id);
    else open.set(stop.id, stop);
  }
  for (const { input, failure } of entriesOf(returnAsset, entries)) {
    if (!failure) for (const id of input.body.stopIds) open.delete(id);
  }
  return [...open.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

function add<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

/** Every asset and its service status, as this device knows them. */
export function buildRegister(
  stored: Lookup<Asset>,
  storedStops: readonly AssetStop[],
  entries: readonly Entry[],
  myId: string,
): Register {
  const edited = new Map<string, ShownAsset>();
  const get: Register['get'] = (id) => (id ? (edited.get(id) ?? stored.get(id)) : undefined);
  for (const entry of entriesOf(saveAsset, entries)) {
    edited.set(entry.record, withEdit(get(entry.record), entry));
  }
  const withEdited = (rows: readonly ShownAsset[]): ShownAsset[] => [
    ...new Map([...rows.map((row) => [row.id, row] as const), ...edited]).values(),
  ];

  function lineOf(id: string | null): ShownAsset[] {
    const line: ShownAsset[] = [];
    // A queued move and someone else's may make a cycle here, until the server refuses the first.
    for (let asset = get(id); asset && !line.includes(asset); asset = get(asset.parentId)) {
      line.push(asset);
    }
    return line;
  }

  const stops = new Map<string, ShownStop[]>();
  for (const stop of standingStops(storedStops, entries, myId)) add(stops, stop.assetId, stop);
  const below = new Map<string, ShownAsset[]>();
  for (const id of stops.keys()) {
    const [asset, ...above] = lineOf(id);
    if (asset && !asset.retired) for (const parent of above) add(below, parent.id, asset);
  }

  let all: ShownAsset[] | undefined;
  return {
    get all() {
      return (all ??= withEdited(stored.all()));
    },
    get,
    lineOf,
    subAssetsOf: (id) => withEdited(stored.mentioning(id)).filter((one) => one.parentId === id),
    stopsOf: (id) => stops.get(id) ?? [],
    stoppedBelow: (id) => below.get(id) ?? [],
    stoppedAbove: (id) => lineOf(id).find((one) => one.id !== id && stops.has(one.id)),
  };
}
