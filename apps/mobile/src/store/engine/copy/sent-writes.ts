import type { AccountContext } from '@/store/engine/account-context';
import type { Queue } from '@/store/engine/outbox/queue';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';

/**
 * A write that the server took can still be lost, by a restore before this device has pulled it.
 * So it leaves the queue only once the feed has named its record, or after one more try.
 */
export interface SentWrites {
	expect(write: StoredWrite): void;
	hear(key: string): void;
	/** For writes that were sent before the last sync began. */
	settle(sent: readonly StoredWrite[]): Promise<void>;
}

export function createSentWrites({ getState }: AccountContext, queue: Queue): SentWrites {
	const unheard = new Map<string, string>();

	function isFollowed({ item }: StoredWrite): boolean {
		const { writes } = getState().outbox;
		return writes.some((one) => one.item === item && one.status === 'pending' && one.wasTried);
	}

	return {
		expect: ({ id, item }) => void unheard.set(id, item),
		hear(key) {
			for (const [id, item] of unheard) if (key.startsWith(item)) unheard.delete(id);
		},
		async settle(sent) {
			const heard = sent.filter(({ id }) => !unheard.has(id));
			// Behind a later write that is on its way, it would arrive out of order.
			const lost = sent.filter((write) => unheard.has(write.id) && !isFollowed(write));
			for (const { id } of lost) await queue.resend(id).then(() => unheard.delete(id));
			if (heard.length > 0) await queue.remove(heard.map(({ id }) => id));
		},
	};
}
