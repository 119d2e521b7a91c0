import {
	emptySide,
	exportedReveal,
	isShown,
	viewReveal,
	type Pair,
	type RevealKind,
} from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { findPairs, listOldestFirst, type OwnList } from './reveal-queries';

const PAGE = 50;

async function* everyPair(ctx: Context, list: OwnList): AsyncIterable<Pair> {
	let after: { created_at: string; id: string } | undefined = { created_at: '', id: '' };
	while (after) {
		const rows = await listOldestFirst(ctx.db, list, after, PAGE);
		const ids = rows.map((row) => row.id);
		yield* (await findPairs(ctx.db, list.userId, ids)).filter(isShown);
		after = rows[PAGE - 1];
	}
}

/** What someone takes from a circle that they left. Null if they wrote none of it. */
function ownWords(pair: Pair): Pair | null {
	const isOwnTopic = pair.wordedBy === pair.mine.userId;
	if (!isOwnTopic && pair.mine.text === '' && !pair.mine.photo) return null;
	return {
		...pair,
		topic: isOwnTopic || pair.topic.promptId ? pair.topic : { ...pair.topic, text: '' },
		theirs: emptySide(pair.theirs.userId),
	};
}

export function revealSections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* itemsIn(circleIds: readonly string[], kind: RevealKind): ExportItems {
		for (const circleId of circleIds) {
			for await (const whole of everyPair(ctx, { userId: scope.userId, circleId, kind })) {
				const pair = scope.circleIds.includes(circleId) ? whole : ownWords(whole);
				if (pair) yield exportedReveal(viewReveal(pair), scope);
			}
		}
	}
	const section = (name: ExportSection['name'], kind: RevealKind): ExportSection => ({
		name,
		items: () => itemsIn(scope.circleIds, kind),
		unsyncedItems: () => itemsIn(scope.leftCircleIds, kind),
	});
	return [section('memories', 'memory'), section('questions', 'question')];
}
