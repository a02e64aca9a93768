import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import type { RowContent } from './list-row';

/** Tells a screen whether it has the whole width, or is one of two side by side. */
export const PaneContext = createContext<'whole' | 'list' | 'detail'>('whole');

/** Whether this screen has the whole width of a desk. */
export function useIsRoomy(): boolean {
  const pane = use(PaneContext);
  return useTheme().layout === 'desk' && pane === 'whole';
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 4 },
  detail: { flex: 6, borderLeftWidth: 1, borderColor: colors.line },
}));

interface Selection {
  selectedId: string | undefined;
  /** What a row needs in order to select its item. */
  linkTo: (id: string) => Pick<RowContent, 'href' | 'onPress' | 'selected'>;
}

/** The item chosen in the list at `path`. It is kept in the address, as `?id=`. */
export function useSelection(path: string): Selection {
  const { id: selectedId } = useLocalSearchParams<{ id?: string }>();
  const atDesk = useTheme().layout === 'desk';
  return {
    selectedId,
    linkTo: (id) => ({
      href: `${path}?id=${id}`,
      // Beside the detail, the list stays as it is, with its search and its place.
      onPress: atDesk ? () => router.setParams({ id }) : undefined,
      selected: id === selectedId,
    }),
  };
}

/** Two screens: side by side at a desk, one at a time elsewhere. */
export function ListDetail({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  const atDesk = useTheme().layout === 'desk';
  return (
    <View style={styles.panes}>
      {(atDesk || !detail) && (
        <PaneContext value={detail ? 'list' : 'whole'}>
          <View style={styles.list}>{list}</View>
        </PaneContext>
      )}
      {detail ? (
        <PaneContext value={atDesk ? 'detail' : 'whole'}>
          <View style={atDesk ? styles.detail : styles.list}>{detail}</View>
        </PaneContext>
      ) : null}
    </View>
  );
}
