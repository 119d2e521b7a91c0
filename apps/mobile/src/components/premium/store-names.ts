import type { StoreName } from '@journal/core';

export const STORE_NAMES: Record<StoreName, string> = {
	apple: 'the App Store',
	google: 'Google Play',
	local: 'this server',
};
