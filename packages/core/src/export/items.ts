import type { CoupleEvent, SpinRecord } from '../contract/events';
import type { ExportItem } from '../contract/export';
import type { Idea } from '../contract/ideas';
import type { Insight } from '../contract/insights';
import type { Letter } from '../contract/letters';
import type { MoodLog } from '../contract/moods';
import type { Reply } from '../contract/replies';
import type { Reveal } from '../contract/reveals';
import type { RecordOf } from '../contract/sync';
import { tagLabelsOf } from '../rules/ideas';
import { themeVerdict } from '../rules/insights';
import { sidePhotosOf, textBy, topicOf } from '../rules/reveals';

import { photoFileName } from './files';
import { markdownLine, markdownText } from './markdown';
import type { ExportReader } from './reader';

type Part = string | number | false | null | undefined;

/** The parts that are there, as one line of Markdown. */
export function detailLine(...parts: Part[]): string {
	return markdownLine(parts.filter(Boolean).join(' · '));
}

/** `blocks` are Markdown already. The photos follow them. */
export function exportItem(json: unknown, blocks: Part[], photoPaths: string[] = []): ExportItem {
	const photos = photoPaths.map((path) => `![Photo](${photoFileName(path)})`);
	return { json, markdown: [...blocks, ...photos].filter(Boolean).join('\n\n'), photoPaths };
}

export function exportedEntry(entry: RecordOf<'entry'>, reader: ExportReader): ExportItem {
	if (entry.ciphertext !== undefined && entry.text === '') {
		const heading = `## Sealed, stored on ${entry.dayKey}`;
		const markdown = `${heading}\n\nOnly an app that has its recovery code can open this entry.`;
		return { json: entry, markdown, photoPaths: entry.photoPaths };
	}
	const blocks = [
		`## ${detailLine(entry.dayKey, reader.nameOf(entry.authorId))}`,
		detailLine(entry.mood && `Mood ${entry.mood}`, entry.place?.label),
		markdownText(entry.text),
	];
	return exportItem(entry, blocks, entry.photoPaths);
}

export function exportedReveal(reveal: Reveal, reader: ExportReader): ExportItem {
	const sides = reveal.kind === 'memory' ? reveal.perspectives : reveal.answers;
	const userIds = [...new Set([reader.userId, ...Object.keys(sides)])];
	const aside = reveal.state === 'revealed' ? '' : ' (not revealed)';
	const part = (heading: string, text: string | undefined): string[] =>
		text ? [`### ${markdownLine(heading)}`, markdownText(text)] : [];
	const blocks = [
		`## ${markdownLine(topicOf(reveal))}`,
		reveal.kind === 'memory' ? reveal.date : reader.dayOf(reveal.createdAt),
		...userIds.flatMap((id) => part(`${reader.nameOf(id)}${aside}`, textBy(reveal, id)?.text)),
	];
	return exportItem(
		reveal,
		blocks,
		sidePhotosOf(reveal).map(({ path }) => path),
	);
}

/** `heading` is the opening of its entry or the topic of its reveal, if the reader may still see that. */
export function exportedReply(reply: Reply, reader: ExportReader, heading?: string): ExportItem {
	const subject = reply.subject === 'entry' ? 'an entry' : `a ${reply.subject}`;
	return exportItem(reply, [
		`## ${detailLine(reader.dayOf(reply.createdAt), reader.nameOf(reply.authorId))}`,
		`In reply to ${subject}${heading ? `: “${markdownLine(heading)}”` : ''}`,
		markdownText(reply.text),
	]);
}

export function exportedLetter(letter: Letter, reader: ExportReader): ExportItem {
	return exportItem(letter, [
		`## ${detailLine(letter.opensOn, reader.nameOf(letter.authorId))}`,
		detailLine(
			`${letter.isSurprise ? 'A surprise' : 'A letter'} written on ${reader.dayOf(letter.createdAt)}`,
			!letter.openedAt && 'has not opened',
		),
		markdownText(letter.text),
	]);
}

/** The pages to read do not give away a spin that waits to be watched. The JSON is whole. */
const UNWATCHED = 'a spin that you have yet to watch';

export function exportedEvent(
	event: CoupleEvent,
	reader: ExportReader,
	isSpinHidden = false,
): ExportItem {
	const organised = event.organiserId && `organised by ${reader.nameOf(event.organiserId)}`;
	return exportItem(event, [
		`## ${event.date} · ${markdownLine(event.title)}`,
		detailLine(
			event.kind === 'anniversary' ? 'Anniversary' : 'Date plan',
			event.time && `${event.time} in ${event.timeZone}`,
			event.recursYearly && 'every year',
			event.isStart && 'our start',
			isSpinHidden ? UNWATCHED : organised,
		),
		markdownText(event.notes),
	]);
}

export function exportedSpin(
	spin: SpinRecord,
	reader: ExportReader,
	isHidden: boolean,
): ExportItem {
	const result = isHidden ? UNWATCHED : reader.nameOf(spin.organiserId);
	const line = detailLine(reader.dayOf(spin.spunAt), spin.title, result);
	return exportItem(spin, [`- ${line}`]);
}

export function exportedIdea(idea: Idea): ExportItem {
	return exportItem(idea, [
		`## ${markdownLine(idea.title)}`,
		detailLine(...tagLabelsOf(idea)),
		markdownText(idea.notes),
	]);
}

export function exportedMood(mood: MoodLog, reader: ExportReader): ExportItem {
	return exportItem(mood, [
		`- ${detailLine(mood.dayKey, reader.nameOf(mood.userId), mood.value)}`,
	]);
}

export function exportedInsight(insight: Insight, { userId, nameOf }: ExportReader): ExportItem {
	const themes = insight.themes.map(
		(theme) =>
			`- ${markdownLine(themeVerdict(theme, userId, nameOf))}: ${theme.label} (${theme.evidenceCount} entries)`,
	);
	return exportItem(insight, [
		`## The ${insight.period} from ${insight.periodStart}`,
		themes.join('\n'),
		...Object.entries(insight.partnerSummaries).map(([id, summary]) =>
			markdownLine(`${nameOf(id)}: ${summary}`),
		),
	]);
}
