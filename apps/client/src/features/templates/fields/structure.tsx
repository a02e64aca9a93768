import { isAnswered, MAX_ROWS, rowsOf, type FormValues } from '@safety/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, Column, Field, IconButton, Text, useConfirm } from '../../../ui';
import { ControlGroup } from '../../../ui/inputs/field';
import { EntryCard, FormHeading } from '../../../ui/inputs/form-parts';
import { useStrings } from '../strings';
import type { FieldAnswerProps, FieldInputProps, FieldView } from './field-view';

export const section: FieldView = {
  Input: ({ field }) => <FormHeading title={field.label} help={field.help} />,
};

function GroupInput({ field, cell, state, files, input, drawColumn }: FieldInputProps): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const { onChange, ...frame } = input;
  const { rowCount = 0 } = cell;
  const max = field.max ?? MAX_ROWS;
  const titleOf = (row: number): string => t('row', { label: field.label, number: row + 1 });
  // Read when needed, because typing in a row does not draw the group again.
  const rows = (): FormValues[] => rowsOf(state.answers[field.key]);

  async function remove(row: number): Promise<void> {
    // A photo on its way would land in the row that moves up into its place.
    await files.allArrive?.();
    const question = {
      title: t('removeQuestion', { name: titleOf(row) }),
      message: t('entryLost'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (Object.values(rows()[row] ?? {}).some(isAnswered) && !(await confirm(question))) return;
    onChange(rows().filter((_, index) => index !== row));
  }

  return (
    <Field {...frame} notesFirst>
      {(control) => (
        <ControlGroup {...control}>
          {Array.from({ length: rowCount }, (_, row) => (
            <EntryCard
              key={row}
              title={titleOf(row)}
              action={
                <IconButton
                  label={t('removeNamed', { name: titleOf(row) })}
                  icon={Trash}
                  onPress={() => remove(row)}
                />
              }
            >
              {field.fields?.map((column) => drawColumn(column, row))}
            </EntryCard>
          ))}
          {rowCount < max ? (
            <Button
              label={t(rowCount ? 'addAnother' : 'addOne')}
              icon={Plus}
              onPress={() => onChange([...rows(), {}])}
            />
          ) : (
            <Text color="muted">{t('full', { max })}</Text>
          )}
        </ControlGroup>
      )}
    </Field>
  );
}

function GroupAnswer({ field: { label, fields }, value, drawColumn }: FieldAnswerProps): ReactNode {
  const t = useStrings();
  return (
    <Column gap="sm">
      {rowsOf(value).map((_, row) => (
        <EntryCard key={row} title={t('row', { label, number: row + 1 })}>
          {fields?.map((column) => drawColumn(column, row))}
        </EntryCard>
      ))}
    </Column>
  );
}

export const group: FieldView = { Input: GroupInput, Answer: GroupAnswer };
