// The app's own Expo config, with its relative paths re-rooted to this folder and the browser added.
const { expo } = require('../app/app.json');

const reRoot = (_key, value) => (typeof value === 'string' ? value.replace(/^\.\//, '../app/') : value);

module.exports = {
  ...JSON.parse(JSON.stringify(expo), reRoot),
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../app/assets/favicon.png' },
};
