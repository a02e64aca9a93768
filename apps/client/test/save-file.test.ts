import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from '../src/platform/save-file';

test('a file reaches the share sheet under its name, and only if all of it arrived', async () => {
  const written = [];
  File.prototype.writableStream = () =>
    new WritableStream({ write: (chunk) => void written.push(...chunk) });
  const ending = (end) =>
    new ReadableStream({ start: (stream) => stream.enqueue(Uint8Array.of(1, 2)), pull: end });

  await saveFile(
    'Bay [1/2].pdf',
    'application/pdf',
    ending((stream) => stream.close()),
  );
  expect(written).toEqual([1, 2]);
  const cutOff = ending((stream) => stream.error(new Error('Cut off')));
  await expect(saveFile('Other.pdf', 'application/pdf', cutOff)).rejects.toThrow('Cut off');
  expect(shareAsync.mock.calls).toMatchObject([
    [expect.stringMatching(/\/Bay%20%5B1-2%5D\.pdf$/), { mimeType: 'application/pdf' }],
  ]);
});
