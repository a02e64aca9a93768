import { readdirSync } from 'node:fs';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

const files = readdirSync('src/app', { recursive: true }).filter((file) =>
  /(?<!_layout)\.tsx$/.test(file),
);
const addressOf = (file) =>
  `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, '').replace(/\[\w+]/g, ID)}`;

beforeAll(answerPulls);
afterAll(() => sessions.signOut());

test.each(files)('%s draws without an error', async (file) => {
  jest.useRealTimers();
  const signedIn = file.startsWith('(app)');
  if (!signedIn) await sessions.signOut();
  else if (sessions.state.status !== 'signedIn') await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
  const errors = jest.spyOn(console, 'error');

  renderRouter('src/app', { initialUrl: addressOf(file) });
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText(/^(Something went wrong|Getting your records)$/)).toBeNull();
  expect(screen).toHavePathname(addressOf(file));
  expect(errors).not.toHaveBeenCalled();
});

test.each([
  ['Home', '/'],
  ['People', '/people'],
])('the %s tab asks before it loses typing', async (tab, address) => {
  const press = (element) =>
    act(async () => fireEvent.press(element, { preventDefault: jest.fn(), nativeEvent: {} }));
  const pressTab = () => press(within(screen.getByLabelText('Main')).getByText(tab));
  jest.useRealTimers();
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
  renderRouter('src/app', { initialUrl: '/certificates/new' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Half typed');

  await pressTab();
  await press(await screen.findByText('Keep editing'));
  expect(screen).toHavePathname('/certificates/new');
  await pressTab();
  await press(await screen.findByText('Discard'));
  await waitFor(() => expect(screen).toHavePathname(address));
});
