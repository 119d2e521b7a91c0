import { LEFT_CIRCLE, type SyncItem } from '@journal/core';

import { UPDATE_NEEDED } from '@/store/engine/app-error';

import { circleOf, recordOf, writerOf, type Months } from './months';

/** Files an item of the feed, with what a restore would need to know about how it left its circle. */
export function fileItem(months: Months, userId: string, item: SyncItem): void {
	if (item.kind === 'me' && !recordOf('me', item.record)) throw UPDATE_NEEDED;
	if (item.kind === LEFT_CIRCLE) months.dropCircle(item.id);
	const old = circleOf(item.record) ? undefined : months.get(item);
	if (!old?.record) return void months.put(item.record ? item : { ...old, ...item });

	const me = recordOf('me', months.get({ kind: 'me', id: userId })?.record);
	const circleId = circleOf(old.record);
	const wasSeen = circleId === '' || circleId === me?.circle?.id;
	const isTakenBack = circleId !== '' && wasSeen && writerOf(old.record) === userId;
	months.put({
		...item,
		wasSeen: item.record === null ? wasSeen : undefined,
		takenFrom: isTakenBack ? circleId : old.takenFrom,
	});
}
