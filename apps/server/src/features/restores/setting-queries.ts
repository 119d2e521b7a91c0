import type { Tx } from '../../db/transact';
import { claimedTime } from '../../time';

interface Choice {
	/** The record that shows it. */
	readonly kind: 'me' | 'notices' | 'billing';
	readonly setting: string;
	/** Given by a device that puts the setting back after a restore. */
	readonly writtenAt?: string;
}

/**
 * Call before changing a setting of these users. False if it has been chosen since `writtenAt`, and
 * then has to stay. The change goes into their feeds, so that their devices notice if it is lost.
 */
export async function recordChoice(
	tx: Tx,
	userIds: readonly string[],
	{ kind, setting, writtenAt }: Choice,
): Promise<boolean> {
	const chosen_at = claimedTime(writtenAt, tx.now);
	const later = tx.db
		.selectFrom('setting_times')
		.select('user_id')
		.where('user_id', 'in', userIds)
		.where('setting', '=', setting)
		.where('chosen_at', '>', chosen_at);
	if (writtenAt && (await later.executeTakeFirst())) return false;
	await tx.db
		.insertInto('setting_times')
		.values(userIds.map((user_id) => ({ user_id, setting, chosen_at })))
		.onConflict((conflict) =>
			conflict.columns(['user_id', 'setting']).doUpdateSet({ chosen_at }),
		)
		.execute();
	for (const id of userIds) tx.changed([id], kind, [id]);
	return true;
}
