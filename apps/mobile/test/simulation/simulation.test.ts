import { afterAll, expect, test } from 'vitest';

import { scratchServer } from '../../../server/src/test/operations/scratch';
import { useServer } from '../../../server/src/test/use-server';

import { runSchedule } from './schedule';

const SCHEDULES = Number(process.env.SCHEDULES ?? 12);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index);

const server = await useServer();
const totals: Record<string, number> = {};
const count = (name: string): void => void (totals[name] = (totals[name] ?? 0) + 1);

afterAll(() => process.env.SCHEDULES && console.info(totals));

test.each(SEEDS)('no word is lost and the devices agree, seed %i', (seed) =>
	expect(runSchedule(server, seed, count)).resolves.toBeUndefined(),
);

// A restore takes a whole server back, so each of these has its own.
test.each(SEEDS.slice(0, Math.ceil(SCHEDULES / 2)))(
	'nor when backups are restored, seed %i',
	async (seed) =>
		expect(runSchedule(await scratchServer(), seed, count, true)).resolves.toBeUndefined(),
);
