import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RevealContext } from '../inputs/field';
import { useStrings } from '../strings';
import { FORM_WIDTH, makeStyles, space } from '../theme';

const useStyles = makeStyles(({ gutter }) => ({
  content: { width: '100%', padding: gutter, gap: space.xl },
  form: { maxWidth: FORM_WIDTH + 2 * gutter },
  wide: { maxWidth: 1400 },
}));

/** The body of a screen or a pane. It scrolls to whatever inside it asks to be revealed. */
export function Scroller({
  kind,
  head,
  children,
}: PropsWithChildren<{ kind: 'wide' | 'form'; head?: ReactNode }>): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - space.lg, animated: false }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      role="group"
      aria-label={t('scroller')}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false}>
        {head}
        <View style={[styles.content, styles[kind]]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </View>
    </ScrollView>
  );
}
