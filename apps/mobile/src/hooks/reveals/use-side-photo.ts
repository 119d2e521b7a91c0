import type { PhotoFile } from '@journal/core';
import { useState } from 'react';

import { usePhotoAttachment, type PhotoAttachment } from '@/hooks/photos/use-photo-attachment';
import { useRuntime } from '@/hooks/use-runtime';
import { toAppError } from '@/store/engine/app-error';
import type { RevealView } from '@/store/reveals/reveal-view';
import { saveSidePhoto } from '@/store/reveals/side-draft';

export interface SidePhoto extends PhotoAttachment {
	/** One at most. */
	readonly photos: readonly PhotoFile[];
	readonly problem: string | null;
	readonly onChange: (photos: readonly PhotoFile[]) => void;
}

/** The photo of my side of a memory. Like the words, it is saved without being asked. */
export function useSidePhoto(view: RevealView): SidePhoto {
	const runtime = useRuntime();
	const [problem, setProblem] = useState<string | null>(null);
	const photos = view.mine.photo ? [view.mine.photo] : [];

	function onChange([photo]: readonly PhotoFile[]): void {
		setProblem(null);
		saveSidePhoto(runtime, view, photo ?? null).catch((error: unknown) =>
			setProblem(toAppError(error).message),
		);
	}

	const attachment = usePhotoAttachment({
		count: photos.length,
		limit: 1,
		onAdd: (photo) => onChange([photo]),
		onProblem: setProblem,
	});
	return { ...attachment, photos, problem, onChange };
}
