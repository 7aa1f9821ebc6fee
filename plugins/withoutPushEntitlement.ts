import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications always asks for push, which a local reminder does not need. List this before
 * that plugin: Expo runs their changes in reverse order.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPushEntitlement;
