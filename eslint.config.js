import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = 'apps/mobile/src';
const FEATURES = 'apps/server/src/features';
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Each layer of the app may import only those after it. */
const APP_LAYERS = ['app', 'components', 'providers', 'hooks', 'store', 'services', 'utils'];

/** Each feature of the server may import only those after it. One that is not listed comes first. */
const SERVER_FEATURES = [
	'account',
	'timeline',
	'premium',
	'insights',
	'letters',
	'entries',
	'sealing',
	'events',
	'moods',
	'reveals',
	'prompts',
	'sync',
	'auth',
	'notices',
	'photos',
	'writes',
	'restores',
	'circles',
];

const FEATURE_FOLDERS = readdirSync(new URL(FEATURES, import.meta.url), { withFileTypes: true })
	.filter((item) => item.isDirectory())
	.map(({ name }) => name);

function forbid(files, patterns, paths = []) {
	return {
		files,
		ignores: TESTS,
		rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
	};
}

function appLayer(layer, index) {
	const above = APP_LAYERS.slice(0, index).map((name) => `@/${name}/*`);
	const group = [...above, '../*', '!../*.css', '@journal/server/*'];
	return forbid(
		[`${APP}/${layer}/**`],
		[{ group, message: `Import by @/, and one way: ${APP_LAYERS.join(' > ')}.` }],
		[
			{
				name: 'lucide-react-native',
				allowTypeImports: true,
				message: 'Import icons one by one.',
			},
		],
	);
}

/** Uses a second rule, because a later `no-restricted-imports` would replace an earlier one. */
function alsoForbid(files, regex, message) {
	return {
		files,
		ignores: TESTS,
		rules: {
			'@typescript-eslint/no-restricted-imports': [
				'error',
				{ patterns: [{ regex, message }] },
			],
		},
	};
}

function serverFeature(feature) {
	const below = SERVER_FEATURES.slice(SERVER_FEATURES.indexOf(feature) + 1);
	const others = FEATURE_FOLDERS.filter((name) => !below.includes(name));
	return alsoForbid(
		[`${FEATURES}/${feature}/**`],
		`^(\\.\\./)+(features/)?(${others.join('|')})(/|$)`,
		'Features import one way: see SERVER_FEATURES in eslint.config.js, and Listeners in feature.ts.',
	);
}

export default tseslint.config(
	{
		ignores: [
			'**/dist/',
			'.cache/',
			'data/',
			'**/.expo/',
			'apps/mobile/{ios,android}/',
			'test-results/',
		],
	},
	js.configs.recommended,
	tseslint.configs.recommended,
	{
		languageOptions: { globals: globals.node },
		plugins: { import: importPlugin },
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					'newlines-between': 'always',
					alphabetize: { order: 'asc' },
				},
			],
		},
	},
	{
		files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
		ignores: [...TESTS, '**/*.d.ts'],
		rules: {
			'no-console': 'error',
			'import/no-default-export': 'error',
			'max-lines': ['error', { max: 250, skipBlankLines: true }],
			'@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
			'@typescript-eslint/explicit-module-boundary-types': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
		},
	},
	{
		files: [`${APP}/**/*.{ts,tsx}`],
		plugins: { 'react-hooks': reactHooks },
		rules: {
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
					message: 'A phone cannot draw text, even a space, outside a Text.',
				},
			],
		},
	},
	{ files: [`${APP}/app/**`], rules: { 'import/no-default-export': 'off' } },
	APP_LAYERS.map(appLayer),
	alsoForbid(
		[`${APP}/store/engine/**`],
		'^@/store/(?!engine/)[^/]+/',
		'The engine knows no feature. It uses the lists at the top of store/, and what it is handed.',
	),
	FEATURE_FOLDERS.map(serverFeature),
	forbid(
		['packages/core/src/**'],
		[{ group: ['node:*', '@journal/*'], message: 'Core does no I/O.' }],
	),
	forbid(
		['apps/server/src/features/**/*{service,queries}.ts'],
		[{ group: ['**/*routes', 'fastify'], message: 'Routes call services, never the reverse.' }],
	),
	forbid(
		['apps/server/src/features/**/*queries.ts'],
		[
			{
				group: ['**/*routes', '**/*service', 'fastify'],
				message: 'Services call queries, never the reverse.',
			},
		],
	),
	forbid(
		['apps/server/src/features/**/{index,*routes}.ts'],
		[
			{
				group: ['**/*queries', 'kysely'],
				message: 'Routes reach the database through a service.',
			},
		],
	),
	{
		files: [...TESTS, '**/*.cjs', 'apps/mobile/*.js', 'apps/mobile/plugins/**'],
		languageOptions: { globals: { ...globals.jest, ...globals.browser } },
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
);
