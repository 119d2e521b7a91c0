import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { getCurrentPositionAsync } from 'expo-location';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { saveEntry } from '@/store/entries/save-entry';

import { press, type } from './screens/gestures';
import { currentPath, openApp, server, setAppState } from './screens/open-app';

const SECRET = 'The ring is in the blue sock';
const prompt = jest.mocked(authenticateAsync);
const refuse = () => prompt.mockResolvedValue({ success: false, error: 'user_cancel' });
const allow = () => prompt.mockResolvedValue({ success: true });

const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

/** Hidden screens count too: nothing private may be drawn at all. */
const isDrawn = () =>
	[screen.queryAllByText, screen.queryAllByDisplayValue].some(
		(query) => query(/blue sock/, { includeHiddenElements: true }).length > 0,
	);

/** A system dialog, as each platform reports it to the app. */
const BEHIND_DIALOG = Platform.OS === 'ios' ? 'inactive' : 'background';

function leaveAndReturn(): void {
	setAppState('background');
	expect(isDrawn()).toBe(false);
	setAppState('active');
}

function stall(mock) {
	let finish;
	mock.mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
	return {
		shown: () => waitFor(() => expect(finish).toBeDefined()),
		finish: (result) => act(async () => finish(result)),
	};
}

async function withSecret() {
	const { a } = await server.pair();
	const id = randomUUID();
	const body = { text: SECRET, visibility: 'private', dayKey: '2026-05-01' };
	await a.call('putEntry', { params: { id }, body });
	return { a, id };
}

test('Just for me draws nothing until the lock is passed, and asks on every opening', async () => {
	const { a } = await withSecret();
	refuse();
	await openApp({ as: a });
	await screen.findByText('Your first page');
	expect(prompt).not.toHaveBeenCalled();

	await choose('tab', 'Just for me');
	await screen.findByText('Locked');
	expect(isDrawn()).toBe(false);
	expect(prompt).toHaveBeenCalledTimes(1);
	// The passcode must stay allowed, for a face or a finger that is not recognised.
	expect(prompt.mock.calls[0][0].disableDeviceFallback).toBeFalsy();

	allow();
	await press('Unlock');
	await screen.findByText(SECRET);

	await choose('tab', 'Timeline');
	await waitFor(() => expect(isDrawn()).toBe(false));
	refuse();
	await choose('tab', 'Just for me');
	await screen.findByText('Locked');
	expect(isDrawn()).toBe(false);
	expect(prompt).toHaveBeenCalledTimes(3);
});

test('leaving the app locks it, and coming back asks once', async () => {
	await openApp({ as: (await withSecret()).a, route: '/private' });
	await screen.findByText(SECRET);
	refuse();
	leaveAndReturn();
	await screen.findByText('Locked');
	expect(prompt).toHaveBeenCalledTimes(2);
});

test('a phone with no lock opens without asking, and a lock that fails stays shut', async () => {
	jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
	await openApp({ as: (await withSecret()).a, route: '/private' });
	await screen.findByText(SECRET);
	expect(prompt).not.toHaveBeenCalled();

	jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('No activity'));
	leaveAndReturn();
	await screen.findByText('Locked');
	expect(isDrawn()).toBe(false);
});

test.each([true, false])(
	'the system’s prompt is not leaving the app (passed: %s)',
	async (success) => {
		const dialog = stall(prompt);
		await openApp({ as: (await withSecret()).a, route: '/private' });
		await dialog.shown();
		setAppState(BEHIND_DIALOG);
		await dialog.finish({ success });
		setAppState('active');
		await screen.findByText(success ? SECRET : 'Locked');
		expect(prompt).toHaveBeenCalledTimes(1);
	},
);

test('reading and editing need no second unlocking', async () => {
	await openApp({ as: (await withSecret()).a, route: '/private' });
	await press(/blue sock/);
	await press('Edit entry');
	await type('Your entry', `${SECRET}, still`);
	await press('Save');
	await screen.findByRole('button', { name: 'Edit entry' });
	await press('Back');
	await waitFor(() => expect(currentPath()).toBe('/private'));
	await screen.findByText(`${SECRET}, still`);
	expect(prompt).toHaveBeenCalledTimes(1);
});

