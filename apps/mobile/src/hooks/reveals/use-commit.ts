import { answerTextField, isBlank, perspectiveTextField, type RevealKind } from '@journal/core';

import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useConfirm, type Confirmation } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { haptics } from '@/services/haptics';
import { invalid, NEEDS_CONNECTION, toAppError } from '@/store/engine/app-error';
import { whenWriteSent } from '@/store/engine/outbox/when-sent';
import { revealItem } from '@/store/reveals/reveal-start';
import type { RevealView } from '@/store/reveals/reveal-view';
import { selectHasRefusedWrite } from '@/store/review/refused';

import { useRevealActions } from './use-reveal-actions';
import type { SideDraft } from './use-side-draft';
import type { SideEditor } from './use-side-editor';

const KEEP_WRITING = 'Keep writing';

function askToReveal(kind: RevealKind, name: string): Confirmation {
	const isMemory = kind === 'memory';
	return {
		title: isMemory ? 'Finish and reveal both?' : 'Answer and reveal both?',
		message: `${name} has ${isMemory ? 'finished' : 'answered'}, so this opens both to both of you. Neither can be changed afterwards.`,
		confirmLabel: isMemory ? 'Finish and reveal' : 'Answer and reveal',
		cancelLabel: KEEP_WRITING,
	};
}

function askToFinish(name: string): Confirmation {
	return {
		title: 'Finish your side?',
		message: `You can’t change it afterwards. It stays sealed until ${name} has finished too.`,
		confirmLabel: 'Finish',
		cancelLabel: KEEP_WRITING,
	};
}

const ASK_ABOUT_REFUSED: Confirmation = {
	title: 'Go on without your other change?',
	message:
		'A change you made here isn’t saved, and won’t be part of this. To add it, go back and tap Review.',
	confirmLabel: 'Go on without it',
	cancelLabel: 'Go back',
};

function askToQueue(name: string): Confirmation {
	return {
		title: 'Send when you’re back online?',
		message: `It opens as soon as both answers are in. If ${name} has answered by then, it opens straight away and can’t be changed.`,
		confirmLabel: 'Send when online',
		cancelLabel: KEEP_WRITING,
	};
}

/**
 * Finishes my side or gives my answer. The server gets `mayReveal` only after a yes to a dialog
 * that said so, which covers a partner who commits between the last refresh and the tap.
 */
export function useCommit(
	view: RevealView,
	draft: SideDraft,
	editor: SideEditor,
): () => Promise<void> {
	const { reveal, mine, theirs, topic: wording } = view;
	const runtime = useRuntime();
	const outbox = useOutbox();
	const actions = useRevealActions();
	const confirm = useConfirm();
	const askForNotices = useNoticePermission();
	const name = view.couple.partner?.name ?? '';
	const { text } = editor;
	const isOffline = (): boolean => runtime.store.getState().session.isOffline;
	const mayReveal = (): Promise<boolean> => confirm(askToReveal(reveal.kind, name));

	async function mayLeaveRefusedOut(): Promise<boolean> {
		const state = runtime.store.getState();
		const isRefused = selectHasRefusedWrite(state, revealItem(reveal), draft.inDraft?.id);
		return !isRefused || confirm(ASK_ABOUT_REFUSED);
	}

	async function finish(): Promise<boolean> {
		if (isBlank(text)) throw invalid('Write something before you finish.');
		perspectiveTextField.parse(text);
		const saved = await editor.queue();
		const baseVersion = await whenWriteSent(runtime, saved);
		if (!(await mayLeaveRefusedOut())) return false;
		const send = (isAgreed: boolean): Promise<unknown> =>
			actions.commit(reveal, { text, baseVersion, wording, mayReveal: isAgreed });

		if (!theirs.isCommitted) {
			if (!(await confirm(askToFinish(name)))) return false;
			try {
				return Boolean(await send(false));
			} catch (error) {
				if (toAppError(error).code !== 'would_reveal') throw error;
			}
		}
		return (await mayReveal()) && Boolean(await send(true));
	}

	async function answer(): Promise<boolean> {
		answerTextField.parse(text);
		if (!(await mayLeaveRefusedOut())) return false;
		if (theirs.isCommitted && !mine.isCommitted) {
			if (isOffline()) throw NEEDS_CONNECTION;
			if (!(await mayReveal())) return false;
			await actions.commit(reveal, {
				text,
				baseVersion: reveal.ownVersion,
				wording,
				mayReveal: true,
			});
			if (draft.value?.resolves) await outbox.discard(draft.value.resolves);
			draft.setValue(null);
			return true;
		}
		// An edit of an answer that the server holds can reveal nothing.
		const stored = runtime.store.getState().copy.tables.reveal?.get(reveal.id);
		const isOnServer = stored?.stage === 'their_turn' || (mine.isCommitted && !mine.isPending);
		const isBlind = isOffline() && !isOnServer;
		if (isBlind && !(await confirm(askToQueue(name)))) return false;
		await editor.queue(isBlind);
		return true;
	}

	return async () => {
		if (!(await (reveal.kind === 'memory' ? finish() : answer()))) return;
		haptics.tap();
		if (!theirs.isCommitted) askForNotices();
	};
}
