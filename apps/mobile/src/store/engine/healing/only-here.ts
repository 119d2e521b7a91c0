import { isRecordKind, type RecordKind } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { HEALERS } from '@/store/all-healers';
import { recordOf } from '@/store/engine/copy/months';
import type { RootState } from '@/store/store';

import type { Words } from './healer';

function wordsOf<Kind extends RecordKind>(kind: Kind, held: unknown, userId: string): Words[] {
	const record = recordOf(kind, held);
	const words = record && HEALERS[kind]?.words?.(record, userId);
	return words ? [words] : [];
}

/** The writing that this device shows and the server lacks, oldest first. */
export const selectOnlyHere = createSelector(
	[
		(state: RootState) => state.copy.differences,
		(state: RootState) => state.session.me?.user.id ?? '',
	],
	(differences, userId): Words[] =>
		differences
			.flatMap(({ kind, held }) => (isRecordKind(kind) ? wordsOf(kind, held, userId) : []))
			.sort((one, other) => one.dayKey.localeCompare(other.dayKey)),
);

/** As plain text, so that it reads the same anywhere. */
export function onlyHereAsText(state: RootState): string {
	const { me } = state.session;
	const members = [me?.circle, ...(me?.pastCircles ?? [])].flatMap((one) => one?.members ?? []);
	const nameOf = (id: string): string =>
		members.find((member) => member.id === id)?.displayName ||
		(id === me?.user.id ? 'You' : 'Your partner');
	const passages = selectOnlyHere(state).map(({ dayKey, title, texts }) =>
		[
			`${dayKey}  ${title}`,
			...texts.map(({ authorId, text }) => `${nameOf(authorId)}:\n${text}`),
		].join('\n\n'),
	);
	return `${passages.join('\n\n\n')}\n`;
}
