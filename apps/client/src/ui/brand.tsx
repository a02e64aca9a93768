import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

/** The product's mark: an inspection tag that has been ticked. */
export function TagMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={(size * 2) / 3} height={size} viewBox="0 0 32 48">
        <Path d="M9 0h14l9 9v36a3 3 0 0 1-3 3H3a3 3 0 0 1-3-3V9z" fill={colors.signal} />
        <Circle cx={16} cy={8} r={3} fill={colors.ink} />
        <Path d="m8 25 6 6 10-12" fill="none" stroke={colors.ink} strokeWidth={4} />
        <Path d="M7 39h18" stroke={colors.ink} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const HATCHING = Array.from(
  { length: 100 },
  (_, index) => `M${index * 28} 12l12-12h14l-12 12z`,
).join('');

export function HazardBand(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ backgroundColor: colors.ink }}>
      <Svg width="100%" height={12}>
        <Path d={HATCHING} fill={colors.signal} />
      </Svg>
    </View>
  );
}
