const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// Notifications are local. The push entitlement that expo-notifications adds would also keep a
// free Apple developer account from signing the app.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// expo-task-manager declares background fetch, which neither of the app's tasks needs.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) => withoutPush(withoutBackgroundFetch(config));
