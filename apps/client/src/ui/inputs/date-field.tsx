import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { CalendarDate } from '@safety/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button, IconButton } from '../button';
import { formatDate } from '../format';
import { Icon } from '../icon';
import { currentLocale } from '../language/current';
import { useStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, space } from '../theme';
import { Touchable } from '../touchable';
import { Field, useInputStyles, type InputProps } from './field';

// The pickers work in the device's zone. Noon is on the same day whatever the clocks do.
const toPicker = (date: CalendarDate | null): Date =>
  date ? new Date(`${date}T12:00:00`) : new Date();
const fromPicker = (picked: Date): CalendarDate =>
  new Date(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate()))
    .toISOString()
    .slice(0, 10);

const useStyles = makeStyles(() => ({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));

export function DateField({
  value,
  onChange,
  ...field
}: InputProps<CalendarDate | null>): ReactNode {
  const t = useStrings();
  const styles = { ...useInputStyles(), ...useStyles() };
  /** What iOS's wheels show while they are open. */
  const [turnedTo, setTurnedTo] = useState<Date>();

  function choose(picked: Date, wheels?: Date): void {
    onChange(fromPicker(picked));
    setTurnedTo(wheels);
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setTurnedTo(turnedTo ? undefined : toPicker(value));
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPicker(value),
      // Android's calendar takes no locale, so only its buttons follow a choice made in the app.
      positiveButton: { label: t('done') },
      negativeButton: { label: t('cancel') },
      onValueChange: (_, picked) => choose(picked),
    });
  }

  const shown = value ? formatDate(value) : t('chooseDate');
  return (
    <Field {...field}>
      {(control) => (
        <>
          <View style={[styles.box, control['aria-invalid'] && styles.invalid]}>
            <Touchable {...control} aria-valuetext={shown} onPress={open} style={styles.opener}>
              <Icon glyph={Calendar} />
              <Text color={value ? 'text' : 'muted'}>{shown}</Text>
            </Touchable>
            {value !== null && (
              <IconButton
                label={t('clear', { label: field.label })}
                icon={X}
                onPress={() => onChange(null)}
              />
            )}
          </View>
          {turnedTo && (
            <>
              <DateTimePicker
                mode="date"
                display="spinner"
                locale={currentLocale()}
                value={turnedTo}
                onValueChange={(_, picked) => choose(picked, picked)}
              />
              <Button label={t('done')} onPress={() => choose(turnedTo)} />
            </>
          )}
        </>
      )}
    </Field>
  );
}
