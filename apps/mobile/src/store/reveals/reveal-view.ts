import { textBy, topicOf, type PhotoFile, type Reveal, type RevealStage } from '@journal/core';

import type { Couple } from '@/store/circles/couple';
import type { Base, StoredWrite } from '@/store/engine/outbox/stored-write';
import { type Shown, type Write } from '@/store/engine/outbox/write-kind';
import { answerPut, perspectivePut, type SidePayload } from '@/store/reveals/reveal-writes';

/** A memory or a question as its screens need it. */
export interface RevealView {
	readonly reveal: Reveal;
	/** The two of its own circle, which may be a closed one. */
	readonly couple: Couple;
	readonly topic: string;
	readonly stage: RevealStage;
	readonly mine: {
		readonly text: string;
		readonly isCommitted: boolean;
		/** The text is still on its way to the server. */
		readonly isPending: boolean;
		readonly base: Base;
		/** The latest version that the server is known to hold. */
		readonly version: number;
		readonly photo: PhotoFile | undefined;
		readonly hasNudged: boolean;
	};
	readonly theirs: {
		/** Null until the reveal, and after their account is deleted. */
		readonly text: string | null;
		readonly isCommitted: boolean;
		readonly photo: PhotoFile | undefined;
		readonly hasNudged: boolean;
	};
}

export function sideWritesOf(writes: readonly StoredWrite[], id: string): Write<SidePayload>[] {
	return writes
		.flatMap((write) => perspectivePut.read(write) ?? answerPut.read(write) ?? [])
		.filter(({ payload }) => payload.id === id);
}

export function revealView(reveal: Shown<'reveal'>, couple: Couple): RevealView {
	const { me, partner } = couple;
	const partnerId = partner?.id ?? '';
	const own = textBy(reveal, me.id);
	const other = textBy(reveal, partnerId);
	return {
		reveal,
		couple,
		topic: topicOf(reveal),
		stage: couple.isReadOnly && reveal.stage !== 'sealed' ? 'done' : reveal.stage,
		mine: {
			text: own?.text ?? '',
			isCommitted: Boolean(own?.committedAt),
			isPending: reveal.isPending ?? false,
			base: reveal.base ?? reveal.ownVersion,
			version: reveal.ownVersion,
			photo: own?.photo,
			hasNudged: me.id in reveal.nudges,
		},
		theirs: {
			text: other?.text ?? null,
			isCommitted: Boolean(other?.committedAt),
			photo: other?.photo,
			hasNudged: partnerId in reveal.nudges,
		},
	};
}
