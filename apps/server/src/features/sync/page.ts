import type { SyncItem } from '@journal/core';

import type { Context } from '../../context';

import type { Reader } from './feed-kind';
import { CIRCLE_NEWS, collectionsOf } from './first-sync';

const PAGE_CHARACTERS = 2_000_000;
const KEYS_PER_LOOK_UP = 250;

interface Key {
	readonly kind: string;
	readonly id: string;
}

export interface PageBuilder {
	readonly items: SyncItem[];
	/** Adds each key's record, or null for it, until the page is full. Gives the keys that fitted. */
	add<One extends Key>(keys: readonly One[]): Promise<One[]>;
}

export function startPage(ctx: Context, reader: Reader): PageBuilder {
	const items: SyncItem[] = [];
	const added = new Set<string>();
	let characters = 0;

	async function lookUp(keys: readonly Key[]): Promise<Map<string, Map<string, unknown>>> {
		const found = collectionsOf(ctx).map(async ({ kind, find }) => {
			const ids = keys.filter((key) => key.kind === kind).map((key) => key.id);
			return [kind, ids.length > 0 ? await find(ctx.db, reader, ids) : new Map()] as const;
		});
		const news = CIRCLE_NEWS.map((kind) => [kind, new Map()] as const);
		return new Map([...(await Promise.all(found)), ...news]);
	}

	return {
		items,
		async add(keys) {
			for (let from = 0; from < keys.length; from += KEYS_PER_LOOK_UP) {
				const some = keys.slice(from, from + KEYS_PER_LOOK_UP);
				const found = await lookUp(some);
				for (const [index, { kind, id }] of some.entries()) {
					if (characters > PAGE_CHARACTERS) return keys.slice(0, from + index);
					const records = found.get(kind);
					if (!records || added.has(kind + id)) continue;
					const record = records.get(id) ?? null;
					added.add(kind + id);
					items.push({ kind, id, record });
					characters += JSON.stringify(record).length;
				}
			}
			return [...keys];
		},
	};
}
