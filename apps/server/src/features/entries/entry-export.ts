import type { Context } from '../../context';
import { everyCircleOf } from '../circles/circle-queries';
import type { ExportScope, ExportSection } from '../feature';
import { markdownLine, markdownText } from '../markdown';
import { linkReaderOf, storedPhotos } from '../photos/photo-links';

import {
	keyOfEntry,
	readEntryList,
	type EntryKey,
	type EntryList,
	type ShownEntry,
} from './entry-queries';
import { presentEntry } from './present-entry';

const PAGE = 100;

type Rows = AsyncIterable<ShownEntry>;

async function* wholeList(ctx: Context, list: EntryList, authorId?: string): Rows {
	let after: EntryKey | null = null;
	do {
		const rows = await readEntryList(ctx.db, list, {
			limit: PAGE,
			oldestFirst: true,
			after,
			authorId,
		});
		yield* rows;
		const last: ShownEntry | undefined = rows[PAGE - 1];
		after = last ? keyOfEntry(last) : null;
	} while (after);
}

async function* sharedRows(ctx: Context, { viewer, circleIds }: ExportScope): Rows {
	for (const sharedIn of await everyCircleOf(ctx.db, viewer.id)) {
		yield* wholeList(ctx, { sharedIn }, circleIds.includes(sharedIn) ? undefined : viewer.id);
	}
}

function privateRows(ctx: Context, { viewer }: ExportScope): Rows {
	return wholeList(ctx, { privateTo: viewer.id });
}

function toMarkdown(row: ShownEntry, scope: ExportScope): string {
	const details = [row.mood && `Mood ${row.mood}`, row.place_label].filter(Boolean).join(' · ');
	return [
		`## ${row.day_key} · ${markdownLine(scope.nameOf(row.author_id))}`,
		markdownLine(details),
		markdownText(row.text),
		...storedPhotos(row).map(({ path }) => `![Photo](photos/${path})`),
	]
		.filter(Boolean)
		.join('\n\n');
}

export function entrySections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* items(rows: Rows): ReturnType<ExportSection['items']> {
		for await (const row of rows) {
			const entry = presentEntry(row, linkReaderOf(ctx, scope.viewer));
			// The ZIP holds the files, so it needs no signed links.
			yield {
				json: { ...entry, photos: storedPhotos(row) },
				markdown: toMarkdown(row, scope),
			};
		}
	}
	return [
		{ name: 'entries', title: 'Our journal', items: () => items(sharedRows(ctx, scope)) },
		{ name: 'just-for-me', title: 'Just for me', items: () => items(privateRows(ctx, scope)) },
	];
}

export async function exportedPhotoPaths(ctx: Context, scope: ExportScope): Promise<Set<string>> {
	const paths = new Set<string>();
	for (const rows of [sharedRows(ctx, scope), privateRows(ctx, scope)]) {
		for await (const row of rows) for (const { path } of storedPhotos(row)) paths.add(path);
	}
	return paths;
}
