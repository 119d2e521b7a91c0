import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { dayKeyAt, FORMER_PARTNER, type Me } from '@journal/core';
import { ZipFile } from 'yazl';

import type { Context, Viewer } from '../../context';
import { findCircle, findUsers } from '../circles/circle-queries';
import { exportedPhotoPaths } from '../entries/entry-export';
import type { ExportScope, ExportSection } from '../feature';
import { hasPhoto } from '../photos/photo-queries';

import { readMe } from './me-service';

type Content = AsyncIterable<string> | readonly (string | Buffer)[];

function scopeOf(viewer: Viewer, me: Me): ExportScope {
	const circles = [...(me.circle ? [me.circle] : []), ...me.pastCircles];
	const names = new Map(
		me.circle?.members.map(({ id, displayName }) => [id, displayName || 'Partner']),
	);
	names.set(viewer.id, me.user.displayName || 'Me');
	return {
		viewer,
		circleIds: circles.map((circle) => circle.id),
		nameOf: (userId) => names.get(userId) ?? FORMER_PARTNER,
		dayOf: (instant) => dayKeyAt(new Date(instant), viewer.timeZone),
	};
}

async function* jsonFile(section: ExportSection): AsyncIterable<string> {
	let separator = '';
	yield '[';
	for await (const { json } of section.items()) {
		yield `${separator}\n${JSON.stringify(json)}`;
		separator = ',';
	}
	yield '\n]\n';
}

async function* markdownFile(section: ExportSection): AsyncIterable<string> {
	yield `# ${section.title}\n`;
	for await (const { markdown } of section.items()) yield `\n${markdown}\n`;
}

/** Changes when the viewer leaves one of the circles, or anyone in them deletes their account. */
async function standingOf({ db }: Context, { viewer, circleIds }: ExportScope): Promise<string> {
	const found = await Promise.all(circleIds.map((id) => findCircle(db, id)));
	const circles = found.flatMap((circle) => circle ?? []);
	const members = circles.flatMap(({ creator_id, joiner_id }) => [creator_id, joiner_id ?? '']);
	const users = await findUsers(db, [viewer.id, ...members]);
	const kept = circles.filter((circle) => !circle.closed_at || circle.keeper_id === viewer.id);
	const ids = [...kept, ...users.filter((user) => !user.deleted_at)].map(({ id }) => id);
	return ids.sort().join();
}

async function* photoFiles(ctx: Context, scope: ExportScope): AsyncIterable<[string, Content]> {
	const lost: string[] = [];
	for (const path of await exportedPhotoPaths(ctx, scope)) {
		const bytes = await ctx.photos.get(path);
		if (bytes) yield [`photos/${path}`, [bytes]];
		else if (await hasPhoto(ctx.db, path)) lost.push(`photos/${path}\n`);
		else throw new Error('A photo was deleted during the export.');
	}
	// A file that the server has lost must not stand between a person and the rest of their journal.
	if (lost.length > 0) {
		yield ['missing-photos.txt', ['The server no longer has these photos:\n', ...lost]];
	}
}

async function* files(ctx: Context, scope: ExportScope, me: Me): AsyncIterable<[string, Content]> {
	const { pushToken: _, ...user } = me.user;
	const account = { user, circle: me.circle, pastCircles: me.pastCircles };
	yield ['account.json', [JSON.stringify(account, null, 2)]];
	for (const feature of ctx.features) {
		for (const section of feature.exportSections?.(ctx, scope) ?? []) {
			yield [`${section.name}.json`, jsonFile(section)];
			yield [`${section.name}.md`, markdownFile(section)];
		}
	}
	yield* photoFiles(ctx, scope);
}

/** Streams the ZIP. Each file is read only when the download reaches it. */
export async function exportAccount(ctx: Context, viewer: Viewer): Promise<Readable> {
	const me = await readMe(ctx, viewer);
	const scope = scopeOf(viewer, me);
	const standing = await standingOf(ctx, scope);
	const zip = new ZipFile();
	const output = new PassThrough();
	const download = new AbortController();
	output.on('close', () => download.abort());

	async function fill(): Promise<void> {
		for await (const [name, content] of files(ctx, scope, me)) {
			const stream = Readable.from(content, { objectMode: false });
			zip.addReadStream(stream, name, {
				mtime: ctx.clock(),
				compress: !name.endsWith('.jpg'),
			});
			await finished(stream, { signal: download.signal });
		}
		if ((await standingOf(ctx, scope)) !== standing) {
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
