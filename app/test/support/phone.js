// Runs the app's stores, without screens, on services in memory. Whatever a test opens is closed after it.
import { createSession } from '../../src/stores/session';
import { memoryServices } from './memoryServices';

const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.account?.close())));

/** Lets every promise that waits on nothing but memory run to its end. */
export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** A signed-in phone. An address that begins with "pro" has Pro. */
export async function startPhone({ email = 'pro@example.com', services = memoryServices() } = {}) {
  const loaded = () => phone.account?.records.allLoaded.then(settle, settle);
  const phone = {
    services,
    session: createSession(services),
    get account() {
      return phone.session.store.getState().account;
    },
    signIn: (address = email) =>
      phone.session.signIn({ email: address, password: 'any password' }).then(loaded),
    async restart() {
      await phone.account?.close();
      phone.session = createSession(services);
      await phone.session.restore().then(loaded);
    },
  };
  phones.push(phone);
  await phone.signIn();
  return phone;
}
