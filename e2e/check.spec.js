const sharp = require('sharp');
const { samplePicture } = require('../dev/samples/pictures');
const {
  test,
  expect,
  expectAccessible,
  bestProfit,
  button,
  enterPrice,
  goBack,
  snap,
  typePrice,
  verdictOf,
} = require('./support');

test('acceptance 2: a $3 item likely to sell for $25 on eBay is a Buy at $18.39', async ({
  page,
  openApp,
}) => {
  await openApp({ settings: { marketplaces: ['ebay'], minProfit: 1000 } });
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Buy');
  await expect(bestProfit(page)).toContainText('$18.39');
  await expect(bestProfit(page)).toContainText('Still a Buy up to $11.39');
  await expect(page.getByText('not guarantees')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, '2 free checks left')).toBeVisible();
  await button(page, 'Recent').click();
  await button(page, /^Red plaid flannel shirt/).click();
  await expect(verdictOf(page)).toHaveText('Buy');
  await expect(page.getByRole('img', { name: 'Your photo of the item' })).toBeVisible();
});

test('acceptance 3: the fast toggle changes the price, profit, wait and fee', async ({ page, openApp }) => {
  await openApp();
  await snap(page, '3');
  await expect(page.getByRole('cell')).toHaveText(['$25', '$3.61', '$18.39']);
  await expect(bestProfit(page)).toContainText('in about 14 days');
  await page.getByRole('tab', { name: 'Fast' }).click();
  await expect(page.getByRole('cell')).toHaveText(['$18', '$2.69', '$12.31']);
  await expect(bestProfit(page)).toContainText(/\$12\.31.*Sells for \$18.*in about 5 days/);
  await expect(verdictOf(page)).toHaveText('Buy');
});

test('the price pad takes $0 to $100,000, never nothing, and remembers the source', async ({
  page,
  openApp,
}) => {
  await openApp();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Check price')).toBeDisabled();
  await typePrice(page, '100000.01');
  await expect(page.getByRole('alert')).toContainText('up to $100,000');
  await expect(button(page, 'Check price')).toBeDisabled();
  await button(page, 'Delete last digit').click();
  await page.getByRole('radio', { name: 'Garage sale' }).click();
  await expectAccessible(page);
  await button(page, 'Check price').click();
  await expect(verdictOf(page)).toHaveText('Pass');
  await expect(bestProfit(page)).toContainText('Loss on eBay−$99,978.61');
  await expectAccessible(page);

  await goBack(page);
  await snap(page, '0');
  await expect(page.getByText('Tag $0.00 · Garage sale')).toBeVisible();
});

test("Pro's check begins at the shutter, and Retake abandons it", async ({ page, openApp, stack, phone }) => {
  const { user } = await openApp({ pro: true });
  stack.model.next({ failure: 'hang' });
  await button(page, 'Take photo').click();
  await expect.poll(stack.model.callCount).toBe(1);
  await button(page, 'Retake').click();
  await expect.poll(() => stack.model.requests[0].abandoned).toBe(true);
  expect([await phone.storedRecords(user, 'checks'), await phone.storedPhotos(user)]).toEqual([[], []]);

  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Buy');
  expect(stack.model.callCount()).toBe(2);
});

test('with the camera denied, a library photo is kept upright, small and without GPS', async ({
  page,
  openApp,
  phone,
}) => {
  const { user } = await openApp({ camera: 'unasked' });
  await button(page, 'Allow camera').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);

  const sideways = await sharp(await samplePicture('leather-boots'))
    .rotate(270)
    .resize(2400, 1800, { fit: 'fill' })
    .withMetadata({ orientation: 6, exif: { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } } })
    .toBuffer();
  await phone.pickPhotos(button(page, 'Choose from library'), sideways);
  await enterPrice(page, '9');
  await expect(page.getByText('Brown leather work boots', { exact: true })).toBeVisible();

  const [name] = await phone.storedPhotos(user);
  const bytes = await page.evaluate(
    async (photo) => [...(await window.flipwrenDev.services.photoFolder(photo.owner).read(photo.name))],
    { owner: user.id, name },
  );
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect([width, height, exif]).toEqual([768, 1024, undefined]);
});

test('a file that is no picture is refused, and nothing is stored', async ({ page, openApp, phone }) => {
  const { user } = await openApp({ pro: true });
  await phone.pickPhotos(button(page, 'Pick a photo or screenshot'), Buffer.from('not a picture'));
  await expect(page.getByRole('dialog', { name: 'No photo' })).toContainText('couldn’t be opened');
  await button(page, 'OK').click();
  expect(await phone.storedPhotos(user)).toEqual([]);
});
