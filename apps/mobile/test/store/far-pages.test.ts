import { shiftDay } from '@journal/core';
import { expect, test } from 'vitest';

import { pageViewed } from '@/store/cache/far-pages';
import { overTimeline, selectOverlay } from '@/store/entries/day-overlay';
import { entriesApi } from '@/store/entries/entries-api';

import { useServer } from '../../../server/src/test/use-server';
import { deviceOf } from '../device/paired-devices';

const server = await useServer();
const { timeline } = entriesApi.endpoints;
const dayOf = (back: number) => shiftDay('2027-03-09', -back);

/** Eight pages of three days, all loaded, with the reader on the sixth. */
async function readFarBack() {
	const { a, b, circleId } = await server.pair();
	const entries = [];
	for (let back = 0; back < 24; back++) {
		entries.push(await b.write({ text: `Day ${back}.`, dayKey: dayOf(back) }));
	}
	const phone = await deviceOf(server, a);
	const { store } = phone.runtime;
	const request = { query: { circleId, limit: 3 } };
	const reading = store.dispatch(timeline.initiate(request));
	await reading;
	for (let page = 1; page < 8; page++) {
		await store.dispatch(timeline.initiate(request, { direction: 'forward' }));
	}
	store.dispatch(pageViewed(5));
	const days = () =>
		overTimeline(
			timeline.select(request)(store.getState()).data!.pages,
			selectOverlay(store.getState()),
		);
	async function moveTo(page: number) {
		store.dispatch(pageViewed(page));
		await reading.refetch();
	}
	const readable = () => days().flatMap((day) => (day.isOutline ? [] : day.dayKey));
	return { b, entries, phone, store, days, readable, moveTo };
}

test('a change fetches the first page and those around the reader, and keeps every row', async () => {
	const { b, phone, days, readable } = await readFarBack();
	phone.requests.length = 0;
	await b.write({ dayKey: dayOf(16) });
	await phone.settle();

	expect(phone.requests.filter(({ url }) => url.endsWith('/timeline'))).toHaveLength(4);
	expect(days()).toHaveLength(24);
	expect(readable()).toEqual([0, 1, 2, 12, 13, 14, 15, 16, 17, 18, 19, 20].map(dayOf));
	expect(days()[16].entries).toHaveLength(2);
});

test('what the partner deletes or makes private leaves the memory, near the reader or not', async () => {
	const { b, entries, phone, store } = await readFarBack();
	const { id, version } = entries[23];
	await b.write({ visibility: 'private', dayKey: dayOf(23), baseVersion: version }, id);
	for (const back of [7, 16]) await b.call('deleteEntry', { params: entries[back] });
	await phone.settle();

	const memory = JSON.stringify(store.getState());
	expect(memory).toContain('Day 15.');
	expect(memory).not.toMatch(/Day (7|16|23)\./);
});

test('days added and removed shift the pages, yet none is missed or listed twice', async () => {
	const { b, entries, phone, days, readable, moveTo } = await readFarBack();
	for (const back of [1, 2, 8]) await b.call('deleteEntry', { params: entries[back] });
	await b.write({ dayKey: dayOf(-1) });
	await phone.settle();

	const all = Array.from({ length: 25 }, (_, at) => at - 1)
		.filter((back) => ![1, 2, 8].includes(back))
		.map(dayOf);
	const seen = new Set<string>();
	for (const page of [4, 3, 2, 1, 0, 1, 2, 3, 4, 5, 6, 7]) {
		await moveTo(page);
		const keys = days().map(({ dayKey }) => dayKey);
		expect(keys).toEqual([...new Set(keys)].sort().reverse());
		const around = days()
			.filter(({ isOutline }) => !isOutline)
			.slice(page > 1 ? 3 : 0);
		const from = all.indexOf(around[0].dayKey);
		expect(around.map(({ dayKey }) => dayKey)).toEqual(all.slice(from, from + around.length));
		readable().forEach((dayKey) => seen.add(dayKey));
	}
	expect([...seen].sort().reverse()).toEqual(all);
});
