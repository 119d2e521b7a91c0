import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { type Narrowing, useDraftAudience } from '@/hooks/entries/use-draft-audience';
import { useEntry } from '@/hooks/entries/use-entry';
import { useEntryRemoval } from '@/hooks/entries/use-entry-removal';
import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { type PhotoAttachment, usePhotoAttachment } from '@/hooks/photos/use-photo-attachment';
import { type Confirmation, useConfirm } from '@/hooks/use-confirm';
import { useDraft } from '@/hooks/use-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';
import { toAppError } from '@/store/engine/app-error';
import { type Audience, narrowestAudience, visibilityOf } from '@/store/entries/audience';
import {
	ENTRY_DRAFTS,
	type EntryDraft,
	entryDraftSchema,
	followEntry,
	isEmptyDraft,
	isNewEntry,
	type NamedDraft,
	withAudience,
} from '@/store/entries/entry-draft';
import { saveEntry } from '@/store/entries/save-entry';
import { selectRepliesTo } from '@/store/replies/reply-selectors';

const ASK_ABOUT_REPLIES: Confirmation = {
	title: 'Make it just for you?',
	message: 'Its replies go for both of you, even if you share it again.',
	confirmLabel: 'Make it private',
	isDestructive: true,
};

type Content = Pick<EntryDraft, 'text' | 'dayKey' | 'mood' | 'place' | 'photos'>;

export interface EntryEditor {
	readonly draft: EntryDraft;
	readonly dayKey: string;
	readonly isShared: boolean;
	/** Why the page became private without a tap. */
	readonly narrowing: Narrowing | null;
	readonly isRestored: boolean;
	/** There is something that only Save would put in the journal. */
	readonly isUnsaved: boolean;
	/** From the tap on Save until the page closes, unless that fails. */
	readonly isSaving: boolean;
	readonly problem: string | null;
	readonly photos: PhotoAttachment;
	change(fields: Partial<Content>): void;
	/** The author's own tap, which alone can widen the audience. */
	chooseAudience(audience: Audience): void;
	save(): Promise<void>;
	discard(): Promise<void>;
	remove(): Promise<void>;
	leave(): void;
}

export function useEntryEditor(
	start: NamedDraft,
	restart: (audience: Audience) => void,
): EntryEditor {
	const stored = useDraft(ENTRY_DRAFTS + start.name, entryDraftSchema, start.draft);
	const { openCircleId } = useCouple();
	const runtime = useRuntime();
	const askForNotices = useNoticePermission();
	const deleteEntry = useEntryRemoval();
	const [confirm, toast, goBack, today] = [useConfirm(), useToast(), useGoBack(), useToday()];
	const [problem, setProblem] = useState<string | null>(null);
	const isFinishing = useRef(false);

	const [isSaving, setIsSaving] = useState(false);
	const { entry: saved } = useEntry(stored.value.base === null ? undefined : stored.value.id);
	const followed = followEntry(stored.value, saved);
	const { audience, narrowing } = useDraftAudience(followed);
	const draft = withAudience(followed, audience);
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
	function update(fields: (now: EntryDraft) => Partial<EntryDraft>): void {
		if (isFinishing.current) return;
		stored.setValue((value) => {
			const now = followEntry(value, saved);
			const dayKey = now.dayKey ?? today;
			return { ...(narrowing ? withAudience(now, null) : now), dayKey, ...fields(now) };
		});
	}

	const photos = usePhotoAttachment({
		count: draft.photos.length,
		onAdd: (photo) => update((now) => ({ photos: [...now.photos, photo] })),
		onProblem: setProblem,
	});

	async function enqueue(value: EntryDraft, draftKey: string): Promise<void> {
		const { base, before, resolves, sharedIn, dayKey, ...fields } = followEntry(value, saved);
		const visibility = visibilityOf(narrowestAudience(openCircleId, audience, sharedIn));
		const entry = { ...fields, dayKey: dayKey ?? today, visibility } as const;
		await saveEntry(runtime, entry, { base, before, draftKey, resolves });
		if (visibility === 'private') toast('Saved to Just for me');
		else askForNotices();
	}

	async function save(): Promise<void> {
		const closesReplies =
			saved?.visibility === 'shared' &&
			audience === null &&
			selectRepliesTo(runtime.store.getState(), saved.id).length > 0;
		if (isFinishing.current || (closesReplies && !(await confirm(ASK_ABOUT_REPLIES)))) return;
		isFinishing.current = true;
		setIsSaving(true);
		try {
			const isUntouched = !stored.isChanged && draft.base !== null && !draft.resolves;
			if (!isUntouched) await stored.save(enqueue);
			haptics.success();
			goBack();
		} catch (error) {
			isFinishing.current = false;
			setIsSaving(false);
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
		if (isNewEntry(draft))
			restart(narrowestAudience(openCircleId, audience, start.draft.sharedIn));
		else goBack();
	}

	return {
		draft,
		dayKey: draft.dayKey ?? today,
		isShared: audience !== null,
		narrowing: narrowing === 'source-gone' && !isUnsaved ? null : narrowing,
		isRestored: stored.isRestored && isUnsaved,
		isUnsaved,
		isSaving,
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
		chooseAudience(sharedIn) {
			setProblem(null);
			update(() => ({ sharedIn }));
			// A browser that reloads this address must not open a shared page in place of a private one.
			if (sharedIn === null) router.setParams({ visibility: 'private' });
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
