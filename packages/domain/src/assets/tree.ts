import type { Problem } from '../forms';

export const MAX_ASSET_DEPTH = 20;

interface Place {
  /** The ids of the would-be parent and of everything above it. */
  above: readonly string[];
  /** How many levels the asset and its sub-assets take up. */
  height: number;
}

/** Why an asset cannot go in this place, if it cannot. */
export function assetPlaceProblem(id: string, { above, height }: Place): Problem | undefined {
  if (above.length === 0) return { message: 'Choose an asset of this organization.' };
  if (above.includes(id)) {
    return { message: 'An asset cannot be part of itself, or of one of its sub-assets.' };
  }
  if (above.length + height > MAX_ASSET_DEPTH) {
    return { message: 'Assets can be at most {{max}} deep.', values: { max: MAX_ASSET_DEPTH } };
  }
  return undefined;
}
