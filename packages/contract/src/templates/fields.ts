import {
  CHECK_RESULTS,
  CONDITION_TESTS,
  FIELD_TYPES,
  MAX_FIELDS,
  type FieldDef,
  type FormValues,
} from '@safety/domain';
import { z } from 'zod';
import { saying } from '../core/problems';
import { label, text } from '../core/schemas';

const MAX_OPTIONS = 1000;
const options = z.array(label).max(MAX_OPTIONS);

const columnSchema = z.object({
  key: z.string(),
  label: text(500).trim().min(1),
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  help: text(2000).trim().nullish(),
  options: options.nullish(),
  formula: text(100_000).nullish(),
  remember: z.boolean().nullish(),
  min: z.number().nullish(),
  max: z.number().nullish(),
  showIf: z
    .object({
      key: text(200),
      test: z.enum(CONDITION_TESTS),
      value: z.union([options, z.number()]).nullish(),
    })
    .nullish(),
  critical: z.boolean().nullish(),
});

/** A field's shape. `compileForm` checks its meaning: keys, options, formulas and conditions. */
export const fieldSchema = columnSchema.extend({
  fields: z.array(columnSchema).max(MAX_FIELDS).nullish(),
}) satisfies z.ZodType<FieldDef>;

const plain = z.custom<string | number | boolean | null>(
  (value) => value === null || typeof value !== 'object',
);
const checkValue = z.object({
  result: z.enum(CHECK_RESULTS),
  note: z.string().nullish(),
  photo: z.string().nullish(),
});
const cellKinds = [plain, z.array(z.string()), checkValue] as const;
const NO_KIND = saying('No field takes an answer of this kind.');

const rows = z
  .array(z.record(z.string(), z.union(cellKinds, NO_KIND)))
  .describe('The rows of a group, or a crew as {userId, name, signature, collectedBy, signedAt}');

/** Answers by field key. `checkAnswers` judges them against their template version. */
export const formValues: z.ZodType<FormValues, FormValues> = z.record(
  z.string(),
  z.union([...cellKinds, rows], NO_KIND),
);
