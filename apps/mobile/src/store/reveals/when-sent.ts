import { NEEDS_CONNECTION, type AppError } from '@/store/app-error';
import type { Runtime } from '@/store/runtime';

const PATIENCE_MS = 15_000;

/** The version that the server gave a queued write. If it fails, the write stays in the outbox. */
export function whenSent({ store, services }: Runtime, writeId: string): Promise<number> {
	return new Promise((resolve, reject) => {
		const cancelTimer = services.clock.after(PATIENCE_MS, () => settle(NEEDS_CONNECTION));
		const unsubscribe = store.subscribe(check);

		function settle(outcome: number | AppError): void {
			cancelTimer();
			unsubscribe();
			if (typeof outcome === 'number') resolve(outcome);
			else reject(outcome);
		}

		function check(): void {
			const { outbox, session } = store.getState();
			const write = outbox.writes.find(({ id }) => id === writeId);
			if (write?.refusal) settle({ ...write.refusal, status: 409 });
			else if (write?.version !== undefined) settle(write.version);
			else if (session.isOffline) settle(NEEDS_CONNECTION);
		}
		check();
	});
}
