import type { Circle, StoreName } from '@journal/core';
import { z } from 'zod';

import { ServiceError } from '../../adapters/service-error';
import { storesOf } from '../../adapters/stores';
import { ENDED, type Standing } from '../../adapters/stores/store';
import type { Context, Viewer } from '../../context';
import { defineJob } from '../../jobs/job';
import { Refusal } from '../../refusal';
import { findUsers } from '../circles/circle-queries';

import { changeSubscriptions } from './payer';
import {
	findSubscription,
	removeSubscription,
	saveSubscription,
	subscriptionId,
} from './subscription-queries';
import { FOLLOW_LAPSED_MS, isNews, nextCheck, termOf } from './term';

/** A store's reply, dated by when it was asked for. */
interface StoreReply {
	readonly store: StoreName;
	readonly reference: string;
	readonly standing: Standing;
	readonly askedAt: Date;
}

function someoneElses(): Refusal {
	return new Refusal('forbidden', 'That subscription belongs to another account.');
}

/**
 * The account that the purchase names, else whoever holds it. One bought outside the app, or by an
 * account since deleted, has no payer until someone restores it.
 */
async function payerOf({ db }: Context, reply: StoreReply): Promise<string | undefined> {
	const { accountId, continues } = reply.standing;
	const [named] = accountId ? await findUsers(db, [accountId.toLowerCase()]) : [];
	if (named) return named.id;
	for (const reference of [reply.reference, continues]) {
		const held =
			reference && (await findSubscription(db, subscriptionId(reply.store, reference)));
		if (held) return held.payer_id;
	}
	return undefined;
}

async function keepReply(ctx: Context, payerId: string, reply: StoreReply): Promise<Circle | null> {
	const { store, reference, standing, askedAt } = reply;
	const id = subscriptionId(store, reference);
	const before = await findSubscription(ctx.db, id);
	// Apple keeps the reference when one Apple account subscribes again under another of ours.
	if (before && before.payer_id !== payerId && standing.accountId?.toLowerCase() === payerId) {
		await changeSubscriptions(ctx, before.payer_id, (tx) => removeSubscription(tx.db, id));
	}
	return changeSubscriptions(ctx, payerId, async (tx, memberIds) => {
		const term = termOf(standing, askedAt, before);
		const as_of = askedAt.toISOString();
		await saveSubscription(tx.db, { id, payer_id: payerId, store, reference, as_of, ...term });
		if ((await findSubscription(tx.db, id))?.payer_id !== payerId) throw someoneElses();
		// The job acknowledges a new purchase, and keeps trying until Play has heard it.
		const runAt = standing.acknowledge && !before ? tx.now : nextCheck(term, tx.now);
		await recheckJob.enqueue(tx, { id }, { key: id, runAt });
		if (isNews(term, before, as_of)) tx.signal(memberIds, 'me');
	});
}

/** Follows renewal, expiry and refund. A failure changes nothing, and the runner tries again. */
export const recheckJob = defineJob({
	name: 'recheck-subscription',
	payload: z.object({ id: z.string() }),
	async run(ctx, { id }): Promise<void> {
		const askedAt = ctx.clock();
		const row = await findSubscription(ctx.db, id);
		if (!row) return;
		const isLongOver = Date.parse(row.expires_at) + FOLLOW_LAPSED_MS < askedAt.getTime();
		if (isLongOver && row.as_of >= row.counts_until) return;

		const store = storesOf(ctx.env)[row.store];
		if (!store) throw new ServiceError(`no credentials for the ${row.store} store`);
		const standing = await store.standingOf(row.reference, askedAt).catch((error: unknown) => {
			// A wrong setting also makes a store deny a purchase, so that ends nothing early.
			if (error instanceof Refusal && row.counts_until <= askedAt.toISOString()) return ENDED;
			throw error;
		});
		const reply = { store: row.store, reference: row.reference, standing, askedAt };
		// Should this fail, the job is retried soon. Keeping the answer would put that off.
		await standing.acknowledge?.();
		await keepReply(ctx, (await payerOf(ctx, reply)) ?? row.payer_id, reply);
	},
});

async function askStore(ctx: Context, name: StoreName, receipt: string): Promise<StoreReply> {
	const store = storesOf(ctx.env)[name];
	if (!store) throw new Refusal('bad_receipt', 'This server isn’t set up for that store.');
	const askedAt = ctx.clock();
	try {
		const reference = await store.referenceOf(receipt);
		const standing = await store.standingOf(reference, askedAt);
		return { store: name, reference, standing, askedAt };
	} catch (error) {
		if (error instanceof Refusal) throw error;
		ctx.log.failure('Verifying a purchase', error);
		throw new Refusal(
			'unavailable',
			'The store can’t be reached. Try “Restore” in a while.',
			30,
		);
	}
}

export async function acceptReceipt(
	ctx: Context,
	viewer: Viewer,
	store: StoreName,
	receipt: string,
): Promise<Circle | null> {
	const reply = await askStore(ctx, store, receipt);
	if (((await payerOf(ctx, reply)) ?? viewer.id) !== viewer.id) throw someoneElses();
	const { expiresAt } = reply.standing;
	if (!expiresAt || expiresAt <= reply.askedAt) {
		throw new Refusal('bad_receipt', 'That subscription has ended, or isn’t paid for yet.');
	}
	return keepReply(ctx, viewer.id, reply);
}
