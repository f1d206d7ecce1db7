import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';

import { backupSchedule, defineBackupTask } from '../backupSchedule';
import { passphrase } from '../passphrase';

test('the task that is scheduled is the one defined, and it tells the system how it went', async () => {
  defineBackupTask(jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('disk full')));
  const [[name, run]] = defineTask.mock.calls;
  expect([await run(), await run()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);

  await backupSchedule.start();
  await backupSchedule.stop();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 360 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('the passphrase stays on this device, readable in the background, and a refusal is passed on', async () => {
  await passphrase.set('a long passphrase');
  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), 'a long passphrase', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  getItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(passphrase.get()).rejects.toThrow('locked');
});
