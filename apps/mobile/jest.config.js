/** Screens (*.test.tsx) run once as an iPhone and once as an Android phone. */
function project(platform) {
	// The preset lists watch plugins, which jest accepts only at the top level.
	const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
	const [transformer, options] = preset.transform['\\.[jt]sx?$'];
	// Metro puts a lazy module in a phone's one bundle, but jest would need Node's own import().
	const babel = [
		transformer,
		{ ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
	];
	return {
		...preset,
		displayName: platform,
		testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
		transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
		transformIgnorePatterns: [
			'/node_modules/(?!(@?react-native|@?expo|standard-navigation|@noble|@scure|@gorhom|@shopify|@formatjs|@reduxjs|react-redux|immer|@zip\\.js|markdown-it|entities|linkify-it|mdurl|uc\\.micro|node-diff3|heroui-native|lucide-react-native))',
			'/node_modules/react-native-reanimated/plugin/',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/screens/no-styles.js',
			'^@/(.*)$': '<rootDir>/src/$1',
			// Under jest a phone has no XMLHttpRequest, so requests leave through Node.
			'^axios$': require.resolve('axios'),
			// It is published only for `import`, which jest does not resolve.
			'^@zip\\.js/zip\\.js/lib/.*$': '<rootDir>/../../node_modules/$0',
			...preset.moduleNameMapper,
		},
		setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/test/screens/set-up.ts'],
	};
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
