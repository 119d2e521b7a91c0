import { PassThrough, Readable } from 'node:stream';

import { FORMER_PARTNER, type Me } from '@journal/core';
import { ZipFile } from 'yazl';

import type { Context, Viewer } from '../../context';
import { exportedPhotoPaths } from '../entries/entry-export';
import type { ExportScope, ExportSection } from '../feature';

import { readMe } from './me-service';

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

async function* photoFile(ctx: Context, path: string): AsyncIterable<Buffer> {
	const bytes = await ctx.photos.get(path);
	if (bytes) yield bytes;
}

/** Streams the ZIP. Each file is read only when the download reaches it. */
export async function exportAccount(ctx: Context, viewer: Viewer): Promise<Readable> {
	const me = await readMe(ctx, viewer);
	const scope = scopeOf(viewer, me);
	const photoPaths = await exportedPhotoPaths(ctx, scope);
	const zip = new ZipFile();
	const output = new PassThrough();
	const mtime = ctx.clock();

	// A broken download shows as one; a ZIP that ended early would pass for a whole one.
	function fail(error: Error): void {
		ctx.log.failure('An export', error);
		output.destroy(error);
	}
	function add(name: string, read: () => AsyncIterable<string | Buffer>, compress = true): void {
		zip.addReadStreamLazy(name, { mtime, compress }, (provide) =>
			provide(null, Readable.from(read(), { objectMode: false }).on('error', fail)),
		);
	}

	const { pushToken: _, ...user } = me.user;
	const account = { user, circle: me.circle, pastCircles: me.pastCircles };
	zip.addBuffer(Buffer.from(JSON.stringify(account, null, 2)), 'account.json', { mtime });
	for (const section of ctx.features.flatMap(
		(feature) => feature.exportSections?.(ctx, scope) ?? [],
	)) {
		add(`${section.name}.json`, () => jsonFile(section));
		add(`${section.name}.md`, () => markdownFile(section));
	}
	for (const path of photoPaths) add(`photos/${path}`, () => photoFile(ctx, path), false);
	zip.on('error', fail);
	zip.end();
	return zip.outputStream.pipe(output);
}
