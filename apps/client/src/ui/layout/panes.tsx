import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tabs } from '../navigation/tabs';
import { TextLimit } from '../text';
import { makeStyles, space, useTheme } from '../theme';
import { PINNED_SCALE } from './room';
import { Scroller } from './scroller';

const useStyles = makeStyles(({ colors, gutter, target, layout }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 6 },
  side: { flex: 5, borderLeftWidth: 1, borderColor: colors.line },
  bar: { backgroundColor: colors.surface },
  status: {
    minHeight: layout === 'desk' ? target + 1 : 32,
    justifyContent: 'center',
    paddingHorizontal: gutter,
    paddingVertical: space.xs,
    borderBottomWidth: layout === 'desk' ? 1 : 0,
    borderColor: colors.line,
  },
  panel: { flex: 1 },
}));

interface Pane<Name> {
  name: Name;
  label: string;
  content: ReactNode;
}

interface Props<Name> {
  /** Names the switch. */
  label: string;
  /** A line that stays in view above the main pane. */
  status: ReactNode;
  panes: readonly [main: Pane<Name>, beside: Pane<Name>, ...more: Pane<Name>[]];
  shown: Name;
  onShow: (name: Name) => void;
}

/** For a `fill` screen. At a desk the main pane has one other beside it; elsewhere they take turns. */
export function Panes<Name extends string>({
  label,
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

  const options = switched.map(({ name, label }) => ({ value: name, label }));
  const tabs = <Tabs label={label} options={options} value={current.name} onChange={onShow} />;
  const body = (pane: Pane<Name>): ReactNode => (
    <View
      key={pane.name}
      role={pane === current ? 'tabpanel' : 'region'}
      aria-label={pane.label}
      style={styles.panel}
    >
      <Scroller kind="form">{pane.content}</Scroller>
    </View>
  );

  return (
    <View style={styles.panes}>
      <View style={styles.main}>
        <View style={styles.bar}>
          <TextLimit scale={PINNED_SCALE.bars}>
            <View style={styles.status}>{status}</View>
            {!atDesk && tabs}
          </TextLimit>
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
