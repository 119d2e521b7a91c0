import type { RecordKind, RecordOf } from '@journal/core';
import { createAction, type Action } from '@reduxjs/toolkit';

import type { AppError } from '@/store/engine/app-error';
import type { Difference, Report } from '@/store/engine/healing/differences';

export type Tables = { readonly [Kind in RecordKind]?: ReadonlyMap<string, RecordOf<Kind>> };

export interface CopyState {
	/** What the server last said, by kind and id. Screens read it through `tableSelector`. */
	readonly tables: Tables;
	/** Every month is in the tables. False while the device is read, and during a first sync. */
	readonly isWhole: boolean;
	/** The app has just come to the front, and has yet to hear what changed while it was away. */
	readonly isCatchingUp: boolean;
	/** Where `tables` holds what this device knew, in place of what a restored server says. */
	readonly differences: readonly Difference[];
	readonly report: Report | null;
	/** Why the last sync failed. */
	readonly error: AppError | null;
}

export const EMPTY_COPY: CopyState = {
	tables: {},
	isWhole: false,
	isCatchingUp: true,
	differences: [],
	report: null,
	error: null,
};

export const copyChanged = createAction<Partial<CopyState>>('copy/changed');

/** A plain reducer, because Immer would walk and freeze every record of a changed table. */
export function copyReducer(state = EMPTY_COPY, action: Action): CopyState {
	return copyChanged.match(action) ? { ...state, ...action.payload } : state;
}
