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
export const openAlarmSettings = undefined;

/** Answers what it has put on the screen. Never rejects. */
async function show({ title, body }: Note): Promise<Notification[]> {
  if (!supported || Notification.permission !== 'granted') return [];
  const options = { body, tag: title + body, requireInteraction: true, icon: '/icon-192.png' };
  try {
    return [Object.assign(new Notification(title, options), { onclick: () => window.focus() })];
  } catch {
    // A phone's browser shows them only through the service worker.
    return navigator.serviceWorker.ready
      .then(async (worker) => {
        await worker.showNotification(title, options);
        return worker.getNotifications(options);
      })
      .catch(() => []);
  }
}

let timers: ReturnType<typeof setTimeout>[] = [];
const shownReminders: Promise<Notification[]>[] = [];

/** They last only as long as the tab. */
export function setReminders(reminders: readonly (Note & { inMs: number })[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = reminders.map((reminder) =>
    setTimeout(() => {
      shownReminders.push(show(reminder));
      void playAlarm();
    }, reminder.inMs),
  );
  return Promise.resolve();
}

export async function dismissReminders(): Promise<void> {
  for (const shown of (await Promise.all(shownReminders.splice(0))).flat()) shown.close();
}

export function notifyIfHidden(note: Note): void {
  if (!document.hasFocus()) void show(note);
}
