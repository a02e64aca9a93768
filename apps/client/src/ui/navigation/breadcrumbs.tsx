import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../icon';
import { defineStrings } from '../language/define-strings';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Touchable } from '../touchable';

const useStrings = defineStrings('breadcrumbs', { label: 'Where you are' });

const useStyles = makeStyles(({ target, fontScale }) => ({
  // The links' padding hangs outside, so that their words line up with the screen's content.
  strip: { marginTop: -space.md, marginHorizontal: -space.sm },
  trail: { alignItems: 'center' },
  step: {
    minHeight: target,
    maxWidth: Math.min(220 * fontScale, 300),
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
  },
}));

/** The screens above this one, from the top. A long trail scrolls, and starts at its end. */
export function Breadcrumbs({
  trail,
  here,
}: {
  here: string;
  trail: readonly { label: string; href: string }[];
}): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="navigation"
      aria-label={t('label')}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.trail}
    >
      {trail.map(({ label, href }) => (
        <Fragment key={href}>
          <Touchable href={href} style={styles.step}>
            <Text variant="label" color="primary" numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
          <Icon glyph={ChevronRight} size={16} />
        </Fragment>
      ))}
      <View style={styles.step}>
        <Text variant="small" color="muted" numberOfLines={1}>
          {here}
        </Text>
      </View>
    </ScrollView>
  );
}
