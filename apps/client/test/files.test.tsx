import { outbox } from '@safety/sync';
import { getDocumentAsync } from 'expo-document-picker';
import { contents } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { router } from 'expo-router';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  userEvent,
  waitFor,
} from 'expo-router/testing-library';
import { firstBytes } from '../src/platform/first-bytes';
import { chooseFile } from '../src/platform/pickers';
import { sessions } from '../src/runtime';
import { answerPulls, ID, me } from './fake-server';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../src/platform/first-bytes');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const uri = 'file:///cache/chosen';
const queued = () => sessions.state.sync.store.rows(outbox).map(({ input }) => input.body);

beforeAll(async () => {
  answerPulls();
  await sessions.begin({ token: 'token', user: me });
  await sessions.syncNow();
});
afterAll(() => sessions.signOut());

/** Chooses a PDF, presses `label` while it is being read, and then lets the reading finish. */
async function pressDuringPdf(label, content) {
  let finish;
  contents.set(uri, content);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'application/pdf' }] });
  firstBytes.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await userEvent.press(screen.getAllByText('Choose file').at(-1));
  await userEvent.press(screen.getByText(label));
  await act(async () => finish(Buffer.from(content)));
}

test('Submit stops when the file that it waited for is refused', async () => {
  renderRouter('src/app', { initialUrl: `/submissions/new?templateId=${ID}` });
  fireEvent.changeText(await screen.findByLabelText('The text'), 'Bent rung');
  await pressDuringPdf('Submit', '');
  await screen.findByText(/This PDF is empty or damaged/);
  expect(queued()).toEqual([]);
  await userEvent.press(screen.getByText('Submit'));
  await waitFor(() => expect(queued()).toMatchObject([{ attachments: [] }]));
});

test('a certificate is saved with the file that was still being read', async () => {
  renderRouter('src/app', { initialUrl: `/certificates/${ID}/edit` });
  await userEvent.press(await screen.findByLabelText('Remove File'));
  await userEvent.press(screen.getByText('Remove'));
  await pressDuringPdf('Save', '%PDF');
  await screen.findByText('My Certifications');
  const { fileKey } = queued().find(({ name }) => name === 'First aid');
  expect(contents.get(`file:///documents/files/${ID}/${fileKey}`)).toBe('%PDF');
});

test('a question leaves with the record that it is about', async () => {
  renderRouter('src/app', { initialUrl: '/certificates' });
  await userEvent.press(await screen.findByText('First aid'));
  await userEvent.press(await screen.findByText('Delete'));
  expect(screen.getByText('Delete this certificate?')).toBeOnTheScreen();
  await act(async () => router.back());
  expect(screen.queryByText('Delete this certificate?')).toBeNull();
});

test('a long screenshot keeps its width, and a PNG its transparency', async () => {
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width: 750, height: 4000, saveAsync: async () => ({ uri }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/png' }] });
  expect(await chooseFile(['image/png'])).toEqual({ uri, type: 'image/png' });
  expect(context.resize).not.toHaveBeenCalled();
});
