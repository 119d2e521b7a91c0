import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import {
	accountFile,
	EXPORT_SECTIONS,
	exportReader,
	photoFileName,
	sectionFiles,
	type ExportItem,
	type Me,
	type SectionFile,
} from '@journal/core';
import { ZipFile } from 'yazl';

import type { Context, Viewer } from '../../context';
import { notFound } from '../../refusal';
import { everyCircleOf, findCircle, findUsers } from '../circles/circle-queries';
import type { ExportScope, ExportSection } from '../feature';
import { hasPhoto, ownsPhoto } from '../photos/photo-queries';
import { linksToPhotos } from '../photos/photo-service';

import { readMe } from './me-service';

type Content = AsyncIterable<string> | readonly (string | Buffer)[];

async function scopeOf({ db }: Context, viewer: Viewer, me: Me): Promise<ExportScope> {
	const circleIds = [...me.pastCircles, ...(me.circle ? [me.circle] : [])].map(({ id }) => id);
	const leftCircleIds = (await everyCircleOf(db, viewer.id)).filter(
		(id) => !circleIds.includes(id),
	);
	return { ...exportReader(me, viewer.timeZone), viewer, circleIds, leftCircleIds };
}

function sectionsOf(ctx: Context, scope: ExportScope): ExportSection[] {
	return ctx.features.flatMap((feature) => feature.exportSections?.(ctx, scope) ?? []);
}

/** Adds the photos that the items name to `photoPaths`. */
async function* textOf(
	file: SectionFile,
	section: ExportSection,
	photoPaths: Set<string>,
): AsyncIterable<string> {
	let isFirst = true;
	yield file.head;
	for (const items of [section.unsyncedItems?.() ?? [], section.items()]) {
		for await (const item of items) {
			for (const path of item.photoPaths) photoPaths.add(path);
			yield file.piece(item, isFirst);
			isFirst = false;
		}
	}
	yield file.tail;
}

/** Changes when the viewer leaves one of the circles, or anyone in them deletes their account. */
async function accessMarkOf({ db }: Context, { viewer, circleIds }: ExportScope): Promise<string> {
	const found = await Promise.all(circleIds.map((id) => findCircle(db, id)));
	const circles = found.flatMap((circle) => circle ?? []);
	const members = circles.flatMap(({ creator_id, joiner_id }) => [creator_id, joiner_id ?? '']);
	const users = await findUsers(db, [viewer.id, ...members]);
	const kept = circles.filter((circle) => !circle.closed_at || circle.keeper_id === viewer.id);
	const ids = [...kept, ...users.filter((user) => !user.deleted_at)].map(({ id }) => id);
	return ids.sort().join();
}

async function* photoFiles(
	ctx: Context,
	paths: Iterable<string>,
): AsyncIterable<[string, Content]> {
	const lost: string[] = [];
	for (const path of paths) {
		const bytes = await ctx.photos.get(path);
		if (bytes) yield [photoFileName(path), [bytes]];
		else if (await hasPhoto(ctx.db, path)) lost.push(`${photoFileName(path)}\n`);
		else throw new Error('A photo was deleted during the export.');
	}
	// A file that the server has lost must not stand between a person and the rest of their journal.
	if (lost.length > 0) {
		yield ['missing-photos.txt', ['The server no longer has these photos:\n', ...lost]];
	}
}

async function* files(ctx: Context, scope: ExportScope, me: Me): AsyncIterable<[string, Content]> {
	const [name, account] = accountFile(me);
	const photoPaths = new Set<string>();
	yield [name, [account]];
	for (const section of sectionsOf(ctx, scope))
		for (const file of sectionFiles(section.name, EXPORT_SECTIONS[section.name]))
			yield [file.name, textOf(file, section, photoPaths)];
	yield* photoFiles(ctx, photoPaths);
}

export async function unsyncedItems(
	ctx: Context,
	viewer: Viewer,
): Promise<(ExportItem & { section: string })[]> {
	const scope = await scopeOf(ctx, viewer, await readMe(ctx, viewer));
	const items = [];
	for (const section of sectionsOf(ctx, scope))
		for await (const item of section.unsyncedItems?.() ?? [])
			items.push({ ...item, section: section.name });
	return items;
}

/** One's own photo is given also from a circle that one has left. */
export async function exportedPhoto(ctx: Context, viewer: Viewer, path: string): Promise<Buffer> {
	const mayHave =
		(await ownsPhoto(ctx.db, viewer.id, path)) ||
		(await linksToPhotos(ctx, viewer, [path])).length > 0;
	const bytes = mayHave && (await ctx.photos.get(path));
	if (!bytes) throw notFound('photo');
	return bytes;
}

/** Streams the ZIP. Each file is read only when the download reaches it. */
export async function exportAccount(ctx: Context, viewer: Viewer): Promise<Readable> {
	const me = await readMe(ctx, viewer);
	const scope = await scopeOf(ctx, viewer, me);
	const accessMark = await accessMarkOf(ctx, scope);
	const zip = new ZipFile();
	const output = new PassThrough();
	const download = new AbortController();
	output.on('close', () => download.abort());

	async function fill(): Promise<void> {
		for await (const [name, content] of files(ctx, scope, me)) {
			// yazl holds every stream to the end, and `Readable.from` would hold the photo with it.
			const stream = new PassThrough();
			zip.addReadStream(stream, name, {
				mtime: ctx.clock(),
				compress: !name.startsWith(photoFileName('')),
			});
			for await (const chunk of content)
				if (!stream.write(chunk)) await once(stream, 'drain', { signal: download.signal });
			await finished(stream.end(), { signal: download.signal });
		}
		if ((await accessMarkOf(ctx, scope)) !== accessMark) {
			throw new Error('An account or a circle ended during the export.');
		}
		zip.end();
	}
	// A broken download shows as one; a ZIP that ended early would pass for a whole one.
	function fail(error: Error): void {
		if (!download.signal.aborted) ctx.log.failure('An export', error);
		output.destroy(error);
	}

	zip.on('error', fail);
	fill().catch(fail);
	return zip.outputStream.pipe(output);
}
