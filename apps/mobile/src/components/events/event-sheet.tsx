import type { EventKind } from '@journal/core';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';

import { KindFields } from '@/components/events/kind-fields';
import { WhenFields } from '@/components/events/when-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useEventForm, type EventForm, type FormSource } from '@/hooks/events/use-event-form';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';
import { shortDay } from '@/utils/day-labels';
import { dotted } from '@/utils/event-labels';

const KINDS = [
	{ value: 'date_plan', label: 'Plan' },
	{ value: 'anniversary', label: 'Anniversary' },
] as const;

function DraftNote({ form }: { readonly form: EventForm }): ReactNode {
	const { theirs, isRestored, discard } = form;
	const today = useToday();
	if (theirs) {
		const saved = dotted(`“${theirs.title}”`, shortDay(theirs.date, today), theirs.time);
		const message = `Meanwhile it was saved as ${saved}. Both of your changes are below: check them, then save.`;
		return <Banner icon={Merge} message={message} />;
	}
	if (!isRestored) return null;
	const action = { label: 'Discard', onPress: discard };
	return <Banner icon={History} message="Your draft, as you left it." action={action} />;
}

interface Props extends FormSource {
	/** A plan for the wheel: it asks for neither a kind nor an organiser. */
	readonly isForRoulette?: boolean;
	readonly onSaved?: (id: string) => void;
	/** Closing keeps the draft, so it needs no question. */
	readonly onClose: () => void;
}

export function EventSheet({ isForRoulette, onSaved, onClose, ...source }: Props): ReactNode {
	const form = useEventForm(source);
	const { fields, errors, change } = form;
	const isAnniversary = fields.kind === 'anniversary';

	function changeKind(kind: EventKind): void {
		const recursYearly =
			source.event?.kind === kind ? source.event.recursYearly : !isAnniversary;
		if (kind !== fields.kind) change({ kind, recursYearly });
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
			{!isForRoulette && (
				<Segmented label="Kind" options={KINDS} value={fields.kind} onChange={changeKind} />
			)}
			<TextField
				label="Title"
				placeholder={isAnniversary ? 'The day we met' : 'Dinner somewhere new'}
				value={fields.title}
				error={errors.title}
				onChangeText={(title) => change({ title })}
				returnKeyType="done"
				className="font-writing"
			/>
			<WhenFields fields={fields} onChange={change} />
			{!isForRoulette && (
				<KindFields
					fields={fields}
					onChange={change}
					wasSpun={Boolean(source.event?.spin)}
				/>
			)}
			<TextField
				multiline
				label="Notes"
				placeholder="Anything to remember"
				value={fields.notes}
				error={errors.notes}
				onChangeText={(notes) => change({ notes })}
				className="font-writing"
			/>
			<InlineError message={form.saveError} />
			<Button label="Save" isBusy={form.isSaving} onPress={() => form.save(finish)} />
		</Sheet>
	);
}
