import { randomUUID } from 'node:crypto';
import { outbox } from '@safety/sync';
import { contents } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { fireEvent, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import Svg from 'react-native-svg';
import { DraftForm } from '../src/features/submissions/drafts/draft-form';
import { DraftKeeper } from '../src/features/submissions/drafts/draft-keeper';
import {
  blankDraft,
  drafts,
  readDraft,
  reopenAsDraft,
} from '../src/features/submissions/drafts/stored-drafts';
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

const define = (key, type, more = {}) => ({ key, label: key, type, required: false, ...more });
const queued = (form) => sessions.state.sync.store.get(outbox, form.keeper.draft.id);

function formOf({ template, draft }) {
  const oneTab = { exclusively: (_, work) => work() };
  return new DraftForm(new DraftKeeper(sessions.state.sync, oneTab, template, draft));
}

async function start(fields, given = {}) {
  const template = {
    id: randomUUID(),
    folderId: ID,
    title: 'Toolbox talk',
    language: 'en',
    version: 1,
    fields,
  };
  const blank = { id: randomUUID(), assetId: null, decimalMark: '.', ...given };
  return formOf({ template, draft: await blankDraft(sessions.state.sync, template, blank) });
}

test("a hidden field's photo is not sent, and a reopened form keeps its site and asset", async () => {
  const place = { siteId: randomUUID(), assetId: randomUUID() };
  const showIf = { key: 'front', test: 'blank' };
  const form = await start([define('front', 'photo'), define('back', 'photo', { showIf })], place);
  await form.answer('back', randomUUID());
  await form.answer('front', ID);
  expect(await form.submit()).toBe(true);
  expect(queued(form).input).toMatchObject({ body: place, images: [ID] });
  const id = await reopenAsDraft(sessions.state.sync, queued(form), '.');
  expect(await readDraft(sessions.state.sync.store, id)).toMatchObject({ draft: place });
});

test('a form of more bytes than the server takes stays a draft until it is shortened', async () => {
  const form = await start([define('rows', 'group', { fields: [define('note', 'text')] })]);
  const rows = (length) => Array(length).fill({ note: 'é'.repeat(10_000) });
  await form.answer('rows', rows(53));
  expect([await form.submit(), form.tooLarge, form.keeper.standing]).toEqual([
    false,
    true,
    'stored',
  ]);
  await form.answer('rows', rows(52));
  expect([await form.submit(), form.tooLarge]).toEqual([true, false]);
});

test.each([
  ['an answer', (form) => form.answer('topic', 'Ladders')],
  ['an attachment', (form) => form.setAttached(ID, true)],
  ['the site', (form) => form.setSite(ID)],
])(
  'changing %s in a signed draft that was closed warns, and clears the signature on the disk',
  async (_, change) => {
    const signed = await start([define('topic', 'text'), define('crew', 'crew')]);
    await signed.answer('crew', [{ userId: null, name: 'Gus', signature: randomUUID() }]);
    await signed.keeper.save();
    const stored = () => readDraft(sessions.state.sync.store, signed.keeper.draft.id);

    const form = formOf(await stored());
    const warn = jest.fn(async () => true);
    form.warnWith(warn);
    change(form);
    await waitFor(async () =>
      expect((await stored()).draft.values.crew).toMatchObject([{ name: 'Gus', signature: null }]),
    );
    expect(warn.mock.calls).toEqual([[1]]);
  },
);
