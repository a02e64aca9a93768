import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../status/live-region';
import { Notice } from '../status/notice';
import { makeStyles, RADIUS, space, type Tone } from '../theme';
import { takeDismissKey } from './dismiss-key';
import { DismissGuardsContext, OverlayContext, type Overlays } from './overlay-context';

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
  toasts: {
    position: 'absolute',
    // Over the title, since what a screen puts first under it is its most urgent notice.
    top: space.xs,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS,
    boxShadow: `0 4px 16px ${colors.scrim}`,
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
  const [toast, setToast] = useState<{ message: string; tone: Tone }>();

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), toastMs(toast.tone));
    return () => clearTimeout(timer);
  }, [toast]);

  // A browser's Back button changes the screen under a dialog, which must not act on the next one.
  const [dismissals] = useState(() => new Set<() => void>());
  const path = usePathname();
  const { id: selected } = useGlobalSearchParams<{ id?: string }>();
  useEffect(() => () => dismissals.forEach((dismiss) => dismiss()), [dismissals, path, selected]);

  const overlays = useMemo(
    (): Overlays => ({
      toast: (message, tone = 'valid') => setToast({ message, tone }),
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
      <View style={styles.fill}>
        {/* A phone would otherwise make this view only when covered, and move every screen into it. */}
        <View collapsable={false} style={styles.fill} {...(dialogs.length > 0 && covered)}>
          {children}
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
        <LiveRegion style={styles.toasts}>
          {toast && (
            <View style={styles.toast}>
              <Notice {...toast} />
            </View>
          )}
        </LiveRegion>
      </View>
    </OverlayContext>
  );
}
