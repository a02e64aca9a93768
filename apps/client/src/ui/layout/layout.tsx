import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { space, useTheme } from '../theme';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its neighbours leave. */
  grow?: boolean;
}

function styleOf({ gap = 'md', align, justify, grow }: Omit<Props, 'children'>): ViewStyle {
  return {
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
    maxWidth: '100%',
    ...(grow && { flex: 1 }),
  };
}

export function Column({ children, ...props }: Props): ReactNode {
  return <View style={styleOf(props)}>{children}</View>;
}

export function Row({ children, wrap, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[
        styleOf({ align: 'center', ...props }),
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
      ]}
    >
      {children}
    </View>
  );
}

interface SideBySideProps {
  first: ReactNode;
  second: ReactNode;
  /** What matters least. At a desk it is under the first. */
  last?: ReactNode;
  /** The first one's width, as a multiple of the second's. */
  weight?: number;
  gap?: keyof typeof space;
}

/** Two columns at a desk, and one after the other elsewhere. */
export function SideBySide({
  first,
  second,
  last,
  weight = 1,
  gap = 'xl',
}: SideBySideProps): ReactNode {
  const atDesk = useTheme().layout === 'desk';
  const spaced = { gap: space[gap] };
  return (
    <View style={[spaced, atDesk && { flexDirection: 'row' }]}>
      <View style={[spaced, atDesk && { flex: weight }]}>
        {first}
        {atDesk && last}
      </View>
      <View style={[spaced, atDesk && { flex: 1 }]}>
        {second}
        {!atDesk && last}
      </View>
    </View>
  );
}
