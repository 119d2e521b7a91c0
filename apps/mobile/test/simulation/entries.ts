import type { Entry } from '@journal/core';
import { expect } from 'vitest';

import { editable } from '@/store/engine/outbox/write-kind';
import { audienceOf, narrowestAudience, visibilityOf } from '@/store/entries/audience';
import {
	blankDraft,
	draftOfEntry,
	followEntry,
	type EntryDraft,
} from '@/store/entries/entry-draft';
import { entryItem, entryPut } from '@/store/entries/entry-put';
import { selectEntries } from '@/store/entries/entry-selectors';
import { deleteEntry, saveEntry } from '@/store/entries/save-entry';
import { draftOfUnsent } from '@/store/review/entry-review';
import { keysToShow, markSaved } from '@/store/sealing/recovery-code';

import type { Person } from '../../../server/src/test/test-server';
import {
	diskText,
	onServer,
	pickPhoto,
	shown,
	textsOf,
	uploadSample,
} from '../device/paired-devices';

import {
	createLedger,
	isAgreed,
	linesIn,
	pickRefused,
	refusedIn,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type Edit,
	type World,
} from './activity';

const DAY = '2027-03-10';

/** Private entries of each person that the server holds in plain text, as 0.1.0 left them. */
const OLD_ENTRIES = 3;

