import { foldText, matcherFor } from '../text/search';
import type { AssetContent } from './content';

export interface AssetListing {
  /** What a search looks through. */
  text: string;
  /** Sorts "Bay 2" before "Bay 10". A collator is too slow for 20,000 names after every edit. */
  place: string;
}

export function assetListing({ name, tag, serial, fields }: AssetContent): AssetListing {
  const title = foldText(`${name}\n${tag}`);
  return {
    text: `${title} ${foldText([serial, ...Object.values(fields)].join(' '))}`,
    place: title.replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  };
}

/** An asset is found by its listing's text and the name of the person who has it. */
export function assetMatcherFor(
  search: string,
  people: readonly { id: string; name: string }[],
): (text: string, asset: AssetContent) => boolean {
  const matches = matcherFor(search);
  const names = new Map(search ? people.map(({ id, name }) => [id, foldText(name)]) : []);
  return (text, { assignedUserId }) => {
    const holder = names.get(assignedUserId ?? '');
    return matches(holder ? `${text} ${holder}` : text);
  };
}

export const byAssetPlace = (a: { place: string }, b: { place: string }): number =>
  a.place < b.place ? -1 : Number(a.place > b.place);

export const ASSET_VIEW_NAMES = ['all', 'outOfService', 'mine', 'retired'] as const;
export type AssetView = (typeof ASSET_VIEW_NAMES)[number];

export function isInAssetView(
  view: AssetView,
  { retired, assignedUserId }: AssetContent,
  { stopped, myId }: { stopped: boolean; myId: string },
): boolean {
  if (retired) return view === 'retired';
  return { all: true, outOfService: stopped, mine: assignedUserId === myId, retired }[view];
}
