const sharp = require('sharp');
const { MARKET_IDS } = require('@flipwren/common/markets');
const { samplePicture } = require('../dev/samples/pictures');
const {
  test,
  expect,
  expectAccessible,
  checkRecord,
  SAMPLES,
  bestProfit,
  button,
  goBack,
  openTab,
  verdictOf,
} = require('./support');

async function openVerdict(page) {
  await button(page, 'Recent').click();
  await button(page, /Tag \$/).click();
}

test('marketplaces run from best to worst, and the others fold away', async ({ page, openApp }) => {
  const marketplaces = ['ebay', 'poshmark', 'depop', 'nextdoor', 'etsy'];
  await openApp({
    settings: { marketplaces, ownFees: {} },
    records: { checks: [checkRecord('leather-boots')] },
  });
  await openVerdict(page);
  await expect(page.getByRole('row')).toHaveText([
    'MarketplacePriceFeeProfit',
    'PoshmarkBest$72$14.40$54.60',
    'eBay$64$9.10$51.90',
    'Depop$52$2.17$46.83',
    'NextdoorNo estimate',
    'EtsyVintage only',
  ]);
  await expect(page.getByText('confirm', { exact: true })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Other marketplaces').click();
  await expect(page.getByRole('table', { name: 'Other marketplaces' }).getByRole('row')).toHaveCount(6);
});

test('corrections and later settings change the verdict on the phone', async ({ page, openApp, stack }) => {
  await openApp({ records: { checks: [checkRecord('pottery-vase')] } });
  await openVerdict(page);
  await expect(verdictOf(page)).toHaveText('Maybe');
  await expect(page.getByText('Rough guess')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Correct name or prices/).click();
  await page.getByLabel('Likely price on eBay').fill('$40');
  await page.getByLabel('Tag price').fill('7,50');
  await page.getByLabel('Name', { exact: true }).fill('Signed vase & stand');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(verdictOf(page)).toHaveText('Buy');
  await expect(bestProfit(page)).toContainText('$26.90');

  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, 'Sold listings').click();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Sold on eBay' }).click();
  expect(await page.evaluate(() => window.opened)).toContain('_nkw=Signed%20vase%20%26%20stand&LH_Sold=1');
  await button(page, 'Close').click();

  await goBack(page);
  await goBack(page);
  await openTab(page, 'Settings');
  await button(page, /^Minimum profit/).click();
  await page.getByLabel('Minimum profit').fill('60');
  await button(page, 'Save').click();
  await openTab(page, 'Check');
  await openVerdict(page);
  await expect(verdictOf(page)).toHaveText('Pass');
  await button(page, 'Use estimate').click();
  await expect(bestProfit(page)).toContainText('Sells for $12');
  expect(stack.model.callCount()).toBe(0);
});

test("an item that none of the user's marketplaces takes is a Pass, with the reason", async ({
  page,
  openApp,
}) => {
  await openApp({
    settings: { marketplaces: ['depop', 'grailed'] },
    records: { checks: [checkRecord('headphones')] },
  });
  await openVerdict(page);
  await expect(verdictOf(page)).toHaveText('Pass');
  await expect(page.getByText('None of your marketplaces takes this item.')).toBeVisible();
  await expect(page.getByRole('cell')).toHaveText(['No electronics', 'Fashion only']);
  await expectAccessible(page);
});

test('the longest name and the largest amounts stay on a small screen', async ({ page, openApp }) => {
  const estimate = {
    ...SAMPLES['film-camera'].answer,
    itemName:
      'Rangefinder camera in black paint with a collapsible lens, its leather case, papers and <b>original</b> box',
    priceLikely: 9_999_950,
    priceTop: 10_000_000,
  };
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({
    settings: { marketplaces: MARKET_IDS },
    records: { checks: [checkRecord('film-camera', { estimate, tagPrice: 10_000_000 })] },
  });
  await openVerdict(page);
  await expect(page.getByRole('cell').first()).toHaveText('$99,999.50');
  const rightEdges = await page
    .getByRole('cell')
    .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().right));
  expect(Math.max(...rightEdges)).toBeLessThan(304);
  await expectAccessible(page);
});

test('acceptance 12: Share gives a 1080×1920 image with the photo, verdict and profit', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({ records: { checks: [checkRecord('flannel-shirt')] } });
  await openVerdict(page);
  await page.evaluate(() => {
    const note = () =>
      (window.storyText ??= document.body.textContent.match(/Buy[^$]*\+\$[\d.]+estimated.*?Flipwren/)?.[0]);
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
  });
  const { bytes } = await phone.shared(button(page, 'Share'));
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1080, height: 1920 });
  expect(await page.evaluate(() => window.storyText)).toBe(
    'BuyRed plaid flannel shirt+$18.39estimated profit on a $3.00 findFlipwren',
  );

  const pixels = (image, region, side) =>
    sharp(image).extract(region).resize(side, side, { fit: 'fill' }).raw().toBuffer();
  const photo = await sharp(await samplePicture('flannel-shirt'))
    .resize(900, 940)
    .toBuffer();
  const shown = await pixels(bytes, { left: 190, top: 280, width: 700, height: 600 }, 12);
  const wanted = await pixels(photo, { left: 100, top: 100, width: 700, height: 600 }, 12);
  expect(Math.max(...[...shown].map((value, at) => Math.abs(value - wanted[at])))).toBeLessThan(16);
  const [red, green] = await pixels(bytes, { left: 130, top: 1120, width: 20, height: 15 }, 1);
  expect(green - red, 'the green of the Buy tag').toBeGreaterThan(80);
  const lettering = await pixels(bytes, { left: 90, top: 1320, width: 500, height: 110 }, 100);
  expect(Math.max(...lettering.filter((_, at) => at % 3 === 0)), 'the white of the profit').toBeGreaterThan(
    240,
  );
});
