import { updateProfile } from '@safety/contract';
import * as Notifications from 'expo-notifications';
import {
  act,
  fireEvent,
  renderHook,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { useStrings } from '../src/features/assets/strings';
import { sessions } from '../src/runtime';
import { useProblemText } from '../src/ui';
import { LanguageProvider } from '../src/ui/language/provider';
import { answerPulls, me } from './fake-server';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CA', regionCode: 'CA', decimalSeparator: ',' },
    { languageTag: 'fr-CA', regionCode: 'CA', decimalSeparator: ',' },
  ],
}));

const patiently = { timeout: 20_000 };
const button = (name) => screen.findByRole('button', { name }, patiently);
const reminders = () => [...Notifications.scheduled.values()].map(({ content }) => content.title);

afterAll(() => sessions.signOut());

test('a count is written in the local way, and a limit as it would be typed', async () => {
  const { result } = renderHook(() => [useStrings(), useProblemText()], {
    wrapper: LanguageProvider,
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  const [t, problemText] = result.current;

  expect(t('count', { count: 0 })).toBe('0 équipement');
  expect(t('count', { count: 12_345 })).toMatch(/^12\s345 équipements$/);
  expect(problemText({ message: 'Enter {{max}} or less.', values: { max: 1234.25 } })).toBe(
    'Entrez 1234,25 ou moins.',
  );
});

test('a French phone opens in French, and a choice made offline holds at once and is sent later', async () => {
  answerPulls();
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  renderRouter('src/app', { initialUrl: '/profile' });
  await button('Se déconnecter');
  await button('J’ai besoin d’aide');
  await waitFor(() => expect(reminders()).toContain('Donnez signe de vie maintenant'), patiently);

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }), {
    nativeEvent: {},
    preventDefault: jest.fn(),
  });
  await button('Cerrar sesión');
  await button('Necesito ayuda');
  await waitFor(() => expect(reminders()).toEqual(Array(6).fill('Repórtese ahora')), patiently);

  const chosen = { language: 'es', languageChosen: true };
  answerPulls();
  const pull = global.fetch;
  const received = [];
  global.fetch = async (url, init) => {
    if (!url.endsWith(updateProfile.path)) return pull(url, init);
    received.push([JSON.parse(init.body), init.headers['accept-language']]);
    return { status: 200, text: async () => JSON.stringify(Object.assign(me, chosen)) };
  };
  await act(() => sessions.syncNow());
  expect(received).toEqual([[chosen, 'es-CA']]);
  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});
