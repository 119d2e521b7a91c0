import { displayNameField, ROUTES } from '@journal/core';
import type { ReactNode } from 'react';

import { OneFieldForm } from '@/components/ui/one-field-form';
import { useCouple } from '@/hooks/circles/use-couple';
import { useSendNow } from '@/hooks/outbox/use-send-now';

interface Props {
	readonly submitLabel: string;
	readonly onSaved?: () => void;
}

export function NameForm({ submitLabel, onSaved }: Props): ReactNode {
	const { me } = useCouple();
	const sendNow = useSendNow();

	async function save(typed: string): Promise<void> {
		await sendNow(ROUTES.updateMe, { body: { displayName: displayNameField.parse(typed) } });
		onSaved?.();
	}

	return (
		<OneFieldForm
			autoFocus
			label="Your name"
			defaultValue={me.name}
			autoComplete="given-name"
			autoCapitalize="words"
			autoCorrect={false}
			submitLabel={submitLabel}
			onSubmit={save}
		/>
	);
}
