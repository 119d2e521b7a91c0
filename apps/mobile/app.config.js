module.exports = ({ config }) => ({
	...config,
	// Push on Android needs the builder's own Firebase project, so its file is a setting.
	android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
	// The benchmark builds its baseline from other routes and everything else alike.
	extra: { router: { root: process.env.ROUTES_FOLDER } },
});
