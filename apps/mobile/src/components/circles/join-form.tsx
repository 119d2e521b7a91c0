import { pairCodeField, ROUTES } from '@journal/core';
import { type ReactNode, useState } from 'react';

import { CODE_FIELD, OneFieldForm } from '@/components/ui/one-field-form';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { toAppError } from '@/store/engine/app-error';

export function JoinForm(): ReactNode {
	const sendNow = useSendNow();
	const [isOwnCodeInTheWay, setIsOwnCodeInTheWay] = useState(false);

	async function join(typed: string): Promise<void> {
		const body = { code: pairCodeField.parse(typed), discardOwn: isOwnCodeInTheWay };
		await sendNow(ROUTES.joinCircle, { body }).catch((error: unknown) => {
			if (toAppError(error).code !== 'own_code_waiting') throw error;
			setIsOwnCodeInTheWay(true);
		});
	}

	return (
		<OneFieldForm
			{...CODE_FIELD}
			label="Partner’s code"
			hint={
				isOwnCodeInTheWay
					? 'You both made a circle, and you only need one. Yours is empty, so nothing is lost.'
					: 'Six letters and digits, from your partner’s screen.'
			}
			autoCapitalize="characters"
			autoComplete="off"
			submitLabel={isOwnCodeInTheWay ? 'Discard my code and join theirs' : 'Join circle'}
			onChangeText={() => setIsOwnCodeInTheWay(false)}
			onSubmit={join}
		/>
	);
}
