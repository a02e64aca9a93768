import type { Asset } from '@safety/contract';
import { phrase } from '@safety/language';
import type { ImportJob } from '../importer';
import { Rejection } from '../ledger';
import { plain } from '../lookup';
import type { Entry } from './entries';
import { Names, type Register } from './register';

/** A row, with the stored asset that it is about and the row or asset that it is part of. */
export interface Node extends Entry {
  stored: Asset | undefined;
  above?: Node | Asset;
  below: Node[];
  /** Set once the row is accepted. */
  id?: string;
}

/** Sorts rows into levels, each of which has its parents in the level before. */
export async function inLevels(
  { ledger }: ImportJob,
  register: Register,
  entries: Entry[],
): Promise<Node[][]> {
  const nodes: Node[] = [];
  const names = new Names<Node>();
  const byId = new Map<string, Node>();
  await ledger.each(entries, (entry) =>
    ledger.attempt(entry.row, () => {
      // With the spread first, V8 gives each object a hidden class of its own, and thrice the memory.
      const node = { stored: register.identify(entry), below: [], ...entry };
      const id = node.stored?.id ?? entry.recordId;
      const twin = id ? byId.get(id) : names.find('tag', entry.tag)[0];
      const row = twin?.row.number;
      if (row) throw new Rejection('tag', phrase('Row {{row}} is this asset too.', { row }));
      for (const key of [id, entry.recordId]) if (key) byId.set(key, node);
      names.add(node);
      nodes.push(node);
    }),
  );

  function parentOf({ parent, parentRecordId, stored }: Node): Node | Asset {
    const byRecord = byId.get(parentRecordId) ?? register.recorded(parentRecordId);
    const likely = byRecord ?? register.byId.get(stored?.parentId ?? '');
    // Someone who types another parent into an export is unlikely to mend the id beside it.
    if (likely && ['', likely.tag, likely.name, likely.serial].map(plain).includes(plain(parent)))
      return likely;
    for (const by of ['tag', 'name', 'serial'] as const) {
      const inFile = names.find(by, parent);
      const [found, another] = inFile.length > 0 ? inFile : register.names.find(by, parent);
      if (another)
        throw new Rejection('parent', 'Several assets fit this. Name the parent by its tag.');
      if (found) return found;
    }
    throw new Rejection('parent', 'No asset or accepted row has this tag, name or serial number.');
  }

  const top: Node[] = [];
  const waiting = new Set<Node>();
  await ledger.each(nodes, (node) =>
    ledger.attempt(node.row, () => {
      if (node.parent || node.parentRecordId) node.above = parentOf(node);
      (node.above && 'row' in node.above ? node.above.below : top).push(node);
      waiting.add(node);
    }),
  );

  const levels: Node[][] = [];
  for (let level = top; level.length > 0; level = level.flatMap(({ below }) => below)) {
    levels.push(level);
    for (const node of level) waiting.delete(node);
  }
  await ledger.each([...waiting], ({ row }) =>
    ledger.attempt(row, () => {
      throw new Rejection('parent', 'Its parents go round in a circle.');
    }),
  );
  return levels;
}
