import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { space, useTheme } from './theme';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its neighbours leave. */
  grow?: boolean;
}

function styleOf({ gap = 'md', align, justify, grow }: Omit<Props, 'children'>): ViewStyle {
  return { gap: space[gap], alignItems: align, justifyContent: justify, ...(grow && { flex: 1 }) };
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

/** Side by side at a desk, and one under the other elsewhere. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const atDesk = useTheme().layout === 'desk';
  return (
    <View style={{ flexDirection: atDesk ? 'row' : 'column', gap: space.xl }}>
      <Column gap="xl" grow={atDesk}>
        {first}
      </Column>
      <Column gap="xl" grow={atDesk}>
        {second}
      </Column>
    </View>
  );
}
