const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets a release build reach a server at home over plain http. Android can't limit this to a
 * range of addresses as iOS does, so the app refuses http for any other address itself.
 */
module.exports = (config) =>
	withAndroidManifest(config, (manifest) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
		application.$['android:usesCleartextTraffic'] = 'true';
		return manifest;
	});
