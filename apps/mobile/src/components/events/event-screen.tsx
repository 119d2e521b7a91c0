import {
	isDayKey,
	nextOccurrence,
	occurrenceAfter,
	occurrencesOf,
	type Occurrence,
} from '@journal/core';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Dices from 'lucide-react-native/icons/dices';
import Feather from 'lucide-react-native/icons/feather';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { EventDetails } from '@/components/events/event-details';
import { openRoulette, startMemory } from '@/components/events/event-links';
import { EventSheet } from '@/components/events/event-sheet';
import { InnerPage } from '@/components/layout/inner-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent, useEventActions, useRefusedEdit } from '@/hooks/events/use-event';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useDraftKeys } from '@/hooks/use-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { EventView } from '@/store/events/event-selectors';

/** The occurrence that was tapped; after an edit has moved it, the next one or else the first. */
function useOccurrence(event: EventView | undefined, on = ''): Occurrence | undefined {
	const [today, zone] = [useToday(), useTimeZone()];
	if (!event) return undefined;
	const [tapped] = isDayKey(on) ? occurrencesOf(event, { from: on, to: on }, zone) : [];
	return (
		tapped ??
		nextOccurrence(event, today, zone) ?? { ...event, ...occurrenceAfter(event, 0, zone) }
	);
}

function NextStep({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, kind, organiserId, spin, occursOn, startsAt } = occurrence;
	const today = useToday();
	const hasPassed = startsAt ? Date.parse(startsAt) <= Date.now() : occursOn < today;
	if (hasPassed) {
		return (
			<Button
				icon={Feather}
				label="Write it as a memory"
				onPress={() => startMemory(occurrence)}
			/>
		);
	}
	if (kind !== 'date_plan' || organiserId || spin) return null;
	return <Button icon={Dices} label="Let the wheel decide" onPress={() => openRoulette(id)} />;
}

interface Props {
	readonly id: string;
	readonly on?: string;
	/** A refused edit to open at once. */
	readonly unsent?: string;
}

export function EventScreen({ id, on, unsent }: Props): ReactNode {
	const { openCircleId, isReadOnly } = useCouple();
	const { event, isGone, ...read } = useEvent(id);
	const occurrence = useOccurrence(event, on);
	const refused = useRefusedEdit(id, unsent);
	const draftKey = eventDraftKey(id);
	const hasDraft = useDraftKeys(draftKey).includes(draftKey);
	const [form, setForm] = useState<'edit' | 'refused' | null>(unsent ? 'refused' : null);
	const { remove } = useEventActions();
	const deleting = useAttempt();
	const confirm = useConfirm();
	const goBack = useGoBack();
	const canWrite = openCircleId !== null && !isReadOnly;
	const canEdit = canWrite && event?.circleId === openCircleId;

	async function askToDelete(): Promise<void> {
		const isSure = await confirm({
			title: 'Delete this date?',
			message: `It goes for both of you.${event?.spin ? ' Its spin stays in the history.' : ''}`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isSure) await deleting.run(() => remove(id, { draftKey }).then(goBack));
	}

	const actions = (
		<>
			<IconButton icon={Trash} label="Delete" onPress={() => void askToDelete()} />
			<IconButton icon={Pencil} label="Edit" onPress={() => setForm('edit')} />
		</>
	);
	const isFormOpen = form === 'edit' || (form === 'refused' && refused !== undefined);

	return (
		<InnerPage
			actions={canEdit && actions}
			footer={canEdit && occurrence && <NextStep occurrence={occurrence} />}
		>
			{refused && canWrite && (
				<Banner
					icon={CircleAlert}
					message={`Your changes weren’t saved. ${refused.refusal?.message ?? ''}`}
					action={{ label: 'Review', onPress: () => setForm('refused') }}
				/>
			)}
			<InlineError message={deleting.error} />
			{occurrence && <EventDetails occurrence={occurrence} />}
			{isGone && (
				<NothingHere
					icon={CalendarX}
					title="This date isn’t here any more"
					action={
						hasDraft && canWrite
							? { label: 'Open my draft', onPress: () => setForm('edit') }
							: undefined
					}
				/>
			)}
			{!isGone && <ReadFallback read={read} />}
			{isFormOpen && canWrite && (event || isGone) && (
				<EventSheet
					draftKey={form === 'refused' ? eventDraftKey(`${id}:${refused?.id}`) : draftKey}
					event={event}
					refused={form === 'refused' ? refused : undefined}
					onClose={() => setForm(null)}
					onSaved={(savedId) => router.setParams({ id: savedId, unsent: undefined })}
				/>
			)}
		</InnerPage>
	);
}
