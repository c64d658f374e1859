// `node e2e/readme-picture.js` remakes docs/screens.png from the running app and the sample pictures.
const path = require('node:path');
const sharp = require('sharp');
const { withBrowser } = require('../bench/support/browser');
const { checkRecord, itemRecord, minutesAgo, posting } = require('./support/records');
const { button, goBack, openTab } = require('./support/steps');

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];
const DAY = 24 * 60;
const CORNERS = Buffer.from(`<svg><rect width="${WIDTH}" height="${HEIGHT}" rx="26"/></svg>`);

const checks = ['flannel-shirt', 'paperback', 'headphones', 'denim-jacket'].map((id, n) =>
  checkRecord(id, { inScan: true, createdAt: minutesAgo(n + 1) }),
);
const items = [
  ['denim-jacket', 6200, 3, ['depop', 'ebay', 'grailed']],
  ['film-camera', 8500, 9, ['ebay', 'etsy']],
  ['leather-boots', 7200, 12, ['poshmark', 'mercari']],
  ['casserole-dish', 3400, 20, ['etsy', 'facebook']],
  ['pottery-vase', 1400, 41, ['mercari']],
].map(([id, askingPrice, days, markets], n) =>
  itemRecord(id, {
    askingPrice,
    bin: String(n + 1),
    postings: markets.map((market) => posting(market, { postedAt: minutesAgo(days * DAY) })),
  }),
);

async function takeScreens({ page, phone, openApp }) {
  const screens = [];
  const take = () => page.waitForTimeout(800).then(async () => screens.push(await phone.screenshot()));
  const marketplaces = ['ebay', 'poshmark', 'depop', 'etsy'];
  await openApp({
    pro: true,
    settings: { marketplaces, ownFees: {}, scanMode: true },
    records: { checks, items },
  });
  await take();
  await button(page, /^Red plaid/).click();
  await take();
  await button(page, 'Add to haul').click();
  await button(page, 'View haul').click();
  await button(page, /^Red plaid/).click();
  await button(page, /^Add tag/).click();
  await phone.pickPhotos(button(page, 'Choose from library'), 'sharp-tag');
  await button(page, 'Write listing').click();
  await page.getByText('Nothing left to confirm').waitFor();
  await take();
  await goBack(page);
  await openTab(page, 'Inventory');
  await take();
  return screens;
}

withBrowser(takeScreens).then(async (screens) => {
  const rounded = await Promise.all(
    screens.map((png) =>
      sharp(png)
        .composite([{ input: CORNERS, blend: 'dest-in' }])
        .toBuffer(),
    ),
  );
  const size = { width: GAP + screens.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#E6EAF4' } })
    .composite(rounded.map((input, n) => ({ input, left: GAP + n * (WIDTH + GAP), top: GAP })))
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, '..', 'docs', 'screens.png'));
});
