import { enter } from '../focus/keeper.web';

const open = new Set<() => void>();

/** The focus moves into the dialog, and Escape dismisses it while it is the one in front. */
export function takeDismissKey(dismiss: () => void): () => void {
  open.add(dismiss);
  requestAnimationFrame(() =>
    document.querySelectorAll<HTMLElement>('[role=dialog]').forEach(enter),
  );
  const onKey = ({ key, repeat }: KeyboardEvent): void => {
    if (key === 'Escape' && !repeat && [...open].at(-1) === dismiss) dismiss();
  };
  // In the capture phase, because text inputs keep their keys to themselves.
  document.addEventListener('keydown', onKey, true);
  return () => {
    open.delete(dismiss);
    document.removeEventListener('keydown', onKey, true);
  };
}
