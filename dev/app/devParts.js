// What the dev entry adds to the services, on a phone and in a browser alike.
import { TEST_FEES, TEST_LOGINS } from '../test-logins';
import { createLocalBilling } from './localBilling';
import { seedSettings } from './seeding';

export function withDevParts(services) {
  const { api, newId, storage } = services;

  async function send(method, path, options) {
    const data = await api.send(method, path, options);
    if (path === '/auth/login' && TEST_LOGINS.some(({ email }) => email === data.user.email)) {
      await seedSettings(storage, data.user.id, { ownFees: TEST_FEES });
    }
    return data;
  }

  return { ...services, api: { ...api, send }, billing: createLocalBilling({ storage, newId }) };
}
