import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { IconButton } from '../button';
import { keptOnEnter } from '../focus/keys';
import { useStrings } from '../strings';
import { fonts, space } from '../theme';
import { Field, useInputStyles, type InputProps } from './field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
/** iOS lifts an input above the keyboard only if the input does not scroll itself. */
const lines = { multiline: true, scrollEnabled: false };

/** The keyboard and autofill for each kind of text. */
const KINDS = {
  text: {},
  paragraph: { ...lines, textAlignVertical: 'top' },
  growing: { ...lines, ...(Platform.OS === 'web' && { rows: 1 }) },
  formula: { ...verbatim, ...lines, autoComplete: 'off', textAlignVertical: 'top' },
  // iOS's decimal pad has no minus sign, and a browser cannot ask it for one.
  number: {
    ...verbatim,
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'numeric',
      default: 'decimal-pad',
    }),
  },
  phone: { ...verbatim, inputMode: 'tel', autoComplete: 'tel' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  verbatim: { ...verbatim, autoComplete: 'off' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

/** One line that grows with its text, as a phone's multiline input does by itself. */
const growing: TextStyle = {
  alignSelf: 'center',
  paddingTop: space.md,
  paddingBottom: space.md,
  ...(Platform.OS === 'web' && {
    alignSelf: 'stretch',
    alignContent: 'center',
    fieldSizing: 'content',
  }),
};

interface Props extends InputProps<string> {
  kind?: keyof typeof KINDS;
  /** What the keyboard's Enter key does. */
  onSubmit?: () => unknown;
  /** For one of a list, under the list's own label. */
  unlabelled?: boolean;
  /** Told where the caret or the selection is. */
  onSelect?: (range: { start: number; end: number }) => void;
}

export function TextField({
  value,
  onChange,
  kind = 'text',
  onSubmit,
  onSelect,
  ...field
}: Props): ReactNode {
  const t = useStrings();
  const styles = useInputStyles();
  const [shown, setShown] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (field.attention) input.current?.focus();
  }, [field.attention]);

  return (
    <Field {...field}>
      {(control) => (
        <View style={[styles.box, control['aria-invalid'] && styles.invalid]}>
          <TextInput
            {...control}
            {...KINDS[kind]}
            {...keptOnEnter}
            ref={input}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={onSubmit && (() => void onSubmit())}
            onSelectionChange={onSelect && (({ nativeEvent }) => onSelect(nativeEvent.selection))}
            secureTextEntry={secret && !shown}
            style={[
              styles.input,
              kind === 'growing' && growing,
              kind === 'formula' && { fontFamily: fonts.mono, paddingVertical: space.md },
              kind === 'paragraph' && { minHeight: 96, paddingVertical: space.md },
            ]}
          />
          {secret && (
            <IconButton
              label={t(shown ? 'hidePassword' : 'showPassword')}
              icon={shown ? EyeOff : Eye}
              onPress={() => setShown(!shown)}
            />
          )}
        </View>
      )}
    </Field>
  );
}
