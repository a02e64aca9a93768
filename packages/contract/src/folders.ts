import { z } from 'zod';
import { admins, endpoint } from './core/endpoint';
import { feed } from './core/feed';
import { id, idParams, label } from './core/schemas';

export const MAX_FOLDER_DEPTH = 20;

const folderSchema = z.object({ id, orgId: id, parentId: id.nullable(), name: z.string() });
export type Folder = z.infer<typeof folderSchema>;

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
