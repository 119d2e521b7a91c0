import { useShowCode } from '@/hooks/sealing/use-show-code';
import { type Confirmation, useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import type { AccountId } from '@/store/engine/account-id';
import { toAppError } from '@/store/engine/app-error';
import { createKeys, type HeldKey } from '@/store/engine/keys';
import type { EndedSession } from '@/store/engine/session/session-slice';

/** The two taps that erase an account from this device. Each asks first. */
export interface Clearing {
	signOut(): Promise<void>;
	clearEnded(ended: EndedSession): Promise<void>;
}

function warning(unsent: number, confirmLabel: string, cancelLabel: string): Confirmation {
	const what = unsent === 1 ? 'One draft or change has' : `${unsent} drafts or changes have`;
	return {
		title: 'Some writing is only on this device',
		message: `${what} not reached your server, and will be erased.`,
		confirmLabel,
		cancelLabel,
		isDestructive: true,
	};
}

function signOutQuestion(unsent: number): Confirmation {
	if (unsent > 0) return warning(unsent, 'Erase and sign out', 'Stay signed in');
	return {
		title: 'Sign out?',
		message: 'Your journal stays on your server, and is cleared from this device.',
		confirmLabel: 'Sign out',
	};
}

function clearQuestion({ email, reason }: EndedSession, unsent: number): Confirmation {
	if (unsent > 0) return warning(unsent, 'Erase and clear', 'Keep it');
	const isDeleted = reason === 'account_deleted';
	return {
		title: 'Clear this device?',
		message: `All that it holds of ${email} is erased. ${isDeleted ? 'This can’t be undone.' : 'Your server is not changed.'}`,
		confirmLabel: 'Clear',
		isDestructive: true,
	};
}

const SAVE_FIRST: Confirmation = {
	title: 'Save your recovery code first',
	message:
		'Signing out erases it from this device. Without it, Just for me can never be opened again.',
	confirmLabel: 'Show my code',
	cancelLabel: 'Stay signed in',
};

function withKeyWarning(question: Confirmation, keys: readonly HeldKey[]): Confirmation {
	if (keys.length === 0) return question;
	const warned = keys.every(({ isSaved }) => isSaved)
		? 'You will need your recovery code to open Just for me again.'
		: 'Your recovery code is only on this device: sign in and save it first, or Just for me is lost.';
	return { ...question, message: `${question.message} ${warned}` };
}

export function useClearing(): Clearing {
	const runtime = useRuntime();
	const confirm = useConfirm();
	const toast = useToast();
	const showCode = useShowCode();

	async function askThenErase(
		account: AccountId & { readonly reason?: string },
		question: (unsent: number) => Confirmation,
		erase: () => Promise<void>,
	): Promise<void> {
		try {
			const isDeleted = account.reason === 'account_deleted';
			let warnedOf = -1;
			// While the question is open, another tab can write, and a private entry can make the first key.
			for (;;) {
				const unsent = await runtime.session.countUnsent(account);
				const keys = isDeleted ? [] : await createKeys(runtime.services, account).all();
				// Only someone who is signed in is shown the code.
				if (account.reason === undefined && keys.some(({ isSaved }) => !isSaved)) {
					if (await confirm(SAVE_FIRST)) await showCode();
					return;
				}
				if (unsent <= warnedOf) break;
				if (!(await confirm(withKeyWarning(question(unsent), keys)))) return;
				warnedOf = unsent;
			}
			await erase();
		} catch (error) {
			toast(toAppError(error).message);
		}
	}

	return {
		signOut: () =>
			askThenErase(runtime.account().credentials, signOutQuestion, runtime.session.signOut),
		clearEnded: (ended) =>
			askThenErase(
				ended,
				(unsent) => clearQuestion(ended, unsent),
				() => runtime.session.clearEnded(ended),
			),
	};
}
