import type { User } from '@journal/core';

import type { UserRow } from '../../db/tables';

export function presentUser(row: UserRow, pushToken: string | null): User {
	return {
		id: row.id,
		email: row.email,
		displayName: row.display_name,
		circleId: row.circle_id,
		timeZone: row.time_zone,
		pushToken,
		createdAt: row.created_at,
	};
}
