import { textBy, type Reveal, type RevealKind } from '@journal/core';
import { expect } from 'vitest';

import { selectCouple } from '@/store/circles/couple';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView, type RevealView } from '@/store/reveals/reveal-view';
import {
	draftOfSide,
	followSide,
	saveSide,
	saveSidePhoto,
	type Typed,
} from '@/store/reveals/side-draft';

import type { Person } from '../../../server/src/test/test-server';
import { diskText, pickPhoto } from '../device/paired-devices';

import {
	createLedger,
	isAgreed,
	linesIn,
	pickRefused,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type World,
} from './activity';

/** Both partners write their side of one memory, or their answer to one question. */
export async function writingSides(world: World, kind: RevealKind): Promise<Activity> {
	const { dice, people, actors } = world;
	const id = dice.uuid();
	const request = { params: { id } };
	const ledger = createLedger(world);
	const lines: { line: string; author: Person; mayReveal: boolean }[] = [];
	const topic = 'Sample topic';
	const isMemory = kind === 'memory';
	await (isMemory
		? people[0].call('putMemory', { ...request, body: { title: topic, date: '2027-03-01' } })
		: people[0].call('putQuestion', { ...request, body: { text: topic } }));

	function viewOn(actor: Actor): RevealView | undefined {
		const state = stateOf(actor);
		const data = selectReveals(state).get(id);
		return data && revealView(data, selectCouple(state));
	}

	function type(actor: Actor, begun: Typed): Promise<void> {
		const edit = ledger.edit(begun.text);
		const mayReveal = dice.chance(0.1);
		lines.push({ line: edit.added, author: actor.person, mayReveal });
		return saveNowOrLater(world, actor, async () => {
			const view = viewOn(actor);
			if (!view) return;
			const draft = followSide({ ...begun, text: edit.text }, view);
			await ledger.save(edit, () =>
				saveSide(actor.device.runtime, view, draft, { mayReveal }),
			);
		});
	}

	const onServer = (): Promise<Reveal[]> =>
		Promise.all(
			people.map((person) => person.call(isMemory ? 'getMemory' : 'getQuestion', request)),
		);

	async function check(): Promise<void> {
		const views = await onServer();
		const stored = people.map((person, index) => textBy(views[index]!, person.id)?.text ?? '');
		await ledger.check(isMemory ? 'perspectives' : 'answers', stored);
		const photos = people.map((person, index) => textBy(views[index]!, person.id)?.photo);
		const isStored = (line: string): boolean => linesIn(stored).includes(line);

		const isRevealed = views[0]!.state === 'revealed';
		if (isRevealed) {
			world.count('reveals');
			const wasAsked = lines.some(({ line, mayReveal }) => mayReveal && isStored(line));
			expect(wasAsked, 'revealed without asking').toBe(true);
		}
		for (const actor of actors.filter((each) => isAgreed(each, { id }))) {
			expect(viewOn(actor)?.mine.text).toBe(stored[people.indexOf(actor.person)]);
			const disk = diskText(actor.device);
			const own = people.indexOf(actor.person);
			expect(viewOn(actor)?.mine.photo).toEqual(photos[own]);
			const sealed = photos[1 - own];
			if (sealed) expect(disk, 'a sealed photo').not.toContain(sealed.path);
			const readEarly = lines.filter(
				({ line, author }) =>
					author !== actor.person &&
					!world.shareable.has(line) &&
					!(isRevealed && isStored(line)) &&
					!world.shareable.has(line) &&
					disk.includes(line),
			);
			expect(readEarly, 'on the partner’s device unrevealed').toEqual([]);
		}
	}

	return {
		onServer,
		check,
		async use(actor) {
			const [view, refused] = [viewOn(actor), pickRefused(world, actor, 'reveal')];
			if (refused) return ledger.review(actor, refused);
			if (view && isMemory && dice.chance(0.25)) {
				const photo = dice.chance(0.7) ? await pickPhoto(actor.device) : null;
				world.count('photos of sides');
				return saveSidePhoto(actor.device.runtime, view, photo);
			}
			if (view && view.reveal.state !== 'revealed') await type(actor, draftOfSide(view));
		},
	};
}
