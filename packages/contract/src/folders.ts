import { foldText } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from './core/endpoint';
import { feed } from './core/feed';
import { id, idParams, label, pageOf, pageQuery, text } from './core/schemas';

export const MAX_FOLDER_DEPTH = 20;

const folderSchema = z.object({
  id,
  orgId: id,
  parentId: id.nullable(),
  name: z.string(),
  archived: z.boolean().default(false),
});
export type Folder = z.infer<typeof folderSchema>;

/** Only admins' devices hold archived folders. */
export const foldersFeed = feed('folders', folderSchema);

export const putFolder = endpoint({
  method: 'PUT',
  path: '/folders/:id',
  summary: 'Create, rename or move a folder. Without a parentId it is at the top level',
  access: admins,
  params: idParams,
  body: z.object({ name: label, parentId: id.nullable().default(null) }),
  response: folderSchema,
});

export const fileFolder = endpoint({
  method: 'PUT',
  path: '/folders/:id/filing',
  summary:
    'Rename or move a folder, or archive or restore it with its contents. What is left out stays as it is',
  access: admins,
  params: idParams,
  body: z.object({ name: label, parentId: id.nullable(), archived: z.boolean() }).partial(),
  response: folderSchema,
});
export type FolderFiling = z.output<typeof fileFolder.body>;

const filed = z.object({ id, folderId: id, title: z.string() });
const folderItemSchema = z.discriminatedUnion('type', [
  folderSchema.omit({ archived: true }).extend({ type: z.literal('folder') }),
  filed.extend({ type: z.literal('document'), kind: z.string(), fileKey: id }),
  filed.extend({ type: z.literal('template'), language: z.string(), version: z.int() }),
]);
export type FolderItem = z.infer<typeof folderItemSchema>;

/**
 * Items are listed by this key, then by id: folders first, and "Bay 2" before "Bay 10". It is plain
 * text, so that every device and the database's `item_order` agree without sharing a locale.
 */
export function itemOrder(type: FolderItem['type'], name: string): string {
  const padded = foldText(name).replace(/0*(\d+)/g, (_, digits: string) =>
    digits.padStart(10, '0'),
  );
  return (type === 'folder' ? '0' : '1') + padded.slice(0, 300);
}

export const listFolderItems = endpoint({
  method: 'GET',
  path: '/folders/:id/items',
  summary: "A folder's folders, then its documents and templates, by name",
  access: everyone,
  params: idParams,
  query: pageQuery,
  response: pageOf(folderItemSchema),
});

export const findFolderItems = endpoint({
  method: 'GET',
  path: '/folders/items',
  summary: 'The top level or, with search, the items of every folder whose name has all its words',
  access: everyone,
  query: pageQuery.extend({ search: text(200).trim().optional() }),
  response: pageOf(folderItemSchema),
});
