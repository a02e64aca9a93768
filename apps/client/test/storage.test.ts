import { mkdir } from '@dr.pogodin/react-native-fs';
import { NoConnection } from '@safety/contract';
import { contents, File } from 'expo-file-system';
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
  expect(await openFileStorage('a').add('k', 'file:///cache/image.jpg', 'image/jpeg')).toBe(5);
  expect((await lendFile('a', 'k')).uri).toBe('file:///documents/files/a/k');
  expect([await openFileStorage('a').has('k'), await openFileStorage('b').has('k')]).toEqual([
    true,
    false,
  ]);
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
