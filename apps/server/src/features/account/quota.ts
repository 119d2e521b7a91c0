import { isWithin, MINUTE_MS, theLast, type Clock } from '../../time';

const MAX_ACCOUNTS = 100_000;

/** Whether an account may store more. `bytes` is at least what the write can add. */
export type Quota = (userId: string, bytes: number) => Promise<boolean>;

interface Allowance {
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
	const allowances = new Map<string, Allowance>();

	async function renew(userId: string, allowance: Allowance): Promise<void> {
		const used = await measure(userId).finally(() => (allowance.measuring = undefined));
		allowance.credit = Math.min(limit - used, Math.max(leastCredit, used / 8));
		allowance.fullAt = used >= limit ? clock().toISOString() : undefined;
	}

	return async (userId, bytes) => {
		if (allowances.size >= MAX_ACCOUNTS) allowances.clear();
		const allowance = allowances.get(userId) ?? { credit: leastCredit };
		allowances.set(userId, allowance);
		while (allowance.credit <= 0) {
			if (allowance.fullAt && isWithin(allowance.fullAt, theLast(MINUTE_MS, clock()))) {
				return false;
			}
			await (allowance.measuring ??= renew(userId, allowance));
		}
		allowance.credit -= bytes;
		return true;
	};
}
