// The server's dev entry: the real server and clients, aimed at stand-ins. `npm run dev`, e2e and bench all run it.
const { LIMITS } = require('../../server/config/limits');
const { readSettings } = require('../../server/config/settings');
const { buildParts } = require('../../server/parts');
const { startServer } = require('../../server/serve');
const { LOCAL_RECEIPTS } = require('../local-receipts');
const { answerCheck } = require('../samples/check-answers');
const { listingAnswer } = require('../samples/listing-answers');
const { createAccounts } = require('./accounts');
const { startControlServer } = require('./control-server');
const { startEbayStandIn } = require('./ebay');
const { startMailInbox } = require('./mail-inbox');
const { startVisionStandIn } = require('./vision-stand-in');

const LOOPBACK = '127.0.0.1';
// Fixed, so that a sign-in outlives a restart.
const JWT_SECRET = 'flipwren-development-only-never-in-a-release';
const SILENT = { info() {}, error() {} };

/**
 * `appOrigin` is where the page is served. `vision` holds the VISION_ settings of a real model, to use in place of
 * the stand-in. `ebay: false` leaves the server without eBay keys. `lanAddress` opens the API to a phone.
 */
async function startStack({
  databaseUrl,
  appOrigin = 'http://localhost',
  apiPort = 0,
  controlPort = 0,
  ebay: withEbay = true,
  vision,
  lanAddress,
  log = SILENT,
  onMail,
}) {
  const appOrigins = ['localhost', LOOPBACK].map(
    (hostname) => Object.assign(new URL(appOrigin), { hostname }).origin,
  );
  const inbox = await startMailInbox({ onMessage: onMail });
  const model = vision
    ? null
    : await startVisionStandIn({ answers: { appraisal: answerCheck, listing: listingAnswer } });
  const ebay = withEbay ? await startEbayStandIn({ host: lanAddress ?? LOOPBACK }) : null;

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    JWT_SECRET,
    HOST: lanAddress ? '0.0.0.0' : LOOPBACK,
    PORT: String(apiPort),
    CORS_ORIGINS: appOrigins.join(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Flipwren <codes@flipwren.test>',
    VISION_URL: model?.url,
    VISION_MODEL: 'default',
    ...vision,
    ...(ebay && {
      ...ebay.env,
      PUBLIC_URL: `http://${lanAddress ?? LOOPBACK}:${apiPort}`,
      // A phone returns by the app's own scheme, which is the default.
      EBAY_RETURN_URL: lanAddress ? '' : `${appOrigin}/consent-return.html`,
    }),
  });
  const parts = buildParts(settings, {
    log,
    limits: { ...LIMITS, shutdownMs: 500 },
    receipts: LOCAL_RECEIPTS,
  });
  const api = await startServer(parts);
  const apiUrl = `http://${lanAddress ?? LOOPBACK}:${api.port}`;
  ebay?.registerServer(apiUrl);

  const handles = { accounts: createAccounts(parts), inbox, model, ebay };
  const controls = await startControlServer({ port: controlPort, appOrigins, ...handles });

  async function close() {
    await api.close();
    await Promise.all([controls, inbox, model, ebay].map((standIn) => standIn?.close()));
  }

  return { ...handles, db: parts.db, apiUrl, apiPort: api.port, controlPort: controls.port, close };
}

module.exports = { startStack };
