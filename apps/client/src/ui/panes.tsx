import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Scroller } from './scroller';
import { Text } from './text';
import { makeStyles, space, useTheme } from './theme';
import { Touchable } from './touchable';

const useStyles = makeStyles(({ colors, gutter, target, layout }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 6 },
  side: { flex: 5, borderLeftWidth: 1, borderColor: colors.line },
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  status: {
    minHeight: layout === 'desk' ? target : 32,
    justifyContent: 'center',
    paddingHorizontal: gutter,
    paddingVertical: space.xs,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
}));

interface Pane<Name> {
  name: Name;
  label: string;
  content: ReactNode;
}

interface Props<Name> {
  /** A line that stays in view above the main pane. */
  status: ReactNode;
  panes: readonly [main: Pane<Name>, beside: Pane<Name>, ...more: Pane<Name>[]];
  shown: Name;
  onShow: (name: Name) => void;
}

/** For a `fill` screen. At a desk the main pane has one other beside it; elsewhere they take turns. */
export function Panes<Name extends string>({
  status,
  panes,
  shown,
  onShow,
}: Props<Name>): ReactNode {
  const styles = useStyles();
  const atDesk = useTheme().layout === 'desk';
  const [main, ...others] = panes;
  const switched = atDesk ? others : panes;
  const current = switched.find(({ name }) => name === shown) ?? switched[0];

  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {switched.map(({ name, label }) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === current.name}
          onPress={() => onShow(name)}
          style={[styles.tab, name === current.name && styles.chosen]}
        >
          <Text variant="strong" color={name === current.name ? 'primary' : 'muted'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  const body = ({ name, content }: Pane<Name>): ReactNode => (
    <Scroller key={name} kind="form">
      {content}
    </Scroller>
  );

  return (
    <View style={styles.panes}>
      <View style={styles.main}>
        <View style={styles.bar}>
          <View style={styles.status}>{status}</View>
          {!atDesk && tabs}
        </View>
        {body(atDesk ? main : current)}
      </View>
      {atDesk && (
        <View style={styles.side}>
          <View style={styles.bar}>{tabs}</View>
          {body(current)}
        </View>
      )}
    </View>
  );
}
