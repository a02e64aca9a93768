import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tabStop } from '../focus/keys';
import { Text } from '../text';
import { makeStyles, space } from '../theme';
import { Touchable } from '../touchable';

const useStyles = makeStyles(({ colors, target, layout }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flexGrow: layout === 'desk' ? 0 : 1,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
}));

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches what is shown under it. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          tabIndex={tabStop(options, value, option)}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.chosen]}
        >
          <Text variant="strong" color={option.value === value ? 'primary' : 'muted'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