export async function writingEntries(world: World): Promise<Activity> {
	const { dice, people, actors, circleId, shareable } = world;
	const ledger = createLedger(world);
	const authors = new Map<string, Person>();
	/** Lines that were typed in a draft which was then discarded. */
	const discarded: string[] = [];
	/** Lines that were saved together with their entry's only photo. */
	const withPhoto = new Map<string, string>();
	// Each holds the items of entries.
	const [deleted, reviewed] = [new Set<string>(), new Set<string>()];
	const [hidden, tappedShared] = [new Set<string>(), new Set<string>()];

	for (const person of people) {
		for (let index = 0; index < OLD_ENTRIES; index++) {
			const [edit, id] = [ledger.edit(''), dice.uuid()];
			const photoPaths = index === 0 ? [await uploadSample(person)] : [];
			const body = { text: edit.text, visibility: 'private', photoPaths } as const;
			await ledger.save(edit, () => person.write(body, id));
			authors.set(edit.added, person);
			if (index === 0) withPhoto.set(edit.added, id);
		}
	}

	/** What Save does in the editor. */
	async function save(actor: Actor, typed: EntryDraft, edit: Edit): Promise<void> {
		const entry = selectEntries(stateOf(actor)).get(typed.id);
		const { base, before, resolves, sharedIn, ...draft } = followEntry(
			typed,
			entry && editable(entry),
		);
		const sources = base === null || draft.wasPrivate ? [] : [audienceOf(entry)];
		const visibility = visibilityOf(narrowestAudience(circleId, sharedIn, ...sources));
		const how = { base, before, resolves, draftKey: edit.added };
		if (visibility === 'shared') shareable.add(edit.added);
		world.unfinished.set(edit.added, entryItem(draft.id));
		await ledger.save(edit, () =>
			saveEntry(actor.device.runtime, { ...draft, dayKey: DAY, visibility }, how),
		);
		world.unfinished.delete(edit.added);
		if (visibility === 'private') hidden.add(entryItem(draft.id));
	}

	async function type(actor: Actor, begun: EntryDraft): Promise<void> {
		const { device, person } = actor;
		const edit = ledger.edit(begun.text);
		const draft = { ...begun, text: edit.text };
		authors.set(edit.added, person);
		if (draft.base === null && draft.photos.length === 0 && dice.chance(0.3)) {
			draft.photos = [await pickPhoto(device)];
			withPhoto.set(edit.added, draft.id);
		}
		if (dice.chance(0.3)) draft.sharedIn = draft.sharedIn ? null : circleId;
		if (draft.sharedIn && !begun.sharedIn) {
			tappedShared.add(entryItem(draft.id));
			linesIn(draft.text).forEach((line) => shareable.add(line));
		}
		const { drafts } = device.runtime.account();
		drafts.set(edit.added, draft);
		if (dice.chance(0.7)) await drafts.flush();
		if (dice.chance(0.9)) return saveNowOrLater(world, actor, () => save(actor, draft, edit));
		await drafts.discard(edit.added);
		discarded.push(edit.added);
		world.count('drafts discarded');
	}

	/** What an import does. Its entries are then edited and deleted like any others. */
	async function bringIn({ device, person }: Actor): Promise<void> {
		const edits = [ledger.edit(''), ledger.edit(''), ledger.edit('')];
		const visibility = dice.chance(0.5) ? 'shared' : 'private';
		const fields = { visibility, circleId, dayKey: DAY, photos: [] } as const;
		const writtenAt = new Date(device.clock.now()).toISOString();
		const changes = edits.map(({ text, added }) => {
			const id = dice.uuid();
			authors.set(added, person);
			world.unfinished.set(added, entryItem(id));
			if (visibility === 'shared') shareable.add(added);
			return { payload: { ...fields, id, text, writtenAt } };
		});
		const queued = device.runtime.account().enqueueMany(entryPut, changes);
		await Promise.all(edits.map((edit) => ledger.save(edit, () => queued)));
		for (const { added } of edits) world.unfinished.delete(added);
		world.count('imports');
	}

	async function use(actor: Actor): Promise<void> {
		const { device, person } = actor;
		// From here on the device seals the old entries, among the kills and the edits.
		if (dice.chance(0.3)) await markSaved(device.runtime, await keysToShow(device.runtime));
		const refused = pickRefused(world, actor, 'entry');
		const unsent = refused && entryPut.read(refused.write);
		if (refused?.resend?.isDeletion) reviewed.add(refused.write.item);
		if (unsent && dice.chance(0.3)) return type(actor, draftOfUnsent(device.runtime, unsent));
		if (refused) return ledger.review(actor, refused);

		if (dice.chance(0.06)) return bringIn(actor);
		const all = [...shown(device), ...shown(device, 'private')];
		// Few entries, so that two devices often meet in one.
		const own = dice.pick(all.filter(({ authorId }) => authorId === person.id));
		if (!own || dice.chance(0.1)) return type(actor, blankDraft(dice.uuid(), circleId, DAY));
		if (dice.chance(0.85)) return type(actor, draftOfEntry(own, own.base, circleId));
		ledger.giveUp(own.text);
		await deleteEntry(device.runtime, own);
		deleted.add(entryItem(own.id));
	}

	const entryLists = (): Promise<Entry[][]> =>
		Promise.all([onServer(people[0]), ...people.map((person) => onServer(person, 'private'))]);

	async function check(): Promise<void> {
		const [shared = [], ...privates] = await entryLists();
		const stored = [...shared, ...privates.flat()];
		await ledger.check('entries', textsOf(stored));
		for (const { write } of refusedIn(world)) reviewed.add(write.item);
		for (const { id, text, photos, visibility } of stored) {
			const item = entryItem(id);
			expect(deleted.has(item) && !reviewed.has(item), `${text} was deleted`).toBe(false);
			if (hidden.has(item) && !tappedShared.has(item))
				expect(visibility, text).toBe('private');
			if (
				linesIn(text).some((line) => withPhoto.get(line) === id) &&
				!(world.hasRestores && reviewed.has(item))
			)
				expect(photos, `photos of ${text}`).toHaveLength(1);
		}

		const sharedLines = linesIn(textsOf(shared));
		const sent = linesIn([textsOf(stored), refusedIn(world).map(({ text }) => text)]);
		for (const actor of actors) {
			const { person, device } = actor;
			const agreed = (entries: readonly Pick<Entry, 'id' | 'text'>[]): string[] =>
				textsOf(entries.filter((entry) => isAgreed(actor, entry))).sort();
			const own = privates[people.indexOf(person)]!;
			expect(agreed(shown(device))).toEqual(agreed(shared));
			const kept = linesIn(stateOf(actor).copy.differences);
			if (stateOf(actor).session.keys.some(({ isSaved }) => isSaved)) {
				expect(textsOf(own.filter(({ isSealed }) => !isSealed)), 'left plain').toEqual([]);
				world.count('devices that sealed every old entry');
			}
			expect(textsOf(shown(device, 'private')).sort()).toEqual(textsOf(own).sort());

			const onDisk = linesIn(diskText(device));
			const leftBehind = onDisk.filter(
				(line) =>
					(authors.get(line) ?? person) !== person &&
					![...sharedLines, ...kept].includes(line),
			);
			expect(leftBehind, 'left in the partner’s copy').toEqual([]);
			expect(
				onDisk.filter((line) => discarded.includes(line)),
				'discarded',
			).toEqual([]);
			const drafts = device.runtime.account().drafts.keys();
			expect(
				drafts.filter((key) => sent.includes(key)),
				'a saved draft came back',
			).toEqual([]);
		}
	}

	return { use, check, onServer: async () => (await entryLists()).map(textsOf) };
}
