import { z } from 'zod';

import { meSchema, sessionsRecordSchema } from './accounts';
import { entrySchema } from './entries';
import { eventSchema, spinRecordSchema } from './events';
import { idField } from './fields';
import { ideaSchema } from './ideas';
import { insightSchema } from './insights';
import { letterSchema } from './letters';
import { moodLogSchema, type MoodLog } from './moods';
import { noticeTogglesSchema } from './notices';
import { photoFileSchema } from './photos';
import { billingSchema } from './premium';
import { replySchema } from './replies';
import { memorySchema, questionSchema } from './reveals';
import { bare, type RouteTable } from './route';

/**
 * Each kind of record in the feed. A device keeps records for years, so a field that is added
 * after a release must be optional or have a default.
 */
export const RECORD_SCHEMAS = {
	/** This and the next three are the caller's own, under the caller's id. */
	me: meSchema,
	notices: noticeTogglesSchema,
	billing: billingSchema,
	sessions: sessionsRecordSchema,
	/** Links expire, so a record names its photos without them. */
	entry: entrySchema.extend({
		photos: z.array(photoFileSchema),
		/** Never sent. A device that cannot open a sealed entry moves `version` here. */
		lockedVersion: z.int().optional(),
		/** Never sent. No recovery code would open it. */
		isDamaged: z.boolean().optional(),
		/** Never sent. It comes from inside a sealed entry. */
		sealedFrom: z.int().optional(),
	}),
	mood: moodLogSchema,
	reveal: z.discriminatedUnion('kind', [memorySchema, questionSchema]),
	reply: replySchema,
	letter: letterSchema,
	event: eventSchema,
	spin: spinRecordSchema,
	idea: ideaSchema,
	insight: insightSchema,
} as const;

export type RecordKind = keyof typeof RECORD_SCHEMAS;
type Records = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> };
export type RecordOf<Kind extends RecordKind> = Records[Kind];

export function isRecordKind(kind: string): kind is RecordKind {
	return Object.hasOwn(RECORD_SCHEMAS, kind);
}

/** The kind of the item that says that the caller left a circle: all its records go with it. */
export const LEFT_CIRCLE = 'circle';

/** The kind of the item that says that the partner in a circle deleted their account, and all their words. */
export const ERASED_PARTNER = 'erased-partner';

export function moodId(mood: Pick<MoodLog, 'circleId' | 'dayKey' | 'userId'>): string {
	return `${mood.circleId}:${mood.dayKey}:${mood.userId}`;
}

/** Its kind is any text, so that a client can skip one that it does not know. */
export const syncItemSchema = z.object({
	kind: z.string(),
	id: z.string(),
	/** The record as it stands. Null once it is deleted, or no longer the caller's to see. */
	record: z.unknown(),
});

/** What a server that went back in time has lost of the caller's changes, as two instants. */
export const lostSpanSchema = z.object({
	/** The last change that it still has. */
	after: z.string(),
	/** The last change that the device had seen. */
	until: z.string(),
});

const syncPageSchema = z.object({
	items: z.array(syncItemSchema),
	/** Send it with the next request, whether or not there is more now. */
	nextCursor: z.string(),
	hasMore: z.boolean(),
	/** The answer to `lostCursor`. */
	lost: lostSpanSchema.optional(),
});

export type LostSpan = z.infer<typeof lostSpanSchema>;
export type SyncItem = z.infer<typeof syncItemSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;

const cursorField = z.string().max(400, 'That cursor is not valid.').optional();

export const syncRoutes = {
	sync: {
		...bare,
		method: 'GET',
		path: '/sync',
		summary:
			'What changed for the caller since `cursor`. Without one, everything, newest first',
		query: z.object({
			cursor: cursorField,
			/** A cursor that was refused as `rewound`. */
			lostCursor: cursorField,
			/** The device has writes to send first, so texts that a restore holds stay held. */
			keepSealed: z.literal('true', 'keepSealed is true, or left out.').optional(),
		}),
		isCompressed: true,
		result: syncPageSchema,
	},
	reportTakenBack: {
		...bare,
		method: 'POST',
		path: '/sync/taken-back',
		summary:
			'After a restore: tells the partner’s devices to drop a record whose sharing the server has lost',
		body: z.object({
			/** The open one, unless another is named. */
			circleId: idField.optional(),
			kind: z.string().max(40, 'That is no kind of record.'),
			id: idField,
			/** It was deleted, and not only made private. */
			isDeleted: z.boolean(),
		}),
	},
} as const satisfies RouteTable;
