import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { press, type } from './screens/gestures';
import { openApp, server, setAppState } from './screens/open-app';

/** The system's cache folder. */
const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
	...jest.requireActual('expo-file-system'),
	File: function (uri) {
		return {
			exists: mockFiles.has(uri),
			bytes: async () => mockFiles.get(uri),
			delete: () => mockFiles.delete(uri),
		};
	},
}));
jest.mock('expo-image-manipulator', () => ({
	SaveFormat: { JPEG: 'jpeg' },
	ImageManipulator: { manipulate: jest.fn() },
}));

const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
/** A grey JPEG of 3 by 4 pixels. */
const JPEG = Buffer.from(
	'/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAEAAMDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==',
	'base64',
);

async function openEditor() {
	const { a, b } = await server.pair();
	const device = await openApp({ as: a });
	await press('New entry');
	await type('Your entry', 'Ducks on the canal');
	return { a, b, device };
}

async function saveAndRead(reader) {
	await press('Save');
	return waitFor(async () => {
		const { items } = await reader.call('listEntries');
		expect(items).toMatchObject([{ text: 'Ducks on the canal' }]);
		return items[0];
	});
}

function offer(bytes, facts = {}) {
	const uri = 'file:///cache/IMG_0001';
	mockFiles.set(uri, bytes);
	const asset = { uri, width: 4032, height: 3024, fileSize: bytes.length, ...facts };
	const picked = { canceled: false, assets: [asset] };
	jest.mocked(launchImageLibraryAsync).mockResolvedValue(picked);
	return picked;
}

/** The phone's decoder, which has already turned the photo upright. */
function decodeAs(upright, device) {
	const saved = [];
	let size = upright;
	const context = {
		release() {},
		resize: (to) => ((size = to), context),
		renderAsync: async () => ({
			...size,
			release() {},
			async saveAsync({ format }) {
				saved.push({ ...size, format });
				device.gallery.set('file:///cache/made.jpg', JPEG);
				return { ...size, uri: 'file:///cache/made.jpg' };
			},
		}),
	};
	jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
	return saved;
}

beforeEach(() => {
	mockFiles.clear();
	jest.mocked(ImageManipulator.manipulate).mockReset();
});

test('an iPhone’s HEIC becomes a JPEG of 2048 px, and is saved and shown', async () => {
	const { b, device } = await openEditor();
	offer(HEIC);
	const saved = decodeAs({ width: 3024, height: 4032 }, device);
	await press('Add photo');
	await screen.findByRole('button', { name: 'Remove photo 1' });
	expect(saved).toEqual([{ width: 1536, height: 2048, format: 'jpeg' }]);
	expect([...mockFiles.keys()]).toEqual([]);

	await press('Add photo');
	await screen.findByText('More photos with Premium');
	await press('Not now');
	expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);

	const { photos } = await saveAndRead(b);
	expect(photos).toHaveLength(1);
	await waitFor(() => {
		const [source] = screen.getByTestId('photo', { includeHiddenElements: true }).props.source;
		expect(source.uri).toContain(photos[0].path.replace('.jpg', ''));
	});
});

test('a pick that Android hands over uncopied is never deleted', async () => {
	await openEditor();
	const uri = 'content://documents/letter';
	mockFiles.set(uri, Buffer.from('Dear Ben'));
	offer(Buffer.from('Dear Ben'), { uri });
	await press('Add photo');
	await screen.findByRole('alert');
	expect(mockFiles.has(uri)).toBe(true);
});

test('the picker needs no permission, and the text outlasts a cancel and a failure', async () => {
	const picker = jest.mocked(launchImageLibraryAsync);
	const { b } = await openEditor();
	await press('Add photo');
	await waitFor(() => expect(picker).toHaveBeenCalledTimes(1));
	expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
	expect(screen.queryByRole('alert')).toBeNull();

	picker.mockRejectedValue(new Error('Cannot load representation of type public.jpeg'));
	await press('Add photo');
	await screen.findByText(/couldn’t be fetched from your library/);
	expect((await saveAndRead(b)).photos).toEqual([]);
});

test('a photo picked for a private page is there after the lock that the picker set off', async () => {
	const device = await openApp({
		as: (await server.pair()).a,
		route: '/write?visibility=private',
	});
	await type('Your entry', 'Ducks on the canal');
	const picked = offer(HEIC);
	decodeAs({ width: 3024, height: 4032 }, device);
	let choose;
	jest.mocked(launchImageLibraryAsync).mockReturnValue(new Promise((to) => (choose = to)));
	await press('Add photo');
	setAppState('background');
	expect(screen.queryByLabelText('Your entry')).toBeNull();
	choose(picked);
	setAppState('active');
	await screen.findByRole('button', { name: 'Remove photo 1' });
});

test('a bad file is refused before it is decoded, and one that cannot be decoded after', async () => {
	const { b } = await openEditor();
	for (const [bytes, facts, cause] of [
		[JPEG.subarray(0, -4), {}, /cut short/],
		[HEIC, { fileSize: 26 * 2 ** 20 }, /over 25 MB/],
		[HEIC, { width: 16_320, height: 12_240 }, /100 megapixels/],
	]) {
		offer(bytes, facts);
		await press('Add photo');
		await screen.findByRole('alert', { name: cause });
	}
	expect(ImageManipulator.manipulate).not.toHaveBeenCalled();

	offer(HEIC);
	const renderAsync = () => Promise.reject(new Error('Could not load the image'));
	jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync });
	await press('Add photo');
	await screen.findByRole('alert', { name: /damaged/ });
	expect((await saveAndRead(b)).photos).toEqual([]);
});

test('location is asked for only on "Add place", and a second try can find it', async () => {
	jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('Location is off'));
	const { a } = await openEditor();
	expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
	await press('Add place');
	await press('Try again');
	await type('Name of the place', ' The canal ');
	await press('Done');

	await press('Place: The canal');
	await press('Done');
	expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);
	expect((await saveAndRead(a)).place).toEqual({ lat: 52.52, lng: 13.405, label: 'The canal' });
});

test('with location denied there is no place', async () => {
	jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(DENIED);
	const { a } = await openEditor();
	await press('Add place');
	await screen.findByText(/this entry has no place/);
	await press('Keep writing');
	expect(getCurrentPositionAsync).not.toHaveBeenCalled();
	expect((await saveAndRead(a)).place).toBeNull();
});

test('a save that the device cannot store says so, and keeps the words', async () => {
	const { b, device } = await openEditor();
	device.capacity = 0;
	await press('Save');
	await screen.findByRole('alert', { name: /Couldn’t save on this device/ });
	device.capacity = Infinity;
	await saveAndRead(b);
});
