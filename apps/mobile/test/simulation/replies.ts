import type { Reply } from '@journal/core';
import { expect } from 'vitest';

import { selectRepliesTo } from '@/store/replies/reply-selectors';
import { addReply, deleteReply, editReply } from '@/store/replies/save-reply';

import { textsOf } from '../device/paired-devices';

import {
	createLedger,
	pickRefused,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type World,
} from './activity';

/** Both partners reply under one revealed question, and edit and delete their replies. */
export async function writingReplies(world: World): Promise<Activity> {
	const { dice, people, actors, circleId } = world;
	const ledger = createLedger(world);
	const to = dice.uuid();
	const params = { id: to };
	await people[0].call('putQuestion', { params, body: { text: 'Sample topic' } });
	for (const person of people)
		await person.call('putAnswer', { params, body: { text: 'Sample' } });
	for (const person of people) await person.call('openQuestion', { params });

	const shownTo = (actor: Actor) => selectRepliesTo(stateOf(actor), to);
	const onServer = async (): Promise<Reply[]> =>
		(await people[0].call('listReplies', { query: { to, limit: 100 } })).items;

	return {
		onServer,
		async use(actor) {
			const refused = pickRefused(world, actor, 'reply');
			if (refused) return ledger.review(actor, refused);
			const own = dice.pick(shownTo(actor).filter((one) => one.authorId === actor.person.id));
			if (!own || dice.chance(0.15)) {
				const first = ledger.edit('');
				const thread = { to, circleId, subject: 'question' } as const;
				return ledger.save(first, () => addReply(actor.device.runtime, thread, first.text));
			}
			if (dice.chance(0.15)) {
				ledger.giveUp(own.text);
				return void (await deleteReply(actor.device.runtime, own));
			}
			const edit = ledger.edit(own.text);
			return saveNowOrLater(world, actor, () =>
				ledger.save(edit, () => editReply(actor.device.runtime, own, edit.text)),
			);
		},
		async check() {
			const stored = textsOf(await onServer());
			await ledger.check('replies', stored);
			for (const actor of actors) expect(textsOf(shownTo(actor))).toEqual(stored);
		},
	};
}
