import { router } from 'expo-router';
import { useId, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { answerKey } from './focus/keys';
import { isStrayTap } from './stray-tap';
import { useTheme } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Makes it a link. In a browser it can then be opened in a new tab. */
  href?: string;
  /** With `href`, replaces the usual way of going there. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** While pressed or hovered. The default is a tint. */
  activeStyle?: StyleProp<ViewStyle>;
}

interface Press extends Partial<Pick<MouseEvent, 'metaKey' | 'ctrlKey' | 'shiftKey'>> {
  nativeEvent: Parameters<typeof isStrayTap>[1];
  preventDefault: () => void;
}

export function usePress({
  href,
  onPress,
}: Pick<Props, 'href' | 'onPress'>): (event: Press) => void {
  const id = useId();
  return (event) => {
    if (href && [event.metaKey, event.ctrlKey, event.shiftKey].includes(true)) return;
    event.preventDefault();
    if (isStrayTap(id, event.nativeEvent)) return;
    if (onPress) onPress();
    else if (href) router.push(href);
  };
}

/** What every control of the kit is pressed through. */
export function Touchable({ href, onPress, style, activeStyle, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const press = usePress({ href, onPress });
  const role = props.role ?? (href ? 'link' : 'button');
  const onKeyDown = ['checkbox', 'radio', 'tab'].includes(role) ? answerKey : undefined;

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && { href, onKeyDown })}
      role={role}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && (activeStyle ?? { backgroundColor: colors.mutedTint }),
      ]}
    />
  );
}
