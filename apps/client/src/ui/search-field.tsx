import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from './button';
import { useInputStyles, type InputProps } from './field';
import { Icon } from './icon';
import { useStrings } from './strings';
import { space, useTheme } from './theme';

export function SearchField({
  label,
  value,
  onChange,
}: Pick<InputProps<string>, 'label' | 'value' | 'onChange'>): ReactNode {
  const t = useStrings();
  const styles = useInputStyles();
  const { colors, target } = useTheme();
  return (
    <View style={[styles.box, { paddingLeft: space.md, minHeight: target + 2 }]}>
      <Icon glyph={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label={t('clearSearch')} icon={X} onPress={() => onChange('')} />
      )}
    </View>
  );
}
