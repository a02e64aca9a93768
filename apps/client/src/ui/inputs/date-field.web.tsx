import type { CalendarDate } from '@safety/domain';
import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import { enlarged, fonts, RADIUS, space, useTheme } from '../theme';
import { Field, useInputStyles, type InputProps } from './field';

/** Stands for a half-typed or impossible date, so that it is refused and never taken for "no date". */
const UNFINISHED = 'unfinished';

const valueOf = (input: HTMLInputElement): string | null =>
  input.validity.badInput ? UNFINISHED : input.value || null;

export function DateField({
  value,
  onChange,
  ...field
}: InputProps<CalendarDate | null>): ReactNode {
  const styles = useInputStyles();
  const { colors, fontSize, fontScale, scheme } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  // Writing the value on every render would wipe the parts that have been typed so far.
  useEffect(() => {
    if (input.current && value !== UNFINISHED && value !== valueOf(input.current))
      input.current.value = value ?? '';
  }, [value]);

  // The browser reports no change while a date is incomplete, so keys are listened to as well.
  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    if (valueOf(currentTarget) !== value) onChange(valueOf(currentTarget));
  }

  return (
    <Field {...field}>
      {(control) => (
        <View style={[styles.box, control['aria-invalid'] && styles.invalid]}>
          <input
            {...control}
            ref={input}
            type="date"
            max="9999-12-31"
            onChange={report}
            onKeyUp={report}
            onBlur={report}
            style={{
              flex: 1,
              minWidth: 0,
              alignSelf: 'stretch',
              padding: `0 ${space.md}px`,
              border: 0,
              borderRadius: RADIUS,
              background: 'none',
              color: colors.text,
              colorScheme: scheme,
              font: `${enlarged(fontSize, fontScale)}px ${fonts.regular}`,
            }}
          />
        </View>
      )}
    </Field>
  );
}
