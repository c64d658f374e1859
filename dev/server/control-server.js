// What the dev controls talk to: sample pictures, mailed codes and the stand-ins' switches. Always on loopback.
const { once } = require('node:events');
const cors = require('cors');
const express = require('express');
const { PICTURES, samplePicture } = require('../samples/pictures');
const { createSwitchboard } = require('./switchboard');

async function startControlServer({ port, appOrigins, accounts, inbox, model, ebay }) {
  const switchboard = createSwitchboard({ accounts, model, ebay });
  const describeSwitch = ({ press, isOn, ...shown }) => ({ ...shown, on: isOn?.() });
  const describeMail = ({ to, code }) => ({ to, code });

  const app = express();
  // It shows sign-in codes, so no page but the app's may read it.
  app.use((req, res, next) => (appOrigins.includes(req.get('Origin')) ? next() : res.sendStatus(403)));
  app.use(cors({ origin: appOrigins }));

  app.get('/state', (_req, res) => {
    res.json({
      answersAreSamples: Boolean(model),
      mail: inbox.messages.slice(-1).map(describeMail)[0] ?? null,
      pictures: PICTURES.map(({ id, label, verdict }) => ({ id, label, verdict })),
      switchboard: Object.entries(switchboard).map(([heading, switches]) => ({
        heading,
        switches: switches.map(describeSwitch),
      })),
    });
  });
  app.get('/pictures/:id', async (req, res) => res.type('jpeg').send(await samplePicture(req.params.id)));
  app.post('/test-logins', async (_req, res) => {
    await accounts.ensureTestLogins();
    res.sendStatus(204);
  });
  app.post('/switches/:heading/:label', async (req, res) => {
    await switchboard[req.params.heading].find(({ label }) => label === req.params.label).press();
    res.sendStatus(204);
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startControlServer };
