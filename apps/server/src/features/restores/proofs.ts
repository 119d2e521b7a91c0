import type { Context } from '../../context';
import { sameSecret } from '../../db/signer';

// A device may put back only its owner's words. What the server itself decided, such as a spin or
// who wrote a line, it signs, and the device hands that back. Every backup holds the key.

const SIGNATURE_LENGTH = 22;

type Purpose = 'spin' | 'credits' | 'topic';

/** A proof of `facts`. It also carries `notes`, which the record does not show. */
export function prove(
	{ sign }: Context,
	purpose: Purpose,
	facts: readonly unknown[],
	notes: readonly string[] = [],
): string {
	const signature = sign(`proof of ${purpose}`, JSON.stringify([facts, notes]));
	return [...notes, signature.slice(0, SIGNATURE_LENGTH)].join('~');
}

/** The proof's notes. Undefined unless this server made it, for exactly these facts. */
export function readProof(
	ctx: Context,
	purpose: Purpose,
	facts: readonly unknown[],
	proof = '',
): string[] | undefined {
	const notes = proof.split('~').slice(0, -1);
	return sameSecret(proof, prove(ctx, purpose, facts, notes)) ? notes : undefined;
}
