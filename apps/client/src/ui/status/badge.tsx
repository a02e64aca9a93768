import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { makeStyles, space, useTheme, type Tone } from '../theme';

const useStyles = makeStyles(() => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: 3,
  },
}));

/** A status, as icon, word and colour together. */
export function Badge({
  label,
  icon,
  tone,
}: {
  label: string;
  icon: Glyph;
  tone: Tone;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} size={16} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}
