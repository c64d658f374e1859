// Holds whatever is on the screen to axe's rules.
const { expect, test } = require('@playwright/test');
const { source } = require('axe-core');
const { saveForReview } = require('./screenshots');

/** Every state worth checking is also worth a look, so with SCREENSHOTS set to a folder it is saved there. */
async function expectAccessible(page) {
  if (process.env.SCREENSHOTS) await saveForReview(page, process.env.SCREENSHOTS, test.info());
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '#dev-controls' }, { resultTypes: ['violations'] }),
  );
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
  expect(problems, 'serious accessibility problems').toEqual([]);
}

module.exports = { expectAccessible };
