import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HazardBand, TagMark } from '../brand';
import { useScreenFocus } from '../focus/focus';
import { usePageTitle } from '../navigation/page-title';
import { OverlayHost } from '../overlays/overlay-host';
import { useStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, space, useTheme } from '../theme';
import { Column } from './layout';
import { RevealingScrollView } from './scroller';

const useStyles = makeStyles(({ colors, layout }) => {
  const atDesk = layout === 'desk';
  return {
    frame: { flex: 1, backgroundColor: colors.ink },
    grown: { flexGrow: 1 },
    page: {
      flexGrow: 1,
      flexDirection: atDesk ? 'row' : 'column',
      backgroundColor: colors.surface,
    },
    panel: { backgroundColor: colors.ink, ...(atDesk && { width: '42%' }) },
    brand: atDesk
      ? { flex: 1, justifyContent: 'center', gap: space.xl, padding: 64 }
      : { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.xl },
    main: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: layout === 'phone' ? 'flex-start' : 'center',
      padding: space.xl,
    },
    form: { width: '100%', maxWidth: 420, gap: space.xl },
  };
});

/** The frame of the screens that come before the app proper, such as Sign in. */
export function EntryScreen({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children: ReactNode;
}): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const atDesk = useTheme().layout === 'desk';
  const focus = useScreenFocus();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <OverlayHost>
        <RevealingScrollView
          contentContainerStyle={styles.grown}
          contentStyle={styles.page}
          bounces={false}
        >
          <View role="banner" style={styles.panel}>
            <View style={styles.brand}>
              <TagMark size={atDesk ? 132 : 60} />
              <Text variant={atDesk ? 'display' : 'title'} color="onInk">
                {t('product')}
              </Text>
              {atDesk && <Text color="onInkMuted">{t('tagline')}</Text>}
            </View>
            <HazardBand />
          </View>
          <View role="main" style={[styles.main, { paddingBottom: space.xl + insets.bottom }]}>
            <View {...focus} style={styles.form}>
              <Column gap="sm">
                <Text variant={atDesk || title.length <= 20 ? 'display' : 'title'} level={1}>
                  {title}
                </Text>
                {message ? <Text color="muted">{message}</Text> : null}
              </Column>
              {children}
            </View>
          </View>
        </RevealingScrollView>
      </OverlayHost>
    </KeyboardAvoidingView>
  );
}
