import type { AppError } from '@/store/engine/app-error';

import { useAppSelector, useRuntime } from './use-runtime';

/** Whether "there is nothing" is true yet, or only of what the device has so far. */
export interface ReadState {
	readonly isLoading: boolean;
	/** Why the device lacks a part of the journal. */
	readonly error: AppError | null;
	retry(): void;
}

/**
 * A list is known once the device has the whole journal. One missing thing may have been written
 * while the app was away, as when a notice is tapped, so it also waits for the sync under way.
 */
export function useReadState(missing: 'list' | 'item' | null): ReadState {
	const runtime = useRuntime();
	const isUnknown = useAppSelector(
		({ copy }) =>
			missing !== null && (!copy.isWhole || (missing === 'item' && copy.isCatchingUp)),
	);
	const error = useAppSelector(({ copy }) => (isUnknown && !copy.isWhole ? copy.error : null));
	return { isLoading: isUnknown && !error, error, retry: () => void runtime.account().sync() };
}

/** The state of a page for one thing. */
export interface ItemState extends ReadState {
	/** Deleted, taken back by the partner, or never there. */
	readonly isGone: boolean;
}

export function useItemState(item: object | undefined): ItemState {
	const read = useReadState(item ? null : 'item');
	return { ...read, isGone: !item && !read.isLoading && !read.error };
}
