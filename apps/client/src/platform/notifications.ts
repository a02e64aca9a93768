import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export type Permission = 'granted' | 'unasked' | 'refused';

export interface Note {
  title: string;
  body: string;
}

const CHANNEL = 'alarms';
const SOUND = 'alarm.wav';
const REMINDER = 'reminder-';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android offers neither permission nor a token until a channel exists. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts and check-in reminders',
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 500, 250, 500],
  });
  // Apart, so that nobody silences the alarms to be rid of these.
  await Notifications.setNotificationChannelAsync('notices', {
    name: 'Other notices',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function notificationPermission(): Promise<Permission> {
  // Before Android 13 nobody is asked, so a responder's phone would otherwise have no channels.
  await createChannels();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

export async function askToNotify(): Promise<void> {
  await createChannels();
  await Notifications.requestPermissionsAsync();
}

/** Where a refused permission can be changed. A browser has no such link. */
export const openSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

let lastTurn: Promise<unknown> = Promise.resolve();

/** Replaces all earlier reminders. The system shows them even when the app is closed. */
export function setReminders(reminders: readonly (Note & { inMs: number })[]): Promise<void> {
  const from = Date.now();
  const turn = lastTurn.then(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(REMINDER)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    if (reminders.length > 0) await createChannels();
    for (const [index, { inMs, ...note }] of reminders.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${REMINDER}${index}`,
        content: { ...note, sound: SOUND, interruptionLevel: 'timeSensitive' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: from + inMs,
          channelId: CHANNEL,
        },
      });
    }
  });
  lastTurn = turn.catch(() => undefined);
  return turn;
}

/** For a browser tab that is out of sight. On a phone, push does that. */
export const notifyIfHidden: (note: Note) => void = () => undefined;
