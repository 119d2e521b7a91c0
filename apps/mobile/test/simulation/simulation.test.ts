import { afterAll, expect, test } from 'vitest';

import { useServer } from '../../../server/src/test/use-server';

import { runSchedule } from './schedule';

const SCHEDULES = Number(process.env.SCHEDULES ?? 12);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

const server = await useServer();
const totals: Record<string, number> = {};
const count = (name: string): void => void (totals[name] = (totals[name] ?? 0) + 1);

afterAll(() => process.env.SCHEDULES && console.info(totals));

test.each(Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index))(
	'no word is lost and the devices agree, seed %i',
	(seed) => expect(runSchedule(server, seed, count)).resolves.toBeUndefined(),
);
