import {
	emptySide,
	isShown,
	textBy,
	topicOf,
	viewReveal,
	type Pair,
	type Reveal,
	type RevealKind,
} from '@journal/core';

import type { Context } from '../../context';
import { everyCircleOf } from '../circles/circle-queries';
import type { ExportScope, ExportSection } from '../feature';
import { markdownLine, markdownText } from '../markdown';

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
	if (!isOwnTopic && pair.mine.text === '') return null;
	return {
		...pair,
		topic: isOwnTopic || pair.topic.promptId ? pair.topic : { ...pair.topic, text: '' },
		theirs: emptySide(pair.theirs.userId),
	};
}

function toMarkdown(reveal: Reveal, userIds: readonly string[], scope: ExportScope): string {
	const aside = reveal.state === 'revealed' ? '' : ' (not revealed)';
	const part = (heading: string, text: string | undefined): string[] =>
		text ? [`### ${markdownLine(heading)}`, markdownText(text)] : [];
	return [
		`## ${markdownLine(topicOf(reveal))}`,
		reveal.kind === 'memory' ? reveal.date : scope.dayOf(reveal.createdAt),
		...userIds.flatMap((id) => part(`${scope.nameOf(id)}${aside}`, textBy(reveal, id)?.text)),
		...userIds.flatMap((id) => part(`Note by ${scope.nameOf(id)}`, reveal.notes[id]?.text)),
	].join('\n\n');
}

export function revealSections(ctx: Context, scope: ExportScope): ExportSection[] {
	const userId = scope.viewer.id;
	async function* items(kind: RevealKind): ReturnType<ExportSection['items']> {
		for (const circleId of await everyCircleOf(ctx.db, userId)) {
			for await (const whole of everyPair(ctx, { userId, circleId, kind })) {
				const pair = scope.circleIds.includes(circleId) ? whole : ownWords(whole);
				if (!pair) continue;
				const json = viewReveal(pair);
				yield { json, markdown: toMarkdown(json, [userId, pair.theirs.userId], scope) };
			}
		}
	}
	return [
		{ name: 'memories', title: 'Memories', items: () => items('memory') },
		{ name: 'questions', title: 'Questions', items: () => items('question') },
	];
}
