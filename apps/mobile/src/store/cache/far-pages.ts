import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Which page of the Timeline is on screen. */
export const viewedPageSlice = createSlice({
	name: 'viewedPage',
	initialState: 0,
	reducers: { pageViewed: (_, { payload }: PayloadAction<number>) => payload },
});

export const { pageViewed } = viewedPageSlice.actions;

/** The first page always counts, since the top of a list is one tap away. */
export function isNearReader(page: number, viewedPage: number): boolean {
	return page === 0 || Math.abs(page - viewedPage) <= 1;
}
