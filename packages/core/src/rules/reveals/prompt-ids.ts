const ROUND_DIGITS = 4;

/** FNV-1a and MurmurHash3's last step: the same well-mixed 32 bits on every device. Not secret. */
export function hashOf(text: string): number {
	let hash = 0x811c9dc5;
	for (let at = 0; at < text.length; at++)
		hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
	hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
	hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
	return (hash ^ (hash >>> 16)) >>> 0;
}

function stemOf(circleId: string, promptId: string): string {
	return circleId.slice(0, 24) + hashOf(promptId).toString(16).padStart(8, '0');
}

/**
 * The id under which a circle next asks a prompt. Both partners work out the same one, so asking at
 * once, also offline, makes one question.
 */
export function idToAsk(
	circleId: string,
	promptId: string,
	taken: Pick<ReadonlySet<string>, 'has'>,
): string {
	const stem = stemOf(circleId, promptId);
	for (let round = 0; ; round++) {
		const id = stem + round.toString(16).padStart(ROUND_DIGITS, '0');
		if (!taken.has(id)) return id;
	}
}

export function isIdOfPrompt(id: string, circleId: string, promptId: string | null): boolean {
	return promptId !== null && id.startsWith(stemOf(circleId, promptId));
}
