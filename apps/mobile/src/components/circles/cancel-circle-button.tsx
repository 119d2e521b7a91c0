import { ROUTES } from '@journal/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { useSession } from '@/hooks/account/use-session';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';

export function CancelCircleButton(): ReactNode {
	const circleId = useSession().me?.circle?.id;
	const sendNow = useSendNow();
	const confirm = useConfirm();
	const { run, isBusy, error } = useAttempt();

	async function cancel(): Promise<void> {
		const isSure = await confirm({
			title: 'Cancel this circle?',
			message: 'Its code and link will stop working. Your private entries stay.',
			confirmLabel: 'Yes, cancel it',
			cancelLabel: 'Keep waiting',
		});
		// The partner may join while the question is on screen.
		const body = { circleId, onlyIfWaiting: true };
		if (isSure) await run(() => sendNow(ROUTES.leaveCircle, { body }));
	}

	return (
		<>
			<Button variant="ghost" label="Cancel circle" isBusy={isBusy} onPress={cancel} />
			<InlineError message={error} />
		</>
	);
}
