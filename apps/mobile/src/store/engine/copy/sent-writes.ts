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
	/** The ids of the writes that the feed has yet to name, by item. */
	const unheard = new Map<string, Set<string>>();
	/** An item is a record's key, or the start of one. */
	const itemLengths = new Set<number>();

	const isUnheard = ({ id, item }: StoredWrite): boolean => unheard.get(item)?.has(id) ?? false;

	async function resend({ id, item }: StoredWrite): Promise<void> {
		await queue.resend(id);
		unheard.get(item)?.delete(id);
	}

	return {
		expect({ id, item }) {
			unheard.set(item, new Set(unheard.get(item)).add(id));
			itemLengths.add(item.length);
		},
		hear(key) {
			for (const length of itemLengths) unheard.delete(key.slice(0, length));
		},
		async settle(sent) {
			const heard = sent.filter((write) => !isUnheard(write));
			const onTheirWay = getState().outbox.writes.filter(
				({ status, wasTried }) => status === 'pending' && wasTried,
			);
			// Behind a later write that is on its way, it would arrive out of order.
			const followed = new Set(onTheirWay.map(({ item }) => item));
			const lost = sent.filter((write) => isUnheard(write) && !followed.has(write.item));
			await Promise.all(lost.map(resend));
			if (heard.length > 0) await queue.remove(heard.map(({ id }) => id));
		},
	};
}
