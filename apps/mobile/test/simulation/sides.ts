import { textBy, type Reveal, type RevealKind } from '@journal/core';
import { expect } from 'vitest';

import { selectCouple } from '@/store/circles/couple';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView, type RevealView } from '@/store/reveals/reveal-view';
import { answerPut, perspectivePut } from '@/store/reveals/reveal-writes';

import type { Person } from '../../../server/src/test/test-server';
import { diskText } from '../device/paired-devices';

import {
	expectNoneLost,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type Text,
	type World,
} from './activity';

/** Both partners write their side of one memory, or their answer to one question. */
export async function writingSides(world: World, kind: RevealKind): Promise<Activity> {
	const { dice, people, actors, circleId } = world;
	const id = dice.uuid();
	const request = { params: { id } };
	const texts: (Text & { readonly author: Person; readonly mayReveal: boolean })[] = [];
	const topic = 'Sample topic';
	const isMemory = kind === 'memory';
	await (isMemory
		? people[0].call('putMemory', { ...request, body: { title: topic, date: '2027-03-01' } })
		: people[0].call('putQuestion', { ...request, body: { text: topic } }));

	function viewOn(actor: Actor): RevealView | undefined {
		const state = stateOf(actor);
		const data = selectReveals(state).get(id);
		return data && revealView(data, state.outbox.writes, selectCouple(state));
	}

	async function save({ device, person }: Actor, { mine }: RevealView): Promise<void> {
		const [words, mayReveal] = [world.newWords(), dice.chance(0.2)];
		const text = { text: words, author: person, editedFrom: mine.text, mayReveal };
		const record = { ...text, isSaved: false };
		texts.push(record);
		const payload = { id, circleId, topic, text: words, userId: person.id };
		const { enqueue } = device.runtime.account();
		await (isMemory
			? enqueue(perspectivePut, payload, { base: mine.base })
			: enqueue(answerPut, { ...payload, mayReveal }, { base: mine.base }));
		record.isSaved = true;
	}

	const onServer = (): Promise<Reveal[]> =>
		Promise.all(
			people.map((person) => person.call(isMemory ? 'getMemory' : 'getQuestion', request)),
		);

	async function check(): Promise<void> {
		const views = await onServer();
		const stored = people.map((person, index) => textBy(views[index]!, person.id)?.text ?? '');
		expectNoneLost(world, isMemory ? 'perspectives' : 'answers', texts, { stored });

		const isRevealed = views[0]!.state === 'revealed';
		if (isRevealed) {
			world.count('reveals');
			const isAgreed = texts.some(
				({ text, mayReveal }) => mayReveal && stored.includes(text),
			);
			expect(isAgreed, 'revealed without asking').toBe(true);
		}
		for (const actor of actors) {
			expect(viewOn(actor)?.mine.text).toBe(stored[people.indexOf(actor.person)]);
			const disk = diskText(actor.device);
			const readEarly = texts.filter(
				({ text, author }) =>
					author !== actor.person &&
					!(isRevealed && stored.includes(text)) &&
					disk.includes(text),
			);
			expect(readEarly, 'on the partner’s device unrevealed').toEqual([]);
		}
	}

	return {
		onServer,
		check,
		async use(actor) {
			const view = viewOn(actor);
			if (view && view.reveal.state !== 'revealed')
				await saveNowOrLater(world, actor, () => save(actor, view));
		},
	};
}
