import type { IdeaTags } from '@journal/core';

import type { Words } from '../events/event-words';

/** Its words are owned line by line, like a plan's. */
export interface IdeaRow extends IdeaTags, Words {
	id: string;
	circle_id: string;
	/** A deleted idea keeps its row, so that a late replay cannot bring it back. */
	is_deleted: number;
	created_by: string;
	edited_by: string;
	created_at: string;
	updated_at: string;
	version: number;
	/** See `proveCredits`. */
	proof: string | null;
}
