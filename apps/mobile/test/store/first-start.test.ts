import { expect, test } from 'vitest';

import { selectCircleEvents } from '@/store/events/event-selectors';
import { markFirstStart } from '@/store/events/mark-start';

import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, queueOf } from '../device/paired-devices';

const server = await useServer();

test.each([
	['the same day, nothing is left over', '2019-05-04', 0],
	['different days, the later one is asked which', '2019-05-05', 1],
])('both mark their start offline, and there is one: on %s', async (_name, date, held) => {
	const { a, b, circleId } = await server.pair();
	const devices = [await deviceOf(server, a), await deviceOf(server, b)] as const;
	for (const device of devices) device.setOnline(false);
	await markFirstStart(devices[0].runtime, circleId, '2019-05-04');
	await markFirstStart(devices[1].runtime, circleId, date);
	for (const device of [...devices, ...devices]) {
		device.setOnline(true);
		await device.settle(120_000);
	}

	const events = selectCircleEvents(devices[0].runtime.store.getState());
	expect(events).toMatchObject([{ isStart: true, date: '2019-05-04' }]);
	expect(queueOf(devices[1])).toHaveLength(held);
});
