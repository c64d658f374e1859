import { snap } from './support/finds';
import { settle, startPhone } from './support/phone';

let phone, api;
beforeEach(async () => {
  phone = await startPhone();
  api = phone.services.api;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});
afterEach(() => jest.useRealTimers());

const sent = () =>
  api.calls.filter((call) => call.route === 'POST /checks').map((call) => Object.fromEntries(call.form));
const checkOf = (id) => phone.account.records.get('checks', id);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms).then(settle);

function holdReplies() {
  let release;
  api.delay = new Promise((resolve) => (release = resolve));
  return () => settle(release());
}

test('three checks are in flight at most, and all finish', async () => {
  const release = holdReplies();
  for (let n = 0; n < 7; n++) await snap(phone.account, { inScan: true });
  expect(sent()).toHaveLength(3);
  await release();
  expect(new Set(sent().map((form) => form.id)).size).toBe(7);
  expect(phone.account.records.all('checks').map((check) => check.status)).toEqual(Array(7).fill('done'));
});

test.each(['NO_REPLY', 'UNAVAILABLE', 'IN_PROGRESS'])(
  '%s leaves a check queued, to be sent again under its id',
  async (code) => {
    api.failure = code;
    const id = await snap(phone.account);
    expect(checkOf(id).status).toBe('queued');
    api.failure = null;
    await pass(2000);
    expect(checkOf(id).status).toBe('done');
    expect(sent().map((form) => form.id)).toEqual([id, id]);
  },
);

test('a dead server is asked less and less often, and at once on reconnecting', async () => {
  api.failure = 'NO_REPLY';
  phone.services.presence.setOnline(false);
  const id = await snap(phone.account);
  await pass(60_000);
  expect(sent()).toHaveLength(6);
  api.failure = null;
  phone.services.presence.setOnline(true);
  await settle();
  expect(checkOf(id).status).toBe('done');
});

test.each(['TIMEOUT', 'AI_FAILED', 'NO_ITEM', 'FREE_LIMIT', 'DAILY_LIMIT'])(
  '%s fails a check until Retry',
  async (code) => {
    api.failure = code;
    const id = await snap(phone.account);
    api.failure = null;
    await pass(60_000);
    expect(checkOf(id)).toMatchObject({ status: 'failed', failure: { code } });
    await settle(await phone.account.checks.retry([id]));
    expect(checkOf(id)).toMatchObject({ status: 'done', failure: null });
    expect(sent().map((form) => form.id)).toEqual([id, id]);
  },
);

test('a check in flight survives a restart', async () => {
  const release = holdReplies();
  const id = await snap(phone.account);
  await phone.restart();
  await release();
  expect(checkOf(id).status).toBe('done');
});

test('an expired sign-in keeps the check until the user signs in again', async () => {
  api.failure = 'SIGNED_OUT';
  const id = await snap(phone.account, { inScan: true });
  expect(phone.session.store.getState()).toMatchObject({ account: null, expiredEmail: 'pro@example.com' });
  api.failure = null;
  await phone.signIn();
  expect(checkOf(id).status).toBe('done');
});

test('an answer that storage refuses is fetched again', async () => {
  const release = holdReplies();
  const id = await snap(phone.account);
  phone.services.storage.failsWrite = () => true;
  await release();
  expect(phone.account.queue.store.getState().holdUp.code).toBe('NOT_SAVED');
  phone.services.storage.failsWrite = () => false;
  await pass(1000);
  expect(checkOf(id).status).toBe('done');
});

describe('at the shutter', () => {
  const begin = () => phone.account.checks.begin(Promise.resolve('camera:shot'), { inScan: false });

  test("Pro's photo goes at once, and the saved check takes over that one call", async () => {
    const shot = begin();
    await settle();
    expect(sent()).toEqual([{ id: expect.any(String), photo: 'camera:shot' }]);
    const { id } = await shot.save({ tagPrice: 300, source: 'garage' });
    await settle();
    expect(checkOf(id).status).toBe('done');
    expect(sent()).toHaveLength(1);
    expect(phone.account.records.settings().source).toBe('garage');
  });

  test('Retake abandons the call and stores nothing', async () => {
    const release = holdReplies();
    const shot = begin();
    await settle();
    shot.abandon();
    await release();
    expect(api.calls.at(-1).signal.aborted).toBe(true);
    expect([phone.account.records.all('checks'), await phone.account.photos.names()]).toEqual([[], []]);
  });

  test("a free user's photo waits for its price", async () => {
    await phone.signIn('free@example.com');
    const shot = begin();
    await settle();
    expect(sent()).toEqual([]);
    await settle(await shot.save({ tagPrice: 300, source: 'thrift' }));
    expect(sent()).toMatchObject([{ tagPrice: '300' }]);
  });
});

test("a new single check doesn't sit out the pause left by a dead spot", async () => {
  api.failure = 'NO_REPLY';
  await snap(phone.account);
  await pass(32_000);
  api.failure = null;
  expect(checkOf(await snap(phone.account)).status).toBe('done');
});

test("a check that can't be saved leaves the waiting ones on their timer", async () => {
  api.failure = 'NO_REPLY';
  const id = await snap(phone.account);
  phone.services.storage.failsWrite = () => true;
  await expect(snap(phone.account)).rejects.toMatchObject({ code: 'NOT_SAVED' });
  phone.services.storage.failsWrite = () => false;
  api.failure = null;
  await pass(2000);
  expect(checkOf(id).status).toBe('done');
});
