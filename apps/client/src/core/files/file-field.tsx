import type { ReactNode } from 'react';
import { Field, type InputProps } from '../../ui';
import { FileCard } from './file-card';
import { FilePicker } from './file-picker';

/** An input for one file. Its value is the file's key. */
export function FileField({
  value,
  onChange,
  types,
  ...field
}: InputProps<string | null> & { types: readonly string[] }): ReactNode {
  return (
    <Field {...field}>
      {() =>
        value ? (
          <FileCard fileKey={value} onRemove={() => onChange(null)} />
        ) : (
          <FilePicker types={types} onAdded={onChange} />
        )
      }
    </Field>
  );
}
