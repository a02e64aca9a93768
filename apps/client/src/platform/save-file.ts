import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { v4 as uuid } from 'uuid';
import { fileIn } from './file-in';

/** Lets the person keep a file outside the app: the share sheet on a phone, a download in a browser. */
export async function saveFile(
  name: string,
  type: string,
  bytes: ReadableStream<Uint8Array>,
): Promise<void> {
  // The app that takes it may read it after the sheet has closed, so it stays until sign-out.
  const folder = new Directory(Paths.cache, 'shared', uuid());
  folder.create({ intermediates: true });
  const file = fileIn(folder, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create();
  await bytes.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
