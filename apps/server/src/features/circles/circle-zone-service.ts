import type { CircleRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

import { readersOf } from './access';
import { changeCircle, findUsers } from './circle-queries';

/** A circle moves to a zone only once both are in it, so it never tells where one has travelled. */
export async function followSharedZone(tx: Tx, circle: CircleRow): Promise<void> {
	const members = await findUsers(tx.db, readersOf(circle));
	const [zone, another] = new Set(members.map((member) => member.time_zone));
	if (!zone || another || zone === circle.time_zone) return;
	await changeCircle(tx.db, circle.id, { time_zone: zone });
	tx.signal(readersOf(circle), 'me');
}
