import { isRecordKind } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { circleOf } from '@/store/engine/copy/months';
import type { RootState } from '@/store/store';

/** The records of a circle that this device shows and the server lacks. */
export const selectOnlyHere = createSelector(
	[(state: RootState) => state.copy.differences],
	(differences) => differences.filter(({ kind, held }) => isRecordKind(kind) && circleOf(held)),
);
