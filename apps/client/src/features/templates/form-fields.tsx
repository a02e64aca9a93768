import type { FieldDef } from '@safety/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Badge, Column, useConfirm, useProblemText } from '../../ui';
import { Revealed } from '../../ui/inputs/field';
import { EntryPart } from '../../ui/inputs/form-parts';
import { fieldViews } from './fields';
import type { FormHost } from './fields/field-view';
import { useStrings } from './strings';

interface FieldProps extends FormHost {
  field: FieldDef;
  path: string;
  revealed?: boolean;
}

function DrawnField({ field, path, revealed, ...host }: FieldProps): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  const { state } = host;
  const cell = useSyncExternalStore(state.subscribe, () => state.field(path));
  if (cell.hidden) return null;

  const { Input, failsEarly, short } = fieldViews[field.type];
  const problem = cell.checked || failsEarly?.(cell, field) ? cell.problem : undefined;
  const content = (
    <Column gap="sm">
      <Input
        {...host}
        field={field}
        path={path}
        cell={cell}
        input={{
          label: field.label,
          hint: field.help ?? undefined,
          mark: field.required ? 'required' : undefined,
          error: problem && problemText(problem),
          attention: cell.attention,
          onChange: (answer) => void state.answer(path, answer),
        }}
        drawColumn={(column, row) => (
          <FormField
            {...host}
            key={column.key}
            field={column}
            path={`${path}.${row}.${column.key}`}
          />
        )}
      />
      {cell.remembered && <Badge label={t('fromLastTime')} icon={RotateCcw} tone="primary" />}
    </Column>
  );
  return path === field.key ? (
    <Revealed on={revealed ? path : undefined}>{content}</Revealed>
  ) : (
    <EntryPart short={short}>{content}</EntryPart>
  );
}

const FormField = memo(DrawnField);

interface Props extends FormHost {
  /** The key of a field to scroll to. It does not take the focus. */
  reveal?: string;
}

/** A form's inputs. Each listens for its own state, so typing draws only the fields that change. */
export const FormFields = memo(function FormFields({ reveal, ...host }: Props): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const { state } = host;
  const { fields } = useSyncExternalStore(state.subscribe, () => state.form);

  useEffect(() => {
    state.warnWith((count) =>
      confirm({
        title: t('changeQuestion'),
        message: t('changeMessage', { count }),
        confirmLabel: t('change'),
        cancelLabel: t('keepSignatures'),
        destructive: true,
      }),
    );
    return () => state.warnWith(undefined);
  });

  return [...fields].map(([key, field]) => (
    <FormField {...host} key={key} field={field} path={key} revealed={key === reveal} />
  ));
});
