import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  use,
  useEffect,
  useId,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { isWebBuild } from '../../platform/build';
import { focusWithin } from '../focus/focus';
import { Icon } from '../icon';
import { Column, Row } from '../layout/layout';
import { useHasLargeText } from '../layout/room';
import { LiveRegion } from '../status/live-region';
import { useStrings } from '../strings';
import { Text } from '../text';
import { enlarged, fonts, makeStyles, RADIUS, space } from '../theme';

/** Scrolls the screen to a view. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

/** The screen scrolls to its children each time that `on` changes to something. */
export function Revealed({
  on,
  takesFocus,
  children,
}: PropsWithChildren<{ on: string | number | undefined; takesFocus?: boolean }>): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (!on || !view.current) return;
    if (takesFocus) focusWithin(view.current);
    reveal(view.current);
  }, [on, takesFocus, reveal]);
  return (
    <View ref={view} collapsable={false} style={{ gap: 6 }}>
      {children}
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Which of many with this label it is: for a screen reader, and for anyone sent here by an error. */
  about?: string;
  hint?: string;
  error?: string;
  /** Puts the hint and error above the control: for one that is tall, or that needs them read first. */
  notesFirst?: boolean;
  /** Marks whichever is the exception on this form. */
  mark?: 'required' | 'optional';
  /** Each new number above 0 scrolls the screen to this field, and gives it the focus. */
  attention?: number;
}

export interface InputProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** What ties an input to a value. The screen adds the label. */
export type InputBinding<Value> = Omit<InputProps<Value>, 'label'>;

/** What ties a control to its label, hint and error for a screen reader. */
interface ControlProps {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
  /** A phone cannot refer to other views, so it is given their words. */
  accessibilityHint?: string;
}

export const useInputStyles = makeStyles(({ colors, target, fontSize, fontScale }) => ({
  box: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
  },
  // The tint still shows when a browser's focus ring covers the border.
  invalid: {
    backgroundColor: colors.dangerTint,
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: enlarged(fontSize, fontScale),
  },
}));

export function FieldLabel({
  label,
  mark,
  markId,
}: Pick<FieldProps, 'label' | 'mark'> & { markId?: string }): ReactNode {
  const t = useStrings();
  const stacked = useHasLargeText();
  return (
    <Row justify="space-between" align="baseline" gap={stacked ? 'xs' : 'md'} wrap={stacked}>
      <Text variant="strong">{label}</Text>
      {mark && (
        <Column>
          <Text id={markId} variant="small" color="muted">
            {t(mark)}
          </Text>
        </Column>
      )}
    </Row>
  );
}

interface Props extends FieldProps {
  /** For a control that shows its label itself. */
  unlabelled?: boolean;
  children: (control: ControlProps) => ReactNode;
}

const joined = (parts: unknown[], separator: string): string | undefined =>
  parts.filter(Boolean).join(separator) || undefined;

/** A control with its label above and its hint and error below. */
export function Field({
  label,
  about,
  hint,
  error,
  notesFirst,
  mark,
  attention,
  unlabelled,
  children,
}: Props): ReactNode {
  const t = useStrings();
  const markId = useId();
  const notesId = useId();
  const fullLabel = about ? `${label} (${about})` : label;
  const hasNotes = Boolean(error) || Boolean(hint);
  const notes = hasNotes && (
    <View id={notesId} style={{ gap: space.xs }}>
      {error ? (
        <LiveRegion role="alert" words={`${label}. ${error}`}>
          <Row gap="sm" align="flex-start">
            <Icon glyph={CircleAlert} color="danger" size={18} />
            <Text variant="label" color="danger">
              {error}
            </Text>
          </Row>
        </LiveRegion>
      ) : null}
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Revealed on={attention} takesFocus>
      {!unlabelled && <FieldLabel label={error ? fullLabel : label} mark={mark} markId={markId} />}
      {notesFirst && notes}
      {children({
        'aria-label': fullLabel,
        'aria-invalid': Boolean(error),
        ...(isWebBuild
          ? {
              'aria-describedby': joined([mark && !unlabelled && markId, hasNotes && notesId], ' '),
            }
          : { accessibilityHint: joined([mark && t(mark), error, hint], '. ') }),
      })}
      {!notesFirst && notes}
    </Revealed>
  );
}

/** Holds a field's several buttons, so that a screen reader says which field each belongs to. */
export function ControlGroup({ children, ...control }: PropsWithChildren<ControlProps>): ReactNode {
  return (
    <View
      role="group"
      aria-label={control['aria-label']}
      aria-describedby={control['aria-describedby']}
      style={{ gap: space.sm }}
    >
      {children}
    </View>
  );
}
