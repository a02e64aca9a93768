import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { RevealContext } from '../inputs/field';
import { useStrings } from '../strings';
import { FORM_WIDTH, makeStyles, space } from '../theme';

const useStyles = makeStyles(({ gutter }) => ({
  content: { width: '100%', padding: gutter, gap: space.xl },
  form: { maxWidth: FORM_WIDTH + 2 * gutter },
  wide: { maxWidth: 1400 },
}));

/** Scrolls to whatever inside it asks to be revealed. */
export function RevealingScrollView({
  contentStyle,
  children,
  ...props
}: ScrollViewProps & { contentStyle?: ViewStyle }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - space.lg, animated: false }),
    );
  }, []);
  return (
    <ScrollView {...props} ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** The body of a screen or a pane. */
export function Scroller({
  kind,
  head,
  children,
}: PropsWithChildren<{ kind: 'wide' | 'form'; head?: ReactNode }>): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <RevealingScrollView role="group" aria-label={t('scroller')} tabIndex={0}>
      {head}
      <View style={[styles.content, styles[kind]]}>{children}</View>
    </RevealingScrollView>
  );
}
