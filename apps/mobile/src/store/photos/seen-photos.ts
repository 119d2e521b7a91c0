import { z } from 'zod';

import type { AccountContext } from '@/store/engine/account-context';
import { seenListOf, serverPathOf } from '@/store/engine/photo-names';

/** Over five a day for ten years. Their list has to fit in one of Android's values. */
export const MOST_SEEN_PHOTOS = 20_000;
const GATHER_MS = 30_000;
const ORDER = 'order';

interface Files {
	names(): Promise<string[]>;
	/** Spares those that a write or a draft names. */
	remove(paths: ReadonlySet<string>): Promise<void>;
}

/**
 * Gives the function that notes a photo as seen. Past the limit, the least recently seen leave the
 * device. An upload counts as seen, so the photos that a restore could lose are the last to go.
 */
export function createSeenPhotos(context: AccountContext, files: Files): (path: string) => void {
	const list = seenListOf(context.records);
	const recent = new Set<string>();

	async function trim(): Promise<void> {
		const seen = new Set(recent);
		recent.clear();
		if (!context.isOpen()) return;
		const stored = new Set(await list.get(ORDER, z.array(z.string())).catch(() => undefined));
		const kept = new Set((await files.names()).flatMap((name) => serverPathOf(name) ?? []));
		const earlier = [...new Set([...stored, ...kept])].filter((path) => !seen.has(path));
		const oldestFirst = [...earlier, ...seen].filter((path) => kept.has(path));
		if (!context.isOpen()) return;
		await list.set(ORDER, oldestFirst.slice(-MOST_SEEN_PHOTOS));
		if (oldestFirst.length <= MOST_SEEN_PHOTOS) return;
		// The server may have lost these, so they could not be fetched again.
		const onlyHere = JSON.stringify(context.getState().copy.differences);
		const spare = oldestFirst.slice(0, -MOST_SEEN_PHOTOS);
		await files.remove(new Set(spare.filter((path) => !onlyHere.includes(path))));
	}

	return (path) => {
		if (recent.size === 0)
			context.services.clock.after(
				GATHER_MS,
				() => void trim().catch(context.reportStorageFailure),
			);
		recent.delete(path);
		recent.add(path);
	};
}
