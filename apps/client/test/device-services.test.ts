import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { watchLocation } from '../src/platform/location';
import { notificationPermission, setReminders } from '../src/platform/notifications';
import { onWake } from '../src/platform/wake';

test('notifications count as refused when the channel of the alarms is switched off', async () => {
  const names = { alarms: 'Alertes', notices: 'Autres avis' };
  expect(await notificationPermission(names)).toBe('granted');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['alarms', { name: 'Alertes' }],
    ['notices', { name: 'Autres avis' }],
  ]);
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notificationPermission(names)).toBe('refused');
});

test('a reminder that is all but due is set for a second that is still to come', async () => {
  const now = Date.now();
  await setReminders([{ title: 'Check in now', body: '', inMs: 1 }]);
  const [{ trigger }] = Notifications.scheduled.values();
  expect(trigger.date).toBeGreaterThan(now + 1000);
});

test('a location watch that has failed starts again on return to the app', async () => {
  AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
  const onProblem = jest.fn();
  const stop = watchLocation(jest.fn(), onProblem);
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1));
  Location.watchPositionAsync.mock.lastCall[2]('Location services are disabled');
  expect(onProblem).toHaveBeenCalledWith('unavailable');

  AppState.addEventListener.mock.lastCall[1]('active');
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2));
  expect((await Location.watchPositionAsync.mock.results[0].value).remove).toHaveBeenCalled();
  stop();
});

test('on Android only a change of network wakes the app, not each report of it', () => {
  const wake = jest.fn();
  onWake(wake);
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const isInternetReachable of [false, true, true, true])
    report({ type: 'WIFI', isConnected: true, isInternetReachable });
  expect(wake).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 4);
});
