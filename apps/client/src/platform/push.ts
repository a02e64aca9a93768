import * as Notifications from 'expo-notifications';

/** Null where there is no push. It rejects offline, and in a build that names no Expo project. */
export async function readPushToken(): Promise<string | null> {
  return (await Notifications.getExpoPushTokenAsync()).data;
}

/** Gives the system's own token, which also happens each time that `readPushToken` is called. */
export function onDeviceToken(listener: (token: string) => void): () => void {
  const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
  return () => subscription.remove();
}

/** Makes this device's token worthless, for when the server could not be told to forget it. */
export const dropPushToken = (): Promise<void> => Notifications.unregisterForNotificationsAsync();

/** Gives the data of each notification that is tapped, also of one that started the app. */
export function onNotificationTap(listener: (data: Record<string, unknown>) => void): () => void {
  function take(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
