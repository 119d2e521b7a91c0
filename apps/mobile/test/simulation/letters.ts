import type { Letter } from '@journal/core';
import { expect } from 'vitest';

import { selectCircleLetters } from '@/store/letters/letter-selectors';
import { deleteLetter, editLetter, saveLetter } from '@/store/letters/save-letter';

import { lettersOf } from '../../../server/src/test/letters';
import { textsOf } from '../device/paired-devices';

import {
	createLedger,
	isAgreed,
	pickRefused,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type World,
} from './activity';

const [PAST, FAR] = ['2027-01-01', '2199-01-01'];

/** Both partners write, edit and delete letters. Now and then one is given a day that opens it at once. */
export function writingLetters(world: World): Activity {
	const { dice, people, actors, circleId } = world;
	const ledger = createLedger(world);
	const shownTo = (actor: Actor) => selectCircleLetters(stateOf(actor));

	async function onServer(): Promise<Letter[]> {
		const lists = await Promise.all(people.map(lettersOf));
		return lists.flatMap((list, at) =>
			list.filter(({ authorId }) => authorId === people[at]?.id),
		);
	}

	return {
		onServer,
		async use(actor) {
			const { runtime } = actor.device;
			const refused = pickRefused(world, actor, 'letter');
			if (refused) return ledger.review(actor, refused);
			const waiting = dice.pick(shownTo(actor).filter(({ openedAt }) => !openedAt));
			const opensOn = dice.chance(0.1) ? PAST : FAR;
			if (!waiting || dice.chance(0.15)) {
				const first = ledger.edit('');
				const letter = { id: dice.uuid(), circleId, text: first.text, opensOn };
				const plain = { opensAt: null, eventId: null, isSurprise: false };
				return ledger.save(first, () => saveLetter(runtime, { ...letter, ...plain }));
			}
			if (dice.chance(0.15)) {
				ledger.giveUp(waiting.text);
				return void (await deleteLetter(runtime, waiting));
			}
			const edit = ledger.edit(waiting.text);
			return saveNowOrLater(world, actor, () =>
				ledger.save(edit, () =>
					editLetter(actor.device.runtime, waiting, { text: edit.text, opensOn }),
				),
			);
		},
		async check() {
			const stored = await onServer();
			await ledger.check('letters', textsOf(stored));
			for (const { openedAt, opensOn } of stored) expect(opensOn).toBe(openedAt ? PAST : FAR);
			for (const actor of actors) {
				const textsIn = (letters: readonly Letter[]) =>
					textsOf(letters.filter((one) => isAgreed(actor, one))).sort();
				const visible = stored.filter(
					(one) => one.openedAt ?? one.authorId === actor.person.id,
				);
				expect(textsIn(shownTo(actor))).toEqual(textsIn(visible));
			}
		},
	};
}
