import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { useStrings } from '../strings';
import { space } from '../theme';
import { land } from './keeper.web';

function skip(): void {
  const titles = [...document.querySelectorAll<HTMLElement>('main h1')];
  const shown = titles.find(({ offsetParent }) => offsetParent);
  if (shown) land(shown, true);
}

export function SkipLink(): ReactNode {
  const t = useStrings();
  const [focused, setFocused] = useState(false);
  const left = focused ? space.md : -1000;
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={{ position: 'absolute', top: space.md, left, width: 212, zIndex: 1 }}
    >
      <Button label={t('skip')} onPress={skip} />
    </View>
  );
}
