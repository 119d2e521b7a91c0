import { useEffect, useRef, useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useEntryWrites } from '@/hooks/entries/use-entry';
import { useEntryRemoval } from '@/hooks/entries/use-entry-removal';
import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { type PhotoAttachment, usePhotoAttachment } from '@/hooks/photos/use-photo-attachment';
import { useConfirm } from '@/hooks/use-confirm';
import { useDraft } from '@/hooks/use-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';
import { toAppError } from '@/store/engine/app-error';
import {
	ENTRY_DRAFTS,
	type EntryDraft,
	entryDraftSchema,
	isEmptyDraft,
	isShared,
	type NamedDraft,
} from '@/store/entries/entry-draft';

export interface EntryEditor {
	readonly draft: EntryDraft;
	readonly dayKey: string;
	readonly isShared: boolean;
	readonly isRestored: boolean;
	/** There is something that only Save would put in the journal. */
	readonly isUnsaved: boolean;
	readonly problem: string | null;
	readonly photos: PhotoAttachment;
	change(fields: Partial<EntryDraft>): void;
	save(): Promise<void>;
	discard(): Promise<void>;
	remove(): Promise<void>;
	leave(): void;
}

export function useEntryEditor(start: NamedDraft, onDiscarded: () => void): EntryEditor {
	const stored = useDraft(ENTRY_DRAFTS + start.name, entryDraftSchema, start.draft);
	const { openCircleId } = useCouple();
	const actions = useEntryWrites();
	const askForNotices = useNoticePermission();
	const deleteEntry = useEntryRemoval();
	const [confirm, toast, goBack, today] = [useConfirm(), useToast(), useGoBack(), useToday()];
	const [problem, setProblem] = useState<string | null>(null);
	const isFinishing = useRef(false);

	const draft = stored.value;
	const isUnsaved = stored.isChanged && !isEmptyDraft(draft);

	// A page left without words is no draft, whatever was set on it.
	const latest = useRef(stored);
	useEffect(() => void (latest.current = stored));
	useEffect(
		() => () => {
			if (isEmptyDraft(latest.current.value)) latest.current.discard();
		},
		[],
	);

	// The first change fixes the day, so that writing past midnight stays on the evening it began.
	function update(fields: (current: EntryDraft) => Partial<EntryDraft>): void {
		if (isFinishing.current) return;
		stored.setValue((now) => ({ ...now, dayKey: now.dayKey ?? today, ...fields(now) }));
	}

	const photos = usePhotoAttachment({
		count: draft.photos.length,
		onAdd: (photo) => update((now) => ({ photos: [...now.photos, photo] })),
		onProblem: setProblem,
	});

	async function enqueue(value: EntryDraft, draftKey: string): Promise<void> {
		const { base, resolves, sharedIn, wasPrivate, dayKey, ...fields } = value;
		const visibility = isShared(value, openCircleId) ? 'shared' : 'private';
		const entry = { ...fields, dayKey: dayKey ?? today, visibility } as const;
		await actions.save(entry, { base, draftKey, resolves });
		if (visibility === 'private') toast('Saved to Just for me');
		else askForNotices();
	}

	async function save(): Promise<void> {
		if (isFinishing.current) return;
		isFinishing.current = true;
		try {
			const isUntouched = !stored.isChanged && draft.base !== null && !draft.resolves;
			if (!isUntouched) await stored.save(enqueue);
			haptics.success();
			goBack();
		} catch (error) {
			isFinishing.current = false;
			setProblem(toAppError(error).message);
		}
	}

	async function discard(): Promise<void> {
		const isSure = await confirm({
			title: 'Discard this draft?',
			message: 'What you haven’t saved will be gone.',
			confirmLabel: 'Discard',
			cancelLabel: 'Keep writing',
			isDestructive: true,
		});
		if (!isSure) return;
		stored.discard();
		setProblem(null);
		onDiscarded();
	}

	return {
		draft,
		dayKey: draft.dayKey ?? today,
		isShared: isShared(draft, openCircleId),
		isRestored: stored.isRestored && isUnsaved,
		isUnsaved,
		problem,
		photos: {
			...photos,
			add: () => {
				setProblem(null);
				return photos.add();
			},
		},
		change(fields) {
			setProblem(null);
			update(() => fields);
		},
		save,
		discard,
		async remove() {
			if (await deleteEntry(draft.id, !draft.wasPrivate)) goBack();
		},
		leave() {
			if (isUnsaved) toast('Draft kept');
			goBack();
		},
	};
}
