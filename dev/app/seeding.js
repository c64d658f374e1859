// Writes into the app's storage from outside, in the layout that the app reads at launch.
import { DATA_FORMAT } from '../../app/src/utils/recordFormat';

const USER_KEY = 'flipwren/user';
const keyOf = (accountId, ...parts) => ['flipwren', accountId, ...parts].join('/');

function saveRecords(storage, accountId, recordsByType) {
  const updatedAt = new Date().toISOString();
  const rows = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map((record) => [keyOf(accountId, type, record.id), JSON.stringify({ updatedAt, ...record })]),
  );
  return storage.multiSet([[keyOf(accountId, 'format'), String(DATA_FORMAT)], ...rows]);
}

/** Gives the account these settings, unless it has some already. */
export async function seedSettings(storage, accountId, settings) {
  const [[, stored]] = await storage.multiGet([keyOf(accountId, 'settings', 'main')]);
  if (!stored) await saveRecords(storage, accountId, { settings: [{ id: 'main', ...settings }] });
}

/** Leaves the app signed in to this account at its next launch. `records` holds a list for each type. */
export async function seedAccount({ storage, token: keychain }, { token, user, records }) {
  if (records) await saveRecords(storage, user.id, records);
  await keychain.save(token);
  await storage.multiSet([[USER_KEY, JSON.stringify(user)]]);
}
