import { displayNameField } from '@journal/core';
import type { ReactNode } from 'react';

import { OneFieldForm } from '@/components/ui/one-field-form';
import { useCouple } from '@/hooks/circles/use-couple';
import { useRenameMutation } from '@/store/account-api';

interface Props {
	readonly submitLabel: string;
	readonly onSaved?: () => void;
}

export function NameForm({ submitLabel, onSaved }: Props): ReactNode {
	const { me } = useCouple();
	const [rename] = useRenameMutation();

	async function save(typed: string): Promise<void> {
		await rename({ body: { displayName: displayNameField.parse(typed) } }).unwrap();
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
