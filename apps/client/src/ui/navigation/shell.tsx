import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardOpen, PINNED_SCALE } from '../layout/room';
import { OverlayHost } from '../overlays/overlay-host';
import { TextLimit } from '../text';
import { makeStyles, useTheme } from '../theme';
import { SideBar, TabBar, useBar, type Destination } from './navigation-bar';

const useStyles = makeStyles(({ colors, layout }) => ({
  frame: { flex: 1, backgroundColor: colors.ink },
  banners: { flexGrow: 0, maxHeight: '60%' },
  body: { flex: 1, flexDirection: layout === 'phone' ? 'column' : 'row' },
  main: { flex: 1, backgroundColor: colors.page },
}));

interface Props {
  title: string;
  destinations: readonly Destination[];
  /** Shown above every screen, where no dialog covers them. */
  banners: ReactNode;
  children: ReactNode;
}

/** The frame of the signed-in app: tabs on a phone, a rail on a tablet, a sidebar at a desk. */
export function Shell({ title, destinations, banners, children }: Props): ReactNode {
  const styles = useStyles();
  const onPhone = useTheme().layout === 'phone';
  const typing = useKeyboardOpen();
  const bar = useBar(destinations);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView style={styles.frame} edges={typing ? ['top', 'left', 'right'] : undefined}>
        <ScrollView style={styles.banners} bounces={false} keyboardShouldPersistTaps="always">
          <TextLimit scale={PINNED_SCALE.bars}>{banners}</TextLimit>
        </ScrollView>
        <OverlayHost>
          <View style={styles.body}>
            {!onPhone && <SideBar title={title} {...bar} />}
            <View role="main" style={styles.main}>
              {children}
            </View>
            {onPhone && !typing && <TabBar {...bar} />}
          </View>
        </OverlayHost>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
