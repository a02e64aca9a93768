import { useRef, useState, type ReactNode } from 'react';
import {
  Image,
  Platform,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button } from '../button';
import { defineStrings } from '../language/define-strings';
import { Dialog } from '../overlays/dialog';
import { Text } from '../text';
import { makeStyles, RADIUS, space, useTheme } from '../theme';

const useStrings = defineStrings('signature', {
  pad: 'Signature pad',
  how: 'Sign on the line with a finger, pen or mouse.',
  cancel: 'Cancel',
  clear: 'Clear',
  done: 'Done',
});

// A signature is dark ink on white in either scheme, as it is in the stored image.
const useStyles = makeStyles(({ colors }) => ({
  paper: {
    width: '100%',
    backgroundColor: colors.onInk,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },

  untouchable: { pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: '22%',
    borderTopWidth: 1,
    borderColor: colors.inputBorder,
  },
}));

/** Keeps a browser from scrolling or selecting under the pen. */
const penOnly: object | false = Platform.OS === 'web' && {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'crosshair',
};

async function pngOf(drawing: Svg): Promise<Uint8Array> {
  const base64 = await new Promise<string>((resolve) => drawing.toDataURL(resolve));
  return Uint8Array.from(atob(base64.replace(/\s/g, '')), (byte) => byte.charCodeAt(0));
}

interface Props {
  title: string;
  /** What the person declares by signing. */
  statement?: string;
  /** If it rejects, the drawing stays on the pad. */
  onSigned: (png: Uint8Array) => Promise<void>;
  onCancel: () => void;
  /** Drawn under the title. */
  children?: ReactNode;
}

/** Shown with `useOverlays().ask`. */
export function SignatureDialog({
  title,
  statement,
  onSigned,
  onCancel,
  children,
}: Props): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const height = Math.round(Math.min(220, useWindowDimensions().height * 0.35));
  const [width, setWidth] = useState(0);
  const [path, setPath] = useState('');
  const drawing = useRef<Svg>(null);
  // If the phone is turned midway, the strokes shrink to fit instead of being cut off.
  const [extent, setExtent] = useState({ x: 0, y: 0 });
  const scale = Math.min(1, width / extent.x || 1, height / extent.y);

  function draw(step: 'M' | 'L', { nativeEvent }: GestureResponderEvent): void {
    const x = Math.min(nativeEvent.locationX, width) / scale;
    const y = Math.min(nativeEvent.locationY, height) / scale;
    setExtent((last) => ({ x: Math.max(last.x, x), y: Math.max(last.y, y) }));
    setPath(
      (drawn) => `${drawn}${step}${x.toFixed(1)} ${y.toFixed(1)}${step === 'M' ? 'h0.1' : ''}`,
    );
  }

  const pad = (
    <View style={styles.paper}>
      <View
        accessible
        role="img"
        aria-label={t('pad')}
        style={[{ height }, penOnly]}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => draw('M', event)}
        onResponderMove={(event) => draw('L', event)}
      >
        <View style={styles.untouchable}>
          <Svg ref={drawing} width={width} height={height}>
            <Rect width={width} height={height} fill={colors.onInk} />
            <Path
              d={path}
              transform={`scale(${scale})`}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.line} />
        </View>
      </View>
    </View>
  );

  return (
    <Dialog
      title={title}
      // The pad lies outside the dialog's scrolling part, which on iOS would take over a stroke.
      actions={
        <>
          {pad}
          <Button grow label={t('cancel')} onPress={onCancel} />
          <Button grow label={t('clear')} disabled={path === ''} onPress={() => setPath('')} />
          <Button
            grow
            variant="primary"
            label={t('done')}
            // A stray tap is not a signature.
            disabled={!path.includes('L')}
            onPress={() => drawing.current && pngOf(drawing.current).then(onSigned)}
          />
        </>
      }
    >
      {children}
      {statement !== undefined && <Text>{statement}</Text>}
      <Text color="muted">{t('how')}</Text>
    </Dialog>
  );
}

/** Blank paper until there is a `uri`, so that nothing moves when the image arrives. */
export function SignatureImage({
  uri,
  label,
  small,
}: {
  uri: string | undefined;
  label: string;
  small?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.paper, { height: small ? 64 : 122 }]}>
      {uri !== undefined && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
}
