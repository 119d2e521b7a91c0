// The settings of a build, which docs/hosting/phone.md describes.
const { APP_ID, APPLE_PUSH, APPLE_TEAM_ID, GOOGLE_SERVICES_FILE, ROUTES_FOLDER } = process.env;

if (APPLE_PUSH && !['true', 'false'].includes(APPLE_PUSH))
	throw new Error('APPLE_PUSH: give true or false');
const hasApplePush = APPLE_PUSH === 'true';

module.exports = ({ config }) => ({
	...config,
	ios: {
		...config.ios,
		bundleIdentifier: APP_ID || config.ios.bundleIdentifier,
		appleTeamId: APPLE_TEAM_ID,
	},
	android: {
		...config.android,
		package: APP_ID || config.android.package,
		googleServicesFile: GOOGLE_SERVICES_FILE,
	},
	plugins: hasApplePush ? config.plugins : ['./plugins/without-push', ...config.plugins],
	// The benchmark builds its baseline from other routes and everything else alike.
	extra: { router: { root: ROUTES_FOLDER } },
});
