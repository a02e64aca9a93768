import { worksWithoutMfa } from '@safety/contract';
import { pullState } from '@safety/sync';
import { registerTaskAsync } from 'expo-background-task';
import { contents } from 'expo-file-system';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform, Share } from 'react-native';
import { Sessions } from '../src/features/auth';
import { openAuthenticator } from '../src/platform/authenticator';
import { deviceName } from '../src/platform/device-name';
import { openDisk } from '../src/platform/disk';
import { saveText } from '../src/platform/save-text';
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
  expect(fetch.mock.calls[0][1].headers).toMatchObject({ authorization: 'Bearer secret' });
});

test('no outbox command is refused for want of a required second factor', () => {
  const commands = sessions.features.flatMap((feature) => feature.commands ?? []);
  expect(commands).not.toHaveLength(0);
  const refused = commands.filter(({ endpoint }) => !worksWithoutMfa(endpoint));
  expect(refused.map(({ name }) => name)).toEqual([]);
});

test('a phone names itself, opens the authenticator app and shares recovery codes', async () => {
  expect(deviceName()).toMatch(Platform.OS === 'ios' ? 'iPhone' : 'Android');
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openAuthenticator('otpauth://totp/Ridgeline');
  await saveText('Codes', 'abcd');
  expect(open).toHaveBeenCalledWith('otpauth://totp/Ridgeline');
  expect(share.mock.calls[0][0].message).toBe('abcd');
});

test('a sign-out removes exports and original photos from the cache', async () => {
  const others = 'file:///cache/fonts/plex.ttf';
  for (const uri of ['file:///cache/shared/1/People.csv', 'file:///cache/Camera/1.jpg', others])
    contents.set(uri, 'bytes');
  await sessions.signOut();
  expect([...contents.keys()]).toEqual([others]);
});

describe('when sign-ins follow one another', () => {
  const colleague = { ...me, id: '22222222-2222-4222-8222-222222222222' };
  const loggedOut = () =>
    fetch.mock.calls
      .filter(([url]) => url.endsWith('/logout'))
      .map(([, init]) => init.headers.authorization);

  async function signedIn(token, user = me) {
    const run = new Sessions([]);
    await run.begin({ token, user });
    await run.syncNow();
    return run;
  }

  test("a late refusal of the earlier one does not end the same person's next", async () => {
    const tab = await signedIn('earlier');
    const error = { code: 'signed_out', message: 'Sign in to continue.' };
    let pulling;
    const answer = await new Promise((asked) => {
      fetch.mockImplementationOnce(() => new Promise(asked));
      pulling = tab.state.sync.pull();
    });
    await signedIn('next');
    const following = tab.syncNow();
    while (tab.state.credential?.token !== 'next') await new Promise((go) => setTimeout(go));

    answer({ status: 401, text: async () => JSON.stringify({ error }) });
    await Promise.all([pulling, following]);
    await tab.syncNow();
    expect(tab.state.status).toBe('signedIn');
  });

  test('one that this tab never opened is still ended and cleared', async () => {
    await signedIn('unopened');
    await signedIn('theirs', colleague);
    expect(loggedOut()).toContain('Bearer unopened');
    expect(await (await openDisk(me.id)).read(pullState.table)).toEqual([]);
  });

  test('of two at the same moment, the first is ended rather than overwritten', async () => {
    const run = new Sessions([]);
    await Promise.all([
      run.begin({ token: 'one', user: me }),
      run.begin({ token: 'two', user: colleague }),
    ]);
    await run.syncNow();
    expect(run.state.userId).toBe(colleague.id);
    expect(loggedOut().at(-1)).toBe('Bearer one');
  });
});
