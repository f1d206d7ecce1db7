import { randomUUID, webcrypto } from 'node:crypto';

import { memoryStorage } from './memoryStorage';
import { createQueue } from '../../src/services/queue';

function memoryFolder() {
  const contents = new Map();
  return {
    contents,
    write: async (name, bytes) => void contents.set(name, bytes),
    list: async () => [...contents.keys()],
    open: async (name) => fileOf(contents.get(name)),
    remove: async (name) => void contents.delete(name),
  };
}

function memoryNotifier() {
  const scheduled = new Map();
  return {
    prepare: async () => undefined,
    getPermission: async () => 'granted',
    listPending: async () => [...scheduled.values()],
    schedule: async (reminder) => void scheduled.set(reminder.id, reminder),
    cancel: async (id) => void scheduled.delete(id),
  };
}

export function fileOf(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, read: async () => bytes };
}

/** Web Crypto with a single PBKDF2 iteration, for tests that create many backups. */
export function createFastCrypto() {
  const { subtle } = webcrypto;
  const methods = ['importKey', 'encrypt', 'decrypt', 'digest'];
  return {
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    subtle: {
      ...Object.fromEntries(methods.map((name) => [name, subtle[name].bind(subtle)])),
      deriveBits: (algorithm, ...rest) =>
        subtle.deriveBits({ ...algorithm, iterations: 1 }, ...rest),
    },
  };
}

/** A phone in memory, on 7 January 2027. Set `clock.time` to move it on. */
export function fakeServices(overrides = {}) {
  let isMarked = false;
  let secret = null;
  const sharedFiles = memoryFolder();
  const externalFolder = memoryFolder();
  const clock = { time: '2027-01-07T18:00', now: () => new Date(clock.time) };
  return {
    clock,
    locale: { languageCode: 'en', currencyCode: 'EUR' },
    newId: randomUUID,
    queue: createQueue(),
    storage: memoryStorage(),
    marker: { exists: async () => isMarked, create: async () => void (isMarked = true) },
    crypto: webcrypto,
    files: { shared: sharedFiles.contents, share: sharedFiles.write },
    backupQueue: createQueue(),
    backupFolder: memoryFolder(),
    folders: {
      pick: async () => ({ uri: 'content://documents', name: 'Documents' }),
      open: () => externalFolder,
    },
    cloudDrive: memoryFolder(),
    backupSchedule: { start: async () => undefined, stop: async () => undefined },
    passphrase: {
      get: async () => secret,
      set: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
    notifier: memoryNotifier(),
    ...overrides,
  };
}
