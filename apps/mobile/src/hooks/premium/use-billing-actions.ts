import { useCallback, useEffect, useState } from 'react';

import { useAttempt } from '@/hooks/use-attempt';
import type { Billing, BillingOutcome, BillingStatus } from '@/services/billing/billing';
import { haptics } from '@/services/haptics';
import { invalid } from '@/store/engine/app-error';

type ActionName = 'purchase' | 'restore' | 'manage';

const OUTCOME_NOTES: Partial<Record<BillingOutcome, string>> = {
	pending: 'The store is waiting for approval or payment. Premium starts as soon as it’s in.',
	nothing: 'This store account has no subscription to restore.',
};

interface BillingActions {
	readonly busy: ActionName | null;
	readonly note: string | null;
	readonly error: string | null;
	run(action: ActionName): Promise<void>;
}

/** The server's refusals are fit to show. A store's own errors are written for developers. */
function inPlainWords(error: unknown): never {
	throw error instanceof Error
		? invalid('The store couldn’t finish that. Please try again.')
		: error;
}

export function useBillingActions(billing: Billing): BillingActions {
	const attempt = useAttempt();
	const [latest, setLatest] = useState<{ action: ActionName; outcome?: BillingOutcome | void }>();
	return {
		busy: (attempt.isBusy && latest?.action) || null,
		note: (latest?.outcome && OUTCOME_NOTES[latest.outcome]) ?? null,
		error: attempt.error,
		run: (action) =>
			attempt.run(async () => {
				setLatest({ action });
				const outcome = await billing[action]().catch(inPlainWords);
				if (outcome === 'active') haptics.success();
				setLatest({ action, outcome });
			}),
	};
}

/** Null while the store is being asked. The function asks again. */
export function useBillingStatus(
	billing: Billing,
): readonly [BillingStatus | 'failed' | null, () => void] {
	const [status, setStatus] = useState<BillingStatus | 'failed' | null>(null);
	const load = useCallback(() => {
		setStatus(null);
		billing.getStatus().then(setStatus, () => setStatus('failed'));
	}, [billing]);
	useEffect(load, [load]);
	return [status, load];
}
