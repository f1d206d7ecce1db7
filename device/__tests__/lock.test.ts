import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { verifyOwner } from '../../src/services/lock';
import { authenticator } from '../authenticator';
import { screenGuard } from '../screenGuard';

const verify = () => verifyOwner(authenticator, { message: 'Is it you?', cancelLabel: 'No' });

test('a passcode alone is enough', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.SECRET);
  expect(await verify()).toBe('confirmed');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Is it you?',
    cancelLabel: 'No',
    disableDeviceFallback: false,
  });
});

test('only a definite NONE means that the phone has no lock', async () => {
  getEnrolledLevelAsync
    .mockResolvedValueOnce(SecurityLevel.NONE)
    .mockRejectedValueOnce(new Error('busy'));
  expect([await verify(), await verify()]).toEqual(['noDeviceLock', 'refused']);
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])('%s is a refusal', async (error) => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error });
  expect(await verify()).toBe('refused');
});

test("the app switcher is guarded in the system's own way, and a failure is passed on", async () => {
  const [guard, release] = Platform.select({
    android: [preventScreenCaptureAsync, allowScreenCaptureAsync],
    ios: [enableAppSwitcherProtectionAsync, disableAppSwitcherProtectionAsync],
  });
  await screenGuard.setGuarded(true);
  expect(guard.mock.calls).toEqual([Platform.select({ android: [], ios: [1] })]);
  release.mockRejectedValueOnce(new Error('no window'));
  await expect(screenGuard.setGuarded(false)).rejects.toThrow('no window');
});
