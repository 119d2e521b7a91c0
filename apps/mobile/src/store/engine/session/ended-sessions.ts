import type { DeviceServices } from '@/services/device-services';
import type { AccountId } from '@/store/engine/account-id';
import { openRecords } from '@/store/engine/records';

import { endedSessionSchema, type EndedSession } from './session-slice';

/** The accounts that this device still holds something of, though their session has ended. */
export interface EndedSessions {
	load(): Promise<void>;
	add(ended: EndedSession): Promise<void>;
	remove(account: AccountId): Promise<void>;
}

const nameOf = ({ server, userId }: AccountId): string => encodeURIComponent(`${userId}@${server}`);

export function createEndedSessions(
	services: DeviceServices,
	onChange: (latestFirst: readonly EndedSession[]) => void,
): EndedSessions {
	const records = openRecords(services).folder('ended-sessions');

	async function load(): Promise<void> {
		const { found } = await records.list(endedSessionSchema);
		onChange([...found.values()].sort((a, b) => b.endedAt - a.endedAt));
	}

	return {
		load,
		add: (ended) => records.set(nameOf(ended), ended).then(load),
		remove: (account) => records.remove([nameOf(account)]).then(load),
	};
}
