// The web app takes no push. It hears of alerts while it is open, and the inbox says so.
const never = () => (): void => undefined;

export const readPushToken = (): Promise<null> => Promise.resolve(null);
export const dropPushToken = (): Promise<void> => Promise.resolve();
export { never as onDeviceToken, never as onNotificationTap };
