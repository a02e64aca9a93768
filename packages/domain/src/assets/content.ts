export type AssetFieldValue = string | number | boolean | null;

/** All that an edit can set. Service status is no part of it. */
export interface AssetContent {
  name: string;
  /** The unit number or asset tag. Like the serial number, it may be empty or repeated. */
  tag: string;
  serial: string;
  assignedUserId: string | null;
  fields: Record<string, AssetFieldValue>;
  parentId: string | null;
  formTemplateIds: string[];
  /** The type of certificate that its operator needs. */
  requiredTypeId: string | null;
  retired: boolean;
}

export const BLANK_ASSET: AssetContent = {
  name: '',
  tag: '',
  serial: '',
  assignedUserId: null,
  fields: {},
  parentId: null,
  formTemplateIds: [],
  requiredTypeId: null,
  retired: false,
};

/**
 * Anyone edits the details, and only supervisors and admins the setup. Each part goes to its own
 * last writer: otherwise a move would stand or fall by whether a worker's edit arrived before it.
 */
export const ASSET_PARTS = ['details', 'setup'] as const;
export type AssetPart = (typeof ASSET_PARTS)[number];

const PROPERTIES: Record<AssetPart, (keyof AssetContent)[]> = {
  details: ['name', 'tag', 'serial', 'assignedUserId', 'fields'],
  setup: ['parentId', 'formTemplateIds', 'requiredTypeId', 'retired'],
};

/** The content of `asset`, with these parts taken from `edit`. */
export function withParts(
  asset: AssetContent,
  edit: AssetContent,
  parts: readonly AssetPart[],
): AssetContent {
  const entries = ASSET_PARTS.flatMap((part) =>
    PROPERTIES[part].map((key) => [key, (parts.includes(part) ? edit : asset)[key]] as const),
  );
  return { ...BLANK_ASSET, ...Object.fromEntries(entries) };
}

export const assetContentOf = (asset: AssetContent): AssetContent => withParts(asset, asset, []);

/** Equal exactly when two assets are alike in this part. */
export function partText(asset: AssetContent, part: AssetPart): string {
  return JSON.stringify(PROPERTIES[part].map((key) => asset[key]));
}

export function editedParts(before: AssetContent, after: AssetContent): AssetPart[] {
  return ASSET_PARTS.filter((part) => partText(before, part) !== partText(after, part));
}

export interface AssetChange {
  /** A key of the content. */
  property: string;
  /** For `fields`, the field's name. */
  field?: string;
  from: AssetFieldValue | string[];
  to: AssetFieldValue | string[];
}

function valueAt(
  asset: AssetContent,
  { property, field }: Pick<AssetChange, 'property' | 'field'>,
): AssetChange['to'] {
  if (field === undefined) return asset[property as Exclude<keyof AssetContent, 'fields'>];
  return Object.hasOwn(asset.fields, field) ? (asset.fields[field] ?? null) : null;
}

/** Whether the asset has the value that the change gave. */
export function hasChange(asset: AssetContent, change: AssetChange): boolean {
  return JSON.stringify(valueAt(asset, change)) === JSON.stringify(change.to);
}

export function assetChanges(
  before: AssetContent,
  after: AssetContent,
  part: AssetPart,
): AssetChange[] {
  const names = Object.keys({ ...before.fields, ...after.fields });
  return PROPERTIES[part]
    .flatMap((property): Pick<AssetChange, 'property' | 'field'>[] =>
      property === 'fields' ? names.map((field) => ({ property, field })) : [{ property }],
    )
    .map((place) => ({ ...place, from: valueAt(before, place), to: valueAt(after, place) }))
    .filter((change) => !hasChange(before, change));
}

/** The content with these changes made again. A field that was changed to nothing is removed. */
export function withChanges(asset: AssetContent, changes: readonly AssetChange[]): AssetContent {
  const fields = new Map<string, unknown>(Object.entries(asset.fields));
  const values = new Map<string, unknown>();
  for (const { property, field, to } of changes) {
    if (field === undefined) values.set(property, to);
    else if (to === null) fields.delete(field);
    else fields.set(field, to);
  }
  values.set('fields', Object.fromEntries(fields));
  return { ...assetContentOf(asset), ...Object.fromEntries(values) };
}

/** Ten forklifts may share a name, so the tag goes with it. */
export function assetTitle({ name, tag }: Pick<AssetContent, 'name' | 'tag'>): string {
  return !tag || name.split(' ').includes(tag) ? name : `${name} (${tag})`;
}
