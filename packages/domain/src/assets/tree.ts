export const MAX_ASSET_DEPTH = 20;

interface Place {
  /** The ids of the would-be parent and of everything above it. */
  above: readonly string[];
  /** How many levels the asset and its sub-assets take up. */
  height: number;
}

/** Why an asset cannot go in this place, if it cannot. */
export function assetPlaceProblem(id: string, { above, height }: Place): string | undefined {
  if (above.length === 0) return 'Choose an asset of this organization.';
  if (above.includes(id)) return 'An asset cannot be part of itself, or of one of its sub-assets.';
  if (above.length + height > MAX_ASSET_DEPTH) {
    return `Assets can be at most ${MAX_ASSET_DEPTH} deep.`;
  }
  return undefined;
}
