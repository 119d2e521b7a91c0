import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { pickFile } from '@/services/file-picker';

import {
	dayOneEntries,
	dayOneEntry,
	dayOnePhoto,
	dayOneZip,
} from '../../../scripts/lib/sample-day-one';

import { press } from './screens/gestures';
import { openApp, server } from './screens/open-app';

jest.mock('@/services/file-picker', () => ({ pickFile: jest.fn(), forgetPickedFiles() {} }));

// A phone has Expo's streams and text decoder, and nothing that unpacks.
beforeAll(() => {
	for (const name of ['CompressionStream', 'DecompressionStream', 'Worker'])
		delete globalThis[name];
	new Function(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'))();
	globalThis.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;
});

async function choose(bytes: Uint8Array) {
	jest.mocked(pickFile).mockResolvedValueOnce({
		name: 'Export.zip',
		size: bytes.length,
		read: async (offset, length) => bytes.slice(offset, offset + length),
		close() {},
	});
	await press('Choose a file');
}

test('a phone unpacks an export, and what a closed circle refuses is discarded at once', async () => {
	const { a, b } = await server.pair();
	const device = await openApp({ as: a, route: '/import' });
	// Large enough to be unpacked in several pieces.
	const zip = dayOneZip(dayOneEntries(1000));
	await choose(zip.subarray(0, 500));
	await screen.findByText(/cut off or damaged/);
	await choose(zip);
	await screen.findByText('1,000 entries');
	await press('Cancel');

	await choose(dayOneZip([dayOneEntry(9, { text: '**Olá** 😀' }), ...dayOneEntries(5)]));
	await press(/Who will read this/);
	fireEvent.press(await screen.findByRole('radio', { name: /^Shared/ }));
	device.setOnline(false);
	await press('Import 6 entries');
	await screen.findByText('6 entries imported');
	await b.call('leaveCircle');
	device.setOnline(true);
	await press('Review them');
	await screen.findByText('6 imported entries');
	expect(screen.getByText('Olá 😀')).toBeOnTheScreen();
	expect(screen.getAllByText('Shared entry')).toHaveLength(3);
	await press('Discard all');
	await screen.findByText('Discard 6 imported entries?');
	await press('Discard');
	await screen.findByText('Nothing is stuck');
});

test('the days of a private import’s lost photos are behind the lock', async () => {
	const { a } = await server.pair();
	await openApp({ as: a, route: '/import' });
	await choose(dayOneZip([dayOneEntry(0, { photos: [dayOnePhoto('ab12')] })]));
	await press('Import 1 entry');
	await screen.findByText('1 entry imported');
	expect(screen.queryByText(/2012/)).toBeNull();
	await press('Unlock to see the days');
	await screen.findByText(/1 Jan 2012: ab12/);
});

test('an export of another address comes in only once the person says that it is theirs', async () => {
	const { a: maker } = await server.pair();
	const { a: me } = await server.pair();
	const body = { text: 'Mine', visibility: 'private', dayKey: '2027-01-05' };
	const entry = await maker.call('putEntry', { params: { id: randomUUID() }, body });
	const file = (value: unknown) => strToU8(JSON.stringify(value));
	const account = await maker.call('getMe');
	await openApp({ as: me, route: '/import' });
	await choose(zipSync({ 'account.json': file(account), 'just-for-me.json': file([entry]) }));
	await press('Import 1 entry');
	await screen.findByText(new RegExp(`made by ${maker.email}`));
	expect(screen.queryByText('1 entry imported')).toBeNull();
	await press('Yes, that’s me');
	await screen.findByText('1 entry imported');
});
