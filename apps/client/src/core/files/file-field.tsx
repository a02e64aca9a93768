import type { ReactNode } from 'react';
import { Field, type InputProps } from '../../ui';
import { ControlGroup } from '../../ui/inputs/field';
import { FileCard } from './file-card';
import { FilePicker, type PickerHost } from './file-picker';

interface Props extends InputProps<string | null> {
  types: readonly string[];
  /** The address of the screen that shows a file. */
  hrefOf?: (key: string) => string;
  host?: PickerHost;
}

/** An input for one file. Its value is the file's key. */
export function FileField({ value, onChange, types, hrefOf, host, ...field }: Props): ReactNode {
  return (
    <Field {...field}>
      {(control) => (
        <ControlGroup {...control}>
          {value ? (
            <FileCard fileKey={value} href={hrefOf?.(value)} onRemove={() => onChange(null)} />
          ) : (
            <FilePicker types={types} host={host} onAdded={onChange} />
          )}
        </ControlGroup>
      )}
    </Field>
  );
}
