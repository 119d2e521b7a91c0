import {
	isDayKey,
	milestoneOf,
	milestonesOf,
	nextOccurrence,
	occurrenceAfter,
	occurrencesOf,
	type Occurrence,
} from '@journal/core';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Dices from 'lucide-react-native/icons/dices';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';

import { EventDetails } from '@/components/events/event-details';
import { openRoulette } from '@/components/events/event-links';
import { EventSheet } from '@/components/events/event-sheet';
import { Afterwards, WriteMemoryButton } from '@/components/events/occasions/afterwards';
import { LookBack } from '@/components/events/occasions/look-back';
import { MilestoneLetters } from '@/components/events/occasions/milestone-letters';
import { BlankPlanCard } from '@/components/events/organiser-steps';
import { PlanAgain } from '@/components/events/plan-again';
import { InnerPage } from '@/components/layout/inner-page';
import { EventLetters } from '@/components/letters/event-letters';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { useOfflineWarning } from '@/hooks/letters/use-offline-warning';
import { useRefusedWrite } from '@/hooks/outbox/use-outbox';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useDraftKeys } from '@/hooks/use-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { EventView, OccurrenceView } from '@/store/events/event-selectors';
import { eventItem, eventPut } from '@/store/events/event-writes';
import { deleteEvent } from '@/store/events/save-event';

/**
 * The occurrence or milestone that was tapped. After an edit has moved it, the next occurrence or
 * else the first.
 */
function useOccurrence(event: EventView | undefined, on = ''): OccurrenceView | undefined {
	const [today, zone] = [useToday(), useTimeZone()];
	return useMemo(() => {
		if (!event) return undefined;
		const day = { from: on, to: on };
		const [tapped] = isDayKey(on)
			? [...occurrencesOf(event, day, zone), ...milestonesOf(event, day)]
			: [];
		return (
			tapped ??
			nextOccurrence(event, today, zone) ?? { ...event, ...occurrenceAfter(event, 0, zone) }
		);
	}, [event, on, today, zone]);
}

function hasPassed({ startsAt, occursOn }: Occurrence, today: string): boolean {
	return startsAt ? Date.parse(startsAt) <= Date.now() : occursOn < today;
}

interface StoryProps {
	readonly occurrence: OccurrenceView;
	readonly canEdit: boolean;
}

/** The day's letters and, once it has come, what the journal holds about it. */
function Story({ occurrence, canEdit }: StoryProps): ReactNode {
	const { kind, occursOn } = occurrence;
	const today = useToday();
	const isOver = hasPassed(occurrence, today);
	return (
		<>
			{!isOver && canEdit && <BlankPlanCard plan={occurrence} />}
			{milestoneOf(occurrence) ? (
				<MilestoneLetters day={occursOn} canWrite={canEdit && occursOn > today} />
			) : (
				<EventLetters occurrence={occurrence} />
			)}
			{isOver && <Afterwards occurrence={occurrence} />}
			{isOver && kind === 'date_plan' && canEdit && <PlanAgain occurrence={occurrence} />}
			{kind === 'anniversary' && occursOn <= today && <LookBack dayKey={occursOn} />}
		</>
	);
}

function NextStep({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, kind, organiserId, spin } = occurrence;
	const [today, zone] = [useToday(), useTimeZone()];
	if (hasPassed(occurrence, today)) return <WriteMemoryButton occurrence={occurrence} />;
	if (kind !== 'date_plan' || organiserId || spin) return null;
	// A yearly plan is spun for its next date only.
	if (nextOccurrence(occurrence, today, zone)?.years !== occurrence.years) return null;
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
	const refused = useRefusedWrite(eventPut, unsent);
	const draftKey = eventDraftKey(id);
	const hasDraft = useDraftKeys(draftKey).includes(draftKey);
	const [isEditing, setIsEditing] = useState(false);
	const runtime = useRuntime();
	const deleting = useAttempt();
	const warning = useOfflineWarning(id);
	const confirm = useConfirm();
	const goBack = useGoBack();
	const canWrite = openCircleId !== null && !isReadOnly;
	const canEdit = canWrite && event?.circleId === openCircleId;

	async function askToDelete(): Promise<void> {
		const isSure = await confirm({
			title: 'Delete this date?',
			message: [
				'It goes for both of you.',
				event?.spin && 'Its spin stays in the history.',
				warning,
			]
				.filter(Boolean)
				.join(' '),
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isSure && event)
			await deleting.run(() => deleteEvent(runtime, event, { draftKey }).then(goBack));
	}

	const actions = (
		<>
			<IconButton icon={Trash} label="Delete" onPress={() => void askToDelete()} />
			<IconButton icon={Pencil} label="Edit" onPress={() => setIsEditing(true)} />
		</>
	);
	const isFormOpen = isEditing || refused !== undefined;

	function closeForm(): void {
		setIsEditing(false);
		router.setParams({ unsent: undefined });
	}

	return (
		<InnerPage
			actions={canEdit && occurrence && !milestoneOf(occurrence) && actions}
			footer={canEdit && occurrence && <NextStep occurrence={occurrence} />}
		>
			<UnsentNotice item={eventItem(id)} />
			<InlineError message={deleting.error} />
			{occurrence && (
				<EventDetails occurrence={occurrence}>
					<Story occurrence={occurrence} canEdit={canEdit} />
				</EventDetails>
			)}
			{isGone && (
				<NothingHere
					icon={CalendarX}
					title="This date isn’t here any more"
					action={
						hasDraft && canWrite
							? { label: 'Open my draft', onPress: () => setIsEditing(true) }
							: undefined
					}
				/>
			)}
			{!isGone && <ReadFallback read={read} />}
			{isFormOpen && canWrite && (event || isGone) && (
				<EventSheet
					draftKey={refused ? eventDraftKey(`${id}:${refused.id}`) : draftKey}
					event={event}
					refused={refused}
					onClose={closeForm}
					onSaved={(savedId) => router.setParams({ id: savedId })}
				/>
			)}
		</InnerPage>
	);
}
