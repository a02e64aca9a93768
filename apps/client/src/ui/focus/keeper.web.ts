// A browser drops the focus when its holder is removed, hidden, covered or disabled. This puts it
// back where it last was in the screen or dialog that is in front, or as near as still exists.
const PLACES = '[data-screen], [role=dialog]';

interface Visit {
  at: number;
  /** The element that had the focus, then each one around it. */
  trail: { element: HTMLElement; parent: HTMLElement; index: number }[];
}

const visits = new WeakMap<HTMLElement, Visit>();
let holder: HTMLElement | undefined;

const isUsable = (element: Element): boolean =>
  element.getClientRects().length > 0 && !element.closest('[aria-hidden=true], :disabled');

function remember({ target, timeStamp: at }: FocusEvent): void {
  holder = target as HTMLElement;
  const place = holder.closest<HTMLElement>(PLACES);
  if (!place) return;
  const trail: Visit['trail'] = [];
  for (let element = holder; element !== place && element.parentElement;) {
    const parent = element.parentElement;
    trail.push({ element, parent, index: [...parent.children].indexOf(element) });
    element = parent;
  }
  visits.set(place, { at, trail });
}

/** What is no control can hold the focus until it moves on. `reveal` scrolls there, for a keyboard. */
export function land(element: HTMLElement, reveal = false): void {
  if (element.tabIndex < 0 && !element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.addEventListener('blur', () => element.removeAttribute('tabindex'), { once: true });
  }
  element.focus({ preventScroll: true });
  if (reveal && element.matches(':focus-visible')) element.scrollIntoView({ block: 'nearest' });
}

function restore(place: HTMLElement, reordered = false): void {
  const trail = visits.get(place)?.trail ?? [];
  const last = trail[0]?.element;
  if (last && isUsable(last)) return land(last, true);

  // A table is drawn anew as rows while its detail is open, and again when that closes.
  const href = last?.getAttribute('href');
  const twin = href && place.querySelector<HTMLElement>(`[href="${CSS.escape(href)}"]`);
  if (twin) return land(twin, true);

  for (const { parent, index } of trail.slice(0, -1)) {
    const siblings = [...parent.children] as HTMLElement[];
    const nearest = [...siblings.slice(index), ...siblings.reverse()].find(
      (sibling) => sibling.textContent && isUsable(sibling),
    );
    // Never on another button, which a second press of Enter would set off.
    if (nearest) return land(nearest.matches('button') ? parent : nearest, reordered);
  }
  land(place.role === 'dialog' ? place : (place.querySelector<HTMLElement>('h1, h2') ?? place));
}

/** Brings the focus into a screen or dialog, unless it is there already or someone is typing. */
export function enter(place: HTMLElement): void {
  const active = document.activeElement;
  const stays = active && (place.contains(active) || active.matches('input, textarea'));
  if (isUsable(place) && !(stays && isUsable(active))) restore(place);
}

function recover(reordered: boolean): void {
  const active = document.activeElement === document.body ? holder : document.activeElement;
  if (reordered && holder === document.activeElement) land(holder, true);
  if (!active || isUsable(active)) return;
  const [latest] = [...document.querySelectorAll<HTMLElement>(PLACES)]
    .filter(isUsable)
    .sort((a, b) => (visits.get(b)?.at ?? 0) - (visits.get(a)?.at ?? 0));
  if (latest) restore(latest, reordered);
}

const changes = new MutationObserver((records) => {
  const reordered = records.some(({ removedNodes }) => removedNodes[0]?.isConnected);
  requestAnimationFrame(() => recover(reordered));
});

/** Calling it again changes nothing. */
export function keepFocus(): void {
  document.addEventListener('focusin', remember);
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'disabled'],
  });
}
