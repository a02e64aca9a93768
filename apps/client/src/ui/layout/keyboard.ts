import { Keyboard } from 'react-native';

export const isKeyboardOpen = (): boolean => Keyboard.isVisible();

export function watchKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
