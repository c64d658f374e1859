// Who is signed in. Each sign-in opens that account's own stores, and signing out closes them.
import { createStore } from 'zustand/vanilla';
import { cleanCode, cleanEmail } from '@flipwren/common/credentials';
import { messageFor, UserError } from '../utils/errors';
import { openAccount } from './account';

const USER_KEY = 'flipwren/user';

export function createSession(services) {
  const { api, storage, token: keychain } = services;
  const store = createStore(() => ({ restored: false, account: null, expiredEmail: null }));
  // Accounts whose deletion was sent but not answered. If such a sign-in then ends, the server did delete it.
  const deleting = new WeakSet();
  const rememberUser = (user) => storage.multiSet([[USER_KEY, JSON.stringify(user)]]);

  function open(user, token) {
    store.getState().account?.close();
    const isCurrent = () => store.getState().account === account;
    const account = openAccount(services, {
      user,
      token,
      onUser(latest) {
        deleting.delete(account);
        // The stored copy only serves the next offline launch, so failing to refresh it loses nothing.
        if (isCurrent()) rememberUser(latest).catch(() => {});
      },
      onSignedOut: () =>
        isCurrent() && (deleting.has(account) ? forget(account) : leave({ expiredEmail: user.email })),
    });
    store.setState({ restored: true, account, expiredEmail: null });
  }

  async function leave({ expiredEmail = null } = {}) {
    const { account } = store.getState();
    store.setState({ account: null, expiredEmail });
    await Promise.allSettled([
      account?.close(),
      account?.sales.cancelReminders(),
      keychain.clear(),
      storage.multiRemove([USER_KEY]),
    ]);
  }

  /** Reopens the last sign-in without the network. */
  async function restore() {
    try {
      const [token, [[, user]]] = await Promise.all([keychain.read(), storage.multiGet([USER_KEY])]);
      if (token && user) return open(JSON.parse(user), token);
    } catch {
      // A keychain that can't be read, as after moving to a new phone, just means signing in again.
    }
    return store.setState({ restored: true });
  }

  function logIn({ email, password, code }) {
    const proof = password === undefined ? { code: cleanCode(code) } : { password };
    return api.send('POST', '/auth/login', { body: { email: cleanEmail(email), ...proof } });
  }

  async function signIn(credentials) {
    const { token, user } = await logIn(credentials);
    // With the old user gone first, an interrupted sign-in can't pair one account's token with another's data.
    await storage.multiRemove([USER_KEY]);
    await keychain.save(token);
    await rememberUser(user);
    open(user, token);
  }

  /** The server wants the current password or a recent code. A `code` given here renews the sign-in in place. */
  async function setPassword({ code, ...body }) {
    const { account } = store.getState();
    if (code) {
      const { token } = await logIn({ email: account.userStore.getState().email, code });
      await keychain.save(token);
      account.replaceToken(token);
    }
    await account.call('PUT', '/account/password', { body });
  }

  function signOut() {
    // Signing out works offline too; the server's row then expires by itself.
    store
      .getState()
      .account.call('POST', '/auth/logout')
      .catch(() => {});
    return leave();
  }

  const forget = (account) => leave().then(account.erase);

  /** Nothing on the phone is touched until the server has agreed. */
  async function deleteAccount() {
    const { account } = store.getState();
    try {
      await account.call('GET', '/account');
      deleting.add(account);
      await account.call('DELETE', '/account');
    } catch (error) {
      throw new UserError(`${messageFor(error)} Nothing on this phone was deleted.`, { code: error.code });
    }
    await forget(account);
  }

  const requestCode = (email) => api.send('POST', '/auth/code', { body: { email: cleanEmail(email) } });

  return { store, restore, requestCode, signIn, setPassword, signOut, deleteAccount };
}
