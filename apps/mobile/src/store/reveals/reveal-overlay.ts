import { isUnderWay, textBy, topicOf, type Reveal, type Stage } from '@journal/core';

import type { Couple } from '@/store/circles/couple';
import type { Base, StoredWrite } from '@/store/engine/outbox/stored-write';
import { baseOf, type Write } from '@/store/engine/outbox/write-kind';
import {
	answerPut,
	envelopeOpen,
	notePut,
	perspectivePut,
	type SidePayload,
} from '@/store/reveals/reveal-writes';

/** A memory or a question as its screens need it: the server's view under this device's writes. */
export interface RevealView {
	readonly reveal: Reveal;
	/** The two of its own circle, which may be a closed one. */
	readonly couple: Couple;
	readonly topic: string;
	readonly stage: Stage;
	readonly mine: {
		readonly text: string;
		readonly isCommitted: boolean;
		/** The text is still on its way to the server. */
		readonly isPending: boolean;
		readonly base: Base;
		/** The latest version that the server is known to hold. */
		readonly version: number;
		readonly note: string | null;
		readonly isNotePending: boolean;
		readonly hasNudged: boolean;
	};
	readonly theirs: {
		/** Null until the reveal, and after their account is deleted. */
		readonly text: string | null;
		readonly isCommitted: boolean;
		readonly note: string | null;
		readonly hasNudged: boolean;
	};
}

export function sideWritesOf(writes: readonly StoredWrite[], id: string): Write<SidePayload>[] {
	return writes
		.flatMap((write) => perspectivePut.read(write) ?? answerPut.read(write) ?? [])
		.filter(({ payload }) => payload.id === id);
}

export function overReveal(
	reveal: Reveal,
	writes: readonly StoredWrite[],
	couple: Couple,
): RevealView {
	const { me, partner } = couple;
	const live = writes.filter(({ status }) => status !== 'refused');
	const isMine = (write?: Write<{ id: string }>): boolean => write?.payload.id === reveal.id;
	const own = textBy(reveal, me.id);
	const isWritable = isUnderWay(reveal) && !(reveal.kind === 'memory' && own?.committedAt);
	// A sent write yields as soon as the server's view holds it, or something newer.
	const latest = sideWritesOf(isWritable ? live : [], reveal.id)
		.filter(({ version }) => (version ?? Infinity) > reveal.ownVersion)
		.at(-1);
	const note = live.map(notePut.read).find(isMine);
	const isOpened = live.map(envelopeOpen.read).some(isMine);

	const isAnswering = latest !== undefined && reveal.kind === 'question';
	const partnerId = partner?.id ?? '';
	const other = textBy(reveal, partnerId);
	const unopened = isAnswering ? 'their_turn' : reveal.stage;
	return {
		reveal,
		couple,
		topic: topicOf(reveal),
		stage: isOpened || couple.isReadOnly ? 'done' : unopened,
		mine: {
			text: latest?.payload.text ?? own?.text ?? '',
			isCommitted: isAnswering || Boolean(own?.committedAt),
			isPending: latest?.status === 'pending',
			base: baseOf(latest, reveal.ownVersion),
			version: latest?.version ?? reveal.ownVersion,
			note: reveal.notes[me.id]?.text ?? note?.payload.text ?? null,
			isNotePending: note?.status === 'pending',
			hasNudged: me.id in reveal.nudges,
		},
		theirs: {
			text: other?.text ?? null,
			isCommitted: Boolean(other?.committedAt),
			note: reveal.notes[partnerId]?.text ?? null,
			hasNudged: partnerId in reveal.nudges,
		},
	};
}
