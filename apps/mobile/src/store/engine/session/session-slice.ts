import type { Me } from '@journal/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

export interface SessionState {
	readonly status: 'loading' | 'signed-out' | 'signed-in';
	readonly server: string;
	readonly appearance: Appearance;
	readonly me: Me | null;
	/** The account whose token ended. Its unsent work waits on the device. */
	readonly expiredEmail: string | null;
	/** A past circle that was chosen in Settings. */
	readonly viewedCircleId: string | null;
	readonly preferences: Readonly<Record<string, unknown>>;
	readonly timeZone: string;
	readonly isOffline: boolean;
	readonly hasStorageFailed: boolean;
	readonly unreadableCount: number;
}

export const NO_ACCOUNT = {
	me: null,
	expiredEmail: null,
	viewedCircleId: null,
	preferences: {},
	isOffline: false,
	unreadableCount: 0,
} as const;

const initialState: SessionState = {
	...NO_ACCOUNT,
	status: 'loading',
	server: '',
	appearance: 'system',
	timeZone: 'UTC',
	hasStorageFailed: false,
};

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		sessionChanged(state, { payload }: PayloadAction<Partial<SessionState>>) {
			Object.assign(state, payload);
		},
		unreadableFound(state) {
			state.unreadableCount += 1;
		},
		preferenceSet(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
			state.preferences[payload.name] = payload.value;
		},
	},
});

export const { sessionChanged, preferenceSet, unreadableFound } = sessionSlice.actions;
