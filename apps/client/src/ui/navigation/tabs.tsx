import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tabStop } from '../focus/keys';
import { formatCount } from '../format';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Touchable } from '../touchable';

const useStyles = makeStyles(({ colors, target, layout, fontScale }) => ({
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
  tabChosen: { borderColor: colors.primary },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 130 * fontScale,
    minHeight: target,
    padding: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
  },
  tileChosen: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));

interface Tab<Value> {
  value: Value;
  label: string;
  count?: number;
  /** Its count is red unless it is zero. */
  alarming?: boolean;
}

function Words({ label, count, alarming, chosen }: Tab<string> & { chosen: boolean }): ReactNode {
  if (count === undefined) {
    return (
      <Text variant="strong" color={chosen ? 'primary' : 'muted'}>
        {label}
      </Text>
    );
  }
  return (
    <>
      <Text variant="title" color={alarming && count > 0 ? 'danger' : 'text'}>
        {formatCount(count)}
      </Text>
      <Text variant="eyebrow" color="muted">
        {label}
      </Text>
    </>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Tab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches what is shown under it. Tabs with counts are drawn as tiles. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const look = options.some(({ count }) => count !== undefined) ? 'tile' : 'tab';
  return (
    <View role="tablist" aria-label={label} style={styles[`${look}s`]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          tabIndex={tabStop(options, value, option)}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles[look], option.value === value && styles[`${look}Chosen`]]}
        >
          <Words {...option} chosen={option.value === value} />
        </Touchable>
      ))}
    </View>
  );
}
