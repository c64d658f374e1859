// The dev entry's Billing, and the dev server's check of its receipts.
import { createLocalBilling } from '../../dev/app/localBilling';
import { LOCAL_RECEIPTS } from '../../dev/local-receipts';
import { NO_BILLING, NOT_SUBSCRIBED } from '../src/services/billing';

let today, launch, billing;
const noonOn = (day) => new Date(`${day}T12:00:00`);
const trialDays = async () => (await billing.getPlans()).map((plan) => plan.trialDays);

beforeEach(() => {
  today = '2027-01-10';
  const rows = new Map();
  const storage = {
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach((pair) => rows.set(...pair)),
  };
  launch = () => createLocalBilling({ storage, newId: () => crypto.randomUUID(), now: () => noonOn(today) });
  billing = launch();
});

test('the yearly plan starts with a week’s trial, which is offered only once', async () => {
  expect(await billing.getStatus()).toEqual(NOT_SUBSCRIBED);
  expect(await trialDays()).toEqual([0, 7]);
  expect(await billing.purchase('yearly')).toMatchObject({
    state: 'trial',
    expiresAt: noonOn('2027-01-17').toISOString(),
  });
  await billing.switches.expire();
  expect(await billing.getStatus()).toMatchObject({ state: 'expired', willRenew: false });
  expect(await trialDays()).toEqual([0, 0]);
  expect(await billing.purchase('yearly')).toMatchObject({
    state: 'active',
    expiresAt: noonOn('2028-01-10').toISOString(),
  });
});

test('a trial renews into a paid year under the same subscription id', async () => {
  const first = await LOCAL_RECEIPTS.verify((await billing.purchase('yearly')).receipt);
  today = '2027-01-18';
  const renewed = await launch().restore();
  expect(renewed.state).toBe('active');
  expect(await LOCAL_RECEIPTS.verify(renewed.receipt)).toEqual({
    id: first.id,
    expiresAt: noonOn('2028-01-17').toISOString(),
  });
});

test('a subscription that stops renewing runs to the end of the period paid for', async () => {
  await billing.purchase('monthly');
  today = '2027-03-20';
  await billing.switches.stopRenewing();
  today = '2027-04-09';
  expect(await billing.getStatus()).toMatchObject({ state: 'active', willRenew: false });
  today = '2027-04-10';
  expect((await billing.getStatus()).state).toBe('expired');
});

test('a cancelled or failed purchase buys nothing and keeps the trial', async () => {
  await billing.switches.setOutcome('cancel');
  expect(await billing.purchase('yearly')).toBeNull();
  await billing.switches.setOutcome('fail');
  await expect(billing.purchase('yearly')).rejects.toThrow('fail');
  expect(await billing.getStatus()).toEqual(NOT_SUBSCRIBED);
  expect(await trialDays()).toEqual([0, 7]);
});

test.each(['', 'pro', 'local//1', 'local/a/soon', `local/a/${'9'.repeat(30)}`])(
  '%p is no receipt',
  async (text) => {
    expect(await LOCAL_RECEIPTS.verify(text)).toBeNull();
  },
);

test('a release, with no store linked, sells nothing', async () => {
  expect(await NO_BILLING.getPlans()).toEqual([]);
  expect(await NO_BILLING.restore()).toEqual(NOT_SUBSCRIBED);
  await expect(NO_BILLING.purchase('monthly')).rejects.toThrow('can’t be bought');
});
