import { BackHandler, Keyboard } from 'react-native';

/** While a dialog is open, Android's Back button dismisses it. Returns a function that lets go. */
export function takeDismissKey(dismiss: () => void): () => void {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}
