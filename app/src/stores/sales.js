// Selling, unselling, taking down and deleting stock.
import { messageFor, UserError } from '../utils/errors';
import { isPublishedByApp, openPostings } from '../utils/postings';
import { estimatedFee, withEnteredSale, withoutSale } from '../utils/sales';
import { createTakeDowns } from './takeDowns';

export function createSales(account) {
  const { records } = account;
  const update = (itemId, fields) => records.change((draft) => draft.update('items', itemId, fields));

  // An order from eBay, or its cancellation, can arrive while a sheet is open.
  const updateSale = (itemId, fieldsFor) =>
    update(itemId, (item) => {
      if (!item.soldAt) throw new UserError('This item is no longer marked sold.');
      return fieldsFor(item);
    });

  const markSold = (itemId, sale) =>
    update(itemId, (item) => {
      if (item.soldAt) throw new UserError('This item is already marked sold. Close this to see that sale.');
      return withEnteredSale(item, sale, records.settings());
    });

  const correctSale = (itemId, sale) =>
    updateSale(itemId, (item) => withEnteredSale(item, sale, records.settings()));

  /** A null fee goes back to the estimate. */
  const setFee = (itemId, fee) =>
    updateSale(itemId, (item) => ({
      soldFee: fee ?? estimatedFee(item, item.soldMarket, item.soldPrice, records.settings()),
      soldFeeIsEstimate: fee === null,
    }));

  const setSaleCosts = (itemId, { shipping, other }) =>
    updateSale(itemId, () => ({ soldShipping: shipping, soldOtherCosts: other }));

  async function undoSale(itemId, how) {
    const item = await update(itemId, (sold) => withoutSale(sold, how));
    // eBay has the last word on a listing that the app published. Offline, the seller's word stands.
    const isUnconfirmed = (posting) => isPublishedByApp(posting) && posting.removed && !posting.endedOnEbay;
    if (item?.postings.some(isUnconfirmed)) account.ebay.readListing(itemId).catch(() => {});
  }

  /** Whether eBay has an order for the item beyond the `known` ones. */
  async function bringsNews(itemId, known) {
    if (!known) return true;
    await account.ebay.syncSales();
    return records.get('items', itemId)?.ebay.orders !== known;
  }

  /** A listing that the app published is let go only once eBay has ended it, or the seller says it has. */
  async function endPublishedListing(itemId, { alreadyEnded } = {}) {
    if (alreadyEnded) return;
    await records.allLoaded;
    const known = records.get('items', itemId)?.ebay?.orders;
    // A publish whose reply was lost may be live without a posting to show for it.
    const isInDoubt = () => records.settings().ebayInDoubt?.includes(itemId);
    try {
      if (isInDoubt()) await account.ebay.readListing(itemId);
      const item = records.get('items', itemId);
      if (isInDoubt() || (item && openPostings(item).some(isPublishedByApp)))
        await account.ebay.endListing(itemId);
    } catch (cause) {
      // A listing whose sale the seller already knows of is down, and has nothing left to end.
      if (cause.field === 'sold' && !(await bringsNews(itemId, known))) return;
      if (['SIGNED_OUT', 'NOT_SAVED'].includes(cause.code) || cause.field === 'sold') throw cause;
      throw new UserError(messageFor(cause), { code: 'STILL_ON_EBAY', cause });
    }
  }

  async function setRemoved(itemId, market, removed, options) {
    if (removed && market === 'ebay') await endPublishedListing(itemId, options);
    const tick = (posting) =>
      posting.market === market && posting.removed !== removed
        ? { ...posting, removed, tickedByHand: removed }
        : posting;
    await update(itemId, (item) => ({ postings: item.postings.map(tick) }));
  }

  async function deletePosting(itemId, market, options) {
    if (market === 'ebay') await endPublishedListing(itemId, options);
    await update(itemId, (item) => ({ postings: item.postings.filter((one) => one.market !== market) }));
  }

  async function deleteItem(itemId, options) {
    await endPublishedListing(itemId, options);
    await records.change((draft) => {
      // So that "Add all Buys" won't bring it back.
      draft.update('checks', draft.get('items', itemId)?.checkId, { leftOut: true });
      draft.remove('items', itemId);
    });
  }

  return {
    ...createTakeDowns(account),
    markSold,
    correctSale,
    setFee,
    setSaleCosts,
    undoSale,
    setStockDetails: (itemId, { cost, bin, purchasedAt }) => update(itemId, { cost, bin, purchasedAt }),
    setRemoved,
    deletePosting,
    deleteItem,
  };
}
