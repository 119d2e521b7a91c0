import { z } from 'zod';

import type { Cancel } from '@/services/device-services';
import { createTurns } from '@/utils/in-turn';

import type { AccountContext } from './account-context';
import { timedName } from './records';
import { unreadableFound } from './session/session-slice';

/** A draft is stored at most this long after a keystroke, also while typing goes on. */
const AUTOSAVE_MS = 250;

const storedDraftSchema = z.object({ key: z.string(), value: z.unknown(), revision: z.string() });

interface Draft {
	name: string;
	readonly key: string;
	value: unknown;
	/** The revision on disk, as last read or written by this run of the app. */
	revision?: string;
	isDirty: boolean;
}

export interface Drafts {
	/** Resolves to the number of records that cannot be read. */
	load(): Promise<number>;
	/** A draft that no longer fits `schema` is left on the device, and counted as unreadable. */
	get<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
	keys(): string[];
	/** Every readable draft on the device, also another browser tab's and one that it had no room for. */
	everyOne(): Promise<{ key: string; value: unknown }[]>;
	set(key: string, value: unknown): void;
	/** Stores every change now. A failure is reported to the user. */
	flush(): Promise<void>;
	discard(key: string): Promise<void>;
	/** Discards the drafts that were begun from a write under "Couldn't send". Their keys end in its id. */
	discardEditsOf(writeId: string): Promise<void>;
	/** Whether a draft was begun from this record, or from this write under "Couldn't send". */
	hasEditOf(id: string): boolean;
	/** The name of the record that holds this draft, for a write that is about to save it. */
	hold(key: string): Promise<string | undefined>;
	removeStored(name: string): Promise<void>;
	/** Forgets the drafts that another browser tab saves or discards. */
	followOtherTabs(): Cancel;
	/** Forgets everything, unstored changes included. */
	drop(): Promise<void>;
	subscribe(listener: () => void): Cancel;
}

export function createDrafts(context: AccountContext): Drafts {
	const { services } = context;
	const records = context.records.folder('drafts');
	const inTurn = createTurns();
	const listeners = new Set<() => void>();
	let drafts: Draft[] = [];
	let cancelTimer: Cancel | undefined;

	const find = (key: string): Draft | undefined => drafts.find((draft) => draft.key === key);
	const editsOf = (id: string): Draft[] => drafts.filter(({ key }) => key.endsWith(`:${id}`));

	function replaceAll(next: Draft[]): void {
		drafts = next;
		listeners.forEach((listener) => listener());
	}

	async function leaveOthersAlone(draft: Draft): Promise<void> {
		const stored = await records.get(draft.name, storedDraftSchema).catch(() => undefined);
		if (stored && stored.revision !== draft.revision) draft.name = timedName(services);
	}

	async function store(draft: Draft): Promise<void> {
		await leaveOthersAlone(draft);
		const { key, value } = draft;
		const revision = timedName(services);
		await records.set(draft.name, { key, value, revision });
		draft.revision = revision;
		draft.isDirty = draft.value !== value;
	}

	function flush(): Promise<void> {
		cancelTimer?.();
		cancelTimer = undefined;
		return inTurn(async () => {
			await Promise.all(drafts.filter(({ isDirty }) => isDirty).map(store));
		}).catch(context.reportStorageFailure);
	}

	const hold: Drafts['hold'] = (key) =>
		inTurn(async () => {
			const draft = find(key);
			if (draft) await leaveOthersAlone(draft);
			return draft?.name;
		});

	const removeStored: Drafts['removeStored'] = (name) =>
		inTurn(async () => {
			replaceAll(drafts.filter((draft) => draft.name !== name));
			await records.remove([name]);
		});

	async function discard(key: string): Promise<void> {
		const draft = find(key);
		if (!draft) return;
		replaceAll(drafts.filter((other) => other !== draft));
		await inTurn(async () => {
			await leaveOthersAlone(draft);
			await records.remove([draft.name]);
		}).catch(context.reportStorageFailure);
	}

	async function forgetIfRemoved(name: string): Promise<void> {
		if (!drafts.some((draft) => draft.name === name)) return;
		if ((await records.names()).includes(name)) return;
		replaceAll(drafts.filter((draft) => draft.name !== name || draft.isDirty));
	}

	return {
		async load() {
			const { found, unreadable } = await records.list(storedDraftSchema);
			const stored = [...found].map(([name, draft]) => ({ ...draft, name, isDirty: false }));
			stored.sort((a, b) => (a.revision < b.revision ? -1 : 1));
			// Two browser tabs can each leave a draft under one key. The earlier waits for its turn.
			replaceAll([...new Map(stored.map((draft) => [draft.key, draft])).values()]);
			return unreadable.length;
		},
		get(key, schema) {
			const draft = find(key);
			const parsed = schema.safeParse(draft?.value);
			if (!draft || parsed.success) return parsed.data;
			drafts = drafts.filter((other) => other !== draft);
			// Later, because an editor asks while it is rendering.
			void inTurn(async () => context.dispatch(unreadableFound()));
			return undefined;
		},
		keys: () => drafts.map(({ key }) => key),
		everyOne: () =>
			inTurn(async () => {
				const { found } = await records.list(storedDraftSchema);
				const isHeld = (name: string, revision: string): boolean =>
					drafts.some((draft) => draft.name === name && draft.revision === revision);
				const others = [...found].filter(([name, { revision }]) => !isHeld(name, revision));
				return [...drafts, ...others.map(([, draft]) => draft)];
			}),
		set(key, value) {
			const draft = find(key);
			if (draft) Object.assign(draft, { value, isDirty: true });
			else replaceAll([{ name: timedName(services), key, value, isDirty: true }, ...drafts]);
			cancelTimer ??= services.clock.after(AUTOSAVE_MS, () => void flush());
		},
		flush,
		discard,
		async discardEditsOf(writeId) {
			await Promise.all(editsOf(writeId).map(({ key }) => discard(key)));
		},
		hasEditOf: (id) => editsOf(id).length > 0,
		followOtherTabs: () =>
			records.watch((name) => {
				void inTurn(() => forgetIfRemoved(name)).catch(context.reportStorageFailure);
			}),
		hold,
		removeStored,
		drop: () => inTurn(async () => replaceAll([])),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
