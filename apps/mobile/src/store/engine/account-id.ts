import type { DeviceServices } from '@/services/device-services';

import { openRecords, type Records } from './records';

export interface AccountId {
	readonly server: string;
	readonly userId: string;
}

export interface Credentials extends AccountId {
	readonly token: string;
}

export function recordsOf(services: DeviceServices, { server, userId }: AccountId): Records {
	return openRecords(services).folder(`${userId}@${server}`);
}
