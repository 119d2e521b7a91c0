import { signInAttemptSchema, type Me } from '@journal/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Invitation } from '@/utils/invitation';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

/** A sign-in code that was asked for, and has yet to be entered. */
export const awaitedCodeSchema = signInAttemptSchema.extend({
	server: z.string(),
	email: z.string(),
	sentAt: z.number(),
});
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

/** A session that ended without a tap on this device. */
export const endedSessionSchema = z.object({
	server: z.string(),
	userId: z.string(),
	email: z.string(),
	/** The code of the 401 that ended it. */
	reason: z.string(),
	endedAt: z.number(),
});
export type EndedSession = z.infer<typeof endedSessionSchema>;

export interface SessionState {
	readonly status: 'loading' | 'signed-out' | 'signed-in';
	readonly server: string;
	readonly appearance: Appearance;
	/** From a link. It waits on the device until someone has paired, or declined it. */
	readonly invitation: Invitation | null;
	readonly me: Me | null;
	readonly awaitedCode: AwaitedCode | null;
	/** Latest first. The unsent work of each waits on the device. */
	readonly endedSessions: readonly EndedSession[];
	/** A past circle that was chosen in Settings. */
	readonly viewedCircleId: string | null;
	readonly preferences: Readonly<Record<string, unknown>>;
	readonly timeZone: string;
	readonly isOffline: boolean;
	readonly hasStorageFailed: boolean;
	readonly unreadableCount: number;
	/** The keys of Just for me that this device has, without their secrets. */
	readonly keys: readonly { readonly id: string; readonly isSaved: boolean }[];
	readonly isCodeShown: boolean;
	/** Why a plain private entry could not be sealed, by its id and version. */
	readonly sealingFaults: Readonly<Record<string, string>>;
}

export const NO_ACCOUNT = {
	me: null,
	viewedCircleId: null,
	preferences: {},
	isOffline: false,
	unreadableCount: 0,
	keys: [],
	isCodeShown: false,
	sealingFaults: {},
} as const;

const initialState: SessionState = {
	...NO_ACCOUNT,
	status: 'loading',
	server: '',
	invitation: null,
	awaitedCode: null,
	endedSessions: [],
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
