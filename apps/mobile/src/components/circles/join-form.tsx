import { pairCodeField, ROUTES } from '@journal/core';
import { type ReactNode, useState } from 'react';

import { CODE_FIELD, OneFieldForm } from '@/components/ui/one-field-form';
import { useSession } from '@/hooks/account/use-session';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { invalid, toAppError } from '@/store/engine/app-error';
import { codeIn, findInvitation } from '@/utils/invitation';

const DEAD_INVITATION: Partial<Record<string, string>> = {
	code_expired: 'This invitation has expired. Ask for a new code, and enter it here.',
	conflict: 'This invitation has been used. Ask for a new code, and enter it here.',
	not_found: 'This invitation was replaced or cancelled. Ask for a new code, and enter it here.',
};

/** `invitedWith` is the code that a link brought. */
export function JoinForm({ invitedWith }: { readonly invitedWith?: string }): ReactNode {
	const { server } = useSession();
	const sendNow = useSendNow();
	const [isOwnCodeInTheWay, setIsOwnCodeInTheWay] = useState(false);

	async function join(typed: string): Promise<void> {
		const code = pairCodeField.parse(codeIn(typed));
		const body = { code, discardOwn: isOwnCodeInTheWay };
		await sendNow(ROUTES.joinCircle, { body }).catch((error: unknown) => {
			const reason = toAppError(error).code;
			if (reason === 'own_code_waiting') return setIsOwnCodeInTheWay(true);
			// One server can have two addresses, so the code is tried first.
			const named = findInvitation(typed)?.server ?? server;
			if (reason === 'not_found' && named !== server)
				throw invalid(`That invitation is for ${named}. Sign out, and sign in there.`);
			const message = code === invitedWith && DEAD_INVITATION[reason];
			throw message ? invalid(message) : error;
		});
	}

	const usualHint = invitedWith
		? 'It came with your link.'
		: 'Six letters and digits, from your partner’s screen.';
	return (
		<OneFieldForm
			{...CODE_FIELD}
			autoFocus={invitedWith === undefined}
			defaultValue={invitedWith}
			label="Partner’s code"
			hint={
				isOwnCodeInTheWay
					? 'You both made a circle, and you only need one. Yours is empty, so nothing is lost.'
					: usualHint
			}
			autoCapitalize="characters"
			autoComplete="off"
			submitLabel={isOwnCodeInTheWay ? 'Discard my code and join theirs' : 'Join circle'}
			onChangeText={() => setIsOwnCodeInTheWay(false)}
			onSubmit={join}
		/>
	);
}
