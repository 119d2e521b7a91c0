import type { z } from 'zod';

import { selectCouple } from '@/store/circles/couple';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { crossingOf, deletionCrossingOf, SAVE_BOTH, type Crossing, type Outline } from './outline';

type How = Pick<EnqueueOptions, 'resolves'>;

/** A refused write to a plan or an idea, which both partners may edit. */
interface Refused<Fields, Item> {
	readonly noun: string;
	readonly write: StoredWrite;
	/** The item as it is now, if it is still there. */
	readonly current: Item | undefined;
	readonly before: Fields | undefined;
	/** An edit, merged with `current`. A deletion has none. */
	readonly edit: { readonly circleId: string; readonly fields: Fields } | undefined;
	readonly bodySchema: z.ZodType;
	outlineOf(fields: Fields): Outline;
	save(runtime: Runtime, fields: Fields, over: Item | undefined, how: How): Promise<unknown>;
	remove(runtime: Runtime, seen: Item, how: How): Promise<unknown>;
}

export function jointCrossing<Fields, Item extends Fields & { readonly circleId: string }>(
	state: RootState,
	{
		noun,
		write,
		current,
		edit,
		bodySchema,
		outlineOf,
		save,
		remove,
		...refused
	}: Refused<Fields, Item>,
): Crossing | undefined {
	if ((edit ?? current)?.circleId !== selectCouple(state).openCircleId) return undefined;
	const before = refused.before === undefined ? undefined : outlineOf(refused.before);
	const [code, how] = [write.refusal?.code, { resolves: write.id }];
	if (!edit) {
		if (!current || code !== 'stale') return undefined;
		return deletionCrossingOf(before, outlineOf(current), (runtime) =>
			remove(runtime, current, how),
		);
	}
	const run = (runtime: Runtime): Promise<unknown> => save(runtime, edit.fields, current, how);
	if (!current) {
		const resend = {
			label: `Save as a new ${noun}`,
			doneMessage: `Saved as a new ${noun}`,
			run,
		};
		return code === 'deleted' ? { resend } : undefined;
	}
	const canResend = code === 'stale' && bodySchema.safeParse(edit.fields).success;
	return {
		...crossingOf(before, outlineOf(current), outlineOf(edit.fields)),
		resend: canResend ? { ...SAVE_BOTH, run } : undefined,
	};
}
