import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import { toAppError } from '@/store/app-error';
import type { EntryView } from '@/store/entries/entry-overlay';
import { keepAsPrivate, selectRefused } from '@/store/outbox/refused';
import { entryDelete } from '@/store/writes/entry-delete';

import { createClient } from '../../../server/src/test/client';
import type { Person, TestServer } from '../../../server/src/test/test-server';
import { deviceOf, pickPhoto, shown, write } from '../device/paired-devices';
import { createTestClock } from '../device/test-clock';
import type { TestDevice } from '../device/test-device';

import { createDice } from './dice';

const STEPS = 1500;

export interface Text {
	readonly text: string;
	readonly id: string;
	readonly author: Person;
	readonly isPrivate: boolean;
	readonly photoCount: number;
	/** The text that was on screen when this edit began. */
	readonly editedFrom?: string;
	/** The app said that it was saved. False if it was killed first. */
	isSaved: boolean;
}

export interface Actor {
	readonly person: Person;
	readonly device: TestDevice;
	isBusy: boolean;
	/** An editor that is open on an entry while the world moves on. */
	editing?: EntryView;
}

export interface Outcome {
	readonly actors: readonly Actor[];
	readonly texts: readonly Text[];
	/** The ids and texts of deleted entries. A text that was kept as private has a new id. */
	readonly deleted: ReadonlySet<string>;
	readonly faults: Readonly<Record<string, number>>;
}

/**
 * Two people and three devices write under faults, then the network heals. Every storage call,
 * request and reply is one step, and the seed decides which comes next.
 */
export async function runSchedule(server: TestServer, seed: number): Promise<Outcome> {
	const dice = createDice(seed);
	const clock = createTestClock();
	const { a, b } = await server.pair();
	const waiting: (() => void)[] = [];
	const texts: Text[] = [];
	const deleted = new Set<string>();
	const faults: Record<string, number> = {};
	const surprises: unknown[] = [];
	let isStormy = false;

	const count = (fault: string): void => void (faults[fault] = (faults[fault] ?? 0) + 1);
	const step = async (): Promise<void> =>
		isStormy ? new Promise((resume) => waiting.push(resume)) : undefined;

	const network: TestDevice['network'] = async (_request, deliver) => {
		const fault =
			isStormy && dice.chance(0.25) && dice.pick(['request', 'reply', '5xx', '5xx after']);
		if (!fault) return deliver();
		count(fault.startsWith('5xx') ? '5xx' : `lost ${fault}`);
		if (fault === 'reply' || fault === '5xx after') await deliver();
		if (!fault.startsWith('5xx')) throw new Error('Lost');
		return { status: 500, body: { error: { code: 'internal', message: 'Sample failure' } } };
	};

	const actors: Actor[] = [];
	for (const person of [a, a, b]) {
		const device = await deviceOf(server, person, { clock, step, services: { random: dice } });
		device.network = network;
		actors.push({ person, device, isBusy: false });
	}

	const isSignedIn = ({ device }: Actor): boolean =>
		device.runtime.store.getState().session.status === 'signed-in';

	async function save(actor: Actor, from?: EntryView): Promise<void> {
		const { device, person } = actor;
		const photos = dice.chance(0.15) ? [await pickPhoto(device)] : (from?.photos ?? []);
		const text: Text = {
			text: `<${texts.length}>`,
			id: from?.id ?? dice.uuid(),
			author: person,
			isPrivate: dice.chance(0.3),
			photoCount: photos.length,
			editedFrom: from?.text,
			isSaved: false,
		};
		texts.push(text);
		const { drafts } = device.runtime.account();
		drafts.set(text.text, text.text);
		if (dice.chance(0.7)) await drafts.flush();
		await write(
			device,
			{
				id: text.id,
				text: text.text,
				photos,
				visibility: text.isPrivate ? 'private' : 'shared',
			},
			{ base: from?.base, draftKey: text.text },
		);
		text.isSaved = true;
	}

	async function use(actor: Actor): Promise<void> {
		const { device, person, editing } = actor;
		if (!isSignedIn(actor)) {
			// An address gets only ten codes an hour.
			server.advance(3_600_000);
			return device.signIn(person.email);
		}
		actor.editing = undefined;
		if (editing) return save(actor, editing);
		const all = [...shown(device), ...shown(device, 'private')];
		const own = dice.pick(all.filter(({ authorId }) => authorId === person.id));
		const refused = dice.pick(selectRefused(device.runtime.store.getState()));
		if (refused?.canKeepPrivate && dice.chance(0.2))
			return keepAsPrivate(device.runtime, refused);
		if (!own || dice.chance(0.25)) return save(actor);
		if (dice.chance(0.5)) return save(actor, own);
		if (dice.chance(0.75)) return void (actor.editing = own);
		deleted.add(own.id).add(own.text);
		await device.runtime.account().enqueue(entryDelete, { id: own.id });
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

	async function endToken({ device }: Actor): Promise<void> {
		const { token } = z
			.object({ token: z.string() })
			.parse(JSON.parse(device.disk.token ?? ''));
		await createClient(server.app, token).send('signOut');
		count('expired token');
	}

	async function takeStep(): Promise<void> {
		const actor = dice.pick(actors)!;
		const { device } = actor;
		const roll = dice.fraction();
		if (roll < 0.006) {
			count('kill');
			begin(actor, device.launch);
		} else if (roll < 0.007) {
			if (device.disk.token) await endToken(actor);
		} else if (roll < 0.02) {
			device.setOnline(dice.chance(0.6));
		} else if (roll < 0.06) {
			if (!actor.isBusy) begin(actor, () => use(actor));
		} else if (roll < 0.08 || waiting.length === 0) {
			clock.runNext();
		} else {
			waiting.splice(Math.floor(dice.fraction() * waiting.length), 1)[0]?.();
		}
		do await setImmediate();
		while (actors.some((each) => each.device.isAwaitingServer()));
	}

	isStormy = true;
	for (let index = 0; index < STEPS; index++) await takeStep();
	isStormy = false;
	waiting.forEach((resume) => resume());

	async function settleAll(): Promise<void> {
		for (let round = 0; round < 4; round++) {
			for (const { device } of actors) await device.settle(30_000);
		}
	}
	actors.forEach(({ device }) => device.setOnline(true));
	await settleAll();
	for (const actor of actors.filter((each) => !isSignedIn(each))) await use(actor);
	await settleAll();
	if (surprises.length > 0) throw surprises[0];
	return { actors, texts, deleted, faults };
}
