import { isSame, mergeWording, type Reveal } from '@journal/core';
import { z } from 'zod';

import { useDraft } from '@/hooks/use-draft';
import { useRuntime } from '@/hooks/use-runtime';
import { reword, wordingOf, wordingSchema, type Wording } from '@/store/reveals/reveal-reword';

const typedSchema = wordingSchema.extend({
	before: wordingSchema.optional(),
	wasMerged: z.boolean().optional(),
});
/** 0.1.0 kept a question's draft as its text alone. */
const formSchema = typedSchema.or(z.string().transform((title) => ({ title, date: '' })));

type Typed = z.infer<typeof typedSchema>;

/** The form, with whatever the wording has become since it was opened. */
function follow(typed: Typed, reveal: Reveal | undefined): Typed {
	const theirs = reveal && wordingOf(reveal);
	if (!theirs || isSame(theirs, typed.before)) return typed;
	const mine = wordingSchema.parse(typed);
	const merged = mergeWording(typed.before, mine, theirs);
	return { ...merged, before: theirs, wasMerged: typed.wasMerged || !isSame(merged, mine) };
}

export interface WordingForm extends Typed {
	change(fields: Partial<Wording>): void;
	/** Rewords the item, or hands the wording of a new one to `start`. */
	save(start: (wording: Wording, draftKey: string) => Promise<unknown>): Promise<void>;
}

/** For a memory's title and date, or a question's text. Without `reveal`, of a new one. */
export function useWordingForm(
	key: string,
	reveal: Reveal | undefined,
	blank: Wording,
): WordingForm {
	const runtime = useRuntime();
	const before = reveal && wordingOf(reveal);
	const draft = useDraft<Typed>(key, formSchema, { ...(before ?? blank), before });
	const shown = follow(draft.value, reveal);
	return {
		...shown,
		change: (fields) => draft.setValue((typed) => ({ ...follow(typed, reveal), ...fields })),
		save: (start) =>
			draft.save(async (_, draftKey) => {
				const wording = wordingSchema.parse(shown);
				if (!reveal) await start(wording, draftKey);
				else if (!isSame(wording, before))
					await reword(runtime, reveal, wording, { draftKey });
			}),
	};
}
