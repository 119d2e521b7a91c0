import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { beforeAll, expect, test } from 'vitest';

let native;

// What `expo prebuild` would write, after every config plugin has run.
beforeAll(() => {
	const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
	const printed = execFileSync(
		process.execPath,
		[cli, 'config', '--type', 'introspect', '--json'],
		{
			cwd: fileURLToPath(new URL('..', import.meta.url)),
			env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
			encoding: 'utf8',
			stdio: ['ignore', 'pipe', 'pipe'],
		},
	);
	native = JSON.parse(printed)._internal.modResults;
});

function androidPermissions(isRemoved: boolean) {
	return native.android.manifest.manifest['uses-permission']
		.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
		.map(({ $ }) => $['android:name'].split('.').at(-1))
		.sort();
}

test('iOS asks only for Face ID, the home network, a place while in use, and photos', () => {
	const { infoPlist } = native.ios;
	expect(
		Object.keys(infoPlist)
			.filter((key) => key.endsWith('UsageDescription'))
			.sort(),
	).toEqual([
		'NSFaceIDUsageDescription',
		'NSLocalNetworkUsageDescription',
		'NSLocationWhenInUseUsageDescription',
		'NSPhotoLibraryUsageDescription',
	]);
	expect(infoPlist.UIBackgroundModes).toBeUndefined();
	expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android asks only for what the app uses, and strips what libraries add', () => {
	expect(androidPermissions(false)).toEqual([
		'ACCESS_COARSE_LOCATION',
		'ACCESS_FINE_LOCATION',
		'BILLING',
		'INTERNET',
		'READ_EXTERNAL_STORAGE',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'VIBRATE',
		'WRITE_EXTERNAL_STORAGE',
	]);
	expect(androidPermissions(true)).toEqual([
		'CAMERA',
		'READ_MEDIA_IMAGES',
		'RECORD_AUDIO',
		'SYSTEM_ALERT_WINDOW',
	]);
});

test('Android keeps the journal out of backups, and has room for it', () => {
	expect(native.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
	expect(native.android.gradleProperties).toContainEqual({
		type: 'property',
		key: 'AsyncStorage_db_size_in_MB',
		value: '200',
	});
});
