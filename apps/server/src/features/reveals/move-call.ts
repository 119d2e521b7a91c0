import type { Pair, RevealKind } from '@journal/core';

import type { Context, Viewer } from '../../context';

import { makeMove, type AskedMove } from './write-service';

interface Scoped {
	readonly circleId?: string | null;
}

/** A request to change one item. A DELETE names its circle in the query, the rest in the body. */
export interface MoveCall {
	readonly viewer: Viewer;
	readonly params: { readonly id: string };
	readonly query: Scoped;
	readonly body: Scoped & {
		readonly writeId?: string;
		readonly writtenAt?: string;
		readonly proof?: string;
	};
}

export function moveFor(
	ctx: Context,
	kind: RevealKind,
	call: MoveCall,
	move: AskedMove,
): Promise<Pair> {
	const circleId = call.body.circleId ?? call.query.circleId;
	const { writeId, writtenAt, proof } = call.body;
	const target = { kind, id: call.params.id, circleId, writeId, writtenAt, proof };
	return makeMove(ctx, call.viewer, target, move);
}
