import Keyboard from 'lucide-react-native/icons/keyboard';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef, useState, type ReactNode } from 'react';
import {
  Image,
  Platform,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Path, Rect, Text as DrawnText } from 'react-native-svg';
import { Button, useBusyPress } from '../button';
import { defineStrings } from '../language/define-strings';
import { useDialogCancel } from '../navigation/unsaved-guard';
import { Dialog } from '../overlays/dialog';
import { Text, TextLimit } from '../text';
import { makeStyles, RADIUS, space, useTheme } from '../theme';
import { TextField } from './text-field';

const useStrings = defineStrings('signature', {
  pad: 'Signature pad',
  how: 'Sign on the line.',
  type: 'Type my name instead',
  draw: 'Draw instead',
  name: 'Your full name',
  nameHint: 'It counts as your signature, and is marked as typed.',
  typed: 'Signed by typing',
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
    top: '78%',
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

/** The image itself says that it was typed, so every screen and PDF that shows it does too. */
function TypedName({ name, width }: { name: string; width: number }): ReactNode {
  const t = useStrings();
  const { ink: fill } = useTheme().colors;
  const transform = `translate(${width / 2} 36)`;
  const centered = { transform, textAnchor: 'middle', fontFamily: 'Arial', fill } as const;
  return (
    <>
      <DrawnText {...centered} fontSize={Math.min(30, (1.3 * width) / name.length)}>
        {name}
      </DrawnText>
      <DrawnText {...centered} dy={26} fontSize={15}>
        {t('typed')}
      </DrawnText>
    </>
  );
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
  const [typed, setTyped] = useState<string>();
  const isDrawn = typed === undefined;
  const name = typed?.trim();
  const room = Math.max(126, useWindowDimensions().height * 0.28);
  const height = isDrawn ? Math.round(Math.min(220, room)) : 72;
  const [width, setWidth] = useState(0);
  const [path, setPath] = useState('');
  const drawing = useRef<Svg>(null);
  // If the phone is turned midway, the strokes shrink to fit instead of being cut off.
  const [extent, setExtent] = useState({ x: 0, y: 0 });
  const scale = Math.min(1, width / extent.x || 1, height / extent.y);

  // A stray tap is not a signature.
  const isSigned = isDrawn ? path.includes('L') : Boolean(name);
  const cancel = useDialogCancel(isSigned, onCancel);
  const [done, saving] = useBusyPress(
    () => isSigned && drawing.current && pngOf(drawing.current).then(onSigned),
  );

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
        style={[{ height }, isDrawn && penOnly]}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
        onStartShouldSetResponder={() => isDrawn}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => draw('M', event)}
        onResponderMove={(event) => draw('L', event)}
      >
        <View style={styles.untouchable}>
          <Svg ref={drawing} width={width} height={height}>
            <Rect width={width} height={height} fill={colors.onInk} />
            {name ? <TypedName name={name} width={width} /> : null}
            <Path
              d={isDrawn ? path : ''}
              transform={`scale(${scale})`}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {isDrawn && (
            <View style={styles.line}>
              <TextLimit scale={1}>
                <Text variant="small" color="inkRaised" centered>
                  {t('how')}
                </Text>
              </TextLimit>
            </View>
          )}
        </View>
      </View>
    </View>
  );

  return (
    <Dialog
      title={title}
      message={statement}
      // The pad lies outside the dialog's scrolling part, which on iOS would take over a stroke.
      actions={
        <>
          {pad}
          <Button grow label={t('cancel')} onPress={cancel} />
          {isDrawn && (
            <Button grow label={t('clear')} disabled={path === ''} onPress={() => setPath('')} />
          )}
          <Button
            grow
            variant="primary"
            label={t('done')}
            disabled={!isSigned}
            busy={saving}
            onPress={done}
          />
        </>
      }
    >
      {children}
      {!isDrawn && (
        <TextField
          label={t('name')}
          hint={t('nameHint')}
          value={typed}
          onChange={setTyped}
          onSubmit={done}
          attention={1}
        />
      )}
      <Button
        variant="quiet"
        label={t(isDrawn ? 'type' : 'draw')}
        icon={isDrawn ? Keyboard : PenLine}
        onPress={() => setTyped(isDrawn ? '' : undefined)}
      />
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
