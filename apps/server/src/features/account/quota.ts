import { isWithin, MINUTE_MS, theLast, type Clock } from '../../time';

const MAX_ACCOUNTS = 100_000;

/** Whether an account may store more. `bytes` is at least what the write can add. */
export type Quota = (userId: string, bytes: number) => Promise<boolean>;

interface Standing {
	/** What the account may write before it is measured again. */
	credit: number;
	/** When it was found to be full. */
	fullAt?: string;
	measuring?: Promise<void>;
}

/**
 * Measuring an account reads all its rows, so most writes only spend credit. The credit grows with
 * the account, which keeps the cost of measuring in step with what is written.
 */
export function createQuota(
	limit: number,
	measure: (userId: string) => Promise<number>,
	clock: Clock,
): Quota {
	const leastCredit = limit / 250;
	const standings = new Map<string, Standing>();

	async function renew(userId: string, standing: Standing): Promise<void> {
		const used = await measure(userId).finally(() => (standing.measuring = undefined));
		standing.credit = Math.min(limit - used, Math.max(leastCredit, used / 8));
		standing.fullAt = used >= limit ? clock().toISOString() : undefined;
	}

	return async (userId, bytes) => {
		if (standings.size >= MAX_ACCOUNTS) standings.clear();
		const standing = standings.get(userId) ?? { credit: leastCredit };
		standings.set(userId, standing);
		while (standing.credit <= 0) {
			if (standing.fullAt && isWithin(standing.fullAt, theLast(MINUTE_MS, clock()))) {
				return false;
			}
			await (standing.measuring ??= renew(userId, standing));
		}
		standing.credit -= bytes;
		return true;
	};
}
