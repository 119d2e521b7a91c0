/** When a letter opens. */
export interface Timing {
	opens_on: string;
	opens_at: string;
	/** `opens_at` is the recipient's morning, and so is never shown. */
	is_morning: number;
	/** The recipient's zone when the moment was chosen. */
	morning_zone: string;
	event_id: string | null;
	/** The latest start that its event has had since. Only a later one postpones the letter. */
	event_starts_at: string | null;
}

export interface LetterRow extends Timing {
	id: string;
	circle_id: string;
	author_id: string;
	/** A deleted one stays without its text, so that no replay brings it back. */
	state: 'waiting' | 'open' | 'deleted';
	/** The instant or day as its author last sent it, by which a replay is known after a postponement. */
	chosen: string;
	is_surprise: number;
	opened_at: string | null;
	/** The recipient has opened the envelope. Its author is never told. */
	seen: number;
	version: number;
	created_at: string;
	updated_at: string;
	text: string;
}
