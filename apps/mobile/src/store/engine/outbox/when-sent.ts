import { NEEDS_CONNECTION, UNREACHABLE } from '@/store/engine/app-error';
import type { Runtime } from '@/store/runtime';

import type { StoredWrite } from './stored-write';

const PATIENCE_MS = 15_000;
const STILL_SENDING = { ...UNREACHABLE, message: 'Still sending. Try again in a moment.' };

/** Waits until `look` finds something in the outbox. Giving up leaves the outbox as it is. */
function waitFor<Found>(
	{ store, services }: Runtime,
	look: (writes: readonly StoredWrite[]) => Found | undefined,
): Promise<Found> {
	return new Promise((resolve, reject) => {
		const stops = [store.subscribe(check), services.clock.after(PATIENCE_MS, end)];

		function end(found?: Found): void {
			for (const stop of stops) stop();
			if (found !== undefined) resolve(found);
			else reject(store.getState().session.isOffline ? NEEDS_CONNECTION : STILL_SENDING);
		}

		function check(): void {
			const { outbox, session } = store.getState();
			const found = look(outbox.writes);
			if (found !== undefined || session.isOffline) end(found);
		}

		check();
	});
}

/** The version that the server gave a queued write. Rejects with its refusal. */
export async function whenWriteSent(runtime: Runtime, writeId: string): Promise<number> {
	const { version, refusal } = await waitFor(runtime, (writes) =>
		writes.find(({ id, status }) => id === writeId && status !== 'pending'),
	);
	if (version === undefined) throw { ...NEEDS_CONNECTION, ...refusal, status: 409 };
	return version;
}

/** Resolves once none of these writes is pending. */
export async function whenAllSent(
	runtime: Runtime,
	isAwaited: (write: StoredWrite) => boolean,
): Promise<void> {
	const isPending = (write: StoredWrite): boolean =>
		write.status === 'pending' && isAwaited(write);
	await waitFor(runtime, (writes) => (writes.some(isPending) ? undefined : true));
}

/** For what the server can do only with every write to the item. */
export function whenItemSent(runtime: Runtime, item: string): Promise<void> {
	return whenAllSent(runtime, (write) => write.item === item);
}
