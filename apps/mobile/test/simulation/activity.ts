import { expect } from 'vitest';

import { keepAsPrivate } from '@/store/review/keep-private';
import { discardRefused, selectRefused, type Refused } from '@/store/review/refused';
import type { RootState } from '@/store/store';

import type { Person } from '../../../server/src/test/test-server';
import { onServer } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

import type { Dice } from './dice';

export interface Actor {
	readonly person: Person;
	readonly device: TestDevice;
	isBusy: boolean;
	/** Saves an editor that has stayed open while the world moved on. */
	saveLater?: () => Promise<void>;
}

export interface World {
	readonly dice: Dice;
	readonly circleId: string;
	readonly hasRestores: boolean;
	readonly people: readonly [Person, Person];
	readonly actors: readonly Actor[];
	/** Words that no other text in the schedule has. */
	newWords(): string;
	/** The server has said yes to a write with this line or id, whether or not the device heard it. */
	readonly accepted: Set<string>;
	/** The lines that their author let the partner read, in an entry. */
	readonly shareable: Set<string>;
	/** Lines that someone removed on purpose. Words kept as private can end so in an entry. */
	readonly givenUp: Set<string>;
	/** The item of each entry's save that has begun and not ended, by its new line. */
	readonly unfinished: Map<string, string>;
	count(name: string): void;
}

/** One kind of writing: how people do it, and what must hold once the network has healed. */
export interface Activity {
	use(actor: Actor): Promise<void>;
	onServer(): Promise<unknown>;
	check(): Promise<void>;
}

export const stateOf = ({ device }: Actor): RootState => device.runtime.store.getState();

/** False for what a device goes on showing or hiding after a restore, whatever the server has. */
export function isAgreed(actor: Actor, { id }: { id: string }): boolean {
	return !stateOf(actor).copy.differences.some((difference) => difference.id === id);
}

export function refusedIn({ actors }: World): Refused[] {
	return actors.flatMap((actor) => selectRefused(stateOf(actor)));
}

export function saveNowOrLater(
	{ dice }: World,
	actor: Actor,
	save: () => Promise<void>,
): Promise<void> {
	if (dice.chance(0.6)) return save();
	actor.saveLater = save;
	return Promise.resolve();
}

export const linesIn = (value: unknown): string[] =>
	JSON.stringify(value ?? '').match(/<\d+>/g) ?? [];

export interface Edit {
	readonly text: string;
	readonly added: string;
	readonly removed: readonly string[];
}

/** What became of each line of one kind of writing. Every line is unique in its schedule. */
export interface Ledger {
	/** Adds a line to what is on screen, and sometimes takes one out. */
	edit(text: string): Edit;
	save(edit: Edit, task: () => Promise<unknown>): Promise<void>;
	/** Its author saw these lines, and removed them or deleted their item. */
	giveUp(text: string): void;
	/** Decides on a write under "Couldn't send", as the review's buttons do. */
	review(actor: Actor, refused: Refused): Promise<void>;
	check(kind: string, stored: readonly string[]): Promise<void>;
}

export function createLedger(world: World): Ledger {
	const { dice, people, accepted, givenUp } = world;
	const [saved, discarded] = [new Set<string>(), new Set<string>()];
	const giveUp = (text: string): void => linesIn(text).forEach((line) => givenUp.add(line));

	return {
		giveUp,
		edit(text) {
			const lines: string[] = linesIn(text);
			const place = (): number => Math.floor(dice.fraction() * (lines.length + 1));
			const removed = dice.chance(0.3) ? lines.splice(place(), 1) : [];
			const added = world.newWords();
			lines.splice(place(), 0, added);
			return { text: lines.join('\n'), added, removed };
		},
		async save({ added, removed }, task) {
			removed.forEach(giveUp);
			await task();
			saved.add(added);
		},
		async review({ device: { runtime } }, refused) {
			const { resend, result, canKeepPrivate } = refused;
			if (resend && dice.chance(0.7)) {
				world.count(resend.label);
				if (resend.isDeletion) giveUp(result?.text ?? '');
				await resend.run(runtime);
			} else if (canKeepPrivate && dice.chance(0.5)) {
				world.count('Keep as private');
				await keepAsPrivate(runtime, refused);
			} else {
				world.count('Discard');
				linesIn(refused.text).forEach((line) => discarded.add(line));
				await discardRefused(runtime, refused);
			}
		},
		async check(kind, stored) {
			const privates = await Promise.all(people.map((person) => onServer(person, 'private')));
			const entries = [...privates, await onServer(people[0])];
			const fates = {
				'on the server': new Set(linesIn([stored, entries])),
				refused: new Set(linesIn(refusedIn(world).map(({ text }) => text))),
				'removed by one who saw them': givenUp,
				discarded: new Set(
					[...discarded].filter((line) => world.hasRestores || !accepted.has(line)),
				),
			};
			for (const line of saved) {
				const [fate] = Object.entries(fates).find(([, lines]) => lines.has(line)) ?? [];
				expect(fate, `${line} is lost`).toBeDefined();
				world.count(`lines of ${kind} ${fate}`);
			}
			// A restore can leave two versions with no known ancestor, and then both stand whole.
			for (const lines of world.hasRestores ? [] : stored.map(linesIn))
				expect(lines, 'a line is there twice').toEqual([...new Set(lines)]);
		},
	};
}

/** Now and then, one of the device's refused writes to items of this kind. */
export function pickRefused({ dice }: World, actor: Actor, kind: string): Refused | undefined {
	const all = selectRefused(stateOf(actor)).filter(({ write }) => write.item.startsWith(kind));
	return dice.chance(0.6) ? dice.pick(all) : undefined;
}
