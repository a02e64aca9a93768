import StaticServer from '@dr.pogodin/react-native-static-server';
import { MB, NoConnection } from '@safety/contract';
import { outbox } from '@safety/sync';
import { contents, File } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { serveCourse } from '../src/platform/course-server';
import { dropCourses, keepCourse } from '../src/platform/course-storage';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

const ORIGIN = 'https://courses.example.com';
const playerUrl = `${ORIGIN}/player.html`;
const PLAYER = '<html data-app-origin>';
const index = {
  packageId: 'p',
  contentBytes: 9,
  playerUrl,
  files: [
    { path: 'index.html', start: 0, size: 4 },
    { path: 'media/clip[1].mp4', start: 4, size: 5 },
  ],
};

function download(player) {
  File.downloadFileAsync.mockImplementation(async (url, target) =>
    target.write(url === playerUrl ? player : 'pagevideo'),
  );
  return keepCourse('a', index, { url: 'content', signal: {}, onProgress: jest.fn() });
}

test("a download becomes a folder of the account's own, served alone under a random path", async () => {
  await expect(download('<html>Wi-Fi</html>')).rejects.toThrow(NoConnection);
  await download(PLAYER);
  expect(Object.fromEntries(contents)).toEqual({
    'file:///documents/courses/a/p/player.html': PLAYER,
    'file:///documents/courses/a/p/files/index.html': 'page',
    'file:///documents/courses/a/p/files/media/clip%5B1%5D.mp4': 'video',
  });
  expect(await serveCourse('b', index)).toBeNull();

  const { source, release } = await serveCourse('a', index);
  const [, name] = /^http:\/\/127\.0\.0\.1:8080\/([\w-]{36})\/files\/$/.exec(source.filesUrl);
  expect(StaticServer).toHaveBeenCalledWith(
    expect.objectContaining({
      hostname: '127.0.0.1',
      fileDir: '/cache/empty',
      extraConfig: expect.stringContaining(`("/${name}/" => "/documents/courses/a/p/")`),
    }),
  );
  release();
  expect(StaticServer.mock.results[0].value.stop).toHaveBeenCalled();
  await dropCourses('a');
  expect(contents.size).toBe(0);
});

test('a download that broke off goes on from its last whole part', async () => {
  const video = `${'a'.repeat(8 * MB)}end`;
  const files = [{ path: 'clip.mp4', start: 0, size: video.length }];
  const large = { ...index, contentBytes: video.length, files };
  function keep(answers) {
    File.downloadFileAsync.mockImplementation(async (url, target) =>
      target.write({ [playerUrl]: PLAYER, ...answers }[url] ?? 'e'),
    );
    return keepCourse('a', large, { url: 'content', signal: {}, onProgress: jest.fn() });
  }
  await expect(keep({ [`content?start=0&length=${8 * MB}`]: video.slice(0, -3) })).rejects.toThrow(
    NoConnection,
  );
  await keep({ [`content?start=${8 * MB}&length=3`]: 'end' });
  expect(contents.get('file:///documents/courses/a/p/files/clip.mp4') === video).toBe(true);
  await dropCourses('a');
});

test('the web view has no file access, heeds only the host page, and many saves make one entry', async () => {
  answerPulls();
  const pull = global.fetch;
  const ticket = {
    status: 200,
    text: async () => JSON.stringify({ playerUrl, filesUrl: `${ORIGIN}/t/` }),
  };
  global.fetch = async (url, init) => (url.endsWith('/ticket') ? ticket : pull(url, init));
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
  renderRouter('src/app', { initialUrl: `/training/${ID}/play` });
  await waitFor(() => expect(WebView).toHaveBeenCalled());

  const [view] = WebView.mock.lastCall;
  expect(view).toMatchObject({
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  });
  const opened = jest.spyOn(Linking, 'openURL');
  for (const url of ['file:///documents', 'safety://profile'])
    expect(view.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(opened).not.toHaveBeenCalled();

  const postMessage = jest.fn();
  view.ref.current = { postMessage };
  const say = (message, url = ORIGIN) =>
    act(async () => view.onMessage({ nativeEvent: { url, data: JSON.stringify(message) } }));
  await say({ type: 'ready' }, `${ORIGIN}.example.org/`);
  expect(postMessage).not.toHaveBeenCalled();
  await say({ type: 'ready' });
  const { launchId, data } = JSON.parse(postMessage.mock.lastCall[0]).launch;
  expect(data).toEqual({ 'cmi.core.lesson_location': '2' });

  const save = (raw) => ({
    type: 'save',
    launchId,
    finished: false,
    data: { 'cmi.core.lesson_status': 'completed', 'cmi.core.score.raw': raw },
  });
  for (const raw of ['10', '50', '90']) await say(save(raw));
  await say({ ...save('100'), launchId: ID });
  await screen.findByText('Attempt 1 · Completed · 90%');
  expect(sessions.state.sync.store.rows(outbox)).toHaveLength(1);

  // A tab leads where it says, though the course takes a moment to close.
  fireEvent.press(screen.getByText('More'), { preventDefault: jest.fn(), nativeEvent: {} });
  await waitFor(() => expect(postMessage).toHaveBeenLastCalledWith('{"type":"close"}'));
  await say({ type: 'closed' });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen).toHavePathname('/more');
  screen.unmount();
  await sessions.signOut();
  expect(sessions.state.unsent).toBe(1);
});
