const { withAppBuildGradle } = require('expo/config-plugins');

const LINE = "apply from: new File(rootDir, '../plugins/release-key.gradle')\n";

/** Expo's template signs a release with its public debug key, so anyone could forge an update. */
module.exports = (config) =>
	withAppBuildGradle(config, (gradle) => {
		if (!gradle.modResults.contents.includes(LINE)) gradle.modResults.contents += `\n${LINE}`;
		return gradle;
	});
