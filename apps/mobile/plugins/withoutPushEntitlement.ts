import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the `aps-environment` entitlement that expo-notifications always adds. Local notifications do not need
 * it, and a free Apple developer account cannot sign an app that has it.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