test('Home with the picker open locks at once, though Android does not report it', async () => {
	const { a, id } = await withSecret();
	await openApp({ as: a, route: `/write?id=${id}` });
	const picker = stall(jest.mocked(launchImageLibraryAsync));
	await press('Add photo');
	await picker.shown();
	refuse();
	setAppState(BEHIND_DIALOG);
	expect(isDrawn()).toBe(Platform.OS === 'ios');
	if (Platform.OS === 'ios') setAppState('background');
	await picker.finish({ canceled: true, assets: null });
	setAppState('active');
	await screen.findByText('Locked');
	expect(isDrawn()).toBe(false);
});

test('leaving while the phone looks for its position locks', async () => {
	const { a, id } = await withSecret();
	await openApp({ as: a, route: `/write?id=${id}` });
	const search = stall(jest.mocked(getCurrentPositionAsync));
	await press('Add place');
	await search.shown();
	refuse();
	leaveAndReturn();
	await screen.findByText('Locked');
	await search.finish({ coords: { latitude: 0, longitude: 0 } });
});

test.each(['/entry/', '/write?id='])(
	'a link to %s of a private entry meets the lock',
	async (path) => {
		const { a, id } = await withSecret();
		refuse();
		await openApp({ as: a, route: path + id });
		await screen.findByText('Locked');
		expect(isDrawn()).toBe(false);
		allow();
		await press('Unlock');
		await waitFor(() => expect(isDrawn()).toBe(true));
	},
);

test('a private draft is locked after leaving the app and after a kill, and is not lost', async () => {
	const device = await openApp({ as: (await server.pair()).a, route: '/write' });
	await type('Your entry', SECRET);
	await press(/^Who will read this/);
	await choose('radio', /^Just for me/);
	expect(prompt).not.toHaveBeenCalled();

	refuse();
	leaveAndReturn();
	await screen.findByText('Locked');
	await device.runtime.account().drafts.flush();

	device.kill();
	screen.unmount();
	await openApp({ disk: device.disk, route: '/write?visibility=private' });
	await screen.findByText('Locked');
	expect(isDrawn()).toBe(false);
	allow();
	await press('Unlock');
	await screen.findByDisplayValue(SECRET);
});

test('a private entry stays locked with its page emptied, since discarding restores it', async () => {
	const { a, id } = await withSecret();
	await openApp({ as: a, route: `/write?id=${id}` });
	await type('Your entry', '');
	refuse();
	leaveAndReturn();
	await screen.findByText('Locked');
});

test('a shared draft of an entry that has since become private meets the lock', async () => {
	const { a, id } = await withSecret();
	const body = { text: 'For both of us', dayKey: '2026-05-01' };
	const put = (fields) => a.call('putEntry', { params: { id }, body: { ...body, ...fields } });
	const { version } = await put({ visibility: 'shared', baseVersion: 1 });
	const device = await openApp({ as: a, route: `/write?id=${id}` });
	await type('Your entry', 'For both of us, and more');
	await device.runtime.account().drafts.flush();
	device.kill();
	screen.unmount();

	await put({ text: SECRET, visibility: 'private', baseVersion: version });
	refuse();
	const disk = device.disk;
	for (const key of disk.records.keys()) if (key.includes('/copy/')) disk.records.delete(key);
	await openApp({ disk, route: `/write?id=${id}` });
	await screen.findByText('Locked');
});

test('taking back a refused edit does not share again what was made private', async () => {
	const { a, id } = await withSecret();
	const device = await openApp({ as: a });
	const edit = { id, text: 'Late edit', visibility: 'shared', dayKey: '2026-05-01', photos: [] };
	await saveEntry(device.runtime, edit, { base: 0 });
	await press('Review');
	// The review would show what the private entry says now.
	await press('Unlock');
	await press('Edit');
	await screen.findByRole('button', { name: 'Who will read this: Just for me' });
	expect(prompt).toHaveBeenCalledTimes(1);
});

test('a shared draft needs no lock', async () => {
	await openApp({ as: (await server.pair()).a, route: '/write' });
	await type('Your entry', 'For both of us');
	leaveAndReturn();
	await screen.findByDisplayValue('For both of us');
	expect(prompt).not.toHaveBeenCalled();
});

test('the app switcher gets a cover on iOS and a secure window on Android', async () => {
	await openApp({ as: (await server.pair()).a });
	await screen.findByText('Your first page');
	const isIos = Platform.OS === 'ios';
	expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
	expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);

	setAppState(isIos ? 'inactive' : 'background');
	expect(screen.queryAllByTestId('switcher-cover')).toHaveLength(isIos ? 1 : 0);
	setAppState('active');
	expect(screen.queryByTestId('switcher-cover')).toBeNull();
});
