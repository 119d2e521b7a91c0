import { ImportFault, readJournal, type FoundPhoto } from '@journal/core/import';
import { unseal, type Key } from '@journal/core/sealing';

import type { PickedFile } from '@/services/picked-file';
import { DEVICE_STORAGE, failWith, invalid } from '@/store/engine/app-error';
import { letScreenDraw } from '@/store/engine/let-screen-draw';
import type { Runtime } from '@/store/runtime';
import { subjectOf } from '@/store/sealing/sealed-photos';

import { openArchive } from './archive';
import { stemOf } from './import-ids';
import type { OpenedImport, PhotoDecoder } from './opened-import';
import { wholeCopy } from './pacing';

const HEIC = /\.hei[cf]$/i;

function explain(error: unknown): never {
	throw error instanceof ImportFault ? invalid(error.message) : error;
}

/**
 * Reads a file's words, and none of its photos yet. `moreKeys` open the private entries of the
 * server's export, beside this device's own. This module brings the ZIP and Markdown libraries, so
 * screens load it only once a file is chosen.
 */
export async function openImport(
	runtime: Runtime,
	file: PickedFile,
	decoder: PhotoDecoder,
	moreKeys: readonly Key[] = [],
): Promise<OpenedImport> {
	const account = runtime.account();
	const { userId } = account.credentials;
	const { me, timeZone } = runtime.store.getState().session;
	const circles = [me?.circle, ...(me?.pastCircles ?? [])];
	const partnerIds = circles.flatMap((circle) => circle?.memberIds ?? []);
	const keys = [...(await account.keys.all()), ...moreKeys];
	const archive = await openArchive(file).catch(explain);
	const pause = (): Promise<void> => letScreenDraw(runtime.services.clock);
	const options = { userId, partnerIds, timeZone, keys, pause };
	const { entries, omissions, owner } = await readJournal(archive, options).catch(explain);

	const decode: OpenedImport['decode'] = async ({ file: name, sealedFor }) => {
		const stored = await archive.read(name).catch((error: unknown) => {
			if (error instanceof ImportFault && error.fault === 'unavailable') explain(error);
		});
		const bytes =
			stored && sealedFor ? unseal(keys, subjectOf('full', sealedFor), stored) : stored;
		// A phone's decoder reads from a file, which takes room.
		return bytes ? decoder.prepare(bytes).catch(failWith(DEVICE_STORAGE)) : 'damaged';
	};

	/** Most browsers cannot, and the preview should say so. */
	async function readsHeic(photos: readonly FoundPhoto[]): Promise<boolean> {
		const sample = photos.find((photo) => HEIC.test(photo.file));
		const decoded = sample && (await decode(sample));
		if (typeof decoded === 'object') decoder.drop(decoded.uri);
		return decoded !== 'heic';
	}

	const isHeicRead = await readsHeic(entries.flatMap(({ photos }) => photos));
	const candidates = entries.flatMap(({ key, parts, photos, writtenAt, ...entry }) =>
		parts.map((text, at) => ({
			...entry,
			stem: stemOf(userId, `${key} ${at}`),
			text,
			// A millisecond apart, so that the parts keep their order.
			writtenAt: new Date(Date.parse(writtenAt) + at).toISOString(),
			photos: at > 0 ? [] : photos.filter((photo) => isHeicRead || !HEIC.test(photo.file)),
			heicCount:
				at > 0 || isHeicRead ? 0 : photos.filter(({ file }) => HEIC.test(file)).length,
		})),
	);
	await wholeCopy(runtime);
	return {
		file,
		candidates,
		omissions,
		owner,
		splitCount: entries.filter(({ parts }) => parts.length > 1).length,
		decode,
		drop: decoder.drop,
	};
}
