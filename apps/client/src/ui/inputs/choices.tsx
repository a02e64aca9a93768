import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../button';
import { tabStop } from '../focus/keys';
import { Icon, type Glyph } from '../icon';
import { Column, Row } from '../layout/layout';
import { useStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, space, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';
import { ControlGroup, Field, FieldLabel, useInputStyles, type InputProps } from './field';

const useStyles = makeStyles(({ colors, layout, fontScale }) => ({
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  even: { flexBasis: layout === 'phone' ? 140 * fontScale : 'auto' },
  verdict: {
    minWidth: '29%',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  chosen: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));

const GLYPHS = { radio: [Circle, CircleDot], checkbox: [Square, SquareCheck] } as const;

interface OptionProps {
  role: keyof typeof GLYPHS;
  checked: boolean;
  invalid: boolean;
  tabIndex?: 0 | -1;
  onPress: () => void;
  children: ReactNode;
}

function Option({
  checked,
  invalid,
  even,
  children,
  ...props
}: OptionProps & { even?: boolean }): ReactNode {
  const styles = useStyles();
  const input = useInputStyles();
  return (
    <Touchable
      {...props}
      aria-checked={checked}
      style={[
        input.box,
        styles.option,
        even && styles.even,
        invalid && input.invalid,
        checked && styles.chosen,
      ]}
      activeStyle={checked ? styles.chosen : undefined}
    >
      <Icon
        glyph={GLYPHS[props.role][checked ? 1 : 0]}
        color={checked ? 'primary' : 'muted'}
        size={24}
      />
      {children}
    </Touchable>
  );
}

interface Look {
  icon: Glyph;
  tone: Tone;
}

/** An option with a meaning of its own, which fills with its colour when it is chosen. */
function Verdict({
  icon,
  tone,
  checked,
  invalid,
  children,
  ...props
}: OptionProps & Look): ReactNode {
  const styles = useStyles();
  const input = useInputStyles();
  const color = useTheme().colors[tone];
  const filled = checked ? { backgroundColor: color, borderColor: color } : undefined;
  return (
    <Touchable
      {...props}
      aria-checked={checked}
      style={[input.box, styles.option, styles.verdict, invalid && input.invalid, filled]}
      activeStyle={filled}
    >
      <Icon glyph={icon} color={checked ? 'onFill' : tone} />
      <Text variant="strong" color={checked ? 'onFill' : 'text'}>
        {children}
      </Text>
    </Touchable>
  );
}

export function Checkbox({ value, onChange, ...field }: InputProps<boolean>): ReactNode {
  return (
    <Field {...field} unlabelled>
      {(control) => (
        <Option
          {...control}
          role="checkbox"
          checked={value}
          invalid={control['aria-invalid']}
          onPress={() => onChange(!value)}
        >
          <Column grow>
            <FieldLabel label={field.label} mark={field.mark} />
          </Column>
        </Option>
      )}
    </Field>
  );
}

interface ChoiceProps<Value> extends Omit<InputProps<Value>, 'value'> {
  value: Value | null;
  options: readonly { value: Value; label: string; look?: Look }[];
  /** With it, a choice can be taken back. */
  onClear?: () => void;
  /** For short labels: on a phone they stand in columns of one width. */
  even?: boolean;
}

/** One of a few options, all in view. */
export function Choice<Value extends string>({
  value,
  onChange,
  options,
  onClear,
  even,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Field {...field}>
      {(control) => (
        <Row gap="xs" align="flex-start">
          <View {...control} role="radiogroup" style={styles.options}>
            {options.map((option) => {
              const radio = {
                role: 'radio' as const,
                checked: option.value === value,
                tabIndex: tabStop(options, value, option),
                invalid: control['aria-invalid'],
                onPress: () => onChange(option.value),
              };
              return option.look ? (
                <Verdict key={option.value} {...radio} {...option.look}>
                  {option.label}
                </Verdict>
              ) : (
                <Option key={option.value} {...radio} even={even}>
                  <Text>{option.label}</Text>
                </Option>
              );
            })}
          </View>
          {onClear && (
            <IconButton
              label={t('clear', { label: field.label })}
              icon={X}
              disabled={value === null}
              onPress={onClear}
            />
          )}
        </Row>
      )}
    </Field>
  );
}

interface CheckboxesProps extends Omit<InputProps<readonly string[]>, 'onChange'> {
  options: readonly { value: string; label: string }[];
  onToggle: (value: string) => void;
}

/** Any number of options, all in view. */
export function Checkboxes({ value, onToggle, options, ...field }: CheckboxesProps): ReactNode {
  return (
    <Field {...field}>
      {(control) => (
        <ControlGroup {...control}>
          <Row gap="sm" align="stretch" wrap>
            {options.map((option) => (
              <Option
                key={option.value}
                role="checkbox"
                checked={value.includes(option.value)}
                invalid={control['aria-invalid']}
                onPress={() => onToggle(option.value)}
              >
                <Text>{option.label}</Text>
              </Option>
            ))}
          </Row>
        </ControlGroup>
      )}
    </Field>
  );
}
