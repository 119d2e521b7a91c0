import type { ReactNode } from 'react';

import { DeviceList } from '@/components/account/device-list';
import { TitledGroup } from '@/components/layout/titled-group';
import { useDevices } from '@/hooks/account/use-devices';

export function DevicesSection(): ReactNode {
	if (useDevices().length === 0) return null;
	return (
		<TitledGroup title="Devices">
			<DeviceList />
		</TitledGroup>
	);
}
