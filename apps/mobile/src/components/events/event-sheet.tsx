import { isSame, whenOf, type EventKind } from '@journal/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { KindFields } from '@/components/events/kind-fields';
import { WhenFields } from '@/components/events/when-fields';
import { JointFormNotices } from '@/components/outbox/joint-form-notices';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useIsSpinHidden } from '@/hooks/events/use-event';
import { useEventForm, type EventForm, type FormSource } from '@/hooks/events/use-event-form';
import { useOfflineWarning } from '@/hooks/letters/use-offline-warning';
import { haptics } from '@/services/haptics';
import { isBlankPlan } from '@/store/events/spin-first';

const KINDS = [
	{ value: 'date_plan', label: 'Plan' },
	{ value: 'anniversary', label: 'Anniversary' },
] as const;

function DraftNote({ form }: { readonly form: EventForm }): ReactNode {
	if (!form.isRestored) return null;
	const action = { label: 'Discard', onPress: form.discard };
	return <Banner icon={History} message="Your draft, as you left it." action={action} />;
}

interface Props extends FormSource {
	readonly onSaved?: (id: string) => void;
	/** Closing keeps the draft, so it needs no question. */
	readonly onClose: () => void;
}

export function EventSheet({ onSaved, onClose, ...source }: Props): ReactNode {
	const form = useEventForm(source);
	const { fields, errors, change } = form;
	const isSpinHidden = useIsSpinHidden(source.event?.id ?? '');
	const warning = useOfflineWarning(source.event?.id);
	const isMoved = source.event && !isSame(whenOf(source.event), whenOf(fields));
	const isAnniversary = fields.kind === 'anniversary';

	function changeKind(kind: EventKind): void {
		const recursYearly =
			source.event?.kind === kind ? source.event.recursYearly : !isAnniversary;
		if (kind !== fields.kind) change({ kind, recursYearly });
	}

	function discardAndClose(): void {
		form.discard();
		onClose();
	}

	function finish(id: string): void {
		haptics.success();
		onClose();
		onSaved?.(id);
	}

	return (
		<Sheet
			isOpen
			title={`${source.event ? 'Edit' : 'New'} ${isAnniversary ? 'anniversary' : 'plan'}`}
			onClose={onClose}
		>
			<DraftNote form={form} />
			<Segmented label="Kind" options={KINDS} value={fields.kind} onChange={changeKind} />
			<TextField
				label="Title"
				placeholder={isAnniversary ? 'The day we met' : 'Dinner somewhere new'}
				value={fields.title}
				error={errors.title}
				onChangeText={(title) => change({ title })}
				selectTextOnFocus={isBlankPlan(fields)}
				returnKeyType="done"
				className="font-writing"
			/>
			<WhenFields fields={fields} onChange={change} />
			{warning && isMoved && <Banner icon={CloudOff} message={warning} />}
			<KindFields
				fields={fields}
				onChange={change}
				wasSpun={form.wasSpun}
				isSpinHidden={isSpinHidden}
			/>
			<TextField
				multiline
				label="Notes"
				placeholder="Anything to remember"
				value={fields.notes}
				error={errors.notes}
				onChangeText={(notes) => change({ notes })}
				className="font-writing"
			/>
			<JointFormNotices form={form} noun="date" onDiscard={discardAndClose} />
			<Button
				label={form.wasDeleted ? 'Save as a new date' : 'Save'}
				isBusy={form.isSaving}
				onPress={() => form.save(finish)}
			/>
		</Sheet>
	);
}
