import { setImmediate } from 'node:timers/promises';

import { expect } from 'vitest';
import { z } from 'zod';

import { toAppError } from '@/store/engine/app-error';
import { selectPlainEntries } from '@/store/sealing/sealing-selectors';
import type { RootState } from '@/store/store';

import { createClient, type Client } from '../../../server/src/test/client';
import { takeSnapshot, type Snapshot } from '../../../server/src/test/rewind';
import type { TestServer } from '../../../server/src/test/test-server';
import { copyOf, deviceOf, queueOf, recordsOnServer } from '../device/paired-devices';
import { createTestClock } from '../device/test-clock';

import { stateOf, type Actor, type World } from './activity';
import { createDice } from './dice';
import { writingEntries } from './entries';
import { keepingIdeas } from './ideas';
import { writingLetters } from './letters';
import { loggingMoods } from './moods';
import { createFaultyNetwork } from './network';
import { makingPlans } from './plans';
import { writingReplies } from './replies';
import { writingSides } from './sides';

const STEPS = 1500;
const CALM_ROUNDS = 4;
const RESTORE_STEPS = 650;

const isSealing = (state: RootState): boolean =>
	state.session.keys.some(({ isSaved }) => isSaved) && selectPlainEntries(state).length > 0;
const isSignedIn = (actor: Actor): boolean => stateOf(actor).session.status === 'signed-in';

const fits = (schema: z.ZodType) => (write: unknown) => schema.safeParse(write).success;
/** The server agrees to remove a photo that is not there, and refuses once another has been chosen. */
const removesNothing = fits(z.object({ payload: z.object({ photo: z.null(), known: z.null() }) }));
/** Sealing gives an old entry's photo a new path, which an edit from before may not share unseen. */
const crossesSealing = fits(
	z.object({
		payload: z.object({ visibility: z.literal('shared') }),
		before: z.object({
			visibility: z.literal('private'),
			photos: z.tuple([z.object({ path: z.string().endsWith('.jpg') })]),
		}),
	}),
);

/**
 * Two people and three devices write under faults, then the network heals. Every storage call,
 * request and reply is one step, and the seed decides which comes next. With `hasRestores`, the
 * server also goes back to a backup now and then.
 */
