import { AccessibilityInfo, type View, type ViewProps } from 'react-native';

/** Takes the screen reader, and a browser's keyboard, to the first control in a view. */
export function focusWithin(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Props for a screen's outer view, which then takes the focus on arrival. A phone does that itself. */
export const useScreenFocus: (wanted?: boolean, showing?: string) => ViewProps = () => ({});
