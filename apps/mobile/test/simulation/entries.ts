import type { Entry } from '@journal/core';
import { expect } from 'vitest';

import { entryDelete } from '@/store/entries/entry-delete';
import { entryPut } from '@/store/entries/entry-put';
import type { EntryView } from '@/store/entries/entry-selectors';
import { keepAsPrivate, selectRefused } from '@/store/review/refused';

import type { Person } from '../../../server/src/test/test-server';
import { diskText, onServer, pickPhoto, shown, textsOf, write } from '../device/paired-devices';

import {
	expectNoneLost,
	refusedIn,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type Text,
	type World,
} from './activity';

interface EntryText extends Text {
	readonly id: string;
	readonly author: Person;
	readonly visibility: Entry['visibility'];
	readonly photoCount: number;
}

export function writingEntries(world: World): Activity {
	const { dice, people, actors } = world;
	const texts: EntryText[] = [];
	/** Ids and texts, since a text that was kept as private has a new id. */
	const maybeDeleted = new Set<string>();
	const deleted = new Set<string>();

	async function save({ device, person }: Actor, from?: EntryView): Promise<void> {
		const photos = dice.chance(0.15) ? [await pickPhoto(device)] : (from?.photos ?? []);
		const fields = {
			id: from?.id ?? dice.uuid(),
			text: world.newWords(),
			visibility: dice.chance(0.3) ? 'private' : 'shared',
		} as const;
		const about = { author: person, photoCount: photos.length, editedFrom: from?.text };
		const text = { ...fields, ...about, isSaved: false };
		texts.push(text);
		const { drafts } = device.runtime.account();
		drafts.set(text.text, text.text);
		if (dice.chance(0.7)) await drafts.flush();
		await write(device, { ...fields, photos }, { base: from?.base, draftKey: text.text });
		text.isSaved = true;
	}

	async function use(actor: Actor): Promise<void> {
		const { device, person } = actor;
		const all = [...shown(device), ...shown(device, 'private')];
		const own = dice.pick(all.filter(({ authorId }) => authorId === person.id));
		const refused = dice.pick(selectRefused(stateOf(actor)));
		if (refused?.canKeepPrivate && entryPut.read(refused.write) && dice.chance(0.2))
			return keepAsPrivate(device.runtime, refused);
		if (!own || dice.chance(0.25)) return save(actor);
		if (dice.chance(0.85)) return saveNowOrLater(world, actor, () => save(actor, own));
		maybeDeleted.add(own.id).add(own.text);
		await device.runtime.account().enqueue(entryDelete, { id: own.id });
		deleted.add(own.id);
	}

	const shelves = (): Promise<Entry[][]> =>
		Promise.all([onServer(people[0]), ...people.map((person) => onServer(person, 'private'))]);

	async function check(): Promise<void> {
		const [shared = [], ...privates] = await shelves();
		const stored = [...shared, ...privates.flat()];
		expectNoneLost(world, 'entries', texts, {
			stored: textsOf(stored),
			isDeleted: ({ id, text }) => maybeDeleted.has(id) || maybeDeleted.has(text),
		});
		expect(new Set(textsOf(stored)).size, 'a text is there twice').toBe(stored.length);
		for (const entry of stored) {
			expect(deleted.has(entry.id), `${entry.text} was deleted`).toBe(false);
			const text = texts.find((each) => each.text === entry.text && each.id === entry.id);
			if (text) expect(entry.photos, `photos of ${text.text}`).toHaveLength(text.photoCount);
			if (text) expect(entry.visibility).toBe(text.visibility);
		}

		const sent = [...textsOf(stored), ...refusedIn(world).map(({ text }) => text)];
		for (const { person, device } of actors) {
			const own = privates[people.indexOf(person)]!;
			expect(textsOf(shown(device)).sort()).toEqual(textsOf(shared).sort());
			expect(textsOf(shown(device, 'private')).sort()).toEqual(textsOf(own).sort());

			const disk = diskText(device);
			const leftBehind = texts.filter(
				({ text, author }) =>
					author !== person && !textsOf(shared).includes(text) && disk.includes(text),
			);
			expect(leftBehind, 'left in the copy').toEqual([]);
			const drafts = device.runtime.account().drafts.keys();
			const returned = drafts.filter((key) => sent.includes(key));
			expect(returned, 'a saved draft came back').toEqual([]);
		}
	}

	return { use, check, onServer: async () => (await shelves()).map(textsOf) };
}
