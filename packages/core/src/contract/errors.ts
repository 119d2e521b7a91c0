import { z } from 'zod';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
	invalid: 400,
	bad_photo: 400,
	photo_missing: 400,
	bad_receipt: 400,
	signed_out: 401,
	session_revoked: 401,
	account_deleted: 401,
	wrong_code: 401,
	forbidden: 403,
	not_paired: 403,
	premium_required: 403,
	not_found: 404,
	conflict: 409,
	stale: 409,
	reworded: 409,
	deleted: 409,
	locked: 409,
	would_reveal: 409,
	circle_changed: 409,
	already_paired: 409,
	own_code_waiting: 409,
	rewound: 409,
	code_expired: 410,
	too_large: 413,
	account_full: 413,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
	storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
	error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
