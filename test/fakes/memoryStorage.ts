const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * Storage in memory with Android's limits: a row past 2 MB is written but cannot be read, and the
 * database has a size. `before` and `after` run around every call, for a test to inject faults.
 */
export function memoryStorage(rows = new Map<string, Buffer>(), capacity = 200e6) {
  async function call(operation, key, work) {
    await storage.before(operation, key);
    const result = work();
    await storage.after(operation, key);
    return result;
  }

  const storage = {
    rows,
    capacity,
    writes: 0,
    before: async (operation, key) => void [operation, key],
    after: async (operation, key) => void [operation, key],
    bytes: () => [...rows.values()].reduce((sum, row) => sum + row.length, 0),

    getItem: (key) =>
      call('read', key, () => {
        if (rows.get(key)?.length > ANDROID_ROW_BYTES)
          throw new Error('Row too big to fit into CursorWindow');
        return rows.get(key)?.toString() ?? null;
      }),
    setItem: (key, value) =>
      call('write', key, () => {
        const row = Buffer.from(value);
        if (storage.bytes() + row.length > storage.capacity)
          throw new Error('database or disk is full');
        storage.writes += 1;
        rows.set(key, row);
      }),
    removeItem: (key) =>
      call('remove', key, () => {
        storage.writes += 1;
        rows.delete(key);
      }),
  };
  return storage;
}

/** A `before` hook that rejects each `failingOperation` whose key contains `keyPart`. */
export const failOn =
  (failingOperation, keyPart = '') =>
  async (operation, key) => {
    if (operation === failingOperation && key.includes(keyPart)) throw new Error('I/O error');
  };
