import { use, useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isWebBuild } from '../../platform/build';
import { Button } from '../button';
import { LanguageContext } from '../language/provider';
import { Row } from '../layout/layout';
import { PINNED_SCALE, useIsCramped } from '../layout/room';
import { PaneContext } from '../lists/list-detail';
import { Announced } from '../status/live-region';
import { useStrings } from '../strings';
import { Text, TextLimit } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { OverlayContext, type Overlays } from './overlay-context';

const useStyles = makeStyles(({ colors, gutter }) => ({
  dialog: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    gap: space.md,
    padding: gutter,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    outlineWidth: 0,
  },
  // Room for the focus ring of the controls inside.
  scroller: { flexGrow: 0, marginHorizontal: -space.xs },
  body: { gap: space.lg, padding: space.xs },
}));

export function useOverlays(): Overlays {
  return use(OverlayContext);
}

/** Shown with `useOverlays().ask`. */
export function Dialog({
  title,
  message,
  actions,
  notice,
  children,
}: {
  title: string;
  /** A screen reader says it with the title. */
  message?: string;
  actions: ReactNode;
  /** A message that must be seen from the actions, such as why saving failed. */
  notice?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  // A screen reader must be told, since `InLanguage` can give a dialog another than the app's.
  const language = use(LanguageContext);
  const spoken = { lang: language, accessibilityLanguage: language };
  const messageId = useId();
  const cramped = useIsCramped();
  // Under zoom, tall actions such as a signature pad can leave the rest no height.
  const overflows = cramped && isWebBuild;
  const heading = (
    <TextLimit scale={PINNED_SCALE.actions}>
      <Text variant="title" level={1}>
        {title}
      </Text>
    </TextLimit>
  );
  return (
    <View
      {...spoken}
      role="dialog"
      aria-label={title}
      aria-describedby={message && messageId}
      tabIndex={-1}
      style={[styles.dialog, overflows && { overflowY: 'auto' }]}
    >
      <Announced words={title} />
      {!cramped && heading}
      <ScrollView
        tabIndex={cramped ? 0 : undefined}
        style={[styles.scroller, overflows && { minHeight: 88 }]}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        {cramped && heading}
        {message ? <Text id={messageId}>{message}</Text> : null}
        <PaneContext value="list">{children}</PaneContext>
      </ScrollView>
      <TextLimit scale={PINNED_SCALE.actions}>
        {notice}
        <Row wrap>{actions}</Row>
      </TextLimit>
    </View>
  );
}

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Returns a function that asks a yes-or-no question. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const t = useStrings();
  const { ask } = useOverlays();
  return async ({ title, message, confirmLabel, cancelLabel = t('cancel'), destructive }) => {
    const answer = await ask<boolean>((close) => (
      <Dialog
        title={title}
        message={message}
        actions={
          <>
            <Button grow label={cancelLabel} onPress={() => close(false)} />
            <Button
              grow
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
          </>
        }
      />
    ));
    return answer ?? false;
  };
}
