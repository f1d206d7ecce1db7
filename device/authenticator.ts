import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../src/services/lock';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` would overlook a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate({ message, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: false,
    });
    return success;
  },
};
