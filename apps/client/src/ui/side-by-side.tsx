import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, useTheme } from './theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** The first one's width, as a multiple of the second's. */
  weight?: number;
  gap?: keyof typeof space;
}

/** Two columns at a desk, and one after the other elsewhere. */
export function SideBySide({ first, second, weight = 1, gap = 'xl' }: Props): ReactNode {
  const atDesk = useTheme().layout === 'desk';
  const spaced = { gap: space[gap] };
  return (
    <View style={[spaced, atDesk && { flexDirection: 'row' }]}>
      <View style={[spaced, atDesk && { flex: weight }]}>{first}</View>
      <View style={[spaced, atDesk && { flex: 1 }]}>{second}</View>
    </View>
  );
}
