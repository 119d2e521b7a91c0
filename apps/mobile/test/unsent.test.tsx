import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { saveEntry } from '@/store/entries/save-entry';

import { openApp, server } from './screens/open-app';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a refused private entry shows only once the device is unlocked', async () => {
	const { a } = await server.pair();
	const entry = { id: randomUUID(), visibility: 'private', dayKey: '2027-01-05', photos: [] };
	await a.call('putEntry', { params: entry, body: { ...entry, text: 'From the tablet' } });
	const device = await openApp({ as: a });
	await saveEntry(device.runtime, { ...entry, text: 'From the phone' });
	await press('Review');

	jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false });
	await press('Unlock');
	await screen.findByText('A private entry');
	expect(screen.queryByText(/From the/)).toBeNull();

	await press('Unlock');
	expect(await screen.findByText('From the phone')).toBeOnTheScreen();
	expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});
