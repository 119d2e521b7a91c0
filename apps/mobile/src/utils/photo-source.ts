const SIGNED_LINK = /\/photos\/([^/?]+)\?/;

/**
 * A link's signature changes twice a day while its photo never does. Caching by the photo's path
 * spares a second download, and shows the photo offline even after its link has expired.
 */
export function photoSource(uri: string): { uri: string; cacheKey?: string } {
	const path = SIGNED_LINK.exec(uri)?.[1];
	if (path === undefined) return { uri };
	return { uri, cacheKey: /[?&]size=thumb/.test(uri) ? `thumb/${path}` : path };
}
