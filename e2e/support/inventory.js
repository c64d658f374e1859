// The parts of the inventory and its screens that several specs reach for.
const { itemRecord, minutesAgo, posting } = require('./records');
const { button } = require('./steps');

const daysAgo = (days) => minutesAgo(days * 24 * 60);

/** A shirt that cost $5, live on each of the marketplaces. */
const listedShirt = (markets, fields) =>
  itemRecord('flannel-shirt', {
    title: 'Flannel shirt',
    cost: 500,
    postings: markets.map((market) => posting(market)),
    ...fields,
  });

/** The same, sold on eBay for $40 with a $6 fee. */
const soldShirt = (markets, fields) =>
  listedShirt(markets, {
    soldAt: minutesAgo(1),
    soldMarket: 'ebay',
    soldPrice: 4000,
    soldFee: 600,
    soldFeeIsEstimate: true,
    ...fields,
  });

function partsOf(page) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  return {
    button: (name) => button(page, name),
    tab: byRole('tab'),
    chip: byRole('radio'),
    card: byRole('group'),
    field: byRole('textbox'),
    tick: (market) => byRole('checkbox')(`Removed from ${market}`),
    dialog: page.getByRole('dialog'),
    rows: page.getByRole('button', { name: /(listed|added) (today|yesterday|[\d,]+ days)|sold for/i }),
    banner: page.getByText(/sold items? (is|are) still listed/),
    profit: page.getByRole('status').filter({ hasText: /^Your/ }),
  };
}

module.exports = { daysAgo, listedShirt, soldShirt, partsOf };
