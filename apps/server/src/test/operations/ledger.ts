import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect } from 'vitest';

import type { Remote } from './remote';

/** What a server has acknowledged: entries by id, and photos that no entry is known to hold. */
export interface Ledger {
	readonly entries: Map<string, { text: string; photoPaths: string[] }>;
	readonly loosePhotos: Set<string>;
	/** The status and code of every refusal. */
	readonly refusals: Set<string>;
}

export function newLedger(): Ledger {
	return { entries: new Map(), loosePhotos: new Set(), refusals: new Set() };
}

async function writeOne(client: Remote, ledger: Ledger, hasPhoto: boolean): Promise<void> {
	const isAcknowledged = ({ status, body }: Awaited<ReturnType<Remote['send']>>): boolean => {
		if (status !== 200) ledger.refusals.add(`${status} ${body.error?.code}`);
		return status === 200;
	};
	const id = randomUUID();
	const entry = { text: `Sample entry ${id}`, photoPaths: [] as string[] };
	if (hasPhoto) {
		const upload = await client.upload();
		if (!isAcknowledged(upload)) return;
		entry.photoPaths.push(upload.body.path);
		ledger.loosePhotos.add(upload.body.path);
	}
	if (!isAcknowledged(await client.write(entry, id))) return;
	ledger.entries.set(id, entry);
	for (const path of entry.photoPaths) ledger.loosePhotos.delete(path);
}

/** Keeps four writers busy, half of them with photos. Returns the function that stops them. */
export function keepWriting(client: Remote, ledger: Ledger): () => Promise<void> {
	let isStopped = false;
	const writers = [true, false, true, false].map(async (hasPhoto) => {
		while (!isStopped) {
			// A request that got no answer was not acknowledged.
			await writeOne(client, ledger, hasPhoto).catch(() => undefined);
			await new Promise((resolve) => setTimeout(resolve, 5));
		}
	});
	return async () => {
		isStopped = true;
		await Promise.all(writers);
	};
}

/** Every acknowledged write is there, and every photo of every entry decodes. */
export async function expectAllKept(client: Remote, ledger: Ledger): Promise<void> {
	for (const path of ledger.loosePhotos) {
		expect((await client.write({ photoPaths: [path] })).status).toBe(200);
	}
	const found = new Map();
	for (let cursor = ''; cursor !== null;) {
		const { body } = await client.send('GET', `/entries?visibility=private&cursor=${cursor}`);
		for (const { id, text, photoPaths, photos } of body.items) {
			found.set(id, { text, photoPaths });
			for (const link of photos.flatMap(({ url, thumbnailUrl }: never) => [
				url,
				thumbnailUrl,
			])) {
				await sharp((await client.send('GET', link)).body)
					.raw()
					.toBuffer();
			}
		}
		cursor = body.nextCursor;
	}
	expect(ledger.entries.size).toBeGreaterThan(0);
	for (const [id, entry] of ledger.entries) expect(found.get(id), id).toEqual(entry);
}
