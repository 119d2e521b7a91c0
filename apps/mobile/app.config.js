/** Push on Android needs the builder's own Firebase project, so its file is a setting. */
module.exports = ({ config }) => ({
	...config,
	android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
});
