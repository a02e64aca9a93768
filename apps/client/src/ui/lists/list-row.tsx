import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Stripe } from '../layout/card';
import { Column, Row } from '../layout/layout';
import { useHasLargeText } from '../layout/room';
import { Text } from '../text';
import { makeStyles, space, STRIPE, type Tone } from '../theme';
import { Touchable } from '../touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  /** A date or figure. */
  stamp?: string;
  icon?: Glyph;
  /** In the icon's place, such as a person's photo. */
  picture?: ReactNode;
  badges?: ReactNode;
  /** The colour of the stripe. */
  tone?: Tone;
  href?: string;
  onPress?: () => void;
  selected?: boolean;
  /** Makes the row a checkbox, which `onPress` turns. */
  checked?: boolean;
  /** A control of its own, at the row's end. */
  accessory?: ReactNode;
  ref?: Ref<View>;
}

const useStyles = makeStyles(({ colors, target }) => ({
  item: { flexDirection: 'row', alignItems: 'center', borderColor: colors.line },
  divided: { borderTopWidth: 1 },
  selected: { backgroundColor: colors.primaryTint },
  row: {
    flex: 1,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md + STRIPE,
    paddingRight: space.md,
  },
  accessory: { paddingRight: space.sm },
}));

export function ListRow({ content, first }: { content: RowContent; first: boolean }): ReactNode {
  const styles = useStyles();
  const { title, subtitle, stamp, icon, badges, tone, href, onPress, selected, accessory } =
    content;
  const { picture, checked, ref } = content;
  const isCheckbox = checked !== undefined;
  const plain = useHasLargeText();
  const body = (
    <>
      {isCheckbox && (
        <Icon
          glyph={checked ? SquareCheck : Square}
          color={checked ? 'primary' : 'muted'}
          size={24}
        />
      )}
      {picture}
      {icon && !plain && <Icon glyph={icon} color="primary" size={24} />}
      <Column gap="xs" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {stamp ? (
          <Text variant="stamp" color="muted">
            {stamp}
          </Text>
        ) : null}
        {badges ? (
          <Row gap="sm" wrap>
            {badges}
          </Row>
        ) : null}
      </Column>
    </>
  );
  return (
    <View
      ref={ref}
      role="listitem"
      style={[styles.item, !first && styles.divided, (selected ?? checked) && styles.selected]}
    >
      {href || onPress ? (
        <Touchable
          href={href}
          onPress={onPress}
          style={styles.row}
          {...(selected && { 'aria-current': true, accessibilityState: { selected } })}
          {...(isCheckbox && { role: 'checkbox', 'aria-checked': checked })}
        >
          {body}
          {!accessory && !isCheckbox && !plain && <Icon glyph={ChevronRight} />}
        </Touchable>
      ) : (
        <View style={styles.row}>{body}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      <Stripe tone={tone} />
    </View>
  );
}
