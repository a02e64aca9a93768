import { SECOND } from '@safety/domain';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, space, type Tone } from '../theme';
import { Announcer } from './announcer';
import { takeDismissKey } from './dismiss-key';
import { DismissGuardsContext, OverlayContext, type Overlays } from './overlay-context';
import { ToastAreaContext, ToastLayer, type Area, type Toast } from './toast';

/** Good news is glanced at. Anything else has to be read. */
const toastMs = (tone: Tone): number => (tone === 'valid' ? 3500 : 7000);

const useStyles = makeStyles(({ colors, layout }) => ({
  fill: { flex: 1 },
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: layout === 'phone' ? 'flex-end' : 'center',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
}));

const covered = { inert: true, 'aria-hidden': true };

/**
 * Draws dialogs and toasts over its children only. They are not native modals, so whatever lies
 * outside the host, such as an alarm, is never covered.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [dialogs, setDialogs] = useState<{ id: number; element: ReactNode }[]>([]);
  const [toast, setToast] = useState<Toast>();
  const [announced, announce] = useState<string>();

  const host = useRef<View>(null);
  const [area, setArea] = useState<Area>();
  const drawToastsIn = useCallback((view: View) => {
    if (!host.current) return;
    view.measureLayout(host.current, (left, top, width, height) => {
      // A screen that has been hidden meanwhile has no size.
      if (height > 0) setArea({ left, top, width, height });
    });
  }, []);

  // A browser's Back button changes the screen under a dialog, which must not act on the next one.
  const [dismissals] = useState(() => new Set<() => void>());
  const path = usePathname();
  const { id: selected } = useGlobalSearchParams<{ id?: string }>();
  useEffect(() => () => dismissals.forEach((dismiss) => dismiss()), [dismissals, path, selected]);

  useEffect(() => {
    if (!toast) return;
    const hide = (): void => setToast((shown) => (shown === toast ? undefined : shown));
    const timers = [
      setTimeout(hide, toastMs(toast.tone)),
      // It outlasts the change of screen that its own action makes, but no later one.
      setTimeout(() => dismissals.add(hide), SECOND / 2),
    ];
    return () => {
      timers.forEach(clearTimeout);
      dismissals.delete(hide);
    };
  }, [toast, dismissals]);

  const overlays = useMemo(
    (): Overlays => ({
      toast: (message, tone = 'valid') => setToast({ message, tone }),
      announce,
      ask: (draw) =>
        new Promise((resolve) => {
          const close: Parameters<typeof draw>[0] = (result) => {
            dismissals.delete(close);
            letGo();
            setDialogs((open) => open.filter((dialog) => dialog.element !== element));
            resolve(result);
          };
          const guards = new Set<() => Promise<boolean>>();
          const letGo = takeDismissKey(() => {
            const answers = Promise.all([...guards].map((mayClose) => mayClose()));
            void answers.then((all) => all.every(Boolean) && close());
          });
          dismissals.add(close);
          const element = <DismissGuardsContext value={guards}>{draw(close)}</DismissGuardsContext>;
          setDialogs((open) => [
            ...open,
            { id: (open.at(-1)?.id ?? performance.now()) + 1, element },
          ]);
        }),
    }),
    [dismissals],
  );

  return (
    <OverlayContext value={overlays}>
      <View ref={host} collapsable={false} style={styles.fill}>
        {/* A phone would otherwise make this view only when covered, and move every screen into it. */}
        <View collapsable={false} style={styles.fill} {...(dialogs.length > 0 && covered)}>
          <ToastAreaContext value={drawToastsIn}>{children}</ToastAreaContext>
        </View>
        {dialogs.map(({ id, element }, index) => (
          <View
            key={id}
            collapsable={false}
            style={styles.scrim}
            {...(index < dialogs.length - 1 && covered)}
          >
            {element}
          </View>
        ))}
        {/* A dialog's own actions may lie where the screen has its toasts. */}
        <ToastLayer toast={toast} area={toast && dialogs.length === 0 ? area : undefined} />
        <Announcer words={announced} setWords={announce} />
      </View>
    </OverlayContext>
  );
}
