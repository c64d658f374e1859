// The app's services in memory. One set stands for one phone, and outlives the sessions started on it.
import { randomUUID } from 'node:crypto';
import { createFakeBackend } from '../../../dev/app/fakeBackend';
import { NO_BILLING } from '../../src/services/billing';

/** Set `failsWrite` to a function that says whether the next write fails. */
function memoryStorage() {
  const rows = new Map();
  const write = (apply) => async (entries) => {
    if (storage.failsWrite()) throw new Error('database or disk is full');
    entries.forEach(apply);
  };
  const storage = {
    rows,
    failsWrite: () => false,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: write(([key, value]) => rows.set(key, value)),
    multiRemove: write((key) => rows.delete(key)),
  };
  return storage;
}

function memoryFolder() {
  const files = new Map();
  return {
    files,
    keep: async (uri, name) => void files.set(name, new TextEncoder().encode(uri)),
    uriOf: async (name) => `photo:${name}`,
    read: async (name) => files.get(name) ?? Promise.reject(new Error(`No photo ${name}`)),
    write: async (name, bytes) => void files.set(name, bytes),
    names: async () => [...files.keys()],
    remove: async (names) => names.forEach((name) => files.delete(name)),
    destroy: async () => files.clear(),
  };
}

function signal() {
  const listeners = new Set();
  return {
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fire: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function memoryReminders() {
  const scheduled = new Map();
  const taps = signal();
  const reminders = {
    permitted: true,
    allow: async () => reminders.permitted,
    isAllowed: async () => reminders.permitted,
    pending: async () => [...scheduled.values()],
    schedule: async (reminder) => void scheduled.set(reminder.id, reminder),
    cancel: async (id) => void scheduled.delete(id),
    onOpen: taps.watch,
    tap: taps.fire,
  };
  return reminders;
}

export function memoryServices(overrides) {
  const folders = {};
  const [network, foreground] = [signal(), signal()];
  let token = null;
  return {
    api: createFakeBackend(),
    storage: memoryStorage(),
    token: {
      read: async () => token,
      save: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    photoFolder: (accountId) => (folders[accountId] ??= memoryFolder()),
    uploadPart: async (uri) => uri,
    newId: randomUUID,
    presence: {
      watchNetwork: network.watch,
      watchForeground: foreground.watch,
      setOnline: network.fire,
      comeForward: foreground.fire,
    },
    reminders: memoryReminders(),
    billing: NO_BILLING,
    ...overrides,
  };
}
