import type { Asset } from '@safety/contract';
import { assetPlaceProblem } from '@safety/domain';
import { phrase } from '@safety/language';
import { selectAssets } from '../../assets';
import type { ImportJob } from '../importer';
import { Rejection } from '../ledger';
import { closest, codeKey, Lookup, overwrite, withRecordId } from '../lookup';
import type { Entry } from './entries';

const ASSETS_AT_ONCE = 2500;

type Named = Pick<Asset, 'name' | 'tag' | 'serial'>;

export const likenessOf = ({ name, serial }: Named): string =>
  `${name.toLowerCase()}\n${codeKey(serial)}`;

/** Assets or rows, by each thing that a Parent cell may hold. */
export class Names<T extends Named> {
  private readonly lookups = {
    tag: new Lookup<T>(),
    name: new Lookup<T>(),
    serial: new Lookup<T>(),
  };

  add(named: T): void {
    for (const by of ['tag', 'name', 'serial'] as const) {
      this.lookups[by].add(codeKey(named[by]), named);
    }
  }

  find(by: keyof Named, text: string): readonly T[] {
    const found = this.lookups[by].get(codeKey(text));
    // Thousands may share a name, and then there is no choosing among them anyway.
    return found.length > 10 ? found : closest(found, text, (named) => named[by]);
  }
}

/** The organization's assets, and their tree as the import leaves it. */
export class Register {
  readonly byId = new Map<string, Asset>();
  readonly names = new Names<Asset>();
  readonly alike = new Lookup<Asset>();
  private readonly parents = new Map<string, string>();
  private readonly children = new Lookup<string>();

  private constructor(private readonly orgId: string) {}

  static async read({ context }: ImportJob): Promise<Register> {
    const register = new Register(context.orgId);
    const query = selectAssets(context).orderBy('id').limit(ASSETS_AT_ONCE);
    for (let page = await query.execute(); page.length > 0;) {
      for (const asset of page) {
        register.byId.set(asset.id, asset);
        register.names.add(asset);
        register.alike.add(likenessOf(asset), asset);
        if (asset.parentId) register.link(asset.id, asset.parentId);
      }
      page = await query.where('id', '>', page.at(-1)?.id ?? '').execute();
    }
    return register;
  }

  recorded(recordId: string): Asset | undefined {
    return withRecordId(this.byId, this.orgId, recordId);
  }

  /** By record id or tag. */
  identify({ recordId, tag, name, serial }: Entry): Asset | undefined {
    const known = this.recorded(recordId);
    const tagged = known ? [known] : this.names.find('tag', tag);
    const count = tagged.length;
    if (count > 1) throw new Rejection('tag', phrase('{{count}} assets have this tag.', { count }));
    const [found] = tagged;
    // Two lists that each count from 1 must not turn a ladder, with its inspections, into a harness.
    const differs = (stored: string, given: string): boolean =>
      stored !== '' && overwrite(stored, given) !== stored;
    if (!known && found && differs(found.name, name) && differs(found.serial, serial)) {
      const reason = 'This is the tag of {{name}}, which has another serial number.';
      throw new Rejection('tag', phrase(reason, { name: found.name }));
    }
    return found;
  }

  move(id: string, parentId: string): void {
    if (this.parents.get(id) === parentId) return;
    const above = [];
    for (let at: string | undefined = parentId; at; at = this.parents.get(at)) above.push(at);
    const problem = assetPlaceProblem(id, { above, height: this.heightOf(id) });
    if (problem) throw new Rejection('parent', problem);
    this.link(id, parentId);
  }

  private link(id: string, parentId: string): void {
    this.parents.set(id, parentId);
    this.children.add(parentId, id);
  }

  private heightOf(id: string): number {
    const children = this.children.get(id).filter((child) => this.parents.get(child) === id);
    return 1 + children.reduce((most, child) => Math.max(most, this.heightOf(child)), 0);
  }
}
