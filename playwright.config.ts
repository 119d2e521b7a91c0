import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/lib/chromium.js';

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './e2e/support/build.ts',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	// A test that passes only the second time is listed as flaky, and is not counted as passed.
	retries: process.env.CI ? 1 : 0,
	// Generous, because they only matter when something is wrong or the machine is busy.
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: 'list',
	use: {
		...PHONE,
		timezoneId: 'UTC',
		// Each context would download the whole app again. The tests of the worker allow it.
		serviceWorkers: 'block',
		launchOptions: launchOptions(),
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
	},
});
