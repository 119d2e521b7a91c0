import { dayKeyAt, shiftDay } from '@journal/core';
import { z } from 'zod';

import type { AccountContext } from '@/store/engine/account-context';

import { filedItemSchema, keyOf, UNSHOWN, type FiledItem, type Months } from './months';

const INDEX = 'index';
/** Written first. Without a cursor the device could not notice a restore, and would lose words to it. */
const SPARE_CURSOR = 'spare-cursor';
/** In UTF-16 units of JSON. Sealed, that stays under the 2 MB that Android allows one value. */
const LARGEST_PART = 400_000;
/** The first screen shows this many days back without waiting for the rest. */
const RECENT_DAYS = 21;

const positionSchema = z.object({
	cursor: z.string().optional(),
	/** The first sync has come to its end. */
	isWhole: z.boolean(),
	/** Something was lost or damaged, so everything is fetched once more. */
	isDamaged: z.boolean(),
	/** Of a damaged copy: how far its months may reach. The server has yet to be asked about it. */
	spareCursor: z.string().optional(),
});
/** Written last, with the stamp of every part, so that a save that was cut short is noticed. */
const indexSchema = positionSchema.extend({ stamps: z.record(z.string(), z.string()) });
const partSchema = z.object({ stamp: z.string(), items: z.array(filedItemSchema) });

/** How far the device has followed the feed. */
export type Position = z.infer<typeof positionSchema>;

export const START: Position = { isWhole: false, isDamaged: false };

/** The months on the device: a record for each, or several parts for a large one. */
export interface StoredCopy {
	loadRecent(): Promise<void>;
	hasOlder(): boolean;
	loadOlder(): Promise<Position>;
	/** Another browser tab has stored a position since, and it is none of these. */
	isOvertaken(...cursors: (string | undefined)[]): Promise<boolean>;
	/** Reads what that tab stored, in place of what this one holds. */
	loadAgain(): Promise<Position>;
	/** Stores the months that have changed, and then the position. */
	save(position: Position): Promise<void>;
}

/** FNV-1a of the content, so that two browser tabs that hold the same give it the same stamp. */
function stampOf(text: string): string {
	let hash = 0x811c9dc5;
	for (let at = 0; at < text.length; at++)
		hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
	return `${text.length}.${hash >>> 0}`;
}

function split(items: FiledItem[]): z.infer<typeof partSchema>[] {
	const text = JSON.stringify(items);
	if (items.length < 2 || text.length <= LARGEST_PART) return [{ stamp: stampOf(text), items }];
	const half = Math.ceil(items.length / 2);
	return [...split(items.slice(0, half)), ...split(items.slice(half))];
}

function monthOfPart(name: string): string {
	return name.replace(/\.\d+$/, '');
}

const isShown = (name: string): boolean => monthOfPart(name) !== UNSHOWN;

export function createStoredCopy(context: AccountContext, months: Months): StoredCopy {
	const { clock } = context.services;
	const records = context.records.copyFolder();
	const stamps = new Map<string, string>();
	const unsaved = new Set<string>();
	let index: z.infer<typeof indexSchema> | undefined;
	let older: string[] = [];
	let isDamaged = false;

	async function loadPart(name: string): Promise<void> {
		const month = monthOfPart(name);
		const part = await records.get(name, partSchema).catch(() => undefined);
		const filed = new Set(part?.items.map(months.put));
		stamps.set(name, part?.stamp ?? '');
		const isSound =
			part?.stamp === index?.stamps[name] && !(month !== UNSHOWN && filed.has(UNSHOWN));
		if (!part || !isSound) isDamaged = true;
		// After an update, a record may be understood at last, and then belongs to another month.
		const touched = months.takeChanged();
		if (!isSound || touched.some((other) => other !== month))
			[month, ...touched].forEach((other) => unsaved.add(other));
	}

	const readIndex = () => records.get(INDEX, indexSchema).catch(() => undefined);

	async function loadParts(names: readonly string[]): Promise<Position> {
		// After a save that was cut short a record can be stored beside its deletion, which wins.
		await Promise.all(names.filter(isShown).map(loadPart));
		await Promise.all(names.filter((name) => !isShown(name)).map(loadPart));
		const position = positionSchema.parse(index ?? START);
		if (!isDamaged) return position;
		const spareCursor = await records.get(SPARE_CURSOR, z.string()).catch(() => undefined);
		return { ...position, isDamaged, spareCursor };
	}

	async function saveMonth(month: string): Promise<void> {
		const items = months.itemsOf(month).sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
		const parts = new Map(
			(items.length > 0 ? split(items) : []).map((part, at) => [`${month}.${at}`, part]),
		);
		const spare = [...stamps.keys()].filter(
			(name) => monthOfPart(name) === month && !parts.has(name),
		);
		try {
			for (const [name, part] of parts) {
				stamps.set(name, part.stamp);
				await records.set(name, part);
			}
		} catch (error) {
			// On a full device the older parts must go too: they may hold something since deleted.
			await records.remove([...parts.keys(), ...spare]);
			throw error;
		}
		await records.remove(spare);
		spare.forEach((name) => stamps.delete(name));
	}

	return {
		async loadRecent() {
			const [stored, names] = await Promise.all([readIndex(), records.names()]);
			index = stored;
			const parts = names.filter((name) => name !== INDEX && name !== SPARE_CURSOR).sort();
			isDamaged = Object.keys(index?.stamps ?? {}).some((name) => !parts.includes(name));
			const today = dayKeyAt(new Date(clock.now()), clock.timeZone());
			const from = shiftDay(today, -RECENT_DAYS).slice(0, 7);
			older = parts.filter((name) => name < from || !isShown(name));
			await Promise.all(parts.filter((name) => !older.includes(name)).map(loadPart));
		},
		hasOlder: () => older.some(isShown),
		loadOlder: () => loadParts(older),
		async isOvertaken(...cursors) {
			const stored = await readIndex();
			return stored !== undefined && ![index?.cursor, ...cursors].includes(stored.cursor);
		},
		async loadAgain() {
			index = (await readIndex()) ?? index;
			const theirs = index?.stamps ?? {};
			const names = [...new Set([...stamps.keys(), ...Object.keys(theirs)])];
			const differing = names.filter((name) => stamps.get(name) !== theirs[name]);
			const stale = new Set([
				...differing.map(monthOfPart),
				...unsaved,
				...months.takeChanged(),
			]);
			const parts = names.filter((name) => stale.has(monthOfPart(name)));
			for (const month of stale) months.itemsOf(month).forEach(months.forget);
			for (const name of parts) stamps.delete(name);
			months.takeChanged();
			unsaved.clear();
			isDamaged = false;
			return loadParts(parts.filter((name) => name in theirs));
		},
		async save(position) {
			const names = [...new Set([...unsaved, ...months.takeChanged()])];
			names.forEach((month) => unsaved.add(month));
			const reach = position.spareCursor ?? position.cursor;
			// On a full device the months still have to be stored or removed.
			if (reach && names.length > 0)
				await records.set(SPARE_CURSOR, reach).catch(() => undefined);
			const saving = names.map(async (month) => {
				await saveMonth(month);
				unsaved.delete(month);
			});
			await Promise.allSettled(saving);
			await Promise.all(saving);
			const next = { ...position, stamps: Object.fromEntries(stamps) };
			await records.set(INDEX, next);
			index = next;
		},
	};
}
