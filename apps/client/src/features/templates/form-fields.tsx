import type { FieldDef } from '@safety/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { Badge, Column, useProblemText } from '../../ui';
import { fieldViews } from './fields';
import type { FormFiles, FormState } from './form-state';
import { useStrings } from './strings';

interface Props {
  state: FormState;
  files: FormFiles;
}

function FormField({ field, state, files }: Props & { field: FieldDef }): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  const cell = useSyncExternalStore(state.subscribe, () => state.field(field.key));
  const { Input, failsEarly } = fieldViews[field.type];
  const problem = cell.checked || failsEarly?.(cell.answer) ? cell.problem : undefined;
  return (
    <Column gap="sm">
      <Input
        field={field}
        cell={cell}
        decimalMark={state.decimalMark}
        files={files}
        input={{
          label: field.label,
          mark: field.required ? 'required' : undefined,
          error: problem && problemText(problem),
          attention: cell.attention,
          onChange: (answer) => state.answer(field.key, answer),
        }}
      />
      {cell.remembered && <Badge label={t('fromLastTime')} icon={RotateCcw} tone="primary" />}
    </Column>
  );
}

/** A form's inputs. Each listens for its own state, so typing draws only the fields that change. */
export const FormFields = memo(function FormFields(props: Props): ReactNode {
  return [...props.state.form.fields.values()].map((field) => (
    <FormField key={field.key} field={field} {...props} />
  ));
});
