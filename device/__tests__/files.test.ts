import { getDocumentAsync } from 'expo-document-picker';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { disk, File, resetDisk } from '../../test/phone/fakes/fileSystem';
import { resetSystem, system } from '../../test/phone/fakes/system';
import { backupFolder, marker } from '../documents';
import { cloudDrive, files } from '../fileExchange';

const BYTES = Uint8Array.of(1, 2, 3);
const onDisk = () => [...disk.files.keys()];

beforeEach(() => {
  resetDisk();
  resetSystem();
});

test('the marker exists once created, however often', async () => {
  expect(await marker.exists()).toBe(false);
  await marker.create();
  await marker.create();
  expect(await marker.exists()).toBe(true);
});

test('a backup is written, listed, read and removed', async () => {
  expect(await backupFolder.list()).toEqual([]);
  for (const name of ['a.json', 'b.json']) await backupFolder.write(name, BYTES);
  await backupFolder.remove('a.json');
  const file = await backupFolder.open('b.json');
  expect([await backupFolder.list(), file.size, await file.read()]).toEqual([['b.json'], 3, BYTES]);
});

test('a backup that does not read back never gets its name', async () => {
  jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Uint8Array.of(1, 2, 0));
  await expect(backupFolder.write('a.json', BYTES)).rejects.toThrow('read back');
  expect(onDisk()).toEqual([]);
});

test('any type of file can be picked, and its copy goes once it is read', async () => {
  system.responses.documentPicker = BYTES;
  expect(await (await files.pick()).read()).toEqual(BYTES);
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(onDisk()).toEqual([]);
});

test('a picked file that is never read is deleted with the temporary files', async () => {
  system.responses.documentPicker = BYTES;
  await files.pick();
  await files.deleteTemporaryFiles();
  expect(onDisk()).toEqual([]);
});

test('a cancelled pick gives nothing, and a failed one is not taken for cancelled', async () => {
  expect(await files.pick()).toBeUndefined();
  getDocumentAsync.mockRejectedValueOnce(new Error('offline'));
  await expect(files.pick()).rejects.toThrow('offline');
});

test('an export passes through the cache, and is swept', async () => {
  await files.share('export.json', BYTES);
  expect(shareAsync).toHaveBeenCalledWith('cache/outbox/export.json', {
    mimeType: 'application/json',
  });
  await files.deleteTemporaryFiles();
  expect(onDisk()).toEqual([]);
});

test('a refusing share sheet makes the cloud drive refuse', async () => {
  shareAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(cloudDrive.write('a.json', BYTES)).rejects.toThrow('unavailable');
});

test('the cloud drive rejects offline, without opening the share sheet', async () => {
  system.isAirplaneModeOn = true;
  await expect(cloudDrive.write('a.json', BYTES)).rejects.toThrow('no network');
  expect(system.dialogLog).toEqual([]);
});

test('the cloud drive is available in airplane mode with Wi-Fi', async () => {
  system.isAirplaneModeOn = true;
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });
  await cloudDrive.write('a.json', BYTES);
  expect(system.sharedFiles).toEqual([BYTES]);
});

test('only iOS takes a missing connection for offline without airplane mode', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  const [{ status }] = await Promise.allSettled([cloudDrive.write('a.json', BYTES)]);
  expect(status).toBe(Platform.select({ ios: 'rejected', android: 'fulfilled' }));
});

test('a full disk is reported as the cause of a failed share', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(files.share('a.json', BYTES)).rejects.toMatchObject({ code: 'writeFailed' });
});
