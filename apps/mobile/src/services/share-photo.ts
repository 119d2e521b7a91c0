import { shareAsync } from 'expo-sharing';

import { duringSystemDialog } from '@/services/app-presence';

/** Offers a photo on this device through the share sheet, which can also save it. */
export async function sharePhoto(uri: string): Promise<void> {
	await duringSystemDialog(() => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }));
}
