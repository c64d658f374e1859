// Pictures of the app alone, and the three-way set from which a screen's layout is reviewed.
const path = require('node:path');
const { PHONE } = require('./chromium');

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT = 1.5;

async function screenshot(page, file) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  return page.screenshot({
    path: file,
    animations: 'disabled',
    style: '#dev-controls .handle { display: none }',
  });
}

/** Runs in the page, and gives the function that undoes it. Spares icons and display type, which the app caps. */
function enlargeText(factor) {
  // A phone doesn't scale text that has `allowFontScaling` off.
  const unscaled = '[data-testid=fixed-size]';
  const enlarged = [...document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        size: parseFloat(fontSize),
        line: parseFloat(lineHeight),
        before: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      };
    })
    .filter(
      ({ element, fontFamily, size }) =>
        size < 34 && !/ionicons/i.test(fontFamily) && !element.closest(unscaled),
    );
  for (const { element, size, line } of enlarged) {
    Object.assign(element.style, {
      fontSize: `${size * factor}px`,
      lineHeight: line ? `${line * factor}px` : '',
    });
  }
  return () => enlarged.forEach(({ element, before }) => Object.assign(element.style, before));
}

async function resize(page, size) {
  await page.setViewportSize(size);
  // One frame delivers the new size, and the next shows what the app made of it.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

const takenIn = new WeakMap();

/** Saves this state at both phone sizes and with large text, and leaves the page as it was. */
async function saveForReview(page, folder, testInfo) {
  takenIn.set(testInfo, (takenIn.get(testInfo) ?? 0) + 1);
  const title = testInfo.title.toLowerCase().replace(/\W+/g, '-').slice(0, 60);
  const stem = path.join(
    folder,
    `${path.basename(testInfo.file, '.spec.js')}.${title}.${takenIn.get(testInfo)}`,
  );
  const original = page.viewportSize();

  await resize(page, PHONE.viewport);
  await screenshot(page, `${stem}.390.png`);
  await resize(page, SMALL_PHONE);
  await screenshot(page, `${stem}.320.png`);
  const undo = await page.evaluateHandle(enlargeText, LARGE_TEXT);
  await screenshot(page, `${stem}.large.png`);
  await undo.evaluate((restore) => restore());
  await resize(page, original);
}

module.exports = { screenshot, saveForReview };
