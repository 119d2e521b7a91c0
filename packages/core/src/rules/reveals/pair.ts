import type { PhotoFile } from '../../contract/photos';
import type { RevealKind, RevealStage } from '../../contract/reveals';
import { isBlank } from '../text';

/** One partner's part in a memory or a question. */
export interface Side {
	readonly userId: string;
	readonly text: string;
	readonly version: number;
	/** When the perspective was finished or the answer given. An edit leaves it alone. */
	readonly committedAt: string | null;
	readonly nudgedAt: string | null;
	readonly openedAt: string | null;
	/** Only a side of a memory has one. */
	readonly photo: PhotoFile | null;
}

/** What the two write about. `text` is a memory's title or a question's wording. */
export interface Topic {
	readonly text: string;
	readonly date: string | null;
	readonly promptId: string | null;
}

/** A memory or a question with both sides in full, from where one partner stands. */
export interface Pair {
	readonly id: string;
	readonly circleId: string;
	readonly kind: RevealKind;
	readonly state: 'open' | 'revealed' | 'passed' | 'removed';
	readonly topic: Topic;
	readonly createdBy: string;
	/** Whose words the topic is, and so whose account deletion takes them. */
	readonly wordedBy: string;
	/** The server's proof of that, if they are not the starter's. */
	readonly proof: string | null;
	readonly isFrozen: boolean;
	readonly createdAt: string;
	readonly revealedAt: string | null;
	readonly revealedOn: string | null;
	readonly spansRestore: boolean;
	readonly mine: Side;
	readonly theirs: Side;
}

export function emptySide(userId: string): Side {
	return {
		userId,
		text: '',
		version: 0,
		committedAt: null,
		nudgedAt: null,
		openedAt: null,
		photo: null,
	};
}

export function newPair(
	{ id, kind }: Pick<Pair, 'id' | 'kind'>,
	topic: Topic,
	by: { circleId: string; userId: string; partnerId: string; now: string },
): Pair {
	return {
		id,
		kind,
		topic,
		circleId: by.circleId,
		state: 'open',
		createdBy: by.userId,
		wordedBy: by.userId,
		proof: null,
		isFrozen: false,
		createdAt: by.now,
		revealedAt: null,
		revealedOn: null,
		spansRestore: false,
		mine: emptySide(by.userId),
		theirs: emptySide(by.partnerId),
	};
}

/** The same pair, from where the other partner stands. */
export function turnRound(pair: Pair): Pair {
	return { ...pair, mine: pair.theirs, theirs: pair.mine };
}

/** A removed item is gone, except for a partner whose draft is in it. */
export function isShown(pair: Pair): boolean {
	return pair.state !== 'removed' || !isBlank(pair.mine.text);
}

export function stageOf({ state, mine, theirs }: Pair): RevealStage {
	if (state === 'revealed') return mine.openedAt ? 'done' : 'sealed';
	if (state !== 'open') return 'done';
	if (mine.committedAt) return 'their_turn';
	return theirs.committedAt ? 'partner_ready' : 'your_turn';
}

export function waitsOnMe(stage: RevealStage): boolean {
	return stage !== 'done' && stage !== 'their_turn';
}
