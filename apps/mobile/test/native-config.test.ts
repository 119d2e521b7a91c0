import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { HOME_DOMAINS } from '@/utils/server-address';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const MOBILE = fileURLToPath(new URL('..', import.meta.url));
const CACHE = join(MOBILE, '../../.cache');
let project, infoPlist, manifest;

function expo(args: string[], settings = {}) {
	return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		cwd: project,
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings },
		encoding: 'utf8',
		stdio: ['ignore', 'pipe', 'pipe'],
	});
}
const read = (path: string) => readFileSync(join(project, path), 'utf8');

// Generates the real projects in a copy, so that a developer's own are left alone.
beforeAll(async () => {
	mkdirSync(CACHE, { recursive: true });
	project = mkdtempSync(join(CACHE, 'prebuild-'));
	for (const name of ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets'])
		cpSync(join(MOBILE, name), join(project, name), { recursive: true });
	expo(['prebuild', '--no-install'], { APP_ID: 'org.example.ours' });
	infoPlist = plist.parse(read('ios/CouplesJournal/Info.plist'));
	const path = join(project, 'android/app/src/main/AndroidManifest.xml');
	({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

function androidPermissions(isRemoved: boolean) {
	return manifest['uses-permission']
		.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
		.map(({ $ }) => $['android:name'].split('.').at(-1))
		.sort();
}

test('iOS names only the permissions that the docs list', () => {
	expect(
		Object.keys(infoPlist)
			.filter((key) => key.endsWith('UsageDescription'))
			.sort(),
	).toEqual([
		'NSCalendarsFullAccessUsageDescription',
		'NSCalendarsUsageDescription',
		'NSFaceIDUsageDescription',
		'NSLocalNetworkUsageDescription',
		'NSLocationWhenInUseUsageDescription',
		// These two are never asked for. The App Store wants a text for whatever a library links.
		'NSMotionUsageDescription',
		'NSPhotoLibraryAddUsageDescription',
		'NSPhotoLibraryUsageDescription',
	]);
	expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS has the scene life cycle', () => {
	const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
	expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('a free Apple ID can sign the default build, and push is an option', () => {
	expect(plist.parse(read('ios/CouplesJournal/CouplesJournal.entitlements'))).toEqual({});
	expect(read('ios/CouplesJournal.xcodeproj/project.pbxproj')).toContain('org.example.ours');

	const printed = expo(['config', '--type', 'introspect', '--json'], { APPLE_PUSH: 'true' });
	const { entitlements } = JSON.parse(printed)._internal.modResults.ios;
	expect(entitlements).toEqual({ 'aps-environment': 'development' });
}, 120_000);

test('plain HTTP reaches every home name that the app accepts, and on iOS no other', () => {
	const allowed = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };
	// NSAllowsLocalNetworking covers .local, bare names and IP addresses.
	const others = HOME_DOMAINS.filter((domain) => domain !== 'local');
	expect(infoPlist.NSAppTransportSecurity).toEqual({
		NSAllowsArbitraryLoads: false,
		NSAllowsLocalNetworking: true,
		NSExceptionDomains: Object.fromEntries(others.map((domain) => [domain, allowed])),
	});
	expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

test('Android’s release key is set after the template’s debug key, and so replaces it', () => {
	const gradle = read('android/app/build.gradle');
	expect(gradle).toContain("applicationId 'org.example.ours'");
	const [, script] = /apply from: new File\(rootDir, '(.+)'\)\n$/.exec(gradle);
	expect(read(join('android', script))).toContain('signingConfig = signingConfigs.release');
});

test('Android asks only for what the app uses, and strips what libraries add', () => {
	expect(androidPermissions(false)).toEqual([
		'ACCESS_COARSE_LOCATION',
		'ACCESS_FINE_LOCATION',
		'BILLING',
		'INTERNET',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'VIBRATE',
	]);
	expect(androidPermissions(true)).toEqual([
		'CAMERA',
		'READ_CALENDAR',
		'READ_EXTERNAL_STORAGE',
		'READ_MEDIA_IMAGES',
		'RECORD_AUDIO',
		'SYSTEM_ALERT_WINDOW',
		'WRITE_CALENDAR',
		'WRITE_EXTERNAL_STORAGE',
	]);
});

test('Android keeps the journal out of backups, and has room for it', () => {
	expect(manifest.application[0].$['android:allowBackup']).toBe('false');
	expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});
