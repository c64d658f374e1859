// Builds the page once, before any worker wants it.
const { ensureWebExport } = require('./web-export');

module.exports = async () => {
  await ensureWebExport();
};
