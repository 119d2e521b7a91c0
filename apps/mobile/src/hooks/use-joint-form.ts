import { isSame, type Merge } from '@journal/core';
import { useState } from 'react';
import { z } from 'zod';

import type { StoredWrite } from '@/store/engine/outbox/stored-write';

import { useAttempt } from './use-attempt';
import { useDraft } from './use-draft';

interface FormValue<Fields> {
	readonly fields: Fields;
	/** What these fields are a change of. */
	readonly before: Fields | null;
	/** Changes from another device have been merged in. */
	readonly wasMerged?: boolean;
}

interface Source<Fields> {
	readonly draftKey: string;
	/** It accepts unfinished input: `bodySchema` has the rules. */
	readonly fieldsSchema: z.ZodType<Fields>;
	readonly bodySchema: z.ZodType;
	readonly merge: Merge<Fields>;
	/** What the item says now. Without it, saving makes a new one. */
	readonly current: Fields | undefined;
	readonly initial: Fields;
	/** Takes the place of these fields of a draft. */
	readonly asked?: Partial<Fields>;
	/** A refused edit that is taken up again. */
	readonly refused?: Pick<StoredWrite, 'id' | 'refusal'>;
	/** Queues the fields, and resolves to the item's id. */
	store(fields: Fields, how: { draftKey: string; resolves?: string }): Promise<string>;
}

export interface JointForm<Fields> extends Omit<FormValue<Fields>, 'before'> {
	/** The item was deleted during this edit, so saving makes a new one. */
	readonly wasDeleted: boolean;
	/** By the name of the field, once saving has been tried. */
	readonly errors: Readonly<Partial<Record<string, string>>>;
	readonly saveError: string | null;
	readonly isRestored: boolean;
	readonly isSaving: boolean;
	change(fields: Partial<Fields>): void;
	discard(): void;
	save(onSaved: (id: string) => void): void;
	/** Runs another task in place of saving, such as a deletion. The draft ends if it succeeds. */
	finish(task: () => Promise<unknown>, onDone: () => void): void;
}

/** The form of a plan or an idea. It keeps a draft, and takes in what is saved elsewhere meanwhile. */
export function useJointForm<Fields extends object>(source: Source<Fields>): JointForm<Fields> {
	const { draftKey, fieldsSchema, current, refused } = source;
	const [schema] = useState(() =>
		z.object({
			fields: fieldsSchema,
			before: fieldsSchema.nullable(),
			wasMerged: z.boolean().optional(),
		}),
	);
	const draft = useDraft<FormValue<Fields>>(draftKey, schema, {
		fields: source.initial,
		before: current ?? null,
	});
	// Until the first change, which stores it with the draft.
	const [asked, setAsked] = useState(source.asked);
	const { run, isBusy, error } = useAttempt();
	const [wasTried, setWasTried] = useState(false);

	function follow(value: FormValue<Fields>): FormValue<Fields> {
		if (!current || isSame(current, value.before)) return value;
		const fields = source.merge(value.before ?? undefined, value.fields, current);
		return {
			fields,
			before: current,
			wasMerged: value.wasMerged || !isSame(fields, value.fields),
		};
	}

	const { before, wasMerged, ...value } = follow(draft.value);
	const fields = { ...value.fields, ...asked };
	const issues = source.bodySchema.safeParse(fields).error?.issues ?? [];
	const finish: JointForm<Fields>['finish'] = (task, onDone) =>
		void run(() => draft.save(task).then(onDone));

	return {
		fields,
		wasMerged,
		wasDeleted: !current && (before !== null || refused?.refusal?.code === 'deleted'),
		errors: wasTried
			? Object.fromEntries(issues.map(({ path, message }) => [path[0], message]))
			: {},
		saveError: error,
		isRestored: draft.isRestored,
		isSaving: isBusy,
		change(next) {
			setAsked(undefined);
			draft.setValue((stored) => {
				const now = follow(stored);
				return { ...now, fields: { ...now.fields, ...asked, ...next } };
			});
		},
		discard: draft.discard,
		finish,
		save(onSaved) {
			setWasTried(true);
			if (issues.length > 0) return;
			let id = '';
			const how = { draftKey, resolves: refused?.id };
			finish(
				async () => (id = await source.store(fields, how)),
				() => onSaved(id),
			);
		},
	};
}
