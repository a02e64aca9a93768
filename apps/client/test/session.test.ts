import { registerTaskAsync } from 'expo-background-task';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Sessions } from '../src/features/auth';
import { sessions } from '../src/runtime';
import { answerPulls, me } from './fake-server';

beforeAll(async () => {
  answerPulls();
  const earlierRun = new Sessions([]);
  await earlierRun.begin({ token: 'secret', user: me });
  await earlierRun.syncNow();
});

test('the token is kept where a locked phone can still read it', () => {
  expect(setItemAsync).toHaveBeenCalledWith('session', expect.stringContaining('secret'), {
    keychainAccessible: 'after first unlock',
  });
});

test('a keychain that cannot be read is not a sign-out', async () => {
  const run = new Sessions([]);
  getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await run.syncNow();
  expect(run.state.status).toBe('unreadable');
  await run.syncNow();
  expect(run.state.status).toBe('signedIn');
});

test('the background task opens the stored session and syncs, with no screen', async () => {
  const [name, task] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  fetch.mockClear();
  await task();
  expect(sessions.state.status).toBe('signedIn');
  expect(fetch.mock.calls[0][1].headers).toEqual({ authorization: 'Bearer secret' });
});
