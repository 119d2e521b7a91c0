import { hash } from 'node:crypto';

/** Derived from the token's hash, in the form of a UUID. */
export function sessionId(tokenHash: string): string {
	return hash('sha256', tokenHash).replace(
		/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
		'$1-$2-4$3-8$4-$5',
	);
}
