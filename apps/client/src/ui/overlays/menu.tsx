import { router } from 'expo-router';
import { Button } from '../button';
import type { Glyph } from '../icon';
import { List } from '../lists/list';
import { useStrings } from '../strings';
import { Dialog, useOverlays } from './dialog';

export interface MenuAction {
  label: string;
  icon: Glyph;
  href?: string;
  onPress?: () => unknown;
}

/** Returns a function that offers a few actions in a dialog, and resolves once the chosen one is done. */
export function useMenu(): (title: string, actions: readonly MenuAction[]) => Promise<void> {
  const t = useStrings();
  const { ask } = useOverlays();
  return async (title, actions) => {
    const chosen = await ask<MenuAction>((close) => (
      <Dialog title={title} actions={<Button grow label={t('cancel')} onPress={() => close()} />}>
        <List
          label={title}
          source={{ data: actions.map((action) => ({ ...action, id: action.label })) }}
          row={(action) => ({
            title: action.label,
            icon: action.icon,
            onPress: () => close(action),
          })}
          empty={null}
        />
      </Dialog>
    ));
    if (chosen?.href) router.push(chosen.href);
    await chosen?.onPress?.();
  };
}
