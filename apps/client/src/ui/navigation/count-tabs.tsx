import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tabStop } from '../focus/keys';
import { formatCount } from '../format';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Touchable } from '../touchable';

const useStyles = makeStyles(({ colors, target, fontScale }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tab: {
    flexGrow: 1,
    flexBasis: 130 * fontScale,
    minHeight: target,
    padding: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
  },
  chosen: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));

interface Props<Value> {
  label: string;
  /** An `alarming` count is red unless it is zero. */
  options: readonly { value: Value; label: string; count: number; alarming?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few counts, of which one is chosen to be listed below. */
export function CountTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          tabIndex={tabStop(options, value, option)}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.chosen]}
        >
          <Text variant="title" color={option.alarming && option.count > 0 ? 'danger' : 'text'}>
            {formatCount(option.count)}
          </Text>
          <Text variant="eyebrow" color="muted">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
