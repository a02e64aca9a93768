import { outbox } from '@safety/sync';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { contents } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  userEvent,
  waitFor,
} from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { drafts } from '../src/features/submissions/drafts/stored-drafts';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/label.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small.jpg' }));
  const context = {
    saveAsync,
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width: 3072, height: 4096, saveAsync }),
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

const lastDraft = () => sessions.state.sync.store.rows(drafts)?.at(-1);
const camera = () => screen.UNSAFE_queryByType('NativeCamera')?.props;

async function cameraStarts() {
  await waitFor(() => expect(camera()).toBeDefined());
  act(() => camera().onCameraReady());
}

beforeAll(async () => {
  answerPulls();
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
});
afterAll(() => sessions.signOut());

async function takePhotoInForm() {
  renderRouter('src/app', { initialUrl: `/submissions/new?templateId=${ID}` });
  fireEvent.changeText(await screen.findByLabelText('The text'), 'Bent rung');
  await userEvent.press(screen.getAllByText('Take photo')[0]);
}

test('the draft is saved before the camera opens, and the photo joins it as a scaled JPEG', async () => {
  contents.set('file:///cache/small.jpg', 'the photo');
  await takePhotoInForm();
  expect(await screen.findByLabelText('Take the photo')).toBeDisabled();
  expect(lastDraft().values.text).toBe('Bent rung');
  await cameraStarts();
  await userEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(camera()).toMatchObject({ facing: 'back', enableTorch: true });
  await userEvent.press(screen.getByLabelText('Use the front camera'));
  await cameraStarts();
  expect(camera()).toMatchObject({ facing: 'front', enableTorch: false });

  await userEvent.press(screen.getByLabelText('Take the photo'));
  await userEvent.press(await screen.findByText('Use photo'));
  await waitFor(() =>
    expect(contents.get(`file:///documents/files/${ID}/${lastDraft().values.photo}`)).toBe(
      'the photo',
    ),
  );
  const { resize, saveAsync } = ImageManipulator.manipulate();
  expect(resize).toHaveBeenCalledWith({ width: 1536 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(camera()).toBeUndefined();
});

test('a refused camera links to the settings, and starts when it has been allowed there', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await takePhotoInForm();
  await userEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(camera()).toBeUndefined();

  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  await cameraStarts();
  expect(screen.queryByText('Camera access is turned off')).toBeNull();
});

const CODE = `TSC1.${ID.replaceAll('-', '')}.1800000000.${'A'.repeat(32)}`;

async function scan(data) {
  await cameraStarts();
  const { onBarcodeScanned } = camera();
  // The camera reports a code for each frame that it is in.
  await act(async () => [1, 2].forEach(() => onBarcodeScanned({ data })));
}

test('a late answer to the last scan never shows as the answer to this one', async () => {
  const answers = [];
  const pull = global.fetch;
  global.fetch = (url) =>
    url.endsWith('/qr/verify') ? new Promise((answer) => answers.push(answer)) : pull(url);
  const refuse = (answer, code) =>
    act(async () =>
      answer({ status: 422, text: async () => JSON.stringify({ error: { code, message: '' } }) }),
    );
  renderRouter('src/app', { initialUrl: '/scan' });
  await scan(CODE);
  await userEvent.press(screen.getByText('Scan next'));
  await scan('junk');
  answerPulls();

  expect(answers).toHaveLength(2);
  await refuse(answers[0], 'expired');
  expect(screen.getByText('Checking the code')).toBeOnTheScreen();
  await refuse(answers[1], 'unrecognised');
  expect(screen.getByText('Not a recognised qualification code')).toBeOnTheScreen();
});

test("a scan offline is queued for the log, without a stray code's text", async () => {
  renderRouter('src/app', { initialUrl: '/scan' });
  for (const code of [CODE, 'WIFI:S:Yard;P:secret;;']) {
    await scan(code);
    await screen.findByText('Cannot verify offline');
    await userEvent.press(screen.getByText('Scan next'));
  }
  const queued = sessions.state.sync.store.rows(outbox);
  expect(queued.map(({ input }) => input.body.code)).toEqual([CODE, null]);
});

test("a picture of an asset's label opens the asset offline, and the camera stops", async () => {
  scanFromURLAsync.mockResolvedValueOnce([{ data: `https://safety.example.com/equipment/${ID}` }]);
  renderRouter('src/app', { initialUrl: '/scan' });
  await cameraStarts();
  await userEvent.press(screen.getByText('Choose picture'));
  await waitFor(() => expect(screen).toHavePathname(`/equipment/${ID}`));
  expect(scanFromURLAsync).toHaveBeenCalledWith('file:///cache/small.jpg', ['qr']);
  expect(camera()).toBeUndefined();
});
