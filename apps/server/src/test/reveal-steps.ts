import { randomUUID } from 'node:crypto';

import type { Person } from './test-server';

/** Names one memory or question in a call. */
export interface Item {
	readonly params: { readonly id: string };
}

export function newItem(): Item {
	return { params: { id: randomUUID() } };
}

export async function startMemory(by: Person, title = 'The night ferry'): Promise<Item> {
	const item = newItem();
	await by.call('putMemory', { ...item, body: { title, date: '2026-08-01' } });
	return item;
}

export async function ask(by: Person, text = 'Where next?'): Promise<Item> {
	const item = newItem();
	await by.call('putQuestion', { ...item, body: { text } });
	return item;
}

export function answer(by: Person, item: Item, text: string, extra = {}): Promise<string> {
	return by.outcome('putAnswer', { ...item, body: { text, ...extra } });
}

export function draft(by: Person, item: Item, text: string, extra = {}): Promise<string> {
	return by.outcome('putPerspective', { ...item, body: { text, ...extra } });
}

export async function finish(by: Person, item: Item, text?: string): Promise<string> {
	if (text) await by.call('putPerspective', { ...item, body: { text } });
	return by.outcome('finishMemory', item);
}

/** Gives the reply's address. */
export async function reply(by: Person, to: Item['params'], text: string): Promise<Item> {
	const item = newItem();
	await by.call('putReply', { ...item, body: { to: to.id, text } });
	return item;
}
