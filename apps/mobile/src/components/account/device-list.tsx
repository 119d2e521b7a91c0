import { dayKeyAt, ROUTES } from '@journal/core';
import type { ReactNode } from 'react';

import { InlineError } from '@/components/ui/inline-error';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { type Device, nameOfDevice, useDevices, useLastUses } from '@/hooks/account/use-devices';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { relativeDay } from '@/utils/day-labels';

/** The account's devices. Tapping any other than this one signs it out. */
export function DeviceList(): ReactNode {
	const devices = useDevices();
	const lastUses = useLastUses();
	const [today, timeZone] = [useToday(), useTimeZone()];
	const confirm = useConfirm();
	const sendNow = useSendNow();
	const signingOut = useAttempt();

	function ago(instant: string): string {
		const dayKey = dayKeyAt(new Date(instant), timeZone);
		return relativeDay(dayKey < today ? dayKey : today, today).toLowerCase();
	}

	function detailOf({ id, isCurrent, signedInAt }: Device): string | undefined {
		const lastUse = lastUses.get(id);
		if (isCurrent) return 'This device';
		if (lastUse) return `Last used ${ago(lastUse)}`;
		return signedInAt ? `Signed in ${ago(signedInAt)}` : undefined;
	}

	async function signOut(device: Device): Promise<void> {
		const isSure = await confirm({
			title: `Sign out ${nameOfDevice(device)}?`,
			message:
				'It clears its copy of your journal when it next connects. Writing that it hasn’t sent stays on it.',
			confirmLabel: 'Sign it out',
			isDestructive: true,
		});
		if (isSure)
			await signingOut.run(() =>
				sendNow(ROUTES.deleteSession, { params: { id: device.id } }),
			);
	}

	return (
		<>
			<RowGroup>
				{devices.map((device) => (
					<Row
						key={device.id}
						title={nameOfDevice(device)}
						detail={detailOf(device)}
						onPress={device.isCurrent ? undefined : () => signOut(device)}
						trailing={
							device.isCurrent ? null : (
								<Text variant="label" tone="danger" className="text-[14px]">
									Sign out
								</Text>
							)
						}
					/>
				))}
			</RowGroup>
			<InlineError message={signingOut.error} />
		</>
	);
}
