import * as Notifications from 'expo-notifications';
import { serialQueue } from '@safety/sync';
import { Linking, Platform } from 'react-native';

export type Permission = 'granted' | 'unasked' | 'refused';

export interface Note {
  title: string;
  body: string;
}

/** What Android's settings call the two kinds of notification. */
export type ChannelNames = Record<'alarms' | 'notices', string>;

const CHANNEL = 'alarms';
const SOUND = 'alarm.wav';
const REMINDER = 'reminder-';
/** iOS rounds a time down to its second, and refuses one that has passed. */
const SOONEST_MS = 2000;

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
async function createChannels(names: ChannelNames): Promise<{ alarmsBlocked: boolean }> {
  const alarms = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: names.alarms,
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 500, 250, 500],
  });
  // Apart, so that nobody silences the alarms to be rid of these.
  await Notifications.setNotificationChannelAsync('notices', {
    name: names.notices,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return { alarmsBlocked: alarms?.importance === Notifications.AndroidImportance.NONE };
}

export async function notificationPermission(names: ChannelNames): Promise<Permission> {
  // Before Android 13 nobody is asked, so a responder's phone would otherwise have no channels.
  const { alarmsBlocked } = await createChannels(names);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return alarmsBlocked ? 'refused' : 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

export async function askToNotify(names: ChannelNames): Promise<void> {
  await createChannels(names);
  await Notifications.requestPermissionsAsync();
}

/** Where a refused permission can be changed. A browser has no such link. */
export const openSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** From Android 14, reminders may be up to an hour late unless this is allowed. The app cannot tell if it is. */
export const openAlarmSettings: (() => Promise<void>) | undefined =
  Platform.OS === 'android' && Platform.Version >= 34
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined;

const queue = serialQueue();

/** Replaces all earlier reminders. The system shows them even when the app is closed. */
export function setReminders(reminders: readonly (Note & { inMs: number })[]): Promise<void> {
  const from = Date.now();
  return queue(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(REMINDER)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    for (const [index, { inMs, ...note }] of reminders.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${REMINDER}${index}`,
        content: { ...note, sound: SOUND, interruptionLevel: 'timeSensitive' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(from + inMs, Date.now() + SOONEST_MS),
          channelId: CHANNEL,
        },
      });
    }
  });
}

/** Takes away the reminders that have been shown. */
export async function dismissReminders(): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith(REMINDER)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

/** For a browser tab that is out of sight. On a phone, push does that. */
export const notifyIfHidden: (note: Note) => void = () => undefined;
