import { LIMITS, type PhotoFile, PHOTO_FAULTS, photoAllowance } from '@journal/core';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import type { PickedPhoto } from '@/services/device-services';
import { dropPicked } from '@/services/photo-decoder';
import { choosePhotos, preparePhoto } from '@/services/photo-picker';
import { toAppError } from '@/store/engine/app-error';

interface Options {
	readonly count: number;
	/** How many fit, where that does not depend on Premium. */
	readonly limit?: number;
	readonly onAdd: (photo: PhotoFile) => void;
	readonly onProblem: (message: string) => void;
}

export interface PhotoAttachment {
	/** Chosen photos that are still being made ready. */
	readonly preparing: number;
	readonly add: () => Promise<void>;
}

export function usePhotoAttachment({ count, limit, onAdd, onProblem }: Options): PhotoAttachment {
	const { isPremium } = useCouple();
	const runtime = useRuntime();
	const confirm = useConfirm();
	const [preparing, setPreparing] = useState(0);
	const isAdding = useRef(false);
	const room = (limit ?? photoAllowance(isPremium)) - count;

	const keep = async (photo: PickedPhoto): Promise<PhotoFile> =>
		runtime.account().photos.keep(photo);

	async function explainLimit(): Promise<void> {
		if (limit !== undefined) return onProblem(`There is room for ${limit} here.`);
		if (isPremium) return onProblem(`An entry holds at most ${LIMITS.premiumPhotos} photos.`);
		const isCurious = await confirm({
			title: 'More photos with Premium',
			message: 'A free entry holds one photo. Premium allows five, for both of you.',
			confirmLabel: 'See Premium',
			cancelLabel: 'Not now',
		});
		if (isCurious) router.push('/premium');
	}

	async function pick(): Promise<void> {
		const chosen = await choosePhotos(room);
		if (typeof chosen === 'string') return onProblem(PHOTO_FAULTS[chosen]);
		// A browser's picker knows no limit.
		const fitting = chosen.slice(0, room);
		chosen.slice(room).forEach(({ uri }) => dropPicked(uri));
		for (const [done, asset] of fitting.entries()) {
			setPreparing(fitting.length - done);
			const photo = await preparePhoto(asset);
			if (typeof photo === 'string') onProblem(PHOTO_FAULTS[photo]);
			else onAdd(await keep(photo).finally(() => dropPicked(photo.uri)));
		}
		if (chosen.length > room) await explainLimit();
	}

	async function add(): Promise<void> {
		if (isAdding.current) return;
		isAdding.current = true;
		try {
			await (room > 0 ? pick() : explainLimit());
		} catch (error) {
			onProblem(toAppError(error).message);
		} finally {
			isAdding.current = false;
			setPreparing(0);
		}
	}

	return { preparing, add };
}
