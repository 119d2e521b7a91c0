import { pairCodeField } from '@journal/core';
import { z } from 'zod';

import { tidyServerAddress } from './server-address';

/** The code is empty when the link had lost it. */
export const invitationSchema = z.object({ server: z.string(), code: z.string() });
export type Invitation = z.infer<typeof invitationSchema>;

const LINK = /(https?:\/\/[^\s#]+?)\/app\/join\/?(?:#|%23)(\w*)/i;
const CODE_IN_WORDS = /\benter\s+(\w{6})\b/i;

/** The code is in the fragment, which a browser sends to no server and puts in no referrer. */
export function invitationLink({ server, code }: Invitation): string {
	return `${server}/app/join#${code}`;
}

/** Opens a native build. The router drops such a link's fragment, and no server sees its query. */
export function nativeLink({ server, code }: Invitation): string {
	return `couplesjournal://join?server=${encodeURIComponent(server)}&code=${code}`;
}

export function invitationMessage(invitation: Invitation): string {
	return `Keep a journal with me: ${invitationLink(invitation)} Or choose Join in Couples Journal, and enter ${invitation.code}`;
}

/** Chat apps can leave the full stop or bracket that follows a link on its end. */
export function codeOfLink(given: string): string {
	return pairCodeField.safeParse(given.replace(/\W+$/, '')).data ?? '';
}

/** The invitation whose link is anywhere in a pasted text. */
export function findInvitation(pasted: string): Invitation | undefined {
	const [, address = '', code = ''] = LINK.exec(pasted) ?? [];
	const server = tidyServerAddress(address);
	return server ? { server, code: codeOfLink(code) } : undefined;
}

/** What stands for the code in a whole invitation, its link, or the six characters alone. */
export function codeIn(typed: string): string {
	return findInvitation(typed)?.code || (CODE_IN_WORDS.exec(typed)?.[1] ?? typed);
}
