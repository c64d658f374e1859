// Everything that belongs to one signed-in account. A late reply can only reach the account that asked.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../utils/errors';
import { createCheckQueue } from './checkQueue';
import { createChecks } from './checks';
import { createConnection } from './connection';
import { createEbay } from './ebay';
import { createHauls } from './hauls';
import { createListings } from './listings';
import { createPreferences } from './preferences';
import { createRecords } from './records';
import { createRecordStorage } from './recordStorage';
import { createSales } from './sales';
import { createStockFiles } from './stockFiles';
import { createSubscription } from './subscription';

// Each is made from the account. One with background work has a `start()`, which returns how to stop it.
const FEATURES = {
  connection: createConnection,
  preferences: createPreferences,
  subscription: createSubscription,
  queue: createCheckQueue,
  checks: createChecks,
  hauls: createHauls,
  listings: createListings,
  sales: createSales,
  ebay: createEbay,
  stockFiles: createStockFiles,
};

export function openAccount(services, { user, token: firstToken, onUser, onSignedOut }) {
  const storage = createRecordStorage(services.storage, user.id);
  const photos = services.photoFolder(user.id);
  const records = createRecords(storage, photos);
  const userStore = createStore(() => user);
  userStore.subscribe(onUser);
  let token = firstToken;

  /** Calls the server as this user, and takes in the fresh `user` that many replies carry. */
  async function call(method, path, options) {
    try {
      const data = await services.api.send(method, path, { ...options, token });
      if (data?.user) {
        // Replies to parallel checks come back in any order, and this count only ever rises.
        const freeChecksUsed = Math.max(userStore.getState().freeChecksUsed, data.user.freeChecksUsed);
        userStore.setState({ ...data.user, freeChecksUsed });
      }
      return data;
    } catch (error) {
      if (error.code === 'SIGNED_OUT') onSignedOut();
      throw error;
    }
  }

  const keepPhoto = (uri, name) =>
    photos.keep(uri, name).catch((cause) => {
      throw new UserError('The photo couldn’t be saved on this phone. Free up some space and try again.', {
        cause,
      });
    });

  const account = { id: user.id, services, photos, keepPhoto, records, userStore, call };
  for (const [name, create] of Object.entries(FEATURES)) account[name] = create(account);
  const stops = Object.keys(FEATURES).map((name) => account[name].start?.());

  account.replaceToken = (next) => void (token = next);
  account.close = () => Promise.allSettled(stops.map((stop) => stop?.())).then(records.close);
  account.erase = () => Promise.all([storage.erase(), photos.destroy()]);
  return account;
}
