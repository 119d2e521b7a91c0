import { type Circle, dayKeyAt } from '@journal/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useState } from 'react';

import { PartingSheet } from '@/components/account/parting-sheet';
import { TitledGroup } from '@/components/layout/titled-group';
import { Row, RowGroup } from '@/components/ui/rows';
import { useSession } from '@/hooks/account/use-session';
import { useCouple, useViewCircle } from '@/hooks/circles/use-couple';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useTimeZone } from '@/hooks/use-today';
import { leaveCircle } from '@/store/circles/leave-circle';
import { formatDay } from '@/utils/day-labels';

export function CircleSection(): ReactNode {
	const { me, setWritingPrivately } = useSession();
	const { openCircleId, pastCircles, isReadOnly } = useCouple();
	const viewCircle = useViewCircle();
	const timeZone = useTimeZone();
	const toast = useToast();
	const runtime = useRuntime();
	const [isLeaving, setIsLeaving] = useState(false);

	const partner = me?.circle?.members.find(({ id }) => id !== me.user.id)?.displayName;
	const dateOf = (instant: string): string =>
		formatDay(dayKeyAt(new Date(instant), timeZone), 'd MMM yyyy');
	const spanOf = ({ createdAt, closedAt }: Circle): string =>
		closedAt ? `${dateOf(createdAt)} to ${dateOf(closedAt)}` : `Since ${dateOf(createdAt)}`;

	function read(circleId: string | null): void {
		viewCircle(circleId);
		router.dismissTo('/');
	}

	async function leave(): Promise<void> {
		// Their private entries are still theirs, so the journal stays open behind Pairing.
		setWritingPrivately(true);
		await leaveCircle(runtime, openCircleId);
		setIsLeaving(false);
		toast('You’ve left the circle');
		router.replace('/pairing');
	}

	return (
		<TitledGroup title="Circle">
			<RowGroup>
				{me?.circle && openCircleId ? (
					<Row
						icon={HeartHandshake}
						title={`You and ${partner}`}
						detail={spanOf(me.circle)}
						onPress={isReadOnly ? () => read(null) : undefined}
					/>
				) : (
					<Row
						icon={HeartHandshake}
						title="Pair with your partner"
						detail={me?.pairCode ? 'Your code is waiting' : undefined}
						onPress={() => router.dismissTo('/pairing')}
					/>
				)}
				{pastCircles.map((circle) => (
					<Row
						key={circle.id}
						icon={Archive}
						title="Past circle"
						detail={spanOf(circle)}
						onPress={() => read(circle.id)}
					/>
				))}
				{openCircleId && (
					<Row
						icon={DoorOpen}
						tone="danger"
						title="Leave circle"
						onPress={() => setIsLeaving(true)}
					/>
				)}
			</RowGroup>
			{isLeaving && openCircleId && (
				<PartingSheet
					title="Leave circle"
					consequences={[
						'The circle closes for good, and you can no longer open anything in it.',
						`${partner} can still read what you shared, with you shown as “Former partner”.`,
						'Your private entries stay with you. Anything still sealed is never revealed.',
					]}
					question={`Leave your circle with ${partner}?`}
					confirmLabel="Leave for good"
					onConfirm={leave}
					onClose={() => setIsLeaving(false)}
				/>
			)}
		</TitledGroup>
	);
}
