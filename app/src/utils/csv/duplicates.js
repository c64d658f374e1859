// Tells which imported items the stock already has. Each stock item accounts for one imported item at most,
// so three like rows are three items, and importing them again adds none.
const plain = (text) => (text ?? '').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();

// Day and month are sorted, so that the key survives another answer to which of them comes first.
function dayKey(iso) {
  if (!iso) return '';
  const date = new Date(iso);
  return [date.getFullYear(), ...[date.getMonth() + 1, date.getDate()].sort()].join('-');
}

/** Three lines: what the thing is, what it cost, and what changes as its seller keeps the sheet up. */
export function importKeyOf(item) {
  const thing = [...[item.title, item.brand, item.size, item.stockCode].map(plain), dayKey(item.purchasedAt)];
  const markets = item.postings.map(({ market }) => market);
  const standing = [plain(item.bin), item.askingPrice, item.soldPrice, dayKey(item.soldAt), ...markets];
  return [thing.join('|'), item.cost, standing.join('|')].join('\n');
}

const keyLines = (item, count) => item.importKey?.split('\n', count).join('\n');

// Surest first. Each gives the key of an imported item, then of a stock item if that differs.
const MATCHERS = [
  // A row of our export may have been copied, ID and all, to start a new item.
  [(item) => item.id && `${item.id}|${plain(item.title)}`],
  [(item) => item.id],
  [(item) => item.importKey],
  [(item) => keyLines(item, 2)],
  [(item) => item.stockCode && `${plain(item.stockCode)}|${plain(item.title)}`],
  // A cost that was missing may have been filled in since.
  [(item) => `${keyLines(item, 1)}\n0`, (held) => keyLines(held, 2)],
];

/** Steps that return `{ fresh, known }`: the items that are new to `stock`, and those it has. */
export function* duplicateSteps(items, stock) {
  const fresh = new Set(items);
  const unclaimed = new Set(stock);
  for (const [pass, [keyOf, heldKeyOf = keyOf]] of MATCHERS.entries()) {
    if (fresh.size === 0 || unclaimed.size === 0) break;
    const byKey = new Map();
    for (const held of unclaimed) {
      const key = heldKeyOf(held);
      if (byKey.has(key)) byKey.get(key).push(held);
      else if (key) byKey.set(key, [held]);
      yield pass / MATCHERS.length;
    }
    for (const item of fresh) {
      if (unclaimed.delete(byKey.get(keyOf(item))?.pop())) fresh.delete(item);
      yield (pass + 0.5) / MATCHERS.length;
    }
  }
  return { fresh: [...fresh], known: items.filter((item) => !fresh.has(item)) };
}
