import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Row } from '../layout/layout';
import { makeStyles, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { useStrings } from './strings';
import type { CameraState } from './use-camera';

const useStyles = makeStyles(({ colors, target }) => ({
  place: { width: target, height: target },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: target / 2,
    backgroundColor: colors.inkRaised,
  },
  lit: { backgroundColor: colors.signal },
  pressed: { opacity: 0.8 },
}));

interface RoundProps {
  label: string;
  icon: Glyph;
  lit?: boolean;
  onPress: () => void;
}

/** A button that can be seen on any picture. */
export function RoundButton({ label, icon, lit, onPress }: RoundProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.place, styles.round, lit && styles.lit]}
      activeStyle={styles.pressed}
    >
      <Icon glyph={icon} color={lit ? 'ink' : 'onInk'} size={24} />
    </Touchable>
  );
}

/** Torch and front-or-back, where the camera has them, on either side of `children`. */
export function CameraControls({
  camera: { abilities, feed, toggleTorch, flip },
  children,
}: {
  camera: CameraState;
  children?: ReactNode;
}): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Row justify="space-between">
      <View style={styles.place}>
        {feed && abilities?.torch && (
          <RoundButton
            label={t(feed.torch ? 'torchOff' : 'torchOn')}
            icon={feed.torch ? Flashlight : FlashlightOff}
            lit={feed.torch}
            onPress={toggleTorch}
          />
        )}
      </View>
      {children}
      <View style={styles.place}>
        {feed && abilities?.flip && (
          <RoundButton
            label={t(feed.facing === 'back' ? 'toFront' : 'toBack')}
            icon={SwitchCamera}
            onPress={flip}
          />
        )}
      </View>
    </Row>
  );
}

export function Starting({ camera }: { camera: CameraState }): ReactNode {
  const t = useStrings();
  const { colors } = useTheme();
  if (camera.abilities ?? camera.problem) return null;
  return (
    <ActivityIndicator
      aria-label={t('starting')}
      size="large"
      color={colors.onInk}
      style={StyleSheet.absoluteFill}
    />
  );
}
