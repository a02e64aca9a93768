import { playAlarm } from './alarm-sound';
import type { Note, Permission } from './notifications';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'refused' } as const;

// Safari on an iPhone has notifications only in an app that was added to the home screen.
const supported = 'Notification' in window;

export function notificationPermission(): Promise<Permission> {
  return Promise.resolve(supported ? PERMISSIONS[Notification.permission] : 'refused');
}

export async function askToNotify(): Promise<void> {
  if (supported) await Notification.requestPermission();
}

export const openSettings = undefined;

function show({ title, body }: Note): void {
  if (!supported || Notification.permission !== 'granted') return;
  const options = { body, tag: title + body, requireInteraction: true, icon: '/icon-192.png' };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // A phone's browser shows them only through the service worker.
    navigator.serviceWorker.ready
      .then((worker) => worker.showNotification(title, options))
      .catch(() => undefined);
  }
}

let timers: ReturnType<typeof setTimeout>[] = [];

/** They last only as long as the tab. */
export function setReminders(reminders: readonly (Note & { inMs: number })[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = reminders.map((reminder) =>
    setTimeout(() => {
      show(reminder);
      void playAlarm();
    }, reminder.inMs),
  );
  return Promise.resolve();
}

export function notifyIfHidden(note: Note): void {
  if (!document.hasFocus()) show(note);
}
