// The listing editor by hand: typing, photos and saving.
const sharp = require('sharp');
const { samplePicture } = require('../dev/samples/pictures');
const { test, expect, expectAccessible, button, goBack } = require('./support');
const {
  field,

  readyItem,
  inHaul,
  openFromHaul,
  startListing,
  addPhotos,
  openGuide,
  copy,
} = require('./support/listing');

test('offline, a listing is made by hand, copied, and kept', async ({ page, context, openApp, phone }) => {
  const { user } = await openApp();
  await startListing(page);
  await expect(page.getByText('To post, add a title and an asking price.')).toBeVisible();
  await expectAccessible(page);
  expect(await phone.storedRecords(user, 'items')).toEqual([]);

  await context.setOffline(true);
  await addPhotos(page, phone, { front: 'flannel-shirt' });
  await expect(button(page, 'Write listing')).toBeDisabled();
  await field(page, 'Title').pressSequentially('Red flannel shirt');
  await field(page, 'Asking price').fill('1.234');
  await expect(page.getByText('Enter dollars and cents, such as 7.99.')).toBeVisible();
  await expect(button(page, 'Copy for…')).toBeDisabled();
  await field(page, 'Asking price').fill('18,5');
  await field(page, 'Style tags').pressSequentially('grunge, 90s');
  await button(page, 'Condition: Choose').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Fair/ }).click();
  await button(page, 'Edit cost').click();
  await field(page, 'What you paid').fill('20');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Loss on eBay').locator('..')).toContainText('−$4.25');

  await expect(button(page, 'Publish to eBay')).toBeDisabled();
  await expect(page.getByText('Offline: you can copy, but not publish.')).toBeVisible();
  await openGuide(page, 'Depop');
  expect(await copy(page, 'description')).toBe('Red flannel shirt\n\nCondition: Fair\n\n#grunge #90s');
  expect(await phone.storedRecords(user, 'items')).toMatchObject([
    {
      title: 'Red flannel shirt',
      askingPrice: 1850,
      cost: 2000,
      styleTags: ['grunge', '90s'],
      state: 'draft',
    },
  ]);
});

test('a photo is kept upright at 1600 px, and is saved without its GPS', async ({ page, openApp, phone }) => {
  const atHome = await sharp(await samplePicture('flannel-shirt'))
    .resize(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 12/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect((await sharp(atHome).metadata()).exif).toBeDefined();

  await openApp({ records: inHaul(readyItem({ photos: [], flaws: [] })) });
  await openFromHaul(page);
  await addPhotos(page, phone, { front: atHome });
  await openGuide(page, 'Poshmark');
  const { bytes } = await phone.shared(button(page, 'Save 1 photo to camera roll'));
  const { width, height, exif, xmp } = await sharp(bytes).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 });
  await expect(page.getByText('1 photo saved to your camera roll.')).toBeVisible();
});

test('photos are taken, replaced and removed, and a bad one stops no other', async ({
  page,
  openApp,
  phone,
}) => {
  const { user } = await openApp();
  await startListing(page);
  await button(page, 'Write listing').click();
  await button(page.getByRole('dialog', { name: 'Add front photo' }), 'Take photo').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Add photo').click();
  await page.getByRole('radio', { name: 'A flaw' }).click();
  await phone.pickPhotos(
    button(page, 'Choose from library'),
    'stained-cuff',
    Buffer.from('not a picture'),
    'sharp-tag',
  );
  await expect(page.getByRole('alert')).toContainText('Added 2 of 3.');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Flaw 2 photo').click();
  await page.getByRole('radio', { name: 'Tag' }).click();
  await button(page, 'Replace').click();
  await phone.pickPhotos(button(page, 'Choose from library'), 'blurred-tag');
  await button(page, 'Flaw photo').click();
  await button(page, 'Remove').click();
  await button(page, 'Remove photo').click();

  await expect(button(page, 'Add flaw photo')).toBeVisible();
  await expect.poll(() => phone.storedPhotos(user)).toHaveLength(2);
  expect(await phone.storedRecords(user, 'items')).toMatchObject([
    { photos: [{ kind: 'front' }, { kind: 'tag' }] },
  ]);
});

test('a failed save is shown, and the text outlasts leaving the editor', async ({ page, openApp, phone }) => {
  const { user } = await openApp({ records: inHaul(readyItem()) });
  await openFromHaul(page);
  await page.evaluate(() => {
    const { storage } = window.flipwrenDev.services;
    const { multiSet } = storage;
    window.diskIsFull = true;
    storage.multiSet = (rows) =>
      window.diskIsFull ? Promise.reject(new Error('disk full')) : multiSet(rows);
  });
  await field(page, 'Measurements').fill('Sleeve 25 in');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await expectAccessible(page);

  await goBack(page);
  await button(page, 'Leave').click();
  await openFromHaul(page);
  await expect(field(page, 'Measurements')).toHaveValue('Sleeve 25 in');
  await page.evaluate(() => (window.diskIsFull = false));
  await phone.returnToApp();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await phone.storedRecords(user, 'items')).toMatchObject([{ measurements: 'Sleeve 25 in' }]);
});

test('the editor leads to the item’s own screen', async ({ page, openApp }) => {
  await openApp({ records: inHaul(readyItem()) });
  await openFromHaul(page);
  await button(page, /^Item details/).click();
  await expect(button(page, 'Mark sold')).toBeVisible();
});
