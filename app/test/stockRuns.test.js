// Random runs of a seller's work, with storage failing at random writes, held to a plain ledger of what was confirmed.
import fc from 'fast-check';
import { withPosting } from '../src/utils/items';
import { settle, startPhone } from './support/phone';
import { NEW_YEAR, putItems, stockItem } from './support/stock';

const isUnsold = (entry) => entry && !entry.sale;
const without = ({ ...up }, market) => (delete up[market], up);

// A ledger entry is `{ sale, up }`, where `up` says of each marketplace whether its posting stands.
const STEPS = {
  add: {
    fits: (entry) => !entry,
    act: (account, { number }) => putItems(account, [stockItem(number)]),
    after: () => ({ sale: null, up: {} }),
  },
  post: {
    fits: isUnsold,
    act: ({ records }, { id, market }) =>
      records.change((draft) =>
        draft.update('items', id, (item) => withPosting(item, { id: market, market, postedAt: NEW_YEAR })),
      ),
    after: ({ up }, { market }) => ({ sale: null, up: { ...up, [market]: true } }),
  },
  unpost: {
    fits: isUnsold,
    act: ({ sales }, { id, market }) => sales.deletePosting(id, market),
    after: ({ up }, { market }) => ({ sale: null, up: without(up, market) }),
  },
  sell: {
    fits: isUnsold,
    act: ({ sales }, { id, market, price }) => sales.markSold(id, { market, price, at: NEW_YEAR }),
    after: ({ up }, { market, price }) => ({ sale: { market, price }, up }),
  },
  tick: {
    fits: (entry, { market }) => entry?.sale && market in entry.up && market !== entry.sale.market,
    act: ({ sales }, { id, market, yes }) => sales.setRemoved(id, market, yes),
    after: ({ sale, up }, { market, yes }) => ({ sale, up: { ...up, [market]: !yes } }),
  },
  undo: {
    fits: (entry) => entry?.sale,
    act: ({ sales }, { id, yes }) => sales.undoSale(id, { slip: yes }),
    after: ({ sale, up }, { yes }) => ({
      sale: null,
      up: !yes && sale.market in up ? { ...up, [sale.market]: false } : up,
    }),
  },
  delete: { fits: Boolean, act: ({ sales }, { id }) => sales.deleteItem(id), after: () => undefined },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'add', 'post', 'post', 'tick', 'tick', 'restart'),
  number: fc.nat(2),
  market: fc.constantFrom('ebay', 'depop', 'mercari'),
  price: fc.nat(10_000_000),
  yes: fc.boolean(),
  // Which of this step's writes fails, if it makes that many.
  failingWrite: fc.nat(5),
});

async function expectToMatch(phone, ledger) {
  await settle();
  const entries = Object.entries(ledger).filter(([, entry]) => entry);
  expect(phone.account.records.all('items')).toHaveLength(entries.length);
  const waiting = [];
  for (const [id, { sale, up }] of entries) {
    const item = phone.account.records.get('items', id);
    const standing = Object.keys(up).filter((market) => up[market] && market !== sale?.market);
    const unsoldState = standing.length > 0 ? 'live' : 'draft';
    expect(item.state).toBe(sale ? 'sold' : unsoldState);
    expect(item.soldAt && { market: item.soldMarket, price: item.soldPrice }).toEqual(sale);
    expect(Object.fromEntries(item.postings.map(({ market, removed }) => [market, !removed]))).toEqual(up);
    if (sale && standing.length > 0) waiting.push(id);
  }
  const idsOf = (list) => list.map(({ id }) => id).sort();
  expect(idsOf(await phone.services.reminders.pending())).toEqual(waiting.sort());
  expect(idsOf(phone.account.sales.store.getState().waiting)).toEqual(waiting);
}

test('no confirmed change is lost, no refused one is kept, and states and reminders follow the postings', async () => {
  const outcomes = new Set();
  async function run(steps) {
    const phone = await startPhone();
    const ledger = {};
    for (const step of [...steps, { name: 'restart' }]) {
      let writes = 0;
      phone.services.storage.failsWrite = () => writes++ === step.failingWrite;
      const id = `item-${step.number}`;
      const { fits, act, after } = STEPS[step.name] ?? {};
      if (!act) await phone.restart();
      else if (fits(ledger[id], step)) {
        const outcome = await act(phone.account, { ...step, id }).then(
          () => 'saved',
          (error) => error.code,
        );
        expect(['saved', 'NOT_SAVED']).toContain(outcome);
        if (outcome === 'saved') ledger[id] = after(ledger[id], step);
        outcomes.add(`${step.name} ${outcome}`);
      } else continue;
      await expectToMatch(phone, ledger);
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { maxLength: 120, size: 'max' }), run), {
    seed: 2027,
    numRuns: 100,
  });
  // Every kind of step was both saved and refused at least once.
  expect(outcomes.size).toBe(2 * Object.keys(STEPS).length);
});
