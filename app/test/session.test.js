import { UserError } from '../src/utils/errors';
import { snap } from './support/finds';
import { memoryServices } from './support/memoryServices';
import { settle, startPhone } from './support/phone';

test("a second account sees none of the first one's data, even when an answer arrives after the switch", async () => {
  const phone = await startPhone();
  let answer;
  const { replies } = phone.services.api;
  const estimate = replies['POST /checks']();
  replies['POST /checks'] = () => new Promise((resolve) => (answer = resolve));
  const firstUser = phone.account.userStore.getState();
  const id = await snap(phone.account);

  await phone.session.signOut();
  await phone.signIn('free@example.com');
  await settle(answer({ ...estimate, user: firstUser }));
  await phone.restart();
  expect(phone.account.userStore.getState().email).toBe('free@example.com');
  expect([phone.account.records.all('checks'), await phone.account.photos.names()]).toEqual([[], []]);

  await phone.signIn('pro@example.com');
  expect(phone.account.records.all('checks')).toMatchObject([{ id }]);
});

test('the app opens signed in with no network', async () => {
  const phone = await startPhone();
  phone.services.api.failure = 'NO_REPLY';
  await phone.restart();
  expect(phone.account.userStore.getState()).toMatchObject({ email: 'pro@example.com', isPro: true });
});

test('deleting the account waits for the server, then erases that account alone', async () => {
  const phone = await startPhone({ email: 'free@example.com' });
  const { api, storage, token } = phone.services;
  await snap(phone.account);
  await phone.session.signOut();
  const othersKeys = await storage.getAllKeys();
  await phone.signIn('pro@example.com');
  const { photos } = phone.account;
  await snap(phone.account);

  api.failure = 'NO_REPLY';
  await expect(phone.session.deleteAccount()).rejects.toThrow('Nothing on this phone was deleted');
  expect(phone.account.records.all('checks')).toHaveLength(1);

  api.failure = null;
  await phone.session.deleteAccount();
  expect([await storage.getAllKeys(), await photos.names(), await token.read()]).toEqual([
    othersKeys,
    [],
    null,
  ]);
});

describe('a subscription on this phone', () => {
  const status = { state: 'active', receipt: 'receipt' };
  const billing = { purchase: async () => status, getStatus: async () => status };
  const receiptsSent = ({ services }) =>
    services.api.calls.filter((call) => call.route === 'POST /account/subscription');

  test('is sent again when its receipt missed the server', async () => {
    const phone = await startPhone({ email: 'free@example.com', services: memoryServices({ billing }) });
    phone.services.api.failure = 'NO_REPLY';
    await expect(phone.account.subscription.purchase('yearly')).rejects.toThrow('Your subscription is safe');
    phone.services.api.failure = null;
    await phone.restart();
    expect(receiptsSent(phone)).toHaveLength(2);
  });

  test('is not handed to another account that signs in', async () => {
    const phone = await startPhone({ email: 'free@example.com', services: memoryServices({ billing }) });
    expect(receiptsSent(phone)).toEqual([]);
  });
});

test.each([
  ['erases the data once the sign-in proves gone', 'SIGNED_OUT', 0],
  ['keeps the data when the account proves alive', null, 1],
])('a deletion whose reply was lost %s', async (_, failure, photosLeft) => {
  const phone = await startPhone();
  const { api, presence } = phone.services;
  const { photos } = phone.account;
  await snap(phone.account);
  api.replies['DELETE /account'] = () => Promise.reject(new UserError('No reply.', { code: 'NO_REPLY' }));
  await expect(phone.session.deleteAccount()).rejects.toMatchObject({ code: 'NO_REPLY' });
  for (api.failure of [failure, 'SIGNED_OUT']) await settle(presence.comeForward());
  expect(await photos.names()).toHaveLength(photosLeft);
});
