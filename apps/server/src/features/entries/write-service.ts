import { randomUUID } from 'node:crypto';

import { excerptOf, LIMITS, searchableText, type Entry, type SealedEntryBody } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { pipelined } from '../../db/pipelined';
import type { CircleRow, EntryRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { nextVersion, predatesRestore } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import { claimedTime, isoAfter, MINUTE_MS } from '../../time';
import {
	circleChanged,
	isForAnother,
	isPremium,
	lockAndRead,
	readersOf,
	requireCouple,
} from '../circles/access';
import { tellFeatures } from '../feature';
import { notify, notifyOfRun } from '../notices/notify';
import { linkReaderOf, storedPhotos } from '../photos/photo-links';
import { attachPhotos, ownPhotos } from '../photos/photo-service';
import { removePlainTraces } from '../sealing/plain-traces';
import { recordWrite } from '../writes/write-log-service';

import { requirePhotoRoom, requireSealKept, type Saved } from './entry-checks';
import {
	addEntry,
	authorOfId,
	findEntry,
	removeEntry,
	replaceEntry,
	type ShownEntry,
} from './entry-queries';
import { presentEntry } from './present-entry';
import { maySeeEntry } from './read-service';

function stale(): Refusal {
	return new Refusal('stale', 'This entry was changed on another device.');
}

function pathsOf(row: ShownEntry | undefined): string[] {
	return row ? storedPhotos(row).map((photo) => photo.path) : [];
}

/** Someone else's entry answers alike whether it is private or deleted. */
async function ownEntry(
	tx: Tx,
	viewer: Viewer,
	id: string,
	authorId: string | undefined,
	unseen = (): Refusal => notFound('entry'),
): Promise<ShownEntry | 'deleted' | undefined> {
	if (!authorId) return undefined;
	const row = await findEntry(tx.db, id);
	if (!row) {
		if (authorId !== viewer.id) throw unseen();
		return 'deleted';
	}
	if (!(await maySeeEntry(tx.db, viewer, row))) throw unseen();
	if (row.author_id !== viewer.id)
		throw new Refusal('forbidden', 'Only its author can change an entry.');
	return row;
}

/** An author who has left is told that the entry stays there: "not found" would read as done. */
function unseenBy(viewer: Viewer, authorId: string | undefined): (() => Refusal) | undefined {
	return authorId === viewer.id ? circleChanged : undefined;
}

function alreadySays(row: ShownEntry, body: Saved): boolean {
	if (body.ciphertext !== undefined) return row.ciphertext === body.ciphertext;
	return (
		row.text === body.text &&
		(row.circle_id === null) === (body.visibility === 'private') &&
		row.day_key === body.dayKey &&
		row.mood === (body.mood ?? null) &&
		row.place_label === (body.place?.label ?? null) &&
		row.place_lat === (body.place?.lat ?? null) &&
		row.place_lng === (body.place?.lng ?? null) &&
		pathsOf(row).join() === (body.photoPaths ?? []).join()
	);
}

function requireOpen(row: ShownEntry | undefined, circle: CircleRow | null): void {
	if (row?.circle_id && row.circle_id !== circle?.id) throw circleChanged();
}

/** The partner hears only of what is or was shared. */
async function announce(
	tx: Tx,
	circle: CircleRow | null,
	{ id, author_id, created_at }: ShownEntry,
	shared: { before: boolean; after: boolean },
	isBatched = false,
): Promise<void> {
	if (!circle || (!shared.before && !shared.after)) return tx.changed([author_id], 'entry', [id]);
	const readers = readersOf(circle);
	tx.changed(readers, 'entry', [id]);
	const isNews = !shared.before && !predatesRestore(tx.ctx, created_at);
	const partners = isNews ? readers.filter((reader) => reader !== author_id) : [];
	const notice = { kind: 'entry', subject: 'entry', subjectId: id } as const;
	// An imported or queued entry that has photos comes by itself, well after it was written.
	const tell = isBatched || created_at < isoAfter(tx.now, -MINUTE_MS) ? notifyOfRun : notify;
	await pipelined([
		tellFeatures(tx, (on) =>
			on.sharedEntryChanged?.(tx, circle, { id, isShared: shared.after }),
		),
		...partners.map((partnerId) => tell(tx, partnerId, notice)),
	]);
}

type Identity = Pick<EntryRow, 'id' | 'author_id' | 'circle_id' | 'photos'>;

function nextRow({ ctx, now }: Tx, identity: Identity, body: Saved, old?: ShownEntry): EntryRow {
	const stays = old?.circle_id === identity.circle_id;
	// An entry that becomes shared starts afresh, so it tells nothing of its private life.
	const becomesShared = old && !stays && identity.circle_id !== null;
	const created_at = becomesShared
		? now.toISOString()
		: (old?.created_at ?? claimedTime(body.writtenAt, now));
	return {
		day_key: body.ciphertext === undefined ? body.dayKey : created_at.slice(0, 10),
		created_at,
		updated_at: now.toISOString(),
		version: nextVersion(ctx, old?.version, body.baseVersion),
		mood: body.mood ?? null,
		link_key: old && stays ? old.link_key : randomUUID(),
		tags: old && stays && old.text === body.text ? old.tags : '[]',
		place_label: body.place?.label ?? null,
		place_lat: body.place?.lat ?? null,
		place_lng: body.place?.lng ?? null,
		excerpt: excerptOf(body.text, LIMITS.excerpt),
		search_text: searchableText(body),
		text: body.text,
		ciphertext: body.ciphertext ?? null,
		...identity,
	};
}

export async function putEntry(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: Saved,
): Promise<Entry> {
	const saved = await transact(ctx, async (tx) => {
		const [circle, authorId] = await lockAndRead(tx, viewer, () => authorOfId(tx.db, id));
		const isLate = body.visibility === 'shared' && isForAnother(circle, body.circleId);
		const old = await ownEntry(tx, viewer, id, authorId, isLate ? circleChanged : undefined);
		if (old === 'deleted') throw new Refusal('deleted', 'This entry was deleted.');
		if (old && alreadySays(old, body)) return old;

		requireOpen(old, circle);
		const couple =
			body.visibility === 'shared' ? requireCouple(tx, viewer, circle, body.circleId) : null;
		if (old && old.version !== body.baseVersion) throw stale();
		requireSealKept(old, body);
		const paths = body.photoPaths ?? [];
		requirePhotoRoom(paths, pathsOf(old), circle !== null && isPremium(circle, tx.now));

		const photos = JSON.stringify(await ownPhotos(tx, viewer.id, paths));
		const identity = { id, author_id: viewer.id, circle_id: couple?.circle.id ?? null, photos };
		const row = nextRow(tx, identity, body, old);
		const [isSaved] = await pipelined([
			old ? replaceEntry(tx.db, row, old.version) : addEntry(tx.db, row),
			recordWrite(tx, viewer, body.writeId, row.version),
			announce(
				tx,
				circle,
				row,
				{ before: Boolean(old?.circle_id), after: couple !== null },
				body.isBatched,
			),
			// What follows a new entry touches only its own rows, and photos that are locked already.
			old ? undefined : tx.fillFeeds(),
		]);
		if (!isSaved) throw stale();
		await attachPhotos(tx, id, { before: pathsOf(old), after: paths });
		if (old && !old.ciphertext && row.ciphertext) await removePlainTraces(tx, pathsOf(old));
		return row;
	});
	return presentEntry(saved, linkReaderOf(ctx, viewer));
}

export function putSealedEntry(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: SealedEntryBody,
): Promise<Entry> {
	return putEntry(ctx, viewer, id, { ...body, visibility: 'private', text: '', dayKey: '' });
}

/** Changes only the audience of the current version, so it can never be stale. */
export async function makeEntryPrivate(
	ctx: Context,
	viewer: Viewer,
	id: string,
	writeId?: string,
): Promise<Entry> {
	const saved = await transact(ctx, async (tx) => {
		const [circle, authorId] = await lockAndRead(tx, viewer, () => authorOfId(tx.db, id));
		const old = await ownEntry(tx, viewer, id, authorId, unseenBy(viewer, authorId));
		if (!old || old === 'deleted') throw notFound('entry');
		if (old.circle_id === null) return old;
		requireOpen(old, circle);

		const row = {
			...old,
			circle_id: null,
			updated_at: tx.now.toISOString(),
			version: nextVersion(ctx, old.version),
			link_key: randomUUID(),
			tags: '[]',
		};
		const [isSaved] = await pipelined([
			replaceEntry(tx.db, row, old.version),
			recordWrite(tx, viewer, writeId, row.version),
			announce(tx, circle, row, { before: true, after: false }),
		]);
		if (!isSaved) throw stale();
		return row;
	});
	return presentEntry(saved, linkReaderOf(ctx, viewer));
}

async function requireNoReply({ ctx, db }: Tx, id: string): Promise<void> {
	for (const feature of ctx.features)
		if (await feature.hasReplyTo?.(db, id))
			throw new Refusal('stale', 'This entry has a reply.');
}

export function deleteEntry(
	ctx: Context,
	viewer: Viewer,
	id: string,
	{ baseVersion, unlessReplied }: { baseVersion?: number; unlessReplied?: 'true' },
): Promise<void> {
	return transact(ctx, async (tx) => {
		const [circle, authorId] = await lockAndRead(tx, viewer, () => authorOfId(tx.db, id));
		const unseen = baseVersion === undefined ? undefined : unseenBy(viewer, authorId);
		const old = await ownEntry(tx, viewer, id, authorId, unseen);
		if (old === 'deleted') return;
		if (!old) throw notFound('entry');
		requireOpen(old, circle);
		if (baseVersion !== undefined && baseVersion !== old.version) throw stale();
		if (unlessReplied && old.circle_id) await requireNoReply(tx, id);
		await attachPhotos(tx, id, { before: pathsOf(old), after: [] });
		await removeEntry(tx.db, old);
		await announce(tx, circle, old, { before: old.circle_id !== null, after: false });
	});
}
