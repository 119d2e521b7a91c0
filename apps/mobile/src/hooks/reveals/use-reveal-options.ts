import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useConfirm } from '@/hooks/use-confirm';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { revealItem } from '@/store/reveals/reveal-start';
import { sideWritesOf, type RevealView } from '@/store/reveals/reveal-view';

import { useRevealActions } from './use-reveal-actions';
import type { SideDraft } from './use-side-draft';

export type RevealOptions = Record<'withdraw' | 'pass' | 'remove', () => Promise<void>>;

export function useRevealOptions(
	{ reveal, topic, mine }: RevealView,
	draft: SideDraft,
): RevealOptions {
	const actions = useRevealActions();
	const runtime = useRuntime();
	const outbox = useOutbox();
	const confirm = useConfirm();
	const toast = useToast();
	const goBack = useGoBack();

	// The server may not have heard of the item yet.
	const whenKnown = (): Promise<void> => whenItemSent(runtime, revealItem(reveal));

	return {
		async withdraw() {
			// The words are a draft before the server lets go of them, in case its reply is lost.
			const spare = { text: mine.text, base: mine.base, topic, isSpare: true };
			const typed = draft.value && !draft.value.isSpare ? draft.value : spare;
			draft.setValue(typed);
			const { ownVersion } = await actions.withdraw(reveal, mine.version);
			draft.setValue((now) => ({ ...(now ?? typed), base: ownVersion, before: '' }));
			toast('Withdrawn. It’s a draft again.');
		},
		async pass() {
			const isSure = await confirm({
				title: 'Set this one aside?',
				message: 'It closes for both of you, unopened. Whatever you wrote stays yours.',
				confirmLabel: 'Set aside',
			});
			if (isSure) await whenKnown().then(() => actions.pass(reveal));
		},
		async remove() {
			const isSure = await confirm({
				title: `Remove this ${reveal.kind}?`,
				message: 'It goes for both of you, along with what you wrote in it.',
				confirmLabel: 'Remove',
				isDestructive: true,
			});
			if (!isSure) return;
			await whenKnown();
			await actions.remove(reveal);
			draft.setValue(null);
			for (const { id } of sideWritesOf(runtime.store.getState().outbox.writes, reveal.id))
				await outbox.discard(id);
			goBack();
		},
	};
}
