const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications always adds. Crosslet schedules only local notifications. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
