import type { Cipher } from './device-services';

/** A browser has nowhere to keep a key apart from the records, so they are stored as they are. */
export const cipher: Cipher = {
	seal: async (text) => text,
	open: async (text) => text,
};
