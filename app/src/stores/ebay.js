// The seller's eBay account: its connection and set-up here, with its listings and sales joined on.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../utils/errors';
import { createEbayListings } from './ebayListings';
import { createEbaySales } from './ebaySales';

export function createEbay(account) {
  const { services, userStore } = account;
  /** `news` holds the items whose `ebay.news` the seller has yet to see. */
  const store = createStore(() => ({ setup: null, signInEnded: false, news: [] }));

  async function call(method, path, options) {
    try {
      return await account.call(method, `/ebay${path}`, options);
    } catch (error) {
      if (error.code === 'EBAY_RECONNECT') {
        store.setState({ signInEnded: true });
        userStore.setState({ ebayConnected: false });
      }
      // eBay knows of a sale that the app doesn't yet.
      if (error.field === 'sold') sales.syncQuietly();
      throw error;
    }
  }

  const listings = createEbayListings(account, call);
  const sales = createEbaySales(account, { store, call, readListing: listings.readListing });

  /** A listing that has sold is never shown before its sale is recorded, or the seller might list it again. */
  async function readListing(itemId) {
    const atEbay = await listings.readListing(itemId);
    if (atEbay.state === 'sold') await sales.syncSales();
    return atEbay;
  }

  /** Closing eBay's page, or saying no there, is not a failure: nothing changes. */
  async function connect() {
    const { url } = await call('POST', '/connect', { body: {} });
    const returnedTo = await services.consentWindow.open(url);
    const answer = returnedTo && new URL(returnedTo).searchParams;
    if (!answer || answer.get('error') === 'declined') return;
    if (!answer.get('ticket')) throw new UserError('eBay didn’t finish signing you in. Try again.');
    store.setState({ setup: null });
    await call('POST', '/connect', { body: { ticket: answer.get('ticket') } });
    store.setState({ signInEnded: false });
  }

  async function disconnect() {
    await call('DELETE', '/connect');
    store.setState({ setup: null, signInEnded: false });
  }

  const keepSetup = (setup) => store.setState({ setup });

  return {
    ...listings,
    ...sales,
    store,
    readListing,
    connect,
    disconnect,
    loadSetup: (signal) => call('GET', '/setup', { signal }).then(keepSetup),
    saveSetup: (body) => call('PUT', '/setup', { body }).then(keepSetup),
    findCategories: async (q, signal) =>
      (await call('GET', '/categories', { params: { q }, signal })).categories,
    loadCategory: (id, signal) => call('GET', `/categories/${id}`, { signal }),
  };
}
