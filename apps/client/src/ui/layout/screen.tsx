import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isWebBuild } from '../../platform/build';
import { IconButton } from '../button';
import { useScreenFocus } from '../focus/focus';
import { PaneContext, useIsRoomy } from '../lists/list-detail';
import { useLeave } from '../navigation/leave';
import { usePageTitle } from '../navigation/page-title';
import { ToastArea } from '../overlays/toast';
import { useStrings } from '../strings';
import { Text, TextLimit } from '../text';
import { FORM_WIDTH, makeStyles, space } from '../theme';
import { Row } from './layout';
import { PINNED_SCALE, useHasLargeText, useIsCramped } from './room';
import { Scroller } from './scroller';

const useStyles = makeStyles(({ colors, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: gutter,
    paddingVertical: 5,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  withBack: { paddingLeft: gutter - space.md },
  stacked: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  wideTitle: { minWidth: 250 },
  form: { maxWidth: FORM_WIDTH + 2 * gutter },
  filled: { flex: 1 },
  notice: { maxHeight: 140 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  actions: { gap: space.md, paddingHorizontal: gutter, paddingVertical: space.md },
}));

interface Props {
  title: string;
  subtitle?: string;
  /** The address of the screen above this one. With it, the screen has a Back button. */
  parent?: string;
  /** The main actions, as buttons with `grow`: at the bottom, or in the header of a wide screen at a desk. */
  actions?: ReactNode;
  /** A lesser control, in the header at every width. */
  accessory?: ReactNode;
  /** A message that must be seen from the actions, such as why saving failed. */
  notice?: ReactNode;
  /** `form` is at most 720 wide. `fill` leaves scrolling and padding to the content. */
  kind?: 'wide' | 'form' | 'fill';
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  parent,
  actions,
  accessory,
  notice,
  kind = 'wide',
  children,
}: Props): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const pane = use(PaneContext);
  const actionsOnTop = useIsRoomy() && kind !== 'form';
  const hasBack = parent !== undefined && pane !== 'detail';
  const leave = useLeave(parent ?? '/');
  usePageTitle(pane === 'list' ? undefined : title);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const focus = useScreenFocus(pane !== 'list', id);
  const cramped = useIsCramped();
  // Zoom can leave a viewer no height. A phone cannot scroll around one, and has no zoom.
  const overflows = cramped && isWebBuild;
  const stacked = useHasLargeText() && kind !== 'fill';

  const header = (
    <TextLimit scale={cramped && kind === 'fill' ? PINNED_SCALE.bars : Infinity}>
      <View style={[styles.header, hasBack && styles.withBack, stacked && styles.stacked]}>
        {hasBack && <IconButton label={t('back')} icon={ArrowLeft} onPress={leave} />}
        <View style={[styles.filled, stacked && styles.wideTitle]}>
          <Text variant="title" level={pane === 'detail' ? 2 : 1} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory}
        {actionsOnTop && <Row gap="sm">{actions}</Row>}
        {pane === 'detail' && <IconButton label={t('close')} icon={X} onPress={leave} />}
      </View>
    </TextLimit>
  );

  return (
    <View {...focus} style={styles.screen}>
      {kind === 'fill' ? (
        <ToastArea style={[styles.filled, overflows && { overflowY: 'auto' }]}>
          {header}
          <View style={[styles.filled, overflows && { minHeight: 400 }]}>{children}</View>
        </ToastArea>
      ) : (
        <ToastArea style={styles.filled}>
          {!cramped && header}
          <Scroller kind={kind} head={cramped && header}>
            {children}
          </Scroller>
        </ToastArea>
      )}

      {notice || (actions && !actionsOnTop) ? (
        <View style={styles.footer}>
          <View style={[styles.actions, styles.form]}>
            <TextLimit scale={PINNED_SCALE.actions}>
              {notice && cramped ? (
                <ScrollView tabIndex={0} style={styles.notice}>
                  {notice}
                </ScrollView>
              ) : (
                notice
              )}
              {!actionsOnTop && <Row wrap>{actions}</Row>}
            </TextLimit>
          </View>
        </View>
      ) : null}
    </View>
  );
}
