import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The import that is reading its file now, by its secret. There is one at a time. */
type Importing = { readonly secret: string; readonly isStopping: boolean } | null;

export const importSlice = createSlice({
	name: 'importing',
	initialState: (): Importing => null,
	reducers: {
		importStarted: (_state, { payload }: PayloadAction<string>) => ({
			secret: payload,
			isStopping: false,
		}),
		importStopping: (state) => state && { ...state, isStopping: true },
		importEnded: () => null,
	},
});

export const { importStarted, importStopping, importEnded } = importSlice.actions;
