import { NoConnection } from '@safety/contract';
import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../button';
import { Icon, type Glyph } from '../icon';
import { Column } from '../layout/layout';
import { useStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, RADIUS, space, useTheme } from '../theme';
import { useErrorText } from './error-text';
import { Notice } from './notice';

const useStyles = makeStyles(({ colors }) => ({
  loading: { padding: space.xxl },
  empty: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
  },
  track: { height: 8, backgroundColor: colors.line, borderRadius: 2, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colors.primary },
}));

export function Loading(): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.loading}
    />
  );
}

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="sm">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon glyph={icon} color="primary" size={32} />
      <Text variant="strong" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Data on its way, from the device's store or from the API. */
export interface Source<T> {
  data: T | undefined;
  error?: unknown;
  refetch?: () => unknown;
}

export function Failed({ data, error, refetch }: Partial<Source<unknown>>): ReactNode {
  const t = useStrings();
  const reason = useErrorText()(error);
  const message = data === undefined ? reason : `${reason} ${t('mayBeOld')}`;
  return (
    <Notice tone={error instanceof NoConnection ? 'warning' : 'danger'} message={message}>
      {refetch && <Button label={t('tryAgain')} onPress={refetch} />}
    </Notice>
  );
}

/** A part further out already says that there is no connection. */
const ToldOfflineContext = createContext(false);

/** Draws loading, error and content. Data that could not be refreshed stays, under the error. */
export function Loaded<T>({
  source,
  children,
}: {
  source: Source<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const t = useStrings();
  const { data, error } = source;
  const isOffline = error instanceof NoConnection;
  const told = use(ToldOfflineContext);
  const absent = data === undefined && <Text color="muted">{t('notOffline')}</Text>;
  const failure = told && isOffline ? absent : <Failed {...source} />;
  return (
    <ToldOfflineContext value={told || isOffline}>
      {error ? failure : data === undefined && <Loading />}
      {data !== undefined && children(data)}
    </ToldOfflineContext>
  );
}
