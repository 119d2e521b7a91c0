const ADDRESS =
	/^(?:(https?):?\/{1,2})?([\p{L}\p{M}\p{N}_.-]+|\[[\da-f:.]+\])(?::(\d{1,5}))?(\/[^?#\s]*)?(?:[?#].*)?$/iu;
/** iOS allows plain HTTP to these only because app.json names them too. */
export const HOME_DOMAINS = ['local', 'localhost', 'lan', 'internal', 'home.arpa'];
// Single labels, and the loopback, private, link-local and carrier-grade NAT ranges.
const HOME_NETWORK = [
	/^[^.[]+$/,
	/^(?:127|10)(?:\.\d+){3}$/,
	/^(?:192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+){2}$/,
	/^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])(?:\.\d+){2}$/,
	/^\[(?:::1\]|f[cd][\da-f]{2}:|fe80:)/,
];

const isAtHome = (host: string): boolean =>
	HOME_DOMAINS.some((domain) => host.endsWith(`.${domain}`)) ||
	HOME_NETWORK.some((pattern) => pattern.test(host));

/**
 * A server's address as people type or paste it, in one spelling; null if it is none. Without a
 * scheme it is HTTPS, except on a home network. A pasted link into the app names its server.
 */
export function tidyServerAddress(typed: string): string | null {
	const match = ADDRESS.exec(typed.normalize('NFKC').trim());
	const host = match?.[2]?.toLowerCase().replace(/\.$/, '');
	if (!match || !host || /^https?$|^[.-]|\.\./.test(host)) return null;
	const scheme = match[1]?.toLowerCase() ?? (isAtHome(host) ? 'http' : 'https');
	const usualPort = scheme === 'https' ? 443 : 80;
	const port = Number(match[3] ?? usualPort);
	if (port < 1 || port > 65_535) return null;
	const path = (match[4] ?? '').replace(/\/app(?:\/.*)?$/, '').replace(/\/+$/, '');
	return `${scheme}://${host}${port === usualPort ? '' : `:${port}`}${path}`;
}

/** True if the journal would cross the internet unencrypted. Takes a tidied address. */
export function isExposed(server: string): boolean {
	return server.startsWith('http:') && !isAtHome(ADDRESS.exec(server)?.[2] ?? '');
}
