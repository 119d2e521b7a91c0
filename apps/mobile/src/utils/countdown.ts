/** "23:59:08", or null once the time is up. */
export function countdown(milliseconds: number): string | null {
	if (milliseconds <= 0) return null;
	const seconds = Math.ceil(milliseconds / 1000);
	return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
		.map((part) => String(part).padStart(2, '0'))
		.join(':');
}
