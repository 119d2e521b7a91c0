import { type Place, placeField } from '@journal/core';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { OpenSettingsButton } from '@/components/entries/editor/open-settings-button';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { findPosition, type Position } from '@/services/place';

type Search = Position | 'looking' | 'denied' | 'unavailable';

const FAILURES = {
	denied: 'Location is turned off for Couples Journal, so this entry has no place. You can allow it in your settings.',
	unavailable: 'We couldn’t tell where you are. Check that location is on, and try again.',
} as const;

interface Props {
	readonly value: Place | null;
	readonly onChange: (place: Place | null) => void;
	readonly onClose: () => void;
}

/** Mount it to open it: only then is the position asked for, and never for a place that has one. */
export function PlaceSheet({ value, onChange, onClose }: Props): ReactNode {
	const [search, setSearch] = useState<Search>(value ?? 'looking');
	const [label, setLabel] = useState(value?.label ?? '');
	const [error, setError] = useState<string>();

	useEffect(() => {
		if (search === 'looking') void findPosition().then(setSearch);
	}, [search]);

	function finish(place: Place | null): void {
		onChange(place);
		onClose();
	}

	const typed =
		typeof search === 'string'
			? null
			: placeField.safeParse({ ...search, label: label.trim() });

	function submit(): void {
		if (typed?.success) finish(typed.data);
		else setError(typed?.error.issues[0]?.message);
	}

	if (search === 'denied' || search === 'unavailable') {
		return (
			<Sheet isOpen onClose={onClose} title="Where are you?">
				<Text role="alert" tone="muted">
					{FAILURES[search]}
				</Text>
				{search === 'denied' ? (
					<OpenSettingsButton />
				) : (
					<Button label="Try again" onPress={() => setSearch('looking')} />
				)}
				<Button label="Keep writing" variant="secondary" onPress={onClose} />
			</Sheet>
		);
	}
	return (
		<Sheet isOpen onClose={typed?.success ? submit : onClose} title="Where are you?">
			<TextField
				label="Name of the place"
				placeholder="The bench by the canal"
				hint="Only this name is ever shared. The exact spot stays with you."
				value={label}
				error={error}
				enterKeyHint="done"
				onChangeText={(text) => {
					setLabel(text);
					setError(undefined);
				}}
				onSubmitEditing={submit}
			/>
			<View className="flex-row flex-wrap justify-end gap-2">
				{value && (
					<Button label="Remove place" variant="ghost" onPress={() => finish(null)} />
				)}
				<Button
					label={search === 'looking' ? 'Finding you' : 'Done'}
					isBusy={search === 'looking'}
					onPress={submit}
				/>
			</View>
		</Sheet>
	);
}
