import { Directory, disk, File } from '../../test/phone/fakes/fileSystem';
import { folders } from '../folders';

const URI = 'content://com.android.externalstorage.documents/tree/primary:Backups';
const CLOUD_URI = 'content://drive/tree/acc=1;doc=7';
const BYTES = Uint8Array.of(1, 2, 3);
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  disk.files.clear();
  disk.folders.add(URI);
});

test('a picked folder is named without its volume', async () => {
  pickDirectory.mockResolvedValueOnce(new Directory(URI));
  expect(await folders.pick()).toEqual({ uri: URI, name: 'Backups' });
});

test('a cloud folder is not named by its id', async () => {
  pickDirectory.mockResolvedValueOnce(new Directory(CLOUD_URI));
  expect(await folders.pick()).toEqual({ uri: CLOUD_URI, name: '' });
});

test('a cloud folder lists its files by name, not by id', async () => {
  disk.folders.add(CLOUD_URI);
  await folders.open(CLOUD_URI).write('a.json', BYTES);
  expect(await folders.open(CLOUD_URI).list()).toEqual(['a.json']);
});

test('a cancelled picker returns undefined', async () => {
  expect(await folders.pick()).toBeUndefined();
});

test('a picker error is not treated as a cancellation', async () => {
  pickDirectory.mockRejectedValueOnce(new Error('No activity found'));
  await expect(folders.pick()).rejects.toThrow('No activity');
});

test('a backup is written, listed and removed', async () => {
  const folder = folders.open(URI);
  for (const name of ['a.json', 'b.json']) await folder.write(name, BYTES);
  await folder.remove('a.json');
  expect(await folder.list()).toEqual(['b.json']);
});

test('a file that does not read back is deleted', async () => {
  jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Uint8Array.of(1));
  await expect(folders.open(URI).write('a.json', BYTES)).rejects.toThrow('read back');
  expect(disk.files.size).toBe(0);
});

test('a write rejects once the folder is gone', async () => {
  disk.folders.delete(URI);
  await expect(folders.open(URI).write('a.json', BYTES)).rejects.toThrow();
});
