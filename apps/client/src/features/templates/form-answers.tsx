import { compilePublished, rowsOf, Sheet, type FieldDef, type FormValues } from '@safety/domain';
import { useMemo, type ReactNode } from 'react';
import { Card, Column, Text } from '../../ui';
import { EntryPart, FormHeading } from '../../ui/inputs/form-parts';
import { fieldViews } from './fields';
import type { FormFiles } from './fields/field-view';
import { useStrings } from './strings';

interface AnswerProps {
  field: FieldDef;
  /** Those of the form, or of the row that the field is in. */
  values: FormValues;
  files: FormFiles;
  sheet: Sheet;
}

function LabelledAnswer({ field, values, files, sheet }: AnswerProps): ReactNode {
  const t = useStrings();
  const { Answer, blank = 'noAnswer' } = fieldViews[field.type];
  const value = values[field.key] ?? false;
  const drawColumn = (column: FieldDef, row: number): ReactNode =>
    !sheet.cell(`${field.key}.${row}.${column.key}`).hidden && (
      <EntryPart key={column.key} short={fieldViews[column.type].short}>
        <LabelledAnswer
          field={column}
          values={rowsOf(value)[row] ?? {}}
          files={files}
          sheet={sheet}
        />
      </EntryPart>
    );
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {field.label}
      </Text>
      {value === false || !Answer ? (
        <Text color="muted">{t(blank)}</Text>
      ) : (
        <Answer field={field} value={value} files={files} drawColumn={drawColumn} />
      )}
    </Column>
  );
}

interface Part {
  heading?: FieldDef;
  fields: FieldDef[];
}

/** The fields that the person was shown, by section. */
function partsOf(sheet: Sheet): Part[] {
  const parts: Part[] = [];
  for (const field of sheet.form.fields.values()) {
    if (sheet.cell(field.key).hidden) continue;
    const part = parts.at(-1);
    if (field.type === 'section') parts.push({ heading: field, fields: [] });
    else if (part) part.fields.push(field);
    else parts.push({ fields: [field] });
  }
  return parts;
}

interface Props {
  fields: readonly FieldDef[];
  values: FormValues;
  files: FormFiles;
  /** Drawn under each answer, such as a correction to it. A group counts as one answer. */
  beside?: (field: FieldDef) => ReactNode;
}

/** A submitted form, to read. */
export function FormAnswers({ fields, values, files, beside }: Props): ReactNode {
  const sheet = useMemo(() => new Sheet(compilePublished(fields), values), [fields, values]);
  return partsOf(sheet).map(({ heading, fields: shown }) => (
    <Column key={heading?.key ?? ''}>
      {heading && <FormHeading title={heading.label} help={heading.help} />}
      {shown.length > 0 && (
        <Card>
          {shown.map((field) => (
            <Column key={field.key} gap="sm">
              <LabelledAnswer field={field} values={values} files={files} sheet={sheet} />
              {beside?.(field)}
            </Column>
          ))}
        </Card>
      )}
    </Column>
  ));
}
