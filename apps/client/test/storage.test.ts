import { mkdir } from '@dr.pogodin/react-native-fs';
import { NoConnection } from '@safety/contract';
import { HOUR } from '@safety/domain';
import { NotSaved } from '@safety/sync';
import { contents, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openDisk } from '../src/platform/disk';
import { lendFile, openFileStorage } from '../src/platform/file-storage';

const transfer = {
  url: 'https://safety.example.com/api/files/k',
  headers: { authorization: 'Bearer t' },
  onProgress: jest.fn(),
};

beforeEach(() => contents.clear());

test('the disk writes all of a transaction or none, for each account apart', async () => {
  const disk = await openDisk('a');
  await disk.write(['1', '2', '3'].map((id) => ({ table: 'drafts', id, json: `"${id}"` })));
  await disk.write([
    { table: 'drafts', id: '1', json: null },
    { table: 'other', id: '2', json: '{}' },
  ]);
  await expect(
    disk.write([
      { table: 'drafts', id: '2', json: null },
      { table: null, id: '9', json: '' },
    ]),
  ).rejects.toThrow();

  expect(await disk.read('drafts', ['1', '2'])).toEqual([{ id: '2', json: '"2"' }]);
  await disk.dropTable('other');
  expect(await disk.tables()).toEqual(['drafts']);
  expect(await (await openDisk('b')).read('drafts')).toEqual([]);
});

test('on iOS the store is kept out of backups, and opens even if that fails', async () => {
  mkdir.mockClear().mockRejectedValueOnce(new Error('No space'));
  await openDisk('a');
  const marked = ['SQLite', 'files', 'courses'].map((name) => [
    `/documents/${name}`,
    { NSURLIsExcludedFromBackupKey: true },
  ]);
  expect(mkdir.mock.calls).toEqual(Platform.OS === 'ios' ? marked : []);
});

test("a picked file is copied out of the cache, into the account's own folder", async () => {
  contents.set('file:///cache/image.jpg', 'bytes');
  const files = openFileStorage('c');
  expect(await files.add('k', 'file:///cache/image.jpg', 'image/jpeg')).toBe(5);
  expect((await lendFile('c', 'k')).uri).toBe('file:///documents/files/c/k');
  expect([await files.has('k'), await openFileStorage('b').has('k')]).toEqual([true, false]);
});

test('new files that a power cut emptied or lost are put back, however much later', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const path = (key) => `file:///documents/files/d/${key}`;
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  const before = openFileStorage('d');
  await before.add('old', bytes);
  now.mockReturnValue(HOUR);
  for (const key of ['zeroed', 'lost', 'removed']) await before.add(key, bytes);
  await before.remove('removed');

  contents.clear();
  contents.set(path('zeroed'), new Uint8Array(3));
  now.mockRestore();
  expect(await openFileStorage('d').has('lost')).toBe(true);
  expect(Object.fromEntries(contents)).toEqual({ [path('zeroed')]: bytes, [path('lost')]: bytes });
});

test('an upload is a PUT straight from the file, and a broken one is no connection', async () => {
  File.prototype.upload
    .mockResolvedValueOnce({ status: 413, body: '{}' })
    .mockRejectedValueOnce(new Error('reset'));
  expect(await openFileStorage('a').upload('k', transfer)).toEqual({ status: 413, body: '{}' });
  expect(File.prototype.upload).toHaveBeenCalledWith(
    transfer.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: transfer.headers }),
  );
  await expect(openFileStorage('a').upload('k', transfer)).rejects.toThrow(NoConnection);
});

test('a download to a full disk is not blamed on the connection', async () => {
  Paths.availableDiskSpace = 3;
  await expect(openFileStorage('a').download({ key: 'k', size: 4 }, transfer)).rejects.toThrow(
    NotSaved,
  );
  delete Paths.availableDiskSpace;
});

test('a download is kept only if it is whole', async () => {
  const download = (bytes) => {
    File.downloadFileAsync.mockImplementationOnce(async (_, target) => target.write(bytes));
    return openFileStorage('a').download({ key: 'k', size: 4 }, transfer);
  };
  await expect(download('<html>Wi-Fi</html>')).rejects.toThrow(NoConnection);
  expect([...contents.keys()]).toEqual([]);
  await download('%PDF');
  expect([...contents.keys()]).toEqual(['file:///documents/files/a/k']);
});
