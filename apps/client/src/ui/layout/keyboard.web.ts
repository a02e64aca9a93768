// A browser does not report its keyboard. It only makes the window shorter while someone types.
const LEAST_KEYBOARD_HEIGHT = 150;

let whole = { width: innerWidth, height: innerHeight };
let open = false;

export const isKeyboardOpen = (): boolean => open;

export function watchKeyboard(onChange: () => void): () => void {
  function measure(): void {
    const typing = document.activeElement?.matches('input, textarea, iframe');
    open =
      Boolean(typing) &&
      innerWidth === whole.width &&
      whole.height - innerHeight > LEAST_KEYBOARD_HEIGHT;
    if (innerWidth !== whole.width || innerHeight > whole.height)
      whole = { width: innerWidth, height: innerHeight };
    onChange();
  }
  // Not on blur, which would move a button between its press and its release.
  const events = ['resize', 'click'];
  for (const event of events) addEventListener(event, measure, true);
  return () => events.forEach((event) => removeEventListener(event, measure, true));
}
