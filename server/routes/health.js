// /health: for a load balancer or a monitor.
const { Router } = require('express');
const { sendData } = require('../middleware/replies');
const { checkHealth } = require('../workflows/upkeep');

function healthRoutes(parts) {
  return Router().get('/', async (_req, res) => {
    await checkHealth(parts);
    sendData(res);
  });
}

module.exports = { healthRoutes };
