const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes out the push entitlement that expo-notifications always adds, which a free Apple ID cannot
 * sign. Reminders don't need it. List it first: the changes of earlier plugins are applied later.
 */
module.exports = (config) =>
	withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults['aps-environment'];
		return entitlements;
	});
