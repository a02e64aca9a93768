import { contents } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { fireEvent, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import Svg from 'react-native-svg';
import { drafts } from '../src/features/submissions/drafts/stored-drafts';
import { fieldViews } from '../src/features/templates/fields';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

jest.mock('expo-image-picker', () => ({
  // The app is ended before the photo library answers.
  launchImageLibraryAsync: jest.fn(() => new Promise(() => undefined)),
  getPendingResultAsync: async () => ({ assets: [{ uri: 'file:///cache/photo.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 40, height: 30, saveAsync: async () => ({ uri: 'file:///cache/a.jpg' }) };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
});

const lastDraft = () => sessions.state.sync.store.rows(drafts)?.at(-1);
const fileIn = (key) => contents.get(`file:///documents/files/${ID}/${lastDraft()?.values[key]}`);

beforeAll(async () => {
  answerPulls();
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
});
afterAll(() => sessions.signOut());

async function openForm(query = `templateId=${ID}`) {
  renderRouter('src/app', { initialUrl: `/submissions/new?${query}` });
  await screen.findByLabelText('The number');
}

test('a keystroke draws only its own field and the results that it changes', async () => {
  const inputs = Object.entries(fieldViews).map(([type, view]) => [
    type,
    jest.spyOn(view, 'Input'),
  ]);
  await openForm();
  expect(screen.getAllByText('From last time')).toHaveLength(2);
  for (const [, input] of inputs) input.mockClear();

  fireEvent.changeText(screen.getByLabelText('The number'), '21');
  await screen.findByText('Delete draft');
  expect(screen.getByLabelText('The calc')).toHaveTextContent('42');
  expect(inputs.filter(([, input]) => input.mock.calls.length > 0).map(([type]) => type)).toEqual([
    'number',
    'calc',
  ]);
});

test('a signature is kept as the PNG that the drawing gives', async () => {
  jest.spyOn(Svg.prototype, 'render').mockImplementation(function () {
    this.toDataURL = (done) => done('iVBO\r\nRw==');
    return null;
  });
  await openForm();
  await userEvent.press(screen.getByText('Sign'));
  const pad = screen.getByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 1, locationY: 2 } });
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  fireEvent(pad, 'responderMove', { nativeEvent: { locationX: 30, locationY: 40 } });
  await userEvent.press(screen.getByText('Done'));
  await waitFor(() => expect(fileIn('signature')).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47)));
});

test('a photo chosen while the system ended the app joins the draft when it is reopened', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('The text'), 'Bent rung');
  await userEvent.press(screen.getAllByText('Choose photo')[0]);
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
  screen.unmount();

  contents.set('file:///cache/a.jpg', 'the photo');
  await openForm(`draft=${lastDraft().id}`);
  await waitFor(() => expect(lastDraft().awaitingPhoto).toBeNull());
  expect(fileIn('photo')).toBe('the photo');
  expect(screen.getByLabelText('The text')).toHaveDisplayValue('Bent rung');
});
