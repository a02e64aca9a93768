import type { Asset } from '@safety/contract';
import type { Ledger } from '../ledger';
import { codeKey } from '../lookup';
import type { Node } from './levels';
import { likenessOf, type Register } from './register';

/**
 * Finds the stored assets of rows that no tag identifies, by name, serial number and parent. Ten
 * rows that say "Ladder" are ten assets, so each stored one goes to one row at most. Answers the rows
 * for which several are left and none fits better.
 */
export async function matchLookAlikes(
  ledger: Ledger,
  register: Register,
  level: readonly Node[],
  claimed: Set<Asset | undefined>,
): Promise<Set<Node>> {
  const open = level.filter(({ stored }) => !stored);
  const fieldNames = [...new Set(open.flatMap(({ fields }) => fields.map(([name]) => name)))];
  // A serial number follows an asset to another parent.
  const groupOf = (named: Node | Asset, parentId?: string | null): string =>
    `${likenessOf(named)}\n${named.serial ? '' : (parentId ?? '')}`;
  const detailsOf = (holder: string | null | undefined, fields: Asset['fields']): string =>
    JSON.stringify([holder ?? null, fieldNames.map((name) => codeKey(String(fields[name] ?? '')))]);

  const groups = new Map<string, Set<Asset>>();
  const keysOf = (asset: Asset): string[] => {
    const group = groupOf(asset, asset.parentId);
    const keys = [group, group + detailsOf(asset.assignedUserId, asset.fields)];
    // A row with a new tag can only be an asset that has none yet.
    return asset.tag ? keys : keys.flatMap((key) => [key, `\n${key}`]);
  };
  const candidates = [...new Set(open.map(likenessOf))].flatMap((key) => register.alike.get(key));
  await ledger.each(candidates, (asset) => {
    if (claimed.has(asset)) return;
    for (const key of keysOf(asset)) groups.set(key, (groups.get(key) ?? new Set()).add(asset));
  });

  const leftFor = (node: Node, details = ''): Set<Asset> | undefined =>
    groups.get(`${node.tag ? '\n' : ''}${groupOf(node, node.above?.id)}${details}`);
  function take(node: Node, [asset]: Iterable<Asset> = []): void {
    if (!asset) return;
    claimed.add((node.stored = asset));
    for (const key of keysOf(asset)) groups.get(key)?.delete(asset);
  }

  const unclear = new Set<Node>();
  if (groups.size === 0) return unclear;
  await ledger.each(open, (node) =>
    take(node, leftFor(node, detailsOf(node.assignedUserId, Object.fromEntries(node.fields)))),
  );
  await ledger.each(open, (node) => {
    if (node.stored) return;
    const changesNothing = !node.tag && !node.assignedUserId && node.fields.length === 0;
    if ((leftFor(node)?.size ?? 0) > 1 && !changesNothing) unclear.add(node);
    else take(node, leftFor(node));
  });
  return unclear;
}
