import { MAX_FIELDS } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { id, idParams, label } from '../core/schemas';
import { fieldSchema } from './fields';

export const templateVersion = z.int32().min(1);

export const templateWriteSchema = z.object({
  folderId: id,
  title: label,
  language: z
    .string()
    .max(35)
    .regex(/^[a-z]{2,3}(-[a-z\d]{1,8})*$/i, saying('Give a language code, such as en or fr-CA.')),
  fields: z.array(fieldSchema).min(1).max(MAX_FIELDS),
});
export type TemplateWrite = z.output<typeof templateWriteSchema>;

export const templateSchema = templateWriteSchema.extend({
  id,
  version: templateVersion,
  /** It is offered to nobody. What was started on it can still be handed in. */
  retired: z.boolean().default(false),
});
export type FormTemplate = z.output<typeof templateSchema>;

/** The current version of each template. */
export const templatesFeed = feed('templates', templateSchema);

export const putTemplate = endpoint({
  method: 'PUT',
  path: '/templates/:id',
  summary: 'Create, move or change a form template. A change publishes its next version',
  access: admins,
  params: idParams,
  body: templateWriteSchema.extend({
    /** If given, a change is 409 unless this is still the current version. */
    baseVersion: templateVersion.optional(),
  }),
  response: templateSchema,
});

export const fileTemplate = endpoint({
  method: 'PUT',
  path: '/templates/:id/filing',
  summary: 'Move, retire or restore a form template. No version is published',
  access: admins,
  params: idParams,
  body: z.object({ folderId: id.optional(), retired: z.boolean().optional() }),
  response: templateSchema,
});

export const getTemplate = endpoint({
  method: 'GET',
  path: '/templates/:id',
  summary: 'A form template: its current version, or the one named',
  access: everyone,
  params: idParams,
  query: z.object({ version: z.coerce.number<number>().pipe(templateVersion).optional() }),
  response: templateSchema,
});
