import { NEEDS_CONNECTION } from '@/store/app-error';
import type { Runtime } from '@/store/runtime';
import { eventItem } from '@/store/writes/event-write';

const PATIENCE_MS = 15_000;

/** Waits until the outbox has sent an event: the server can spin only for a plan that it has. */
export function whenSent({ store, services }: Runtime, id: string): Promise<void> {
	return new Promise((resolve, reject) => {
		const stops = [store.subscribe(look), services.clock.after(PATIENCE_MS, () => end(false))];

		function end(isSent: boolean): void {
			for (const stop of stops) stop();
			if (isSent) resolve();
			else reject(NEEDS_CONNECTION);
		}

		function look(): void {
			const { outbox, session } = store.getState();
			const isWaiting = outbox.writes.some(
				({ item, status }) => item === eventItem(id) && status === 'pending',
			);
			if (!isWaiting || session.isOffline) end(!isWaiting);
		}

		look();
	});
}
