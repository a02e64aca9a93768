import { foldText } from '@safety/domain';
import type { ShownAsset } from './register';

interface Listed {
  asset: ShownAsset;
  /** What a search looks through. */
  text: string;
  /** Sorts "Bay 2" before "Bay 10". A collator is too slow for 20,000 names after every edit. */
  place: string;
}

// A row keeps its identity until it changes, so each is folded once however often it is listed.
const known = new WeakMap<ShownAsset, Listed>();

function listed(asset: ShownAsset): Listed {
  let one = known.get(asset);
  if (!one) {
    const title = foldText(`${asset.name}\n${asset.tag}`);
    const text = `${title} ${foldText([asset.serial, ...Object.values(asset.fields)].join(' '))}`;
    one = { asset, text, place: title.replace(/\d+/g, (digits) => digits.padStart(12, '0')) };
    known.set(asset, one);
  }
  return one;
}

/** By name and then tag. */
export function listingOf(assets: readonly ShownAsset[]): Listed[] {
  return assets.map(listed).sort((a, b) => (a.place < b.place ? -1 : Number(a.place > b.place)));
}
