import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Colors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: keyof Colors;
  size?: number;
}

/** Always beside words that say the same, so screen readers skip it. */
export function Icon({ glyph: Drawing, color = 'muted', size = 22 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
