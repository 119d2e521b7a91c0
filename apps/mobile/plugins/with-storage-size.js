const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB, too little for a cache beside weeks of unsent writing. */
module.exports = (config, { megabytes }) =>
	withGradleProperties(config, (gradle) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradle.modResults,
			'AsyncStorage_db_size_in_MB',
			String(megabytes),
		);
		return gradle;
	});
