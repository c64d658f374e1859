// Adds to app.json the one thing that differs between builds: the server's address, from FLIPWREN_API_URL.
const { secureApiUrl } = require('./config/secureApiUrl');

module.exports = ({ config }) => {
  const address = process.env.FLIPWREN_API_URL;
  // Bundles can be exported and the settings read with no address; an installable build needs one.
  const apiUrl = address || process.env.EAS_BUILD ? secureApiUrl(address) : undefined;
  return { ...config, extra: { ...config.extra, apiUrl } };
};
