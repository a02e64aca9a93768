/** Escape dismisses the dialog. Focus moves into it, and afterwards back to where it was. */
export function takeDismissKey(dismiss: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  const depth = document.querySelectorAll('[role=dialog]').length;
  const dialogs = (): NodeListOf<HTMLElement> => document.querySelectorAll('[role=dialog]');
  requestAnimationFrame(() => {
    const dialog = [...dialogs()].at(-1);
    if (!dialog?.contains(document.activeElement)) dialog?.focus();
  });
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape' && dialogs().length <= depth + 1) dismiss();
  };
  // In the capture phase, because text inputs keep their keys to themselves.
  document.addEventListener('keydown', onKey, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    requestAnimationFrame(() => document.activeElement === document.body && opener?.focus());
  };
}
