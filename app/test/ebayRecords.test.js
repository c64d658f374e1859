// What eBay's orders do to an item.
import fc from 'fast-check';
import { withEbaySale, withEndedListing, withLiveListing } from '../src/utils/ebayRecords';
import { newItem, stateOf } from '../src/utils/items';
import { DEFAULT_SETTINGS } from '../src/utils/recordFormat';
import { withEnteredSale, withoutSale } from '../src/utils/sales';

const day = (number) => `2027-01-0${number}T12:00:00.000Z`;
const list = (item, listingId, now) => withLiveListing(item, { listingId, postingId: 'p', now });
const LIVE = list(newItem({ id: '00000000-0000-4000-8000-000000000001' }), '11', day(1));
const SALE = { orderId: 'A', listingId: '11', price: 4000, fee: 686, soldAt: day(2), cancelled: false };

const ordered = (item, changes) => withEbaySale(item, { ...SALE, ...changes }, DEFAULT_SETTINGS);
const markedSold = (market) => withEnteredSale(LIVE, { price: 3900, market, at: day(2) }, DEFAULT_SETTINGS);

test('an order marks the item sold with its real price and fee', () => {
  expect(ordered(LIVE)).toMatchObject({
    soldMarket: 'ebay',
    soldAt: day(2),
    soldPrice: 4000,
    soldFee: 686,
    soldFeeIsEstimate: false,
    ebay: { news: 'sold' },
  });
});

test('a missing fee is estimated until eBay gives it, and a fee that the seller entered stands', () => {
  const early = ordered(LIVE, { fee: null });
  expect(early).toMatchObject({ soldFee: 584, soldFeeIsEstimate: true });
  expect(ordered(early)).toMatchObject({ soldFee: 686, soldFeeIsEstimate: false });
  expect(ordered({ ...early, soldFee: 900, soldFeeIsEstimate: false }).soldFee).toBe(900);
});

test('a sale marked by hand takes the real amounts', () => {
  const item = ordered(markedSold('ebay'));
  expect([item.soldPrice, item.soldFee, item.ebay.news]).toEqual([4000, 686, undefined]);
});

test('an undone sale is never made again, whatever eBay says of that order later', () => {
  const reports = fc.array(fc.record({ cancelled: fc.boolean(), fee: fc.option(fc.nat(999)) }));
  fc.assert(
    fc.property(
      fc.boolean(),
      reports,
      (slip, later) => later.reduce(ordered, withoutSale(ordered(LIVE), { slip })).soldAt === null,
    ),
    { seed: 6 },
  );
});

test('nor is one that was marked and returned, or relisted, before its order was first read', () => {
  const returned = withoutSale(markedSold('ebay'));
  expect(stateOf(ordered(returned))).toBe('draft');
  expect(stateOf(ordered(list(returned, '22', day(3))))).toBe('live');
});

test('a relisted item sells again under a new order, which the old one leaves alone', () => {
  const relisted = list(withoutSale(ordered(LIVE)), '22', day(3));
  const resold = ordered(relisted, { orderId: 'B', listingId: '22', price: 3000, soldAt: day(4) });
  expect(ordered(resold, { cancelled: true })).toMatchObject({ soldPrice: 3000, ebay: { news: 'sold' } });
});

test('an order placed just before the listing ended still counts', () => {
  expect(stateOf(ordered(withEndedListing(LIVE, '11')))).toBe('sold');
});

test('an order for an item sold elsewhere raises the alarm and keeps the first sale', () => {
  expect(ordered(markedSold('depop'))).toMatchObject({
    soldMarket: 'depop',
    soldPrice: 3900,
    ebay: { news: 'soldTwice' },
  });
});

test('a cancelled order sells nothing, and one already recorded is put to the seller', () => {
  expect(stateOf(ordered(LIVE, { cancelled: true }))).toBe('draft');
  expect(ordered(ordered(LIVE), { cancelled: true })).toMatchObject({
    soldPrice: 4000,
    ebay: { news: 'cancelled' },
  });
});
