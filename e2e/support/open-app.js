// Opens the app in a page, signed in to a new account that holds the given records.
const { photoNamesOf } = require('../../app/src/utils/recordFormat.js');
const { PICTURES } = require('../../dev/samples/pictures');
const { TEST_FEES } = require('../../dev/test-logins');
const { dataUrlOf } = require('./phone');

/** `[picture, names]` pairs: the given photos, and the sample that each other name in the records starts with. */
function photosToStore(records, photos) {
  const names = Object.entries(records).flatMap(([type, list]) =>
    list.flatMap((record) => photoNamesOf(type, record)),
  );
  return [
    ...PICTURES.map(({ id }) => [id, names.filter((name) => name.startsWith(`${id}.`))]),
    ...Object.entries(photos).map(([name, picture]) => [picture, [name]]),
  ].filter(([, wanted]) => wanted.length > 0);
}

async function storePhoto(page, accountId, [picture, names]) {
  await page.evaluate(
    async (photo) => {
      const folder = window.flipwrenDev.services.photoFolder(photo.accountId);
      const bytes = new Uint8Array(await (await fetch(photo.url)).arrayBuffer());
      for (const name of new Set(photo.names)) await folder.write(name, bytes);
    },
    { accountId, names, url: await dataUrlOf(picture) },
  );
}

/** `camera` is a sample's id; 'webcam' for Chromium's own test device; or 'unasked', which refuses when asked. */
async function setUpCamera(page, camera) {
  if (camera === 'webcam') await page.context().grantPermissions(['camera']);
  const sampleId = ['webcam', 'unasked'].includes(camera) ? null : camera;
  await page.evaluate((id) => localStorage.setItem('flipwren-dev/camera', JSON.stringify(id)), sampleId);
}

/**
 * Gives `{ token, user }`. `records` holds lists of `checks`, `hauls` and `items`, and `photos` a picture for each
 * name. The other options (pro, email, password, freeChecksUsed, freeListingsUsed) describe the account.
 */
async function openApp(page, site, options = {}) {
  const {
    signedIn = true,
    onboarded = true,
    camera = 'flannel-shirt',
    settings,
    records = {},
    photos = {},
    storage,
    ...account
  } = options;
  await page.goto(storage ? `${site.appUrl}&storage=${storage}` : site.appUrl);
  await setUpCamera(page, camera);
  if (!signedIn) return null;

  const session = await site.accounts.signUp(account);
  const seed = {
    ...session,
    records: { settings: [{ id: 'main', onboarded, ownFees: TEST_FEES, ...settings }], ...records },
  };
  // As text, since Playwright is slow to pass thousands of objects.
  await page.evaluate((text) => window.flipwrenDev.seedAccount(JSON.parse(text)), JSON.stringify(seed));
  for (const photo of photosToStore(records, photos)) await storePhoto(page, session.user.id, photo);
  await page.reload();
  return session;
}

module.exports = { openApp };
