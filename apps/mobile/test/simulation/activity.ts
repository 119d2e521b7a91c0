import { expect } from 'vitest';

import { selectRefused, type Refused } from '@/store/review/refused';
import type { RootState } from '@/store/store';

import type { Person } from '../../../server/src/test/test-server';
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
	readonly people: readonly [Person, Person];
	readonly actors: readonly Actor[];
	/** Words that no other text in the schedule has. */
	newWords(): string;
	count(name: string): void;
}

/** One kind of writing: how people do it, and what must hold once the network has healed. */
export interface Activity {
	use(actor: Actor): Promise<void>;
	onServer(): Promise<unknown>;
	check(): Promise<void>;
}

export interface Text {
	readonly text: string;
	/** The text that was on screen when this edit began. */
	readonly editedFrom?: string;
	/** The app said that it was saved. False if it was killed first. */
	isSaved: boolean;
}

export const stateOf = ({ device }: Actor): RootState => device.runtime.store.getState();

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

export function expectNoneLost<Each extends Text>(
	world: World,
	kind: string,
	texts: readonly Each[],
	ends: { readonly stored: readonly string[]; isDeleted?(text: Each): boolean },
): void {
	const refused = refusedIn(world);
	function fateOf(each: Each): string | undefined {
		if (ends.stored.includes(each.text)) return 'on the server';
		if (refused.some(({ text }) => text.includes(each.text))) return 'refused';
		if (texts.some((later) => later.editedFrom === each.text && fateOf(later)))
			return 'replaced';
		return ends.isDeleted?.(each) ? 'deleted' : undefined;
	}
	for (const each of texts.filter(({ isSaved }) => isSaved)) {
		expect(fateOf(each), `${each.text} is lost`).toBeDefined();
		world.count(`${kind} ${fateOf(each)}`);
	}
}
