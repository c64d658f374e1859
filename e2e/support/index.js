// What every spec imports: Playwright's `test` with our fixtures, and the helpers.
const { test: base, expect } = require('@playwright/test');
const { SAMPLES } = require('../../dev/samples/items');
const { expectAccessible } = require('./accessibility');
const { openApp } = require('./open-app');
const { phoneOf } = require('./phone');
const records = require('./records');
const { startSite } = require('./site');
const steps = require('./steps');

// Chromium's own remarks, such as on a refusal or a lost connection that a test brings about.
// The last is expo-camera's, when the camera is left just as it starts.
const NOT_OURS = /^(Failed to load resource|Canvas2D:)/;

const test = base.extend({
  /** For `startStack`, as in `test.use({ stackOptions: { ebay: false } })` at the top of a file. */
  stackOptions: [{}, { scope: 'worker', option: true }],

  site: [
    async ({ stackOptions }, provide) => {
      const site = await startSite(stackOptions);
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** The worker's stack, with every switch back at rest. */
  stack: async ({ site }, provide) => {
    site.model.reset();
    site.ebay?.reset();
    site.inbox.setFailure(null);
    await site.accounts.clearDailyLimits();
    await provide(site);
  },

  openApp: ({ page, stack }, provide) => provide((options) => openApp(page, stack, options)),
  phone: ({ page }, provide) => provide(phoneOf(page)),

  /** Fails any test that leaves an error or warning here. One that expects some takes them out. */
  consoleProblems: [
    async ({ context }, provide) => {
      const problems = [];
      context.on('weberror', (failure) => problems.push(failure.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text());
        if (isProblem) problems.push(message.text());
      });
      await provide(problems);
      expect(problems, 'errors and warnings in the console').toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { test, expect, expectAccessible, SAMPLES, ...records, ...steps };
