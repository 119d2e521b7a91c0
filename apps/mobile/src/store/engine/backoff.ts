import type { Random } from '@/services/device-services';

const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from returning to a server all at once. */
export function backoffMs(failures: number, random: Random): number {
	const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1));
	return Math.round(ceiling * (0.5 + random.fraction() / 2));
}
