import type { Base, StoredWrite } from './stored-write';
import type { WriteKind } from './write-kind';

/** What a caller asks to have queued. */
export interface Change<Payload> {
	readonly payload: Payload;
	readonly base?: Base;
	/** What the item said at `base`. */
	readonly before?: unknown;
}

/**
 * The write for a change. `writesTo` gives the queued writes to an item. The new write takes the
 * place of those that it cancels, and starts from where they started.
 */
export function newWrite<Payload>(
	kind: WriteKind<Payload>,
	{ base = null, before, ...change }: Change<Payload>,
	place: Pick<StoredWrite, 'id' | 'position'>,
	writesTo: (item: string) => readonly StoredWrite[],
): StoredWrite {
	const payload = kind.schema.parse(change.payload);
	const item = kind.item(payload);
	// Several unsent saves are one change, also if the earlier was refused meanwhile.
	const cancelled = writesTo(item).filter(
		({ id, status }) =>
			(kind.replaces === 'all' && status === 'pending') ||
			(kind.replaces === 'base' && status !== 'sent' && id === base),
	);
	const origin = cancelled.find(({ id }) => id === base);
	return {
		...place,
		kind: kind.name,
		item,
		payload,
		base: origin ? origin.base : base,
		before: origin ? origin.before : before,
		beforeIfConfirmed: origin?.wasTried ? before : origin?.beforeIfConfirmed,
		status: 'pending',
		wasTried: false,
		notes: origin?.notes ?? {},
		replaces: cancelled.map(({ id }) => id),
		unconfirmed: cancelled.flatMap(({ id, wasTried, unconfirmed }) =>
			wasTried ? [id] : unconfirmed,
		),
	};
}

export function byItem(writes: readonly StoredWrite[]): (item: string) => readonly StoredWrite[] {
	const groups = new Map<string, StoredWrite[]>();
	for (const write of writes) groups.set(write.item, [...(groups.get(write.item) ?? []), write]);
	return (item) => groups.get(item) ?? [];
}
