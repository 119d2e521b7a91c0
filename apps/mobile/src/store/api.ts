import { changeKindField, type ChangeKind, type Route } from '@journal/core';
import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { z } from 'zod';

import { SIGNED_OUT, toAppError, type AppError } from './engine/app-error';
import type { RequestParts } from './engine/call';

export interface ApiRequest {
	readonly route: Route;
	readonly parts: RequestParts;
	/** What a read shows, or what a mutation changes. */
	readonly kinds: readonly ChangeKind[];
	/** Where a read is kept for offline use, if it is. */
	readonly slot?: string;
	/** Which page of a list it is. */
	readonly page?: number;
	readonly outline?: z.ZodType;
}

export interface PageParam {
	readonly page: number;
	readonly cursor?: string;
}

export const FIRST_PAGE: PageParam = { page: 0 };

export type Answer = (request: ApiRequest, queryCacheKey?: string) => Promise<unknown>;

/** The thunks' extra argument: it leads to the account that is signed in now. */
export class ApiGateway {
	answer: Answer | undefined;
}

/** Shows the stored answer to a read while its request is still under way, or has failed. */
export const readRestored = createAction<{ queryCacheKey: string; data: unknown }>('read/restored');
/** The server no longer shows this to the user, so the last answer must go. */
export const readRefused = createAction<{ queryCacheKey: string }>('read/refused');

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, AppError>;

const baseQuery: ApiBaseQuery = async (request, { extra, queryCacheKey }) => {
	if (!(extra instanceof ApiGateway) || !extra.answer) return { error: SIGNED_OUT };
	try {
		return { data: (await extra.answer(request, queryCacheKey)) ?? null };
	} catch (error) {
		return { error: toAppError(error) };
	}
};

/** Features add their endpoints from their own files, with the helpers in endpoints.ts. */
export const api = createApi({
	baseQuery,
	tagTypes: changeKindField.options,
	invalidationBehavior: 'immediately',
	endpoints: () => ({}),
});
