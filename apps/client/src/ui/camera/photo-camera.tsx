import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../button';
import { Row } from '../layout/layout';
import { Text } from '../text';
import { createTheme, makeStyles, space, ThemeContext } from '../theme';
import { Touchable } from '../touchable';
import { CameraControls, RoundButton, Starting } from './camera-controls';
import { CameraFeed, type Shutter } from './camera-feed';
import { CameraTrouble } from './camera-trouble';
import { useStrings } from './strings';
import { useCamera } from './use-camera';

const SHUTTER = 76;
/** The ground is ink in both themes, and the light theme's primary button would be lost on it. */
const ON_INK = createTheme('dark', 'phone');

const useStyles = makeStyles(({ colors, gutter }) => ({
  sheet: { ...StyleSheet.absoluteFill, backgroundColor: colors.ink, outlineWidth: 0 },
  header: { paddingHorizontal: gutter, paddingVertical: space.sm },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  taken: { ...StyleSheet.absoluteFill, backgroundColor: colors.ink },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.lg },
  footer: { minHeight: SHUTTER + 2 * space.lg, justifyContent: 'center' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: space.xs,
    borderWidth: 4,
    borderColor: colors.onInk,
    borderRadius: SHUTTER / 2,
  },
  disc: { flex: 1, borderRadius: SHUTTER / 2, backgroundColor: colors.onInk },
  dimmed: { opacity: 0.5 },
  pressed: { opacity: 0.8 },
}));

/** Shown with `useOverlays().ask`, so the app's banners stay in view. Closes with the photo's address. */
export function PhotoCamera({ close }: { close: (uri?: string) => void }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const camera = useCamera();
  const { run, feed, abilities, problem, retry } = camera;
  const shutter = useRef<Shutter>(null);
  const [taking, setTaking] = useState(false);
  const [uri, setUri] = useState<string>();
  const waiting = taking || !abilities;

  function take(): void {
    setTaking(true);
    void shutter.current
      ?.takePhoto()
      .then(setUri, () => feed?.onProblem('failed'))
      .finally(() => setTaking(false));
  }

  return (
    <View role="dialog" aria-label={t('camera')} tabIndex={-1} style={styles.sheet}>
      <View style={styles.header}>
        <Row justify="space-between">
          <Text variant="title" color="onInk" level={1}>
            {t('camera')}
          </Text>
          <RoundButton label={t('close')} icon={X} onPress={() => close()} />
        </Row>
      </View>

      <View style={styles.stage}>
        {feed && <CameraFeed key={run} ref={shutter} {...feed} torch={feed.torch && !uri} />}
        <Starting camera={camera} />
        {problem && !uri && (
          <View style={styles.column}>
            <CameraTrouble problem={problem} why={t('whyPhoto')} onRetry={retry} />
          </View>
        )}
        {uri !== undefined && (
          <Image
            accessible
            aria-label={t('taken')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.taken}
          />
        )}
      </View>

      <View style={[styles.column, styles.footer]}>
        {uri ? (
          <ThemeContext value={ON_INK}>
            <Row wrap>
              <Button grow label={t('retake')} icon={RotateCcw} onPress={() => setUri(undefined)} />
              <Button
                grow
                variant="primary"
                label={t('use')}
                icon={Check}
                onPress={() => close(uri)}
              />
            </Row>
          </ThemeContext>
        ) : (
          <CameraControls camera={camera}>
            <Touchable
              aria-label={t('shutter')}
              disabled={waiting}
              onPress={take}
              style={[styles.shutter, waiting && styles.dimmed]}
              activeStyle={styles.pressed}
            >
              <View style={styles.disc} />
            </Touchable>
          </CameraControls>
        )}
      </View>
    </View>
  );
}
