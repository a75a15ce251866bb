const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const without = (key) => (file) => {
  delete file.modResults[key];
  return file;
};

/** expo-widgets always asks for Live Activities and their remote push. We use neither. */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, without('aps-environment')),
    without('NSSupportsLiveActivities'),
  );
