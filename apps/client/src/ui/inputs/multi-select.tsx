import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, IconButton } from '../button';
import { defineStrings } from '../language/define-strings';
import { Column } from '../layout/layout';
import { Dialog, useOverlays } from '../overlays/dialog';
import { Field, type InputProps } from './field';
import { OptionList, type Option } from './option-list';

const useStrings = defineStrings('multi-select', { done: 'Done', remove: 'Remove {{label}}' });

interface Props<Value> extends InputProps<Value[]> {
  options: readonly Option<Value>[];
  /** Names the button that opens the dialog, and the dialog. */
  chooseLabel: string;
}

/** Each tick counts at once, so no way of closing the dialog loses one. */
function TickDialog<Value extends string>({
  chooseLabel,
  options,
  value,
  onChange,
  close,
}: Props<Value> & { close: () => void }): ReactNode {
  const t = useStrings();
  const [ticked, setTicked] = useState(() => new Set(value));

  function toggle(one: Value): void {
    const next = new Set(ticked);
    if (!next.delete(one)) next.add(one);
    setTicked(next);
    onChange([...next]);
  }

  return (
    <Dialog
      title={chooseLabel}
      actions={<Button grow variant="primary" label={t('done')} onPress={() => close()} />}
    >
      <OptionList
        label={chooseLabel}
        options={options}
        row={(option) => ({
          checked: ticked.has(option.value),
          onPress: () => toggle(option.value),
        })}
      />
    </Dialog>
  );
}

/** Any number of many options. Those that are chosen are listed; the rest are in a dialog. */
export function MultiSelect<Value extends string>(props: Props<Value>): ReactNode {
  const { value, onChange, options, chooseLabel, ...field } = props;
  const t = useStrings();
  const { ask } = useOverlays();
  const chosen = useMemo(() => {
    const values = new Set(value);
    return options.filter((option) => values.has(option.value));
  }, [options, value]);

  const removeButton = (option: Option<Value>): ReactNode => (
    <IconButton
      label={t('remove', { label: option.label })}
      icon={X}
      onPress={() => onChange(value.filter((one) => one !== option.value))}
    />
  );

  return (
    <Field {...field}>
      {() => (
        <Column gap="sm">
          <Button
            label={chooseLabel}
            icon={Plus}
            onPress={() => void ask((close) => <TickDialog {...props} close={close} />)}
          />
          {chosen.length > 0 && (
            <OptionList
              label={field.label}
              options={chosen}
              row={(option) => ({ accessory: removeButton(option) })}
            />
          )}
        </Column>
      )}
    </Field>
  );
}
