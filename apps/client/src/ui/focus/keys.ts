import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

export const hasMouse = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** Enter takes the focus from a text input, which is wanted only to put away a keyboard on screen. */
export const keptOnEnter: object = hasMouse ? { blurOnSubmit: false } : {};

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The keys that react-native-web leaves out: Space on all but buttons, and arrows within a group. */
export function answerKey(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const step = control.role === 'checkbox' ? undefined : STEPS[key];
  if ((key !== ' ' && !step) || event.altKey || event.metaKey) return;
  event.preventDefault();
  if (!step) return event.repeat ? undefined : control.click();
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const peers = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [])];
  const next = peers.at((peers.indexOf(control) + step) % peers.length);
  next?.focus();
  next?.click();
}

/** Tab stops once in a group: at the chosen option, or else at the first. */
export function tabStop<Value>(
  options: readonly { value: Value }[],
  chosen: Value | null,
  option: { value: Value },
): 0 | -1 {
  const stop = options.find(({ value }) => value === chosen) ?? options[0];
  // Android has no arrows here, and would put the others out of a keyboard's reach.
  return option === stop || Platform.OS !== 'web' ? 0 : -1;
}
