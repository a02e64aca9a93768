import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, RADIUS, space, useTheme } from '../theme';
import { CameraControls, Starting } from './camera-controls';
import { CameraFeed } from './camera-feed';
import { CameraTrouble } from './camera-trouble';
import { useStrings } from './strings';
import { useCamera } from './use-camera';

const CORNERS = 'M20 32V20H32M68 20H80V32M80 68V80H68M32 80H20V68';

const useStyles = makeStyles(({ colors, layout }) => ({
  frame: {
    width: '100%',
    aspectRatio: layout === 'phone' ? 1 : 16 / 10,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  controls: { padding: space.sm },
}));

/** A viewfinder that looks for QR codes. The camera runs for as long as this is drawn. */
export function CodeCamera({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const camera = useCamera();
  const { run, feed, problem, retry } = camera;
  return (
    <View role="group" aria-label={t('camera')} style={!problem && styles.frame}>
      {feed && <CameraFeed key={run} {...feed} onCode={onCode} />}
      {problem ? (
        <CameraTrouble problem={problem} why={t('whyScan')} onRetry={retry} />
      ) : (
        <>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
              <Path d={CORNERS} stroke={colors.ink} strokeWidth={2.2} strokeLinecap="square" />
              <Path d={CORNERS} stroke={colors.signal} strokeWidth={1.4} strokeLinecap="square" />
            </Svg>
          </View>
          <Starting camera={camera} />
          <View style={styles.controls}>
            <CameraControls camera={camera} />
          </View>
        </>
      )}
    </View>
  );
}
