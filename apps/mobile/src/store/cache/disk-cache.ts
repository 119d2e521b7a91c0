import { changeKindField, ROUTES, type ChangeKind, type Route } from '@journal/core';
import { z } from 'zod';

import type { AccountContext } from '@/store/engine/account-context';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import { createTurns } from '@/utils/in-turn';

import { fitRecord, overBudget, worthRefreshing } from './cache-bounds';

const cachedReadSchema = z.object({
	path: z.string(),
	params: z.unknown().optional(),
	query: z.unknown().optional(),
	kinds: z.array(changeKindField),
	usedAt: z.number(),
	data: z.unknown(),
});
const scopeSchema = z.object({ circleId: z.string() });

export type CachedRead = z.infer<typeof cachedReadSchema>;
export type Read = Omit<CachedRead, 'usedAt' | 'data'>;

export interface Held extends CachedRead {
	readonly slot: string;
	readonly size: number;
	/** The tick at which its request began. 0 for what an earlier run stored. */
	readonly tick: number;
}

/** Answers of the server, kept for when it cannot be reached. */
export interface DiskCache {
	get(slot: string): Promise<unknown>;
	/** Fetches, and keeps the answer. A refusal removes what was kept. */
	fetch(slot: string, route: Route, read: Read): Promise<unknown>;
	markChanged(kinds: readonly ChangeKind[]): void;
	/** Fetches again or drops everything that a change has touched. */
	refresh(): Promise<void>;
	/** Drops everything from other circles than these. */
	keepCircles(circleIds: readonly string[]): Promise<void>;
	clear(): Promise<void>;
}

export function createDiskCache(context: AccountContext): DiskCache {
	const { clock } = context.services;
	const records = context.records.folder('cache');
	const inTurn = createTurns();
	const held = new Map<string, Held>();
	const changedAt = new Map<ChangeKind, number>();
	let ticks = 0;

	async function drop(slots: readonly string[]): Promise<void> {
		slots.forEach((slot) => held.delete(slot));
		await records.remove(slots).catch(context.reportStorageFailure);
	}

	/** Takes in what an earlier run, or another browser tab, has stored. */
	async function adoptStored(): Promise<void> {
		const slots = (await records.names()).filter((slot) => !held.has(slot));
		const adopt = async (slot: string): Promise<void> => {
			const read = await records.get(slot, cachedReadSchema).catch(() => undefined);
			// An unreadable copy cannot be checked for deletions, and the server has the original.
			if (!read) return drop([slot]);
			held.set(slot, { ...read, slot, size: JSON.stringify(read.data).length, tick: 0 });
		};
		await Promise.all(slots.map(adopt));
	}

	async function keep(slot: string, read: CachedRead, tick: number): Promise<void> {
		const before = held.get(slot);
		if (!context.isOpen() || (before && before.tick > tick)) return;
		const fitted = fitRecord(read.data);
		if (!fitted) return drop([slot]);
		held.set(slot, { ...read, ...fitted, slot, tick });
		await drop(overBudget([...held.values()]));
		if (!held.has(slot)) return;
		// On a full device the older copy must go too: it may hold something since deleted.
		await records.set(slot, { ...read, data: fitted.data }).catch(() => drop([slot]));
	}

	async function fetch(slot: string, route: Route, read: Read, usedAt: number): Promise<unknown> {
		const tick = ++ticks;
		const { path, params, query, kinds } = read;
		try {
			const data = await context.call(route, { params, query });
			void inTurn(() => keep(slot, { path, params, query, kinds, usedAt, data }, tick));
			return data;
		} catch (error) {
			if (isRefusal(toAppError(error))) void inTurn(() => drop([slot]));
			throw error;
		}
	}

	async function refreshOne(read: Held): Promise<void> {
		const route = Object.values<Route>(ROUTES).find(
			({ method, path }) => method === 'GET' && path === read.path,
		);
		if (!route) return inTurn(() => drop([read.slot]));
		await fetch(read.slot, route, read, read.usedAt).catch((error: unknown) => {
			if (!isRefusal(toAppError(error))) throw error;
		});
	}

	const loaded = inTurn(adoptStored).catch(context.reportStorageFailure);

	return {
		get: (slot) => loaded.then(() => held.get(slot)?.data),
		fetch: (slot, route, read) => fetch(slot, route, read, clock.now()),
		markChanged: (kinds) => kinds.forEach((kind) => changedAt.set(kind, ++ticks)),
		async refresh() {
			await inTurn(adoptStored);
			const stale = [...held.values()].filter(({ kinds, tick }) =>
				kinds.some((kind) => (changedAt.get(kind) ?? 0) > tick),
			);
			const wanted = worthRefreshing(stale);
			await Promise.all(wanted.map(refreshOne));
			const unwanted = stale.filter((read) => !wanted.includes(read));
			await inTurn(() =>
				drop(
					unwanted.filter((read) => held.get(read.slot) === read).map(({ slot }) => slot),
				),
			);
		},
		keepCircles: (circleIds) =>
			inTurn(() => {
				const gone = [...held.values()].filter(({ query }) => {
					const scope = scopeSchema.safeParse(query).data;
					return scope !== undefined && !circleIds.includes(scope.circleId);
				});
				return drop(gone.map(({ slot }) => slot));
			}),
		clear: () => inTurn(async () => drop(await records.names())),
	};
}
