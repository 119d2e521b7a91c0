import { FORMER_PARTNER, type Circle, type Member } from '@journal/core';

import type { CircleRow, Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { notFound } from '../../refusal';

import { isPremium, readersOf } from './access';
import { findCircle, findUsers } from './circle-queries';

export async function presentCircle(db: Db, row: CircleRow, now: Date): Promise<Circle> {
	const memberIds = readersOf(row);
	const users = await findUsers(db, memberIds);
	function member(id: string, role: Member['role']): Member {
		const user = users.find((candidate) => candidate.id === id);
		return { id, role, displayName: user?.display_name ?? FORMER_PARTNER, isFormer: !user };
	}
	return {
		id: row.id,
		memberIds,
		members: [
			member(row.creator_id, 'creator'),
			...(row.joiner_id ? [member(row.joiner_id, 'joiner')] : []),
		],
		creatorId: row.creator_id,
		timeZone: row.time_zone,
		premium: isPremium(row, now),
		premiumUntil: row.premium_until,
		roulette: { lastOrganiserId: row.last_organiser_id },
		createdAt: row.created_at,
		closedAt: row.closed_at,
	};
}

/** The circle as it stands after the transaction's changes so far. */
export async function currentCircle({ db, now }: Tx, id: string): Promise<Circle> {
	const row = await findCircle(db, id);
	if (!row) throw notFound('circle');
	return presentCircle(db, row, now);
}
