import { router, usePathname } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { Fragment, useState, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { TagMark } from '../brand';
import { hasMouse } from '../focus/keys';
import { SkipLink } from '../focus/skip-link';
import { Icon, type Glyph } from '../icon';
import { Section } from '../layout/card';
import { Screen } from '../layout/screen';
import { List } from '../lists/list';
import { useStrings } from '../strings';
import { Text, TextLimit } from '../text';
import { makeStyles, space, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { isFrontGuarded } from './before-leaving';

export interface Destination {
  href: string;
  label: string;
  /** Where `label` is too long for a tab. */
  tabLabel?: string;
  icon: Glyph;
  /** The heading that it is listed under. */
  group?: string;
  /** Another address whose screens belong to it. */
  also?: string;
  /** This person needs it too seldom for it to take a place in the bar. */
  underMore?: boolean;
}

const TABS = 4;
const MORE = '/more';

const useStyles = makeStyles(({ colors, layout, fontScale }) => ({
  tabs: { flexDirection: 'row', backgroundColor: colors.ink },
  side: { width: (layout === 'desk' ? 236 : 96) * fontScale, backgroundColor: colors.ink },
  brand: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: layout === 'desk' ? 'flex-start' : 'center',
    gap: space.md,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  list: { flexGrow: 1 },
  item: {
    alignItems: 'center',
    borderColor: 'transparent',
    ...{
      phone: {
        flex: 1,
        minHeight: 60,
        justifyContent: 'center',
        gap: 2,
        borderTopWidth: 4,
      } as const,
      tablet: {
        minHeight: 62,
        justifyContent: 'center',
        gap: space.xs,
        borderLeftWidth: 4,
        paddingRight: 4,
      } as const,
      desk: {
        // With a mouse, the rows close up so that an admin's many destinations fit.
        ...(hasMouse ? { flexGrow: 1, minHeight: 27, maxHeight: 44 } : { minHeight: 44 }),
        flexDirection: 'row',
        gap: space.md,
        paddingHorizontal: space.lg,
        borderLeftWidth: 4,
      } as const,
    }[layout],
  },
  group: {
    marginTop: space.xs,
    paddingHorizontal: 20,
    paddingTop: layout === 'desk' ? space.sm : 0,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.inkRaised,
  },
  raised: { backgroundColor: colors.inkRaised },
  current: { backgroundColor: colors.inkRaised, borderColor: colors.signal },
}));

/** A browser's Back retraces every step. On a phone, a destination starts again from Home. */
function goTo(href: string): void {
  const onPhone = Platform.OS !== 'web';
  if (onPhone && href === '/') return router.dismissTo('/');
  // A screen is asked before it is removed, but not before it is covered.
  if (isFrontGuarded()) return router.replace(href);
  if (!onPhone) return router.navigate(href);
  router.dismissTo('/');
  router.push(href);
}

function Item({ destination, current }: { destination: Destination; current: boolean }): ReactNode {
  const styles = useStyles();
  const { href, label, tabLabel = label, icon } = destination;
  const color = current ? 'onInk' : 'onInkMuted';
  const wide = useTheme().layout === 'desk';
  return (
    <Touchable
      href={href}
      onPress={() => goTo(href)}
      {...(current && { 'aria-current': 'page', accessibilityState: { selected: true } })}
      style={[styles.item, current && styles.current]}
      activeStyle={styles.raised}
    >
      <Icon glyph={icon} color={color} size={wide ? 18 : undefined} />
      {wide ? (
        <Text variant={current ? 'strong' : 'body'} color={color}>
          {label}
        </Text>
      ) : (
        <Text variant="tab" color={color} numberOfLines={1}>
          {tabLabel}
        </Text>
      )}
    </Touchable>
  );
}

const leadsTo =
  (pathname: string) =>
  ({ href, also = href }: Destination): boolean =>
    [href, also].some((root) => pathname === root || pathname.startsWith(`${root}/`));

function inGroups(all: readonly Destination[]): [string | undefined, Destination[]][] {
  const headings = [...new Set(all.map(({ group }) => group))];
  return headings.map((heading) => [heading, all.filter(({ group }) => group === heading)]);
}

/** Those that have a place in the bar, and those that are left for More. */
function useSplit(destinations: readonly Destination[]): Record<'shown' | 'rest', Destination[]> {
  const onPhone = useTheme().layout === 'phone';
  const shown = destinations.filter((one) => !one.underMore).slice(0, onPhone ? TABS : undefined);
  return { shown, rest: destinations.filter((one) => !shown.includes(one)) };
}

interface Bar {
  items: Destination[];
  current: Destination | undefined;
}

/** A screen that many lead to, such as a form, leaves marked the place from which it was opened. */
export function useBar(destinations: readonly Destination[]): Bar {
  const t = useStrings();
  const pathname = usePathname();
  const { shown, rest } = useSplit(destinations);
  const more = { href: MORE, label: t('more'), icon: Menu, group: shown.at(-1)?.group };
  const items = rest.length > 0 ? [...shown, more] : shown;

  const isUnderMore = [more, ...rest].some(({ href }) => href === pathname);
  const inBar = shown.find(leadsTo(pathname))?.href;
  const startsUnderMore = !inBar && rest.some(leadsTo(pathname)) && !router.canGoBack();
  const here = isUnderMore || startsUnderMore ? MORE : inBar;
  const [marked, setMarked] = useState(here);
  if (here && here !== marked) setMarked(here);
  return { items, current: items.find(({ href }) => href === marked) };
}

/** A phone's bottom tabs. */
export function TabBar({ items, current }: Bar): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  // The labels just fit the narrowest phone, so they grow only as the bar is wider than that.
  const room = Math.max(1, useWindowDimensions().width / 360);
  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.tabs}>
      <TextLimit scale={room}>
        {items.map((tab) => (
          <Item key={tab.href} destination={tab} current={tab === current} />
        ))}
      </TextLimit>
    </View>
  );
}

/** A tablet's rail, or a desk's sidebar. */
export function SideBar({ items, current, title }: Bar & { title: string }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const wide = useTheme().layout === 'desk';
  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.side}>
      <SkipLink />
      <View style={styles.brand}>
        <TagMark size={34} />
        {wide && (
          <Text variant="strong" color="onInk" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        {inGroups(items).map(([heading = '', listed]) => (
          <Fragment key={heading}>
            {heading !== '' && (
              <View style={styles.group}>
                {wide && (
                  <Text variant="eyebrow" color="onInkMuted">
                    {heading}
                  </Text>
                )}
              </View>
            )}
            {listed.map((one) => (
              <Item key={one.href} destination={one} current={one === current} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

/** The destinations that the bar has no room for. */
export function MoreScreen({ destinations }: { destinations: readonly Destination[] }): ReactNode {
  const t = useStrings();
  const { rest } = useSplit(destinations);
  return (
    <Screen title={t('more')} kind="form">
      {inGroups(rest).map(([heading, listed]) => {
        const list = (
          <List
            key="list"
            label={heading ?? t('more')}
            source={{ data: listed.map((one) => ({ ...one, id: one.href })) }}
            row={({ label, icon, href }) => ({ title: label, icon, href })}
            empty={null}
          />
        );
        return heading ? (
          <Section key={heading} title={heading}>
            {list}
          </Section>
        ) : (
          list
        );
      })}
    </Screen>
  );
}
