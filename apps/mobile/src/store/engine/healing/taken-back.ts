import { ROUTES, type RecordKind } from '@journal/core';

import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import { defineWrite, type SendContext } from '@/store/engine/outbox/write-kind';

/** The server has lost both the sharing and the taking back, but the partner's device may have had the first. */
export const takenBack = defineWrite({
	name: 'sync.taken-back',
	schema: ROUTES.reportTakenBack.body,
	item: ({ kind, id }) => `taken-back:${kind}:${id}`,
	send: (body, { call }) => call(ROUTES.reportTakenBack, { body }),
	apply: {},
	unsent: () => ({ title: 'Taking something back', text: '' }),
});

/** Takes something shared back. If the server had it once and has it no more, a restore has lost it. */
export async function takeBack<Result>(
	request: Promise<Result>,
	{ call, stamp }: SendContext,
	body: { kind: RecordKind; id: string; isDeleted: boolean },
): Promise<Result | undefined> {
	const found = await ignoreMissing(request.then((result) => ({ result })));
	if (!found && stamp.baseVersion !== null) await call(ROUTES.reportTakenBack, { body });
	return found?.result;
}
