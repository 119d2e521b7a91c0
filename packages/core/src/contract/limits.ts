/** Text limits count Unicode code points. */
export const LIMITS = {
	entryText: 10_000,
	/** A sealed entry, as base64. The longest entry that the app can write needs 82,000. */
	ciphertext: 100_000,
	sealedText: 10_000,
	questionText: 300,
	replyText: 10_000,
	letterText: 10_000,
	title: 80,
	eventNotes: 10_000,
	ideaNotes: 2_000,
	displayName: 40,
	deviceName: 80,
	placeLabel: 80,
	searchQuery: 200,
	excerpt: 160,
	tags: 5,
	freePhotos: 1,
	premiumPhotos: 5,
	photoEdge: 2048,
	thumbnailEdge: 480,
	photoBytes: 25 * 1024 * 1024,
	photoPixels: 100_000_000,
	bodyBytes: 256 * 1024,
	/** Writes in one batch, which is also held to `bodyBytes`. */
	batch: 100,
	page: 100,
	defaultPage: 50,
	rangeYears: 10,
	/** About how large an answer of `GET /events` may be. */
	rangeBytes: 8_000_000,
	insightEntries: 5,
	/** Sign-in codes that one network may ask for. */
	codesPerHour: 100,
	/** Devices signed in to one account. */
	sessions: 100,
	socketsPerSession: 20,
	socketsPerAccount: 60,
} as const;

export function photoAllowance(isPremium: boolean): number {
	return isPremium ? LIMITS.premiumPhotos : LIMITS.freePhotos;
}
