import { currentHaul, haulTotals, itemsOfHaul, pastHauls } from '../src/utils/hauls';
import { snap } from './support/finds';
import { settle, startPhone } from './support/phone';

let account, records, services;
beforeEach(async () => {
  ({ account, services } = await startPhone());
  records = account.records;
});

const inHaul = () => itemsOfHaul(records.all('items'), currentHaul(records.all('hauls')));
const totals = () => haulTotals(inHaul(), records.settings());

test('"Add all Buys" adds only the Buys that were kept, and two taps add nothing twice', async () => {
  const ids = [];
  for (const tagPrice of [300, 500, 700, 1500, 3000])
    ids.push(await snap(account, { tagPrice, inScan: true }));
  await account.checks.update(ids[2], { leftOut: true });
  expect(await Promise.all([account.hauls.addScanBuys(), account.hauls.addScanBuys()])).toEqual([2, 0]);
  expect(totals()).toEqual({ count: 2, cost: 800, profit: 1820 + 1620 });
});

test('a Buy that was put back stays out', async () => {
  await snap(account, { inScan: true });
  await account.hauls.addScanBuys();
  await account.sales.deleteItem(inHaul()[0].id);
  expect(await account.hauls.addScanBuys()).toBe(0);
});

test('totals follow an edited cost, and outlive the check', async () => {
  const id = await snap(account);
  await account.hauls.addCheck(id);
  await account.hauls.setCost(inHaul()[0].id, 100);
  await account.checks.remove(id);
  expect(totals()).toEqual({ count: 1, cost: 100, profit: 2020 });
});

test('a new haul leaves the last one reachable with its totals', async () => {
  await account.hauls.addCheck(await snap(account));
  await account.hauls.startNew();
  await account.hauls.addCheck(await snap(account, { tagPrice: 500 }));
  expect(totals()).toMatchObject({ count: 1, cost: 500 });
  expect(pastHauls(records.all('hauls'), records.all('items'), records.settings())).toMatchObject([
    { archived: true, totals: { count: 1, cost: 300, profit: 1820 } },
  ]);
});

test('an item bought offline gets its name and estimate when the answer comes', async () => {
  services.api.failure = 'NO_REPLY';
  const id = await snap(account);
  await account.checks.update(id, { ownPrice: { market: 'ebay', price: 4000 } });
  await account.hauls.addCheck(id);
  services.api.failure = null;
  await settle(services.presence.comeForward());
  expect(inHaul()).toMatchObject([
    {
      title: 'Brown suede jacket',
      askingPrice: 4000,
      needsConfirm: ['title'],
      estimate: { priceLikely: 2500 },
    },
  ]);
  expect(totals().profit).toBe(3116);
});
