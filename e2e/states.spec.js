// The states that an ordinary day doesn't reach: loading, damaged data, and the longest text with the largest amounts.
const {
  test,
  expect,
  expectAccessible,
  button,
  goBack,
  haulRecord,
  itemRecord,
  openTab,
  posting,
} = require('./support');

const setStored = (page, user, key, value) =>
  page.evaluate((row) => localStorage.setItem(...row), [`flipwren/${user.id}/${key}`, value]);

/** Text that runs past the edge of the screen. */
const overflowingText = (page) =>
  page
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
        .map((text) => text.textContent),
    );

test('the camera works while the stock is still loading, and the other tabs say so', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'flipwrenDev', {
      configurable: true,
      set(value) {
        const { storage } = value.services;
        const { multiGet } = storage;
        storage.multiGet = (keys) => (keys[0].includes('/items/') ? new Promise(() => {}) : multiGet(keys));
        Object.defineProperty(window, 'flipwrenDev', { value });
      },
    }),
  );
  await openApp({ records: { items: [itemRecord('paperback')] } });
  await expect(button(page, 'Take photo')).toBeEnabled();
  for (const tab of ['Haul', 'Inventory']) {
    await openTab(page, tab);
    await expect(page.getByText(`Loading your ${tab}`)).toBeVisible();
    await expectAccessible(page);
  }
});

test('a damaged record is reported, and data from a newer version asks for an update', async ({
  page,
  openApp,
}) => {
  const { user } = await openApp();
  await setStored(page, user, 'items/broken', '{"id":');
  await page.reload();
  await expect(page.getByRole('dialog')).toContainText('1 record couldn’t be read');
  await expectAccessible(page);

  await setStored(page, user, 'format', '99');
  await page.reload();
  await expect(page.getByText('Update the app to open it')).toBeVisible();
  await expectAccessible(page);
  await setStored(page, user, 'format', '1');
  await button(page, 'Try again').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a crash shows one plain screen with a way back', async ({ page, openApp, consoleProblems }) => {
  await openApp({ pro: true });
  await page.evaluate(() => {
    window.formatting = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.evaluate(
    () => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', window.formatting),
  );
  expect(consoleProblems.splice(0)).not.toEqual([]);
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('very long text and a $100,000 loss stay on a small screen, from haul to sale', async ({
  page,
  openApp,
}) => {
  const haul = haulRecord();
  const item = itemRecord('film-camera', {
    haulId: haul.id,
    title: `Rangefinder ${'W'.repeat(40)} camera in black paint with its collapsible lens, leather case, papers and box`,
    brand: 'The Northern Optical and Instrument Works',
    bin: 'Garage, top shelf, behind the holiday lights',
    cost: 10_000_000,
    askingPrice: 9_999_999,
    priceMin: 100,
    priceMax: 10_000_000,
    postings: ['ebay', 'poshmark', 'facebook', 'craigslist', 'nextdoor'].map((market) => posting(market)),
  });
  async function expectWhole(text) {
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
    expect(await overflowingText(page)).toEqual([]);
    await expectAccessible(page);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ records: { hauls: [haul], items: [item] } });
  await openTab(page, 'Haul');
  await expectWhole('−$99,926.56');
  await button(page, /^Rangefinder/).click();
  await expectWhole('Where this is too long');
  await button(page, 'Edit range').click();
  await page.getByLabel('Low end').fill('99,000');
  await button(page, 'Save').click();
  await expectWhole('Estimated to sell for $99,000 to $100,000.');
  await goBack(page);
  await openTab(page, 'Inventory');
  await expectWhole('$99,999.99');
  await button(page, /^Rangefinder/).click();
  await expectWhole('Stock details');
  await button(page, 'Mark sold').click();
  await page.getByLabel('Sale price').fill('1');
  await page.getByRole('radio', { name: 'Facebook' }).click();
  await button(page, 'Save sale').click();
  await expectWhole('−$99,999.00');
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: /^Sold/ }).click();
  await expectWhole('Tied up in stock');
});
