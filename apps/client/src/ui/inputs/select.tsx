import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, useBusyPress } from '../button';
import { Icon } from '../icon';
import { Dialog, useOverlays } from '../overlays/dialog';
import { useStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Touchable } from '../touchable';
import { Field, useInputStyles, type InputProps } from './field';
import { OptionList, type Option } from './option-list';

const useStyles = makeStyles(() => ({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
}));

/** A way to make the option that is missing, without leaving the form. */
export interface Adder<Value> {
  label: string;
  make: () => Promise<Value | undefined>;
}

interface PickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  add?: Adder<Value>;
  close: (chosen?: Value | Adder<Value>) => void;
}

/** A dialog for choosing one of many. */
function Picker<Value extends string>({
  label,
  options,
  value,
  add,
  close,
}: PickerProps<Value>): ReactNode {
  const t = useStrings();
  const actions = (
    <>
      <Button grow label={t('cancel')} onPress={() => close()} />
      {add && <Button grow label={add.label} icon={Plus} onPress={() => close(add)} />}
    </>
  );
  return (
    <Dialog title={label} actions={actions}>
      <OptionList
        label={label}
        options={options}
        row={(option) => ({ selected: option.value === value, onPress: () => close(option.value) })}
      />
    </Dialog>
  );
}

type PickOne = <Value extends string>(
  question: Omit<PickerProps<Value>, 'close'>,
) => Promise<Value | undefined>;

/** Returns a function that shows a `Picker`, and resolves with what is chosen. */
export function usePick(): PickOne {
  const { ask } = useOverlays();
  return async <Value extends string>(question: Omit<PickerProps<Value>, 'close'>) => {
    const { add, options } = question;
    if (add && options.length === 0) return add.make();
    const chosen = await ask<Value | Adder<Value>>((close) => (
      <Picker {...question} close={close} />
    ));
    return typeof chosen === 'object' ? chosen.make() : chosen;
  };
}

/** What a `Select` says while nothing is chosen. */
export const UnchosenContext = createContext<'choose' | 'all'>('choose');

interface Props<Value> extends InputProps<Value | null> {
  options: readonly Option<Value>[];
  add?: Adder<Value>;
  /** Whether a choice can be taken back, leaving none. */
  clearable?: boolean;
  /** For a filter, whose value says what it is. */
  unlabelled?: boolean;
}

/** One of many options, chosen in a dialog. */
export function Select<Value extends string>({
  value,
  onChange,
  options,
  add,
  clearable = true,
  ...field
}: Props<Value>): ReactNode {
  const t = useStrings();
  const styles = { ...useInputStyles(), ...useStyles() };
  const pick = usePick();
  const { label } = field;
  const unchosen = use(UnchosenContext);
  const shown =
    options.find((option) => option.value === value)?.label ?? t(value ? 'choose' : unchosen);
  const canClear = clearable && value !== null;

  const [open] = useBusyPress(async () => {
    const chosen = await pick({ label, options, value, add });
    if (chosen !== undefined) onChange(chosen);
  });

  return (
    <Field {...field}>
      {(control) => (
        <View style={[styles.box, control['aria-invalid'] && styles.invalid]}>
          <Touchable
            {...control}
            aria-label={`${label}: ${shown}`}
            aria-haspopup="dialog"
            onPress={open}
            style={styles.opener}
          >
            <Text color={value === null ? 'muted' : 'text'}>{shown}</Text>
            {!canClear && <Icon glyph={ChevronDown} />}
          </Touchable>
          {canClear && (
            <IconButton label={t('clear', { label })} icon={X} onPress={() => onChange(null)} />
          )}
        </View>
      )}
    </Field>
  );
}
