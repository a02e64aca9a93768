import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { isWebBuild } from '../../platform/build';

/**
 * Has a phone's screen reader say `words` when they appear or change. VoiceOver knows no live
 * regions, and React Native gives TalkBack none on a text.
 */
export function Announced({ words }: { words: string }): null {
  useEffect(() => {
    if (!isWebBuild) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
  return null;
}

interface Props extends ViewProps {
  /**
   * What its children say. Leave it out to hold the place of a message that comes and goes: a
   * browser announces what is put into a region, but only an alert when the region itself is new.
   */
  words?: string;
  urgency?: 'polite' | 'assertive';
}

export function LiveRegion({ words, urgency = 'polite', children, ...props }: Props): ReactNode {
  return (
    <View {...props} aria-live={isWebBuild ? urgency : undefined}>
      {words !== undefined && <Announced words={words} />}
      {children}
    </View>
  );
}
