import type { PhotoFile } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import { invalid, SIGNED_OUT, toAppError } from '@/store/engine/app-error';
import { letScreenDraw } from '@/store/engine/let-screen-draw';
import { visibilityOf, type Audience } from '@/store/entries/audience';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';
import type { Runtime } from '@/store/runtime';
import { withKey } from '@/store/sealing/recovery-code';

import { importedId } from './import-ids';
import { planImport } from './import-plan';
import { saveRun, type ImportRun } from './import-runs';
import { importEnded, importStarted } from './import-slice';
import type { Candidate, OpenedImport } from './opened-import';
import { inGroups } from './pacing';
import { tallyOf } from './tally';

const CIRCLE_CLOSED = invalid('Your circle has closed, so the rest can’t be shared in it.');

/** Words go first and many at a time. Each entry with photos follows by itself. */
function groupsOf(candidates: readonly Candidate[]): Candidate[][] {
	return [
		...inGroups(candidates.filter(({ photos }) => photos.length === 0)),
		...candidates.filter(({ photos }) => photos.length > 0).map((candidate) => [candidate]),
	];
}

/**
 * Queues the file's entries, and closes the file. It goes on when its screen is left, and the
 * outbox sends what it has queued even after a kill. How it ended is in its `ImportRun`.
 */
export async function runImport(
	runtime: Runtime,
	opened: OpenedImport,
	audience: Audience,
): Promise<void> {
	const { store, services } = runtime;
	if (store.getState().importing) return;
	const account = runtime.account();
	const plan = planImport(store.getState(), opened);
	const { run: earlier, doneCount = 0 } = plan.resumes ?? {};
	let run: ImportRun = {
		secret: earlier?.secret ?? services.random.uuid(),
		fileName: opened.file.name,
		fingerprint: plan.fingerprint,
		startedAt: services.clock.now(),
		audience,
		status: 'unfinished',
		total: doneCount + plan.candidates.length,
		alreadyCount: plan.alreadyCount,
		leftOut: plan.leftOut,
		failed: earlier?.failed ?? {},
	};
	const isSignedIn = (): boolean =>
		store.getState().session.status === 'signed-in' && runtime.account() === account;

	async function update(change: Partial<ImportRun>): Promise<void> {
		run = { ...run, ...change };
		if (isSignedIn()) await saveRun(runtime, run);
	}

	async function keepPhotos({ photos, dayKey }: Candidate): Promise<PhotoFile[]> {
		const kept: PhotoFile[] = [];
		for (const photo of photos.slice(0, plan.photosEach)) {
			const decoded = await opened.decode(photo);
			if (typeof decoded === 'string') {
				const name = photo.file.slice(photo.file.lastIndexOf('/') + 1);
				await update({ failed: tallyOf([{ kind: 'photo', name, dayKey }], run.failed) });
				continue;
			}
			try {
				if (!isSignedIn()) throw SIGNED_OUT;
				kept.push(await account.photos.keep(decoded));
			} finally {
				opened.drop(decoded.uri);
			}
		}
		return kept;
	}

	async function payloadOf(candidate: Candidate): Promise<EntryPayload> {
		const { stem, text, dayKey, mood, place, writtenAt } = candidate;
		const circleId = candidate.isPrivate ? null : audience;
		const visibility = visibilityOf(circleId);
		const entry = {
			text,
			dayKey,
			mood,
			place,
			visibility,
			photos: await keepPhotos(candidate),
		};
		const id = importedId(run.secret, stem, entry);
		return { ...entry, id, writtenAt, circleId: circleId ?? undefined };
	}

	async function queue(group: readonly Candidate[]): Promise<void> {
		const payloads = await Promise.all(group.map(payloadOf));
		if (!isSignedIn()) throw SIGNED_OUT;
		if (audience !== null && selectCouple(store.getState()).openCircleId !== audience)
			throw CIRCLE_CLOSED;
		const writes = payloads.map((payload) => ({ payload }));
		const enqueue = (): Promise<unknown> => account.enqueueMany(entryPut, writes);
		const hasPrivate = payloads.some(({ visibility }) => visibility === 'private');
		await (hasPrivate ? withKey(runtime, enqueue) : enqueue());
	}

	store.dispatch(importStarted(run.secret));
	try {
		await update({});
		for (const group of groupsOf(plan.candidates)) {
			await letScreenDraw(services.clock);
			if (!isSignedIn() || store.getState().importing?.isStopping) return;
			await queue(group);
		}
		await update({ status: 'finished' });
	} catch (thrown) {
		await update({ failure: toAppError(thrown).message });
	} finally {
		store.dispatch(importEnded());
		opened.file.close();
	}
}
