import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AudienceControl } from '@/components/entries/editor/audience-control';
import { hasLeftOut, LeftOutList } from '@/components/import/left-out-list';
import { InnerPage } from '@/components/layout/inner-page';
import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OneFieldForm } from '@/components/ui/one-field-form';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import type { Import } from '@/hooks/import/use-import';
import { useConfirm } from '@/hooks/use-confirm';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { narrowestAudience, type Audience } from '@/store/entries/audience';
import { planImport, type ImportPlan } from '@/store/import/import-plan';
import type { OpenedImport } from '@/store/import/opened-import';
import { entryCount, yearsOf } from '@/utils/import-labels';
import { counted } from '@/utils/wording';

/** What a person would want to know that is not a loss. */
function notesOn(plan: ImportPlan, { splitCount, owner }: OpenedImport): string[] {
	const { alreadyCount, resumes, leftOut } = plan;
	const [doneCount, zoneless] = [resumes?.doneCount ?? 0, leftOut.zone?.count ?? 0];
	return [
		doneCount > 0 && `This carries on after the ${entryCount(doneCount)} that came in before.`,
		alreadyCount > 0 &&
			`${counted(alreadyCount, 'entry is', 'entries are')} in your journal already.`,
		splitCount > 0 &&
			`${counted(splitCount, 'long entry comes', 'long entries come')} in parts, with nothing cut.`,
		zoneless > 0 &&
			`${counted(zoneless, 'entry has', 'entries have')} no time zone, so this device’s sets the day.`,
		!owner && plan.candidates.length > 0 && 'Weather, stars and formatting stay behind.',
		owner && !owner.email && 'This is a partner’s export, so only what you wrote comes in.',
	].flatMap((note) => note || []);
}

function audienceNote({ candidates, privateCount }: ImportPlan, partnerName?: string): string {
	if (partnerName === undefined) return 'They go to Just for me, sealed like all that is there.';
	const shared = `${partnerName} will be able to read ${entryCount(candidates.length - privateCount)}.`;
	return privateCount === 0
		? shared
		: `${shared} Private entries, memories and questions still go to Just for me: ${entryCount(privateCount)}.`;
}

interface Props extends Pick<Import, 'start' | 'cancel' | 'addCode'> {
	readonly opened: OpenedImport;
}

export function ImportPreview({ opened, start, cancel, addCode }: Props): ReactNode {
	const [{ store }, confirm] = [useRuntime(), useConfirm()];
	const { openCircleId, partner } = useCouple();
	const email = useAppSelector(({ session }) => session.me?.user.email);
	const plan = useMemo(() => planImport(store.getState(), opened), [store, opened]);
	const years = useMemo(() => yearsOf(plan.candidates.map(({ dayKey }) => dayKey)), [plan]);
	const [chosen, setChosen] = useState<Audience>(plan.resumes?.run.audience ?? null);
	const audience = narrowestAudience(openCircleId, chosen);
	const count = plan.candidates.length;
	const photos = plan.photoCount > 0 ? ` and ${counted(plan.photoCount, 'photo')}` : '';

	/** On another server nothing tells a partner's export from one made under an earlier address. */
	async function startIfOwn(): Promise<void> {
		const address = opened.owner?.email ?? email;
		const isOwn =
			address === email ||
			(await confirm({
				title: 'Is this your own export?',
				message: `It was made by ${address}, whose entries would come in as yours. A partner imports theirs in their own account.`,
				confirmLabel: 'Yes, that’s me',
			}));
		if (isOwn) start(audience);
	}

	const footer = (
		<>
			{count > 0 && (
				<Button label={`Import ${entryCount(count)}`} onPress={() => void startIfOwn()} />
			)}
			<Button
				variant="ghost"
				size="sm"
				label={count > 0 ? 'Cancel' : 'Done'}
				onPress={cancel}
			/>
		</>
	);

	return (
		<InnerPage title="Import" footer={footer}>
			<Card className="gap-1">
				<Text variant="caption">{opened.file.name}</Text>
				<Text variant="heading">
					{count > 0 ? entryCount(count) + photos : 'Nothing new to import'}
				</Text>
				{count > 0 && <Text tone="muted">From {years}</Text>}
				{notesOn(plan, opened).map((note) => (
					<Text key={note} variant="caption" tone="foreground" className="pt-1">
						{note}
					</Text>
				))}
			</Card>
			{count > 0 && (
				<TitledGroup title="Who will read them">
					<View className="flex-row">
						<AudienceControl isShared={audience !== null} onChange={setChosen} />
					</View>
					<Text variant="caption" className="px-1">
						{audienceNote(plan, audience === null ? undefined : partner?.name)}
					</Text>
				</TitledGroup>
			)}
			{hasLeftOut(plan.leftOut) && (
				<TitledGroup title="Left out">
					<Card>
						<LeftOutList tally={plan.leftOut} />
					</Card>
				</TitledGroup>
			)}
			{plan.leftOut.locked && (
				<OneFieldForm
					label="Recovery code of this export"
					submitLabel="Open the locked entries"
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
					spellCheck={false}
					onSubmit={addCode}
				/>
			)}
		</InnerPage>
	);
}
