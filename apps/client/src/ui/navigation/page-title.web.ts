import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStrings } from '../strings';

export function usePageTitle(title: string | undefined): void {
  const t = useStrings();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && title) document.title = `${title} · ${t('product')}`;
  }, [focused, title, t]);
}
