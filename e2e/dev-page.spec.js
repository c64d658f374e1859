// The page that `npm run dev` serves: the phone's frame, the test logins and the dev controls.
const { test, expect, button, enterPrice, snap, checkRecord, SAMPLES } = require('./support');

const controlsOf = (page) => page.getByRole('complementary', { name: 'Dev controls' });

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('a test login and a sample picture lead to the worked example', async ({ page, openApp }) => {
    await openApp({ signedIn: false, camera: 'unasked' });
    const controls = controlsOf(page);
    await expect(controls).toContainText('Prices and listings here are samples.');
    await Promise.all([page.waitForEvent('load'), button(controls, 'Shirt').click()]);
    await button(controls, 'Enter as Free').click();
    await button(page, 'Start checking').click();
    await snap(page, '3');
    await expect(page.getByText('$18.39').first()).toBeVisible();
  });

  test('sheets stay inside the phone’s frame, and the controls still work beside them', async ({
    page,
    openApp,
    stack,
  }) => {
    await openApp();
    await button(page, 'Take photo').click();
    const frame = await page.locator('body').boundingBox();
    expect(frame.width).toBe(390);
    expect(await page.getByRole('dialog').boundingBox()).toEqual(frame);
    await button(controlsOf(page), 'Fails').click();
    await expect(button(controlsOf(page), 'Fails')).toHaveAttribute('aria-pressed', 'true');
    await enterPrice(page, '3.50');
    await expect(button(page, 'Retry')).toBeVisible();
    expect(stack.model.callCount()).toBe(1);
  });

  test('the daily limit can be brought on, and the library can give a sample', async ({ page, openApp }) => {
    await openApp({ pro: true });
    const controls = controlsOf(page);
    const press = (name) => Promise.all([page.waitForResponse(/switches/), button(controls, name).click()]);
    await press('Reach the daily limit');
    await button(controls, 'The library').click();
    await button(controls, 'Boots').click();
    await button(page, 'Pick a photo or screenshot').click();
    await enterPrice(page, '9');
    await expect(page.getByText('Daily limit reached, try tomorrow')).toBeVisible();
    await press('Clear daily limits');
    await button(page, 'Retry').click();
    await expect(
      page.getByText(SAMPLES['leather-boots'].answer.itemName, { exact: true }).first(),
    ).toBeVisible();
  });
});

test('on a narrow window a handle opens the controls, which show the mailed code', async ({
  page,
  openApp,
  stack,
}) => {
  await openApp({ signedIn: false });
  await page.getByLabel('E-mail address').fill('new@example.com');
  await button(page, 'E-mail me a code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await expect(controlsOf(page)).toHaveCount(0);
  await button(page, 'Dev controls').click();
  await expect(controlsOf(page)).toContainText(stack.inbox.codeFor('new@example.com'));
});

test('only the app’s own page can read the control server', async ({ request, stack }) => {
  const stateFor = (headers) => request.get(`http://127.0.0.1:${stack.controlPort}/state`, { headers });
  expect((await stateFor({})).status()).toBe(403);
  expect((await stateFor({ Origin: 'http://localhost:1' })).status()).toBe(403);
  expect((await stateFor({ Origin: new URL(stack.appUrl).origin })).status()).toBe(200);
});

test('each sample picture, taken through the camera, gets its own answer and verdict', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({ pro: true, settings: { scanMode: true } });
  for (const { id, answer, verdict } of Object.values(SAMPLES)) {
    await phone.pointCameraAt(id);
    await snap(page, '3');
    await expect(button(page, `${answer.itemName}: ${verdict}`)).toBeVisible();
  }
});

test('a webcam’s photo gets an answer that is marked as a sample, and is kept in IndexedDB', async ({
  page,
  openApp,
  phone,
}) => {
  const seeded = checkRecord('film-camera');
  const { user } = await openApp({ camera: 'webcam', storage: 'indexeddb', records: { checks: [seeded] } });
  await snap(page, '3');
  await expect(page.getByText(/^Sample: /).first()).toBeVisible();
  await page.reload();
  const photos = (await phone.storedRecords(user, 'checks')).map((check) => check.photo);
  expect(photos).toHaveLength(2);
  expect(await phone.storedPhotos(user)).toEqual(photos.sort());
});

test('a snap in the camera’s very first moment holds the item, not a black frame', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    const tapping = setInterval(() => {
      if (document.querySelector('[aria-modal]')) clearInterval(tapping);
      else document.querySelector('[aria-label="Take photo"]')?.click();
    });
  });
  await openApp();
  await enterPrice(page, '3');
  await expect(page.getByText('Red plaid flannel shirt', { exact: true }).first()).toBeVisible();
});

test('the browser’s photo folder lets go of old addresses, and gives a new one when asked again', async ({
  page,
  openApp,
}) => {
  await openApp({ signedIn: false });
  const found = await page.evaluate(async () => {
    const folder = window.flipwrenDev.services.photoFolder('someone');
    const names = Array.from({ length: 520 }, (_, index) => `${index}.jpg`);
    await Promise.all(names.map((name) => folder.write(name, new TextEncoder().encode(name))));
    const uris = await Promise.all(names.map(folder.uriOf));
    const textAt = (uri) =>
      fetch(uri).then(
        (reply) => reply.text(),
        () => 'revoked',
      );
    return Promise.all([uris[0], uris.at(-1), await folder.uriOf('0.jpg')].map(textAt));
  });
  expect(found).toEqual(['revoked', '519.jpg', '0.jpg']);
});
