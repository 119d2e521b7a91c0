import type { IdeaFields } from '../contract/ideas';

/** An idea that comes with the app. It assumes nothing of where a couple live, or who they are. */
export interface Suggestion extends IdeaFields {
	/** Plans store it, so it never changes. */
	readonly id: string;
}
