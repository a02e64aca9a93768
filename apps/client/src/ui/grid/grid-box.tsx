import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Stripe } from '../layout/card';
import { Text } from '../text';
import { makeStyles, space, STRIPE, useTheme } from '../theme';
import { Touchable } from '../touchable';
import type { CellProps, HeadingProps } from './box-props';

const useStyles = makeStyles(({ colors }) => ({
  box: { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  rowheader: { backgroundColor: colors.surface },
  columnheader: { backgroundColor: colors.mutedTint },
  selected: { backgroundColor: colors.primaryTint },
  content: { flex: 1, paddingHorizontal: space.sm },
  inCell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inRow: { justifyContent: 'center', paddingLeft: space.md + STRIPE },
  inColumn: { justifyContent: 'space-between', paddingVertical: space.sm },
}));

export function CellBox({ cellAt, column, width }: CellProps): ReactNode {
  const cell = cellAt(column);
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="cell" style={[styles.box, { width }]}>
      {cell && (
        <Touchable
          aria-label={cell.label}
          href={cell.href}
          onPress={cell.onPress}
          style={[styles.content, styles.inCell, { backgroundColor: colors[`${cell.tone}Tint`] }]}
        >
          <Icon glyph={cell.icon} color={cell.tone} size={16} />
          <Text variant="label" color={cell.tone} numberOfLines={2}>
            {cell.text}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function HeadingBox({ role, heading, width }: HeadingProps): ReactNode {
  const styles = useStyles();
  const { label, title, note, detail, tone, selected, href, onPress } = heading;
  const ofRow = role === 'rowheader';
  const style = [styles.content, ofRow ? styles.inRow : styles.inColumn];
  const words = (
    <>
      <Text variant={ofRow ? 'strong' : 'label'} numberOfLines={ofRow ? 1 : 3}>
        {title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        <Text variant="label" color={tone ?? 'muted'}>
          {note}
        </Text>
        {note && detail ? ` · ${detail}` : detail}
      </Text>
    </>
  );
  return (
    <View role={role} style={[styles.box, styles[role], selected && styles.selected, { width }]}>
      {(href ?? onPress) ? (
        <Touchable
          aria-label={label}
          href={href}
          onPress={onPress}
          style={style}
          activeStyle={styles.selected}
        >
          {words}
        </Touchable>
      ) : (
        <View style={style}>{words}</View>
      )}
      {ofRow && <Stripe tone={tone} />}
    </View>
  );
}
