import type { RecordKind, RecordOf } from '@journal/core';

/**
 * The day under whose month a record is stored on the device. What has none, such as a question
 * that still waits, is read before the first screen however old it is.
 */
export const FILING_DAYS: {
	readonly [Kind in RecordKind]?: (record: RecordOf<Kind>) => string | null;
} = {
	entry: ({ dayKey }) => dayKey,
	mood: ({ dayKey }) => dayKey,
	reveal: ({ stage, revealedOn }) => (stage === 'done' ? revealedOn : null),
	reply: ({ isNew, createdAt }) => (isNew ? null : createdAt),
	letter: ({ isNew, openedAt, opensOn }) => (isNew || !openedAt ? null : opensOn),
	event: ({ recursYearly, isStart, date }) => (recursYearly || isStart ? null : date),
	spin: ({ isSeen, spunAt }) => (isSeen ? spunAt : null),
	idea: ({ createdAt }) => createdAt,
	insight: ({ periodStart }) => periodStart,
};
