// Reminders kept in localStorage. The dev controls list them, and a click there stands for a tap on the notification.
import { storedValue } from './storedValue';

const scheduled = storedValue('reminders', []);
const allowed = storedValue('reminders-allowed', true);
const listeners = new Set();

const allBut = (id) => scheduled.get().filter((reminder) => reminder.id !== id);

export const reminders = {
  allow: async () => allowed.get(),
  isAllowed: async () => allowed.get(),
  pending: async () => scheduled.get(),
  schedule: async ({ id, title, body }) => scheduled.set([...allBut(id), { id, title, body }]),
  cancel: async (id) => scheduled.set(allBut(id)),
  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  switches: {
    setAllowed: allowed.set,
    tap: (id) => listeners.forEach((listener) => listener(id)),
  },
};
