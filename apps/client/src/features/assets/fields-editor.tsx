import { assetFieldSchema, check, MAX_ASSET_FIELDS } from '@safety/contract';
import type { RuleSentence } from '@safety/language';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import {
  Button,
  Column,
  IconButton,
  Row,
  Section,
  Text,
  TextField,
  useProblemText,
  type InputProps,
} from '../../ui';
import { Revealed } from '../../ui/inputs/field';
import { useHasLargeText } from '../../ui/layout/room';
import { useStrings } from './strings';

const rowSchema = z.object({ key: z.string(), name: z.string().trim(), value: z.string() });
export type FieldRow = z.infer<typeof rowSchema>;

function nameProblem(
  { key, name }: FieldRow,
  earlier: readonly FieldRow[],
): RuleSentence | undefined {
  if (earlier.some((row) => row.name === name)) return 'Another field has this name.';
  if (name === '__proto__') return 'Choose another name.';
  // A JSON object puts keys that are whole numbers first, so such a field would not keep its place.
  return name !== key && /^\d+$/.test(name) ? 'Put a letter in the name.' : undefined;
}

/** A row that was left empty is dropped. */
export const fieldRowsSchema = z
  .array(rowSchema)
  .superRefine((rows, context) => {
    for (const [index, row] of rows.entries()) {
      if (!row.name && !row.value) continue;
      const message = nameProblem(row, rows.slice(0, index));
      const problems =
        check(assetFieldSchema, row).problems ?? (message ? { name: { message } } : {});
      for (const [part, problem] of Object.entries(problems)) {
        const { message, values: params } = problem;
        context.addIssue({ code: 'custom', path: [index, part], message, params });
      }
    }
  })
  .transform((rows) => rows.filter(({ name }) => name));

export function FieldsEditor({
  label,
  value: rows,
  onChange,
  error,
  attention,
}: InputProps<FieldRow[]>): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  const stacked = useHasLargeText();
  const Pair = stacked ? Column : Row;
  const problems = error ? check(fieldRowsSchema, rows).problems : undefined;

  function input(row: FieldRow, index: number, part: 'name' | 'value'): ReactNode {
    const problem = problems?.[`${index}.${part}`];
    return (
      <Column grow={!stacked}>
        <TextField
          kind={part === 'name' ? 'text' : 'growing'}
          label={t(part === 'name' ? 'fieldName' : 'fieldValue', { number: index + 1 })}
          value={row[part]}
          onChange={(text) =>
            onChange(rows.map((one) => (one === row ? { ...row, [part]: text } : one)))
          }
          error={problem && problemText(problem)}
        />
      </Column>
    );
  }

  return (
    <Revealed on={attention}>
      <Section title={label}>
        <Text variant="small" color="muted">
          {t('fieldsHint')}
        </Text>
        {rows.map((row, index) => (
          <Row key={row.key} gap="xs" align="flex-end">
            <Pair gap="sm" align="stretch" grow>
              {input(row, index, 'name')}
              {input(row, index, 'value')}
            </Pair>
            <IconButton
              label={t('removeField', { number: index + 1 })}
              icon={X}
              onPress={() => onChange(rows.filter((one) => one !== row))}
            />
          </Row>
        ))}
        {rows.length < MAX_ASSET_FIELDS && (
          <Button
            label={t('addField')}
            icon={Plus}
            onPress={() => onChange([...rows, { key: uuid(), name: '', value: '' }])}
          />
        )}
      </Section>
    </Revealed>
  );
}
