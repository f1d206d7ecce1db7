import type { Notifier, Reminder, ReminderTarget } from '../../src/services/notifier';
import type { KeyValueStorage } from '../../src/services/storage/interfaces';

/** Keeps the list of reminders and shows none. The user allows them, unless `mode` is `denied`. */
export function createNotifier(system: KeyValueStorage, mode: string | null): Notifier {
  let isAllowed = mode !== 'denied';
  const getPermission = async () => (isAllowed ? 'granted' : 'denied');
  const listPending = async () =>
    JSON.parse((await system.getItem('reminders')) ?? '[]') as Reminder[];

  async function replace(id: string, ...added: Reminder[]) {
    const others = (await listPending()).filter((reminder) => reminder.id !== id);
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
    listPending,
    schedule: (reminder) => replace(reminder.id, reminder),
    cancel: (id) => replace(id),
    /** A `remindertap` event on `window`, with the target as its `detail`, stands for a tap. */
    subscribeToTaps(listener) {
      const handleEvent = (event: Event) => listener((event as CustomEvent<ReminderTarget>).detail);
      window.addEventListener('remindertap', handleEvent);
      return () => window.removeEventListener('remindertap', handleEvent);
    },
  };
}
