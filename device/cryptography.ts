import { subtle } from 'react-native-quick-crypto';

import type { Cryptography } from '../src/services/cryptography';

export const cryptography: Cryptography = {
  // It implements Web Crypto, but declares key and algorithm types of its own.
  subtle: subtle as unknown as SubtleCrypto,
  getRandomValues: (bytes) => crypto.getRandomValues(bytes),
};
