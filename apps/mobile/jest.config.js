/** Screens (*.test.tsx) run once as an iPhone and once as an Android phone. */
function project(platform) {
	// The preset lists watch plugins, which jest accepts only at the top level.
	const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
	const babel = preset.transform['\\.[jt]sx?$'];
	return {
		...preset,
		displayName: platform,
		testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
		transform: { ...preset.transform, '\\.mjs$': babel },
		transformIgnorePatterns: [
			'/node_modules/(?!(@?react-native|@?expo|standard-navigation|@noble|@scure|@gorhom|@shopify|@formatjs|@reduxjs|react-redux|immer|node-diff3|heroui-native|lucide-react-native))',
			'/node_modules/react-native-reanimated/plugin/',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/screens/no-styles.js',
			'^@/(.*)$': '<rootDir>/src/$1',
			// Under jest a phone has no XMLHttpRequest, so requests leave through Node.
			'^axios$': require.resolve('axios'),
			...preset.moduleNameMapper,
		},
		setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/test/screens/set-up.ts'],
	};
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
