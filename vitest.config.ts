import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const mobileSource = fileURLToPath(new URL('apps/mobile/src/', import.meta.url));

export default defineConfig({
	test: {
		testTimeout: 120_000,
		hookTimeout: 60_000,
		projects: [
			{ extends: true, test: { name: 'core', include: ['packages/core/src/**/*.test.ts'] } },
			{ extends: true, test: { name: 'server', include: ['apps/server/**/*.test.ts'] } },
			{
				// The app's logic against the real server. Screens (*.test.tsx) run under jest-expo.
				extends: true,
				resolve: { alias: { '@/': mobileSource } },
				test: { name: 'app', include: ['apps/mobile/{src,test}/**/*.test.ts'] },
			},
		],
	},
});
