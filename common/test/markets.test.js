const assert = require('node:assert/strict');
const { test } = require('node:test');
const { KINDS } = require('../goods');
const { MARKET_IDS, MARKETS } = require('../markets');

test('the fee file holds the 11 marketplaces', () => {
  assert.equal(
    MARKET_IDS.join(' '),
    'ebay poshmark mercari depop facebook offerup craigslist nextdoor vinted grailed etsy',
  );
});

for (const market of MARKETS) {
  test(`${market.name} has a dated source, whole-cent fees and only known kinds`, () => {
    const rates = [market, ...(market.rates ?? [])];
    const kinds = [
      ...rates.flatMap((rate) => rate.kind ?? []),
      ...(market.takes?.only ?? market.takes?.except ?? []),
    ];
    assert.equal(new URL(market.source).protocol, 'https:');
    assert.match(market.checkedOn, /^\d{4}-\d\d-\d\d$/);
    assert.ok(Number.isInteger(market.titleLimit));
    assert.ok(rates.every(({ percent, fixed }) => percent >= 0 && percent < 100 && Number.isInteger(fixed)));
    assert.deepEqual(
      kinds.filter((kind) => !KINDS.includes(kind)),
      [],
    );
  });
}
