import type { Notifier, Reminder } from '../../src/services/notifier';
import type { KeyValueStorage } from '../../src/services/storage/interfaces';

/** Keeps the list of reminders and shows none. The user allows them, unless `mode` is `denied`. */
export function createNotifier(system: KeyValueStorage, mode: string | null): Notifier {
  let isAllowed = mode !== 'denied';
  const getPermission = async () => (isAllowed ? 'granted' : 'denied');
  const pending = async () => JSON.parse((await system.getItem('reminders')) ?? '[]') as Reminder[];

  async function replace(id: string, ...added: Reminder[]) {
    const others = (await pending()).filter((reminder) => reminder.id !== id);
    await system.setItem('reminders', JSON.stringify([...others, ...added]));
  }

  return {
    prepare: () => Promise.resolve(),
    getPermission,
    requestPermission: getPermission,
    /** As if the user allowed notifications there, and came back. */
    async openSystemSettings() {
      isAllowed = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
    pending,
    schedule: (reminder) => replace(reminder.id, reminder),
    cancel: (id) => replace(id),
  };
}
