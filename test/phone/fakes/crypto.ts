import { subtle as nodeSubtle } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

const METHOD_NAMES = ['importKey', 'deriveBits', 'encrypt', 'decrypt', 'digest'];
const pendingOperations = new Set();

function trackOperation(operation) {
  pendingOperations.add(operation);
  return operation.finally(() => pendingOperations.delete(operation));
}

export const quickCrypto = {
  subtle: Object.fromEntries(
    METHOD_NAMES.map((name) => [name, (...args) => trackOperation(nodeSubtle[name](...args))]),
  ),
};

/** Web Crypto runs in real time. Without this wait, results would depend on the machine's speed. */
export async function waitForCrypto() {
  while (pendingOperations.size > 0) {
    await Promise.allSettled(pendingOperations);
    await setImmediate();
  }
}