export async function runSchedule(
	server: TestServer,
	seed: number,
	count: World['count'],
	hasRestores = false,
): Promise<void> {
	const dice = createDice(seed);
	const clock = createTestClock();
	const { a, b, circleId } = await server.pair();
	const actors: Actor[] = [];
	const waiting: (() => void)[] = [];
	const surprises: unknown[] = [];
	let written = 0;
	let isStormy = false;
	let backup: Snapshot | undefined;

	const newWords = (): string => `<${written++}>`;
	const world: World = {
		dice,
		circleId,
		people: [a, b],
		actors,
		newWords,
		count,
		hasRestores,
		accepted: new Set(),
		shareable: new Set(),
		givenUp: new Set(),
		unfinished: new Map(),
	};
	const network = createFaultyNetwork(world, () => isStormy);
	const entries = await writingEntries(world);
	const others = [
		await writingSides(world, 'memory'),
		await writingSides(world, 'question'),
		makingPlans(world),
		loggingMoods(world),
		await writingReplies(world),
		keepingIdeas(world),
		writingLetters(world),
	];
	// Each schedule keeps to one other kind, so that its writes meet often.
	const activities = [entries, others[seed % others.length]!];

	const step = async (): Promise<void> =>
		isStormy ? new Promise((resume) => waiting.push(resume)) : undefined;

	for (const person of [a, a, b]) {
		const device = await deviceOf(server, person, { clock, step, services: { random: dice } });
		device.network = network.carry;
		actors.push({ person, device, isBusy: false });
	}

	function signIn({ device, person }: Actor): Promise<void> {
		// An address gets only ten codes an hour.
		server.advance(3_600_000);
		return device.signIn(person.email);
	}

	async function use(actor: Actor): Promise<void> {
		if (!isSignedIn(actor)) return signIn(actor);
		const { saveLater } = actor;
		actor.saveLater = undefined;
		return saveLater ? saveLater() : dice.pick(activities)!.use(actor);
	}

	function begin(actor: Actor, task: () => Promise<unknown>): void {
		actor.isBusy = true;
		void task()
			.catch((error: unknown) => {
				const { code, status } = toAppError(error);
				const isExpected = code === 'unreachable' || status >= 401;
				if (!isExpected) surprises.push(error);
			})
			.then(() => (actor.isBusy = false));
	}

	function clientOf({ device }: Actor): Client {
		const { token } = z
			.object({ token: z.string() })
			.parse(JSON.parse(device.disk.token ?? ''));
		return createClient(server.app, token);
	}

	async function endToken(actor: Actor): Promise<void> {
		await clientOf(actor).send('signOut');
		count('expired token');
	}

	async function backUpOrRestore(): Promise<void> {
		if (!backup || dice.chance(0.2)) return void (backup = await takeSnapshot(server.ctx));
		const how = dice.chance(0.7) ? 'restore' : 'rewind';
		count(how);
		server.advance(3_600_000);
		await backup[how]();
		// A restored server has been restarted, which ends every request and socket.
		network.dropLate();
		for (const person of [a, b]) {
			server.ctx.live.signOut(person.id);
			Object.assign(person, await server.signIn(person.email));
		}
	}

	async function takeStep(): Promise<void> {
		if (hasRestores) server.advance(1000);
		const actor = dice.pick(actors)!;
		const { device } = actor;
		const roll = dice.fraction();
		if (roll < 0.006) {
			count('kill');
			if (isSealing(stateOf(actor))) count('kill while sealing old entries');
			begin(actor, device.launch);
		} else if (roll < 0.007) {
			if (device.disk.token) await endToken(actor);
		} else if (roll < 0.02) {
			device.setOnline(dice.chance(0.6));
		} else if (roll < 0.07) {
			if (!actor.isBusy) begin(actor, () => use(actor));
		} else if (roll < 0.072) {
			await network.deliverOneLate();
		} else if (roll < 0.09 || waiting.length === 0) {
			clock.runNext();
		} else {
			waiting.splice(Math.floor(dice.fraction() * waiting.length), 1)[0]?.();
		}
		do await setImmediate();
		while (actors.some((each) => each.device.isAwaitingServer()));
	}

	async function settleAll(): Promise<void> {
		for (let round = 0; round < 4; round++) {
			for (const { device } of actors) await device.settle(30_000);
		}
	}

	async function heal(): Promise<void> {
		isStormy = false;
		waiting.forEach((resume) => resume());
		actors.forEach(({ device }) => device.setOnline(true));
		await settleAll();
		for (const actor of actors.filter((each) => !isSignedIn(each))) await signIn(actor);
		await settleAll();
	}

	/** Most writes are held only once the network has healed, so people go on for a little. */
	async function reviewHeld(): Promise<void> {
		for (let round = 0; round < CALM_ROUNDS; round++) {
			for (const actor of actors.filter(({ device }) => queueOf(device).length > 0))
				await use(actor);
			await settleAll();
		}
	}

	function checkQueue({ person, device }: Actor): void {
		for (const write of queueOf(device)) {
			expect(write.status).toBe('refused');
			// A restore can lose a write that was accepted, and the version that an open editor has.
			if (hasRestores) continue;
			if (!removesNothing(write))
				expect(world.accepted.has(write.id), 'sent, yet “Couldn’t send”').toBe(false);
			// A kill within a save can leave an entry made private, and its edit still to be saved.
			const wasKilled = [...world.unfinished.values()].includes(write.item);
			const isAlone = person === b && !/^(event|idea):/.test(write.item);
			if (isAlone && !wasKilled && !crossesSealing(write))
				expect(write.refusal?.code, 'stale without a second device').not.toBe('stale');
		}
	}

	/** Apart from what only this device still knows after a restore. */
	async function checkCopy(actor: Actor): Promise<void> {
		const [copy, routes] = [copyOf(actor.device), await recordsOnServer(clientOf(actor))];
		const { differences } = stateOf(actor).copy;
		for (const { kind, id, held } of differences) {
			count(`differences left, ${held ? 'kept' : 'hidden'}`);
			[copy, routes].forEach((records) => records.delete(`${kind} ${id}`));
		}
		expect(copy).toEqual(routes);
	}

	try {
		await settleAll();
		isStormy = true;
		for (let index = 0; index < STEPS; index++) {
			if (hasRestores && index % RESTORE_STEPS === 100) await backUpOrRestore();
			await takeStep();
		}
		await heal();
		await reviewHeld();
		expect(surprises).toEqual([]);
		expect(written).toBeGreaterThan(0);

		const onServer = (): Promise<unknown> =>
			Promise.all(activities.map((each) => each.onServer()));
		const settled = await onServer();
		while (await network.deliverOneLate());
		expect(await onServer(), 'a late request took effect').toEqual(settled);

		const leaked = [...network.everShared].filter((line) => !world.shareable.has(line));
		expect(leaked, 'private words were shared').toEqual([]);
		actors.forEach(checkQueue);
		for (const actor of actors) await checkCopy(actor);
		for (const activity of activities) await activity.check();
	} finally {
		actors.forEach(({ device }) => device.kill());
	}
}
