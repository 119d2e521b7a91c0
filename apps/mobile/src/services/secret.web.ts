import type { Secret } from './device-services';

/** A browser has no keychain: the value is as safe as the site's own storage. */
export function secretNamed(name: string): Secret {
	return {
		read: async () => localStorage.getItem(name),
		write: async (value) => localStorage.setItem(name, value),
		clear: async () => localStorage.removeItem(name),
	};
}
