import { player } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

const patiently = { timeout: 20_000 };

/** Opens the app for someone whose session is due in an hour. `answers` are by path. */
async function open(answers = {}, overrides = {}) {
  jest.useRealTimers();
  answerPulls();
  const others = global.fetch;
  global.fetch = jest.fn(async (url, init) => {
    const answer = answers[url.split('/api')[1]];
    return answer ? { status: 200, text: async () => JSON.stringify(answer) } : others(url, init);
  });
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
  renderRouter({ appDir: 'src/app', overrides }, { initialUrl: '/' });
  await screen.findByText('I need help', {}, patiently);
}

const sentTo = (path) =>
  global.fetch.mock.calls
    .filter(([url]) => url.endsWith(path))
    .map(([, { body }]) => JSON.parse(body));

afterAll(() => sessions.signOut());

test('reminders are scheduled from the due time, and outlast a sign-out', async () => {
  await open();
  await waitFor(() => expect(Notifications.scheduled.size).toBe(6), patiently);
  const dates = [...Notifications.scheduled.values()].map(({ trigger }) => trigger.date);
  expect(dates.map((date) => Math.round((date - Date.now()) / 60_000))).toEqual([
    60, 65, 70, 75, 78, 80,
  ]);

  await act(() => sessions.signOut());
  expect(Notifications.scheduled.size).toBe(6);
});

test('once the deadline is ahead, reminders leave the tray and alerts stay', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(
    ['an alert', 'reminder-0'].map((identifier) => ({ request: { identifier } })),
  );
  await open();
  await waitFor(() =>
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['reminder-0']]),
  );
});

test('a sign-out that cannot reach the server drops the push token', async () => {
  await open();
  Notifications.unregisterForNotificationsAsync.mockClear();
  await act(() => sessions.signOut());
  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});

test('the push token is registered at sign-in and when it changes, and a tap opens the alert', async () => {
  await open({ '/push-token': { ok: true } });
  const tokens = () => sentTo('/push-token').map(({ token }) => token);
  await waitFor(() => expect(tokens()).toEqual(['ExponentPushToken[first]']), patiently);

  Notifications.getExpoPushTokenAsync.mockResolvedValueOnce({ data: 'ExponentPushToken[second]' });
  await act(async () => Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'new' }));
  await waitFor(() => expect(tokens().slice(1)).toEqual(['ExponentPushToken[second]']), patiently);

  const tap = { notification: { request: { content: { data: { alertId: ID } } } } };
  await act(async () =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap),
  );
  expect(screen).toHavePathnameWithParams(`/alerts?id=${ID}`);
});

test('an unanswered alarm sounds', async () => {
  const nulls = ['acknowledgedAt', 'acknowledgedByName', 'closedAt', 'closedByName', 'outcome'];
  const alarm = {
    ...Object.fromEntries(nulls.map((name) => [name, null])),
    ...{ id: ID, recordId: ID, sessionId: ID, subjectId: ID, subjectName: 'Wren', closingNote: '' },
    ...{ kind: 'lone_worker', title: 'Needs help', urgent: true, state: 'open', round: 1 },
    raisedAt: new Date().toISOString(),
  };
  await open({ '/alerts': { items: [alarm], nextCursor: null } });
  await screen.findByText('Wren: Needs help', {}, patiently);
  await waitFor(() => expect(player.play).toHaveBeenCalled(), patiently);
});

test('help waits for no fix, carries the age of the last, and keeps the phone awake until sent', async () => {
  Location.watchPositionAsync.mockImplementation((_, onFix) => {
    onFix({
      coords: { latitude: 49, longitude: -123, accuracy: 8 },
      timestamp: Date.now() - 7_200_000,
    });
    return new Promise(() => undefined);
  });
  await open();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Check in'), { preventDefault: jest.fn(), nativeEvent: {} });
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled(), patiently);

  expect(useKeepAwake).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('I need help'), { preventDefault: jest.fn(), nativeEvent: {} });
  await waitFor(() => expect(sentTo('/lone/help')).not.toEqual([]), patiently);
  const [{ at, location }] = sentTo('/lone/help');
  expect(location).toMatchObject({ lat: 49, lng: -123, accuracy: 8 });
  expect(Math.round((Date.parse(at) - Date.parse(location.at)) / 3_600_000)).toBe(2);
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a screen that crashes leaves the buttons in reach', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation();
  const Broken = () => {
    throw new Error('Broken');
  };
  await open({}, { '(app)/index': Broken });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.getByText('I need help')).toBeVisible();
  errors.mockRestore();
});
