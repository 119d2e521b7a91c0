import {
	detailLine,
	exportItem,
	isBlank,
	markdownText,
	photoFileSchema,
	type ExportItem,
	type ExportReader,
} from '@journal/core';
import { z } from 'zod';

import { bindWrite } from '@/store/all-writes';
import { instantOfName } from '@/store/engine/records';
import type { RootState } from '@/store/store';

/** Writing that is pending, or under "Couldn't send". */
export function unsentItems({ outbox }: RootState, reader: ExportReader): ExportItem[] {
	return outbox.writes.flatMap((write) => {
		const unsent = write.status !== 'sent' && bindWrite(write)?.unsent();
		if (!unsent || (isBlank(unsent.text) && !unsent.photos?.length)) return [];
		const { title, text, photos = [] } = unsent;
		const { kind, status, refusal, payload } = write;
		const writtenAt = instantOfName(write.id);
		return exportItem(
			{ kind, status, reason: refusal?.message, writtenAt, content: payload },
			[
				`## ${detailLine(reader.dayOf(writtenAt), title)}`,
				detailLine(refusal ? `Couldn’t send: ${refusal.message}` : 'Waiting to be sent'),
				markdownText(text),
			],
			photos.map(({ path }) => path),
		);
	});
}

const words = z.string().optional().catch(undefined);
const wordFields = z.object({ title: words, text: words, notes: words });

/** The fields in which any editor keeps words and photos. The JSON holds a draft whole. */
const draftSchema = wordFields
	.extend({
		topic: words,
		dayKey: words,
		fields: wordFields.optional().catch(undefined),
		photos: z.array(photoFileSchema).catch([]),
	})
	.transform(({ fields, ...draft }) => ({ ...draft, ...fields }));

export function draftItems(drafts: readonly { key: string; value: unknown }[]): ExportItem[] {
	return drafts.flatMap(({ key, value }) => {
		const draft = draftSchema.safeParse(
			typeof value === 'string' ? { text: value } : value,
		).data;
		if (!draft) return [];
		const { title, topic, dayKey, text = '', notes = '', photos } = draft;
		return exportItem(
			{ key, content: value },
			[
				`## ${detailLine('Draft', dayKey, title ?? topic)}`,
				markdownText(text),
				markdownText(notes),
			],
			photos.map(({ path }) => path),
		);
	});
}
