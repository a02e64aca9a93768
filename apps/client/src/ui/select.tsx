import { foldText, matcherFor } from '@safety/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './button';
import { Dialog, useOverlays } from './dialog';
import { Field, useInputStyles, type InputProps } from './field';
import { Icon } from './icon';
import { List } from './list';
import { SearchField } from './search-field';
import { useStrings } from './strings';
import { Text } from './text';
import { makeStyles, RADIUS, space } from './theme';
import { Touchable } from './touchable';

const SEARCH_FROM = 8;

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

interface PickerProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value?: Value | null;
  close: (chosen?: Value) => void;
}

/** A dialog for choosing one of many. */
export function Picker<Value extends string>({
  label,
  options,
  value,
  close,
}: PickerProps<Value>): ReactNode {
  const t = useStrings();
  const [search, setSearch] = useState('');
  const all = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        id: option.value,
        folded: foldText(`${option.label} ${option.detail ?? ''}`),
      })),
    [options],
  );
  const matches = matcherFor(search);
  return (
    <Dialog title={label} actions={<Button grow label={t('cancel')} onPress={() => close()} />}>
      {all.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      <List
        key={search}
        label={label}
        source={{ data: all.filter(({ folded }) => matches(folded)) }}
        row={({ id, label: title, detail }) => ({
          title,
          subtitle: detail,
          selected: id === value,
          onPress: () => close(id),
        })}
        empty={<Text color="muted">{t('noMatches')}</Text>}
      />
    </Dialog>
  );
}

/** One of many options, chosen in a dialog. */
export function Select<Value extends string>({
  value,
  onChange,
  options,
  ...field
}: InputProps<Value | null> & Pick<PickerProps<Value>, 'options'>): ReactNode {
  const t = useStrings();
  const styles = { ...useInputStyles(), ...useStyles() };
  const { ask } = useOverlays();
  const { label } = field;
  const shown = options.find((option) => option.value === value)?.label ?? t('choose');

  async function open(): Promise<void> {
    const chosen = await ask<Value>((close) => (
      <Picker label={label} options={options} value={value} close={close} />
    ));
    if (chosen !== undefined) onChange(chosen);
  }

  return (
    <Field {...field}>
      {(control) => (
        <View style={[styles.box, control['aria-invalid'] && styles.invalid]}>
          <Touchable
            {...control}
            aria-label={`${label}: ${shown}`}
            onPress={() => void open()}
            style={styles.opener}
          >
            <Text color={value === null ? 'muted' : 'text'}>{shown}</Text>
            <Icon glyph={ChevronDown} />
          </Touchable>
          {value !== null && (
            <IconButton label={t('clear', { label })} icon={X} onPress={() => onChange(null)} />
          )}
        </View>
      )}
    </Field>
  );
}
