import type { FieldDef, FormValues } from '@safety/domain';
import type { ReactNode } from 'react';
import { Card, Column, Text } from '../../ui';
import { fieldViews } from './fields';
import type { FormFiles } from './form-state';
import { useStrings } from './strings';

interface Props {
  fields: readonly FieldDef[];
  values: FormValues;
  files: FormFiles;
}

/** A submitted form, to read. */
export function FormAnswers({ fields, values, files }: Props): ReactNode {
  const t = useStrings();
  return (
    <Card>
      {fields.map((field) => {
        const { Answer, blank = 'noAnswer' } = fieldViews[field.type];
        const value = values[field.key] ?? false;
        return (
          <Column key={field.key} gap="xs">
            <Text variant="label" color="muted">
              {field.label}
            </Text>
            {value === false ? (
              <Text color="muted">{t(blank)}</Text>
            ) : (
              <Answer field={field} value={value} files={files} />
            )}
          </Column>
        );
      })}
    </Card>
  );
}
