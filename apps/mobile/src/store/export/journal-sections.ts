import {
	compareText,
	excerptOf,
	exportedEntry,
	exportedEvent,
	exportedIdea,
	exportedInsight,
	exportedLetter,
	exportedMood,
	exportedReply,
	exportedReveal,
	exportedSpin,
	LIMITS,
	topicOf,
	type ExportItem,
	type ExportReader,
	type ExportSectionName,
} from '@journal/core';

import { tableSelector } from '@/store/engine/copy/table-selector';
import { selectEntries } from '@/store/entries/entry-selectors';
import {
	selectEvents,
	selectIsSpinHidden,
	selectSpins,
	selectSpinsToWatch,
} from '@/store/events/event-selectors';
import { selectIdeas } from '@/store/ideas/idea-selectors';
import { selectLetters } from '@/store/letters/letter-selectors';
import { selectReplies } from '@/store/replies/reply-selectors';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

/** Each item is formatted only when the archive reaches it. */
export type LazyItem = () => ExportItem;

interface Section<Item> {
	readonly table: (state: RootState) => ReadonlyMap<string, Item>;
	readonly only?: (item: Item) => boolean;
	/** Sorts oldest first. */
	readonly when: (item: Item) => string;
	readonly format: (item: Item, reader: ExportReader, state: RootState) => ExportItem;
}

type ItemsOf = (state: RootState, reader: ExportReader) => LazyItem[];

function section<Item>({ table, only = () => true, when, format }: Section<Item>): ItemsOf {
	return (state, reader) =>
		[...table(state).values()]
			.filter(only)
			.map((item) => ({ item, at: when(item) }))
			.sort((one, other) => compareText(one.at, other.at))
			.map(
				({ item }) =>
					() =>
						format(item, reader, state),
			);
}

const entries = (visibility: 'shared' | 'private'): ItemsOf =>
	section({
		table: selectEntries,
		only: (entry) => entry.visibility === visibility,
		when: ({ dayKey, createdAt }) => dayKey + createdAt,
		format: exportedEntry,
	});

const reveals = (kind: 'memory' | 'question'): ItemsOf =>
	section({
		table: selectReveals,
		only: (reveal) => reveal.kind === kind,
		when: ({ createdAt }) => createdAt,
		format: exportedReveal,
	});

/** What a reply stands under. */
function headingOf(state: RootState, id: string): string | undefined {
	const [entry, reveal] = [selectEntries(state).get(id), selectReveals(state).get(id)];
	return entry?.circleId ? excerptOf(entry.text, LIMITS.excerpt) : reveal && topicOf(reveal);
}

/** The journal as this device's screens show it, in every circle. */
export const JOURNAL_SECTIONS: Record<ExportSectionName, ItemsOf> = {
	entries: entries('shared'),
	'just-for-me': entries('private'),
	memories: reveals('memory'),
	questions: reveals('question'),
	replies: section({
		table: selectReplies,
		when: ({ createdAt }) => createdAt,
		format: (reply, reader, state) => exportedReply(reply, reader, headingOf(state, reply.to)),
	}),
	letters: section({
		table: selectLetters,
		when: ({ opensOn }) => opensOn,
		format: exportedLetter,
	}),
	events: section({
		table: selectEvents,
		when: ({ date }) => date,
		format: (event, reader, state) =>
			exportedEvent(event, reader, selectIsSpinHidden(state, event.id)),
	}),
	roulette: section({
		table: selectSpins,
		when: ({ spunAt }) => spunAt,
		format: (spin, reader, state) =>
			exportedSpin(spin, reader, selectSpinsToWatch(state).includes(spin)),
	}),
	ideas: section({
		table: selectIdeas,
		when: ({ createdAt }) => createdAt,
		format: exportedIdea,
	}),
	moods: section({
		table: tableSelector('mood'),
		when: ({ dayKey }) => dayKey,
		format: exportedMood,
	}),
	insights: section({
		table: tableSelector('insight'),
		when: ({ periodStart }) => periodStart,
		format: exportedInsight,
	}),
};
