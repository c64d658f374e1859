// What the seller would keep at their asking price. These figures are private: no public text is built from them.
import { refusalOf } from './profit.js';
import { estimatedFee } from './sales.js';

export const profitAt = (item, market, price, settings, listingFee = 0) =>
  price - listingFee - estimatedFee(item, market, price, settings) - item.cost;

/** Why a marketplace doesn't take the item. Only a price check says what kind of thing it is. */
export const refusalFor = (item, market) => item.estimate && refusalOf(market, item.estimate);

/** `{ market, profit }` on each of the seller's marketplaces that takes the item, best first. */
export const askingProfits = (item, settings) =>
  settings.marketplaces
    .filter((market) => item.askingPrice != null && !refusalFor(item, market))
    .map((market) => ({ market, profit: profitAt(item, market, item.askingPrice, settings) }))
    .sort((a, b) => b.profit - a.profit);
