import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../button';
import { keptOnEnter } from '../focus/keys';
import { Icon } from '../icon';
import { useStrings } from '../strings';
import { space, useTheme } from '../theme';
import { useInputStyles, type InputProps } from './field';

/** A shorter list than this is quicker to read than to search. */
export const SEARCH_FROM = 8;

export function SearchField({
  label,
  value,
  onChange,
}: Pick<InputProps<string>, 'label' | 'value' | 'onChange'>): ReactNode {
  const t = useStrings();
  const styles = useInputStyles();
  const { colors, target } = useTheme();
  // The icon and the button lie over the input, so that its focus ring goes around all three.
  return (
    <View style={[styles.box, { minHeight: target + 2 }]}>
      <View style={{ position: 'absolute', left: space.md, pointerEvents: 'none' }}>
        <Icon glyph={Search} />
      </View>
      <TextInput
        {...keptOnEnter}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { paddingLeft: space.md + space.xxl, paddingRight: target }]}
      />
      {value !== '' && (
        <View style={{ position: 'absolute', right: 0 }}>
          <IconButton label={t('clearSearch')} icon={X} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
