import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import type { AppError } from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import { createTurns } from '@/utils/in-turn';

/** When the device syncs: one at a time, and once for all the reasons that come together. */
export interface SyncSchedule {
	/** Resolves once a sync that began after this call has ended. A failed one is tried again. */
	sync(): Promise<void>;
	/** Syncs after `ms` at the latest, so that several reasons to sync cost one request. */
	syncWithin(ms: number): void;
	/** For work that no sync may overlap. */
	readonly inTurn: ReturnType<typeof createTurns>;
	stop(): void;
}

/** `attempt` resolves to why it failed, if it did. */
export function createSyncSchedule(
	{ services: { clock, random }, isOpen }: AccountContext,
	attempt: () => Promise<AppError | null>,
): SyncSchedule {
	const inTurn = createTurns();
	let waiting: Promise<void> | undefined;
	let timer: { at: number; cancel: Cancel } | undefined;
	let failures = 0;

	function stop(): void {
		timer?.cancel();
		timer = undefined;
	}

	function sync(): Promise<void> {
		return (waiting ??= inTurn(async () => {
			waiting = undefined;
			stop();
			const error = await attempt();
			failures = error ? failures + 1 : 0;
			if (error) syncWithin(error.retryAfterMs ?? backoffMs(failures, random));
		}));
	}

	function syncWithin(ms: number): void {
		const at = clock.now() + ms;
		if (!isOpen() || (timer && timer.at <= at)) return;
		stop();
		timer = { at, cancel: clock.after(ms, () => void sync()) };
	}

	return { sync, syncWithin, inTurn, stop };
}
