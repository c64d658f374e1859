// Config plugin. expo-notifications claims Apple's push entitlement, but our reminders are all local.
// Plugins edit native files last to first, so this one stands before expo-notifications in app.json.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
