import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DeviceList } from '@/components/account/device-list';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { nameOfDevice, useNewSignIns } from '@/hooks/account/use-devices';

/** Points out a sign-in on another device, until the person has looked at it. */
export function NewSignInBanner(): ReactNode {
	const { devices, markSeen } = useNewSignIns();
	const [isOpen, setIsOpen] = useState(false);
	const [first] = devices;

	function open(): void {
		markSeen();
		setIsOpen(true);
	}

	return (
		<>
			{first && (
				<View role="status" className="px-4 pb-3">
					<Banner
						icon={ShieldAlert}
						message={
							devices.length === 1
								? `New sign-in to your account: ${nameOfDevice(first)}.`
								: `${devices.length} new sign-ins to your account.`
						}
						action={{ label: 'See devices', onPress: open }}
					/>
				</View>
			)}
			{isOpen && (
				<Sheet isOpen onClose={() => setIsOpen(false)} title="Your devices">
					<Text tone="muted">
						If one isn’t yours, sign it out. Whoever can read your mail can sign in as
						you.
					</Text>
					<DeviceList />
				</Sheet>
			)}
		</>
	);
}
