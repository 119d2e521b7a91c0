import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExportRow } from '@/components/export/export-row';
import { InnerPage } from '@/components/layout/inner-page';
import { TitledGroup } from '@/components/layout/titled-group';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { selectOnlyHere } from '@/store/engine/healing/only-here';

function OnlyHere({ count }: { readonly count: number }): ReactNode {
	return (
		<TitledGroup title="Only on this device">
			<RowGroup>
				<Row
					title={
						count === 1
							? '1 thing the server lacks'
							: `${count} things the server lacks`
					}
					detail="You can still read them in your journal. Your partner’s go back when their device syncs. A circle that the server no longer knows stays here, as a past circle."
				/>
				<ExportRow />
			</RowGroup>
		</TitledGroup>
	);
}

function countRow([label, count]: [string, number]): ReactNode {
	return <Row key={label} title={label} trailing={<Text variant="label">{count}</Text>} />;
}

/** What this device did after the server went back in time. */
export function PutBackScreen(): ReactNode {
	const runtime = useRuntime();
	const report = useAppSelector(({ copy }) => copy.report);
	const onlyHere = useAppSelector(selectOnlyHere).length;
	const counts = Object.entries(report?.counts ?? {});
	const missed = Object.entries(report?.missed ?? {});
	const isNew = report?.isSeen === false;
	useEffect(() => {
		if (isNew) void runtime.account().markReportSeen();
	}, [isNew, runtime]);

	return (
		<InnerPage
			title="Put back"
			subtitle="Your server went back to an earlier time, as it does when a backup is restored."
		>
			<View className="gap-6">
				<TitledGroup title="Sent again from this device">
					<RowGroup>
						{counts.length === 0 && <Row title="Nothing of yours needed sending" />}
						{counts.map(countRow)}
					</RowGroup>
				</TitledGroup>
				{missed.length > 0 && (
					<TitledGroup title="Not put back">
						<RowGroup>{missed.map(countRow)}</RowGroup>
					</TitledGroup>
				)}
				{onlyHere > 0 && <OnlyHere count={onlyHere} />}
				<Text variant="caption" className="px-1">
					Have a look at Settings too. If you’ve paired since the backup, you’ll need to
					pair again.
				</Text>
			</View>
		</InnerPage>
	);
}
