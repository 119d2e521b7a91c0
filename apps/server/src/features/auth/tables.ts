export interface SessionRow {
	token_hash: string;
	user_id: string;
	last_used_at: string;
	/** Null if the client gave none. */
	device_name: string | null;
	/** Null in a session that was opened by 0.1.0. */
	created_at: string | null;
}

/** One request for a sign-in code. The code and its tries belong to it alone. */
export interface AttemptRow {
	attempt_hash: string;
	email_hash: string;
	/** The network that asked. */
	caller_hash: string;
	/** Rises with each attempt for one address, even within a millisecond. */
	position: number;
	/** Null once the code has been used, replaced or tried too often. */
	code_hash: string | null;
	wrong_tries: number;
	created_at: string;
}

/** A token whose device has to be told why it ended. */
export interface EndedSessionRow {
	token_hash: string;
	/** Who signed it out from another device. Null once the account is deleted. */
	user_id: string | null;
	ended_at: string;
}

export interface AuthTables {
	sessions: SessionRow;
	sign_in_attempts: AttemptRow;
	ended_sessions: EndedSessionRow;
}
