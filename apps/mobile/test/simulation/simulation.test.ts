import { afterAll, expect, test } from 'vitest';

import { selectRefused } from '@/store/outbox/refused';

import { useServer } from '../../../server/src/test/use-server';
import { diskText, onServer, queueOf, shown, textsOf } from '../device/paired-devices';

import { runSchedule, type Outcome, type Text } from './schedule';

const SCHEDULES = Number(process.env.SCHEDULES ?? 12);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

const server = await useServer();
const totals: Record<string, number> = {};
const tally = (name: string, by = 1): void => void (totals[name] = (totals[name] ?? 0) + by);

afterAll(() => process.env.SCHEDULES && console.info(totals));

async function check({ actors, texts, deleted }: Outcome): Promise<void> {
	const people = [...new Set(actors.map(({ person }) => person))];
	const shared = await onServer(people[0]!);
	const privates = await Promise.all(people.map((person) => onServer(person, 'private')));
	const stored = [...shared, ...privates.flat()];
	const refused = actors.flatMap(({ device }) => selectRefused(device.runtime.store.getState()));

	function fateOf({ text, id }: Text): string | undefined {
		if (stored.some((entry) => entry.text === text)) return 'on the server';
		if (refused.some((item) => item.text === text)) return 'refused';
		if (texts.some((later) => later.editedFrom === text && fateOf(later))) return 'replaced';
		return deleted.has(id) || deleted.has(text) ? 'deleted' : undefined;
	}

	for (const text of texts.filter(({ isSaved }) => isSaved)) {
		expect(fateOf(text), `${text.text} is lost`).toBeDefined();
		tally(`texts ${fateOf(text)}`);
	}
	expect(new Set(textsOf(stored)).size, 'a text is there twice').toBe(stored.length);
	for (const entry of stored) {
		const text = texts.find((each) => each.text === entry.text && each.id === entry.id);
		if (text) expect(entry.photos, `photos of ${text.text}`).toHaveLength(text.photoCount);
		if (text) expect(entry.visibility).toBe(text.isPrivate ? 'private' : 'shared');
	}

	for (const { person, device } of actors) {
		const own = privates[people.indexOf(person)]!;
		expect(queueOf(device).filter(({ status }) => status !== 'refused')).toEqual([]);
		expect(textsOf(shown(device)).sort()).toEqual(textsOf(shared).sort());
		expect(textsOf(shown(device, 'private')).sort()).toEqual(textsOf(own).sort());

		const disk = diskText(device);
		const hidden = texts.filter(
			({ text, author }) => author !== person && !textsOf(shared).includes(text),
		);
		expect(
			hidden.filter(({ text }) => disk.includes(text)),
			'left in the cache',
		).toEqual([]);

		const drafts = device.runtime.account().drafts.keys();
		const sent = [...textsOf(stored), ...refused.map(({ text }) => text)];
		expect(
			drafts.filter((key) => sent.includes(key)),
			'a saved draft came back',
		).toEqual([]);

		const isOnlyDevice = actors.filter((actor) => actor.person === person).length === 1;
		const stale = queueOf(device).filter(({ refusal }) => refusal?.code === 'stale');
		if (isOnlyDevice) expect(stale, 'stale without a second device').toEqual([]);
	}
}

test.each(Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index))(
	'no word is lost and the devices agree, seed %i',
	async (seed) => {
		const outcome = await runSchedule(server, seed);
		try {
			expect(outcome.texts.length).toBeGreaterThan(0);
			await check(outcome);
			Object.entries(outcome.faults).forEach(([fault, times]) => tally(fault, times));
		} finally {
			outcome.actors.forEach(({ device }) => device.kill());
		}
	},
);
