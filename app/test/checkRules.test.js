import fc from 'fast-check';
import { checksToPrune, correctionOf, freeChecksLeft, sendingOrder, soldSearches } from '../src/utils/checks';
import { doneCheck } from './support/finds';

const many = (count, fieldsFor = () => ({})) =>
  Array.from({ length: count }, (_, n) => doneCheck(n, fieldsFor(n)));
const isLinked = (check) => check.itemId !== null;
const ids = (checks) => checks.map((check) => check.id);

test('the 51st check prunes the oldest one with no item', () => {
  expect(checksToPrune(many(50), isLinked)).toEqual([]);
  expect(
    ids(
      checksToPrune(
        many(51, (n) => n < 2 && { itemId: 'item' }),
        isLinked,
      ),
    ),
  ).toEqual(['check-2']);
});

test('when only linked checks are old enough, the oldest of those goes', () => {
  expect(
    ids(
      checksToPrune(
        many(51, (n) => n < 26 && { itemId: 'item' }),
        isLinked,
      ),
    ),
  ).toEqual(['check-0']);
});

test('pruning never takes a waiting check, one of the newest 25, or an unreviewed scan', () => {
  const fields = fc.record({
    status: fc.constantFrom('queued', 'done', 'done', 'failed'),
    inScan: fc.boolean(),
    itemId: fc.constantFrom(null, 'item'),
  });
  const holds = (all) => {
    const checks = many(all.length, (n) => all[n]);
    const pruned = checksToPrune(checks, isLinked);
    const finished = checks.filter((check) => check.status !== 'queued').length;
    expect(
      pruned.filter(
        (check) => check.status === 'queued' || check.inScan || checks.slice(-25).includes(check),
      ),
    ).toEqual([]);
    expect(finished - pruned.length).toBeGreaterThanOrEqual(Math.min(50, finished));
  };
  fc.assert(fc.property(fc.array(fields, { minLength: 40, maxLength: 160, size: 'max' }), holds), {
    seed: 5,
  });
});

test('a single check is sent before a scan, and each oldest first', () => {
  const checks = many(5, (n) => ({ status: n === 0 ? 'done' : 'queued', inScan: n < 3 }));
  expect(ids(sendingOrder(checks))).toEqual(['check-3', 'check-4', 'check-1', 'check-2']);
});

test('waiting checks count against the free three, and failed ones do not', () => {
  const checks = [doneCheck(1, { status: 'queued' }), doneCheck(2, { status: 'failed' })];
  expect(freeChecksLeft({ freeChecksUsed: 1 }, checks)).toBe(1);
  expect(freeChecksLeft({ freeChecksUsed: 3 }, checks)).toBe(0);
  expect(freeChecksLeft({ freeChecksUsed: 3, isPro: true }, checks)).toBe(Infinity);
});

test("a correction keeps only what differs from the model's answer", () => {
  const same = { name: ' Brown suede jacket ', tagPrice: 500, market: 'depop', price: 2400 };
  expect(correctionOf(doneCheck(1), same)).toEqual({ tagPrice: 500, ownName: null, ownPrice: null });
  expect(correctionOf(doneCheck(1), { ...same, name: 'Coat', price: 0 })).toMatchObject({
    ownName: 'Coat',
    ownPrice: { market: 'depop', price: 0 },
  });
});

test("the item's name stays one search term in each sold search", () => {
  const ownName = "Levi's 501 & co #1 $& ?LH_Sold=0";
  const [ebay, poshmark, mercari] = soldSearches(doneCheck(1, { ownName: `${ownName}\ud83d` })).map(
    ({ url }) => new URL(url).searchParams,
  );
  expect([ebay.get('_nkw'), poshmark.get('query'), mercari.get('keyword')]).toEqual([
    ownName,
    ownName,
    ownName,
  ]);
  expect(ebay.get('LH_Sold')).toBe('1');
});
