// Asks eBay for orders on opening, on returning and on request, and marks their items sold.
import { subDays } from 'date-fns';
import { withEbay, withEbaySale } from '../utils/ebayRecords';
import { isPublishedByApp, openPostings } from '../utils/postings';
import { createTurns } from '../utils/turns';

const LOOK_BACK_DAYS = 90;

export function createEbaySales({ records, userStore, connection }, { store, call, readListing }) {
  const inTurn = createTurns();

  async function sync({ lookBack }) {
    await records.allLoaded;
    const { ebayConnected, ebayAvailable } = userStore.getState();
    if (!ebayConnected || !ebayAvailable) return;
    const { ebayReadAt, ebayInDoubt = [] } = records.settings();
    // Looking further back also finds the sales of items that a backup has just brought in.
    const longAgo = subDays(new Date(), LOOK_BACK_DAYS).toISOString();
    const since = lookBack && ebayReadAt > longAgo ? longAgo : ebayReadAt;
    await Promise.allSettled(ebayInDoubt.map(readListing));
    const { sales, readAt } = await call('GET', '/sales', { params: { since } });
    // One write, so that the time never moves past a sale that wasn't stored.
    await records.change((draft) => {
      for (const sale of sales) {
        const before = draft.get('items', sale.itemId);
        const item = before && withEbaySale(before, sale, records.settings());
        if (item !== before) draft.put('items', item);
      }
      draft.put('settings', { ...records.settings(), ebayReadAt: readAt });
    });
  }

  const syncInTurn = (options) => inTurn(() => sync(options));

  // The next return to the app tries again.
  const syncQuietly = (options = {}) => syncInTurn(options).catch(() => {});

  function followNews(state, before) {
    const hasNews = (item) => Boolean(item?.ebay?.news);
    if (state.loaded.items && !before.loaded.items) {
      const items = records.all('items');
      const isListed = items.some((item) => openPostings(item).some(isPublishedByApp));
      const { ebayAvailable, ebayConnected } = userStore.getState();
      store.setState({
        news: items.filter(hasNews),
        signInEnded: isListed && ebayAvailable && !ebayConnected,
      });
    }
    for (const { id, record } of state.changed.filter(({ type }) => type === 'items')) {
      const { news } = store.getState();
      const others = news.filter((item) => item.id !== id);
      if (hasNews(record)) store.setState({ news: [...others, record] });
      else if (others.length < news.length) store.setState({ news: others });
    }
  }

  function start() {
    const stops = [
      records.store.subscribe(followNews),
      connection.onWake(syncQuietly),
      userStore.subscribe(
        (user, before) => user.ebayConnected && !before.ebayConnected && syncQuietly({ lookBack: true }),
      ),
    ];
    syncQuietly();
    return () => stops.forEach((stop) => stop());
  }

  const dismissNews = (itemIds) =>
    records.change((draft) => {
      for (const id of itemIds) draft.update('items', id, (item) => withEbay(item, { news: null }));
    });

  return { start, syncQuietly, syncSales: () => syncInTurn({ lookBack: true }), dismissNews };
}
