import { useIsFocused } from 'expo-router';
import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { PaneContext } from '../lists/list-detail';
import { LiveRegion } from '../status/live-region';
import { Notice } from '../status/notice';
import { makeStyles, RADIUS, space, useTheme, type Tone } from '../theme';

export interface Toast {
  message: string;
  tone: Tone;
}

export type Area = Record<'left' | 'top' | 'width' | 'height', number>;

/** Gives the host the view in which to draw toasts. */
export const ToastAreaContext = createContext<(view: View) => void>(() => undefined);

const useStyles = makeStyles(({ colors, gutter }) => ({
  layer: {
    position: 'absolute',
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  inArea: { justifyContent: 'flex-end' },
  onTop: { top: 0, left: 0, right: 0, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: RADIUS + 1,
    boxShadow: `0 4px 12px -4px ${colors.scrim}`,
  },
}));

/** The part of a screen that ends above its actions. Toasts rest on its lower edge. */
export function ToastArea(props: ViewProps): ReactNode {
  const ref = useRef<View>(null);
  const drawIn = use(ToastAreaContext);
  const pane = use(PaneContext);
  const inFront = useIsFocused() && pane !== 'list';
  const offer = useCallback(() => {
    if (inFront && ref.current) drawIn(ref.current);
  }, [inFront, drawIn]);
  useEffect(offer, [offer]);
  return <View {...props} ref={ref} onLayout={offer} />;
}

/** Without an area, the toast is at the top. A tap goes through it. */
export function ToastLayer({ toast, area }: { toast?: Toast; area?: Area }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LiveRegion style={[styles.layer, area ? [styles.inArea, area] : styles.onTop]}>
      {toast && (
        <View style={[styles.toast, { borderColor: colors[toast.tone] }]}>
          <Notice {...toast} />
        </View>
      )}
    </LiveRegion>
  );
}
