import type { Config } from '../../config';

// No mail can reach a name under .invalid, so neither can be a real person's account.
const REVIEW_EMAILS = ['reviewer@review.invalid', 'partner@review.invalid'];

/** A store's reviewer has no mailbox of ours, so while REVIEW_CODE is set it opens two accounts. */
export function reviewCodeFor({ REVIEW_CODE }: Config, email: string): string | undefined {
	return REVIEW_EMAILS.includes(email) ? REVIEW_CODE : undefined;
}
